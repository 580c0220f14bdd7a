import {randomUUID} from 'node:crypto';
import {addPack} from '../support/catalog.js';
import {makeGlb, makePng} from '../support/fixtures.js';

export const describeContract = (server) =>
    describe('catalog', () => {
        test('is browsed in pages, searched, filtered and downloaded', async () => {
            const [ann, glb, png] = await Promise.all([server.signUp(), makeGlb(), makePng({width: 8, height: 8})]);
            const titles = ['Chair', ...Array.from({length: 34}, (_, index) => `Crate ${index}`)];
            await addPack(server, {name: 'Boxes', items: titles.map((title) => ({title, file: 'box.glb'}))}, {'box.glb': glb, 'box.png': png});
            const search = (query) => ann.must.get('/catalog/search', {query});

            const first = await search({q: '', type: '', cursor: ''});
            const second = await search({cursor: first.cursor});
            expect([...first.items, ...second.items].map(({title}) => title)).toEqual(titles);
            expect(second.cursor).toBeNull();

            const {items} = await search({q: 'CHAIR', type: 'model'});
            expect(items).toMatchObject([{title: 'Chair', type: 'model', licence: 'CC0 1.0', credit: 'Test', bytes: glb.length}]);
            expect(await search({q: 'chair', type: 'gif'})).toEqual({items: [], cursor: null});
            expect((await ann.must.get(new URL(items[0].url).pathname)).equals(glb)).toBe(true);
            expect((await fetch(items[0].previewUrl)).headers.get('content-type')).toBe('image/webp');

            const refused = await Promise.all(
                ['/catalog/search?type=svg', '/catalog/search?cursor=x', `/catalog/${randomUUID()}/file`].map((path) => ann.get(path)),
            );
            expect(refused.map(({status}) => status)).toEqual([400, 400, 404]);
        });
    });
