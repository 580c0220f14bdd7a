import {readdir} from 'node:fs/promises';
import {join} from 'node:path';
import {validateBytes} from 'gltf-validator';
import {runAdmin} from '../../../test/support/admin.js';
import {inspectBytes} from '../../../src/core/media/inspect/index.js';
import {arrivalScale} from '../../../src/core/media/sizes.js';
import {addPack} from '../../../test/support/catalog.js';
import {makeGlb, makePng} from '../../../test/support/fixtures.js';
import {startTestServer} from '../../../test/support/server.js';

let server;
let ann;
beforeAll(async () => {
    server = await startTestServer();
    [ann] = await Promise.all([server.signUp(), runAdmin(server, 'catalog-starter')]);
});
afterAll(() => server.stop());

async function findAll(query) {
    const {items, cursor} = await ann.must.get('/catalog/search', {query});
    return cursor ? [...items, ...(await findAll({...query, cursor}))] : items;
}

const titlesFor = async (q) => (await findAll({q})).map(({title}) => title);
const folders = () => readdir(join(server.mediaDir, 'catalog'));

describe('the starter pack', () => {
    test.each([
        ['model', 60],
        ['gif', 20],
        ['video', 5],
    ])('has real files of type %s, at least %i', async (type, least) => {
        const items = await findAll({type});
        expect(new Set(items.map(({title}) => title)).size).toBeGreaterThanOrEqual(least);
        for (const {title, url} of items) {
            const file = new Uint8Array(await ann.must.get(new URL(url).pathname));
            const {kind, roughSize} = await inspectBytes(file);
            expect([title, kind]).toEqual([title, type]);
            if (type === 'model') {
                expect([title, arrivalScale(roughSize)]).toEqual([title, 1]);
            }
        }
    });

    test('its models are valid glTF, animation and glowing parts included', async () => {
        for (const q of ['helicopter', 'lighthouse']) {
            const [{url}] = await findAll({q});
            expect((await validateBytes(new Uint8Array(await ann.must.get(new URL(url).pathname)))).issues.numErrors).toBe(0);
        }
    });
});

describe('search', () => {
    test.each([
        ['chair', ['Wooden Chair', 'Office Chair', 'Armchair']],
        ['  CHAIRS ', ['Wooden Chair', 'Office Chair', 'Armchair']],
        ['tree', ['Blossom Tree', 'Oak Tree', 'Pine Tree']],
        ['rocket', ['Rocket', 'Moon Rocket', 'Rocket Flight']],
        ['star', ['Twinkling Star', 'Gold Star', 'Shooting Star', 'Star Voyage']],
        ['rock', ['Rocks']],
        ['car', ['Car']],
        ['ligh', ['Lighthouse']],
        ['café', ['Corner Shop']],
        ['rokcet', ['Rocket']],
        ['the palm tree', ['Palm Tree']],
        ['chess knight', ['Chess Knight']],
    ])('"%s" starts with %j', async (q, first) => {
        expect((await titlesFor(q)).slice(0, first.length)).toEqual(first);
    });

    test('a word is not found inside another while it is found by itself', async () => {
        expect(await titlesFor('tree')).not.toContain('Street Lamp');
    });

    test.each(["') OR 1=1; --", '%', '\\', 'zz:* & !(', '🦄', 'qwxzv'])('%s is only text', async (q) => {
        expect(await titlesFor(q)).toEqual([]);
    });
});

describe("an operator's pack", () => {
    test('is added, replaced whole and removed, with its files', async () => {
        const files = {'vase.glb': await makeGlb(), 'vase.png': await makePng()};
        const asTyped = {name: 'Museum', license: 'CC BY 4.0', credit: 'City Museum', items: [{file: 'vase.glb', title: ' Amphora ', tags: 'Pottery, greek,'}]};
        expect((await addPack(server, `\ufeff${JSON.stringify(asTyped)}`, files)).stdout).toBe('Added the pack "Museum": 1 item.\n');
        expect((await findAll({}))[0]).toMatchObject({title: 'Amphora', tags: ['Pottery', 'greek'], licence: 'CC BY 4.0', credit: 'City Museum'});

        await addPack(server, {name: 'Museum', items: [{file: 'vase.glb', title: 'Urn', tags: ['pottery']}]}, files);
        expect(await titlesFor('pottery')).toEqual(['Urn']);
        expect(await folders()).toHaveLength(2);

        await runAdmin(server, 'catalog-remove', 'Museum');
        expect(await titlesFor('pottery')).toEqual([]);
        expect(await folders()).toHaveLength(1);
    });

    test('with faults names each one, and changes nothing', async () => {
        const [glb, png] = await Promise.all([makeGlb(), makePng()]);
        const files = {'good.glb': glb, 'good.png': png, 'bare.glb': glb, 'page.gif': '<html>'};
        const items = ['good.glb', 'bare.glb', 'page.gif', 'good.png', 'gone.glb'].map((file) => ({file, title: 'Amphora'}));
        const {stderr} = await addPack(server, {name: 'Starter', items}, files).catch((failure) => failure);

        expect(stderr).toMatch(
            /Nothing was added.\n.*bare.glb: A model needs a preview.*\n.*page.gif: .*another type.*\n.*good.png: .*still picture.*\n.*gone.glb: There is no file/,
        );
        expect(await titlesFor('amphora')).toEqual([]);
        expect(await titlesFor('sofa')).toEqual(['Sofa']);
        expect(await folders()).toHaveLength(1);
    });
});
