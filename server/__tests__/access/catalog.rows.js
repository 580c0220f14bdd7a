import {addPack} from '../../../test/support/catalog.js';
import {makeGlb, makePng} from '../../../test/support/fixtures.js';
import {ANYONE, SIGNED_IN} from './world.js';

async function prepare({server, owner}) {
    const firstItem = async () => (await owner.must.get('/catalog/search')).items[0];
    if (!(await firstItem())) {
        await addPack(server, {name: 'Boxes', items: [{title: 'Box', file: 'box.glb'}]}, {'box.glb': await makeGlb(), 'box.png': await makePng()});
    }
    return {item: await firstItem()};
}

const params = ({item}) => item;

export const rows = {
    'GET /catalog/search': {answers: SIGNED_IN},
    'GET /catalog/:id/file': {answers: SIGNED_IN, prepare, params},
    'GET /catalog/:id/preview': {answers: ANYONE, prepare, params},
};
