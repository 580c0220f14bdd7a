import {PAGE_SIZE} from '../../../src/core/discovery/schema.js';
import {searchListings} from '../../../src/core/discovery/search.js';
import {publishScene, readAllPages, reportAsEach, signUpMany} from '../../../test/support/publication.js';

const idsOf = (items) => items.map(({id}) => id);
const titlesOf = (items) => items.map(({title}) => title).sort();

export function describeFeed(server) {
    let crowd;
    beforeAll(async () => {
        crowd = await signUpMany(server, 50);
    });

    test('fifty simultaneous collects count fifty', async () => {
        const {id, path} = await publishScene(crowd[0]);
        await Promise.all([...crowd, ...crowd].map((user) => user.must.post(`/collect/${id}`)));
        expect((await crowd[0].must.get(path)).collectCount).toBe(50);

        await Promise.all(crowd.slice(20).map((user) => user.must.delete(`/collect/${id}`)));
        expect((await crowd[0].must.get(path)).collectCount).toBe(20);
    });

    describe('paging', () => {
        let author;
        let published;
        beforeAll(async () => {
            author = crowd[1];
            published = await Promise.all(Array.from({length: 2 * PAGE_SIZE + 5}, () => publishScene(author, {title: 'Paged'})));
            await Promise.all(published.flatMap(({id}, index) => crowd.slice(0, index % 3).map((user) => user.must.post(`/collect/${id}`))));
        });

        test.each(['newest', 'collected'])('by %s has no repeats or gaps while others publish, collect and undo', async (sort) => {
            const query = {sort, q: 'paged'};
            const before = idsOf(await readAllPages(author, '/discovery', query));
            const read = await readAllPages(author, '/discovery', query, async (soFar) => {
                const [rising, falling] = [before.at(-1 - (soFar.length % 5)), soFar.at(-20).id];
                await publishScene(author, {title: 'Paged'});
                await published.find(({id}) => id === rising).again();
                await Promise.all(crowd.slice(0, 5).flatMap((user) => [user.must.post(`/collect/${rising}`), user.must.delete(`/collect/${falling}`)]));
            });
            expect(before.length).toBeGreaterThan(2 * PAGE_SIZE);
            expect(idsOf(read).filter((id) => before.includes(id))).toEqual(before);
        });

        test.each(['nonsense', btoa('{"position":"1; drop"}'), btoa('{"position":"1","count":1,"seen":"9:1:"}')])(
            'the cursor %j is refused',
            async (cursor) => {
                expect((await author.get('/discovery', {query: {sort: 'collected', cursor}})).status).toBe(400);
            },
        );
    });

    test('search finds what the rules in core find, for every part and every typo of a word', async () => {
        const author = crowd[2];
        const titles = ['Lighthouse', 'Crème Brûlée', '100% wool', 'snake_case', `O'Neil's "best" \\ {a,b} $1`, '<script>', '東京の夜', 'Cart', '🌋 night'];
        const manyWords = Array.from({length: 16}, (_, row) => Array.from({length: 5}, (__, column) => `zq${row}x${column}`).join(' '));
        const listings = await Promise.all([...titles, ...manyWords].map((title) => publishScene(author, {title, tags: title === 'Cart' ? ['low-poly'] : []})));
        const slips = ['lighthouse', 'cart'].flatMap((word) =>
            Array.from(word).flatMap((letter, at) => {
                const [start, next, rest] = [word.slice(0, at), word.slice(at + 1, at + 2), word.slice(at + 2)];
                return [start + next + rest, `${start}x${next}${rest}`, `${start}x${letter}${next}${rest}`, start + next + letter + rest, letter + next + rest];
            }),
        );
        const find = async (q) => titlesOf(await readAllPages(author, '/discovery', {q, authorId: author.id}));

        for (const q of [
            ...slips,
            ...titles,
            '%',
            '_',
            '\\',
            "'",
            '"',
            '{',
            '$1',
            'null',
            "' OR 1=1 --",
            'CREME brulee',
            'poly low',
            '京',
            '🌋',
            'zq',
            'zq 3x',
        ]) {
            expect([q, await find(q)]).toEqual([q, titlesOf(searchListings(listings, q))]);
        }
        expect(await Promise.all(['%', '_', 'lihgthouse'].map(find))).toEqual([['100% wool'], ['snake_case'], ['Lighthouse']]);
    });

    test('link-only, hidden and blocked publications are in no feed, search, tag list or author page', async () => {
        const [author, reader] = crowd.slice(10);
        const [open, , hidden] = await Promise.all(
            [{tags: ['opentag']}, {tags: ['linktag'], visibility: 'link'}, {tags: ['hiddentag']}].map((listing) =>
                publishScene(author, {title: 'Quokka', ...listing}),
            ),
        );
        await reportAsEach(crowd.slice(0, 5), hidden);
        const seen = async () => ({
            found: await Promise.all(
                [{}, {sort: 'collected'}, {q: 'quokka'}, {authorId: author.id}].map(async (query) =>
                    idsOf((await readAllPages(reader, '/discovery', query)).filter(({title}) => title === 'Quokka')),
                ),
            ),
            tags: (await reader.must.get('/discovery/tags')).tags.filter((tag) => tag.endsWith('tag')),
        });
        const onlyOpen = {found: Array(4).fill([open.id]), tags: ['opentag']};
        expect(await seen()).toEqual(onlyOpen);
        expect(idsOf(await readAllPages(reader, '/discovery', {tag: '#OpenTag'}))).toEqual([open.id]);
        expect(await reader.must.get(`/authors/${author.id}`)).toEqual({id: author.id, displayName: 'Tester', sceneCount: 1, collectCount: 0, blocked: false});

        await reader.must.put(`/blocks/${author.id}`);
        expect(await seen()).toEqual({found: Array(4).fill([]), tags: []});
        await reader.must.delete(`/blocks/${author.id}`);
        expect(await seen()).toEqual(onlyOpen);
    });

    test('a long collection comes whole, in large pages', async () => {
        const collector = await server.signUp();
        await server.sql('INSERT INTO collections (user_id, publication_id) SELECT $1, gen_random_uuid() FROM generate_series(1, 260)', [collector.id]);
        expect((await collector.must.get('/collection')).items).toHaveLength(250);
        expect(new Set((await readAllPages(collector, '/collection')).map(({id}) => id)).size).toBe(260);
    });
}
