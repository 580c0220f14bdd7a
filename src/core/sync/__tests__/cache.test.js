import {makeGlb} from '../../../../test/support/fixtures.js';
import {cube} from '../../../../test/support/sceneParts.js';
import {addRecord, removeRecord} from '../../scene/index.js';
import {planEviction} from '../eviction.js';
import {edit, open, withTwoDevices} from './twoDevices.js';

test('the least recently used go first, and an asset goes with its last user', () => {
    const item = (id, usedAt, assetIds) => ({id, usedAt, assetIds, bytes: 1});
    const items = [item('new', 9, ['c']), item('old', 1, ['a', 'shared']), item('middle', 5, ['shared'])];
    const assets = ['a', 'shared', 'c', 'loose'].map((id) => ({id, bytes: 100, usedAt: 3}));
    const planFor = (limit) => {
        const plan = planEviction(items, assets, limit);
        return [plan.items.map(({id}) => id), plan.assetIds, plan.used];
    };
    expect(planFor(403)).toEqual([[], [], 403]);
    expect(planFor(402)).toEqual([['old'], ['a'], 302]);
    expect(planFor(150)).toEqual([['old', 'middle'], ['a', 'loose', 'shared'], 101]);
});

test(
    'the limit never evicts what is unsent, kept offline or open, and what it evicts comes back',
    withTwoDevices(async ({phone}) => {
        const made = {};
        for (const [index, title] of ['Evicted', 'Kept', 'Open', 'Unsent'].entries()) {
            phone.online = title !== 'Unsent';
            const {id: assetId} = await phone.assets.importBytes(await makeGlb({size: [index + 1, 1, 1]}));
            const sceneId = await phone.library.create({title, entries: [{collection: 'objects', record: cube(1, {kind: 'model', assetId})}]});
            await Promise.all([phone.sync.push(sceneId), phone.sync.fetchFiles(sceneId)]);
            made[title] = {sceneId, assetId};
        }
        await phone.library.keepOffline(made.Kept.sceneId, true);
        await phone.library.open(made.Open.sceneId);

        phone.cacheLimit = 0;
        await phone.cache.trim();
        const onDevice = (await phone.library.list({sort: 'title'})).filter((scene) => scene.onDevice).map(({title}) => title);
        expect(onDevice).toEqual(['Kept', 'Open', 'Unsent']);
        expect((await phone.assets.list()).map(({id}) => id).sort()).toEqual(onDevice.map((title) => made[title].assetId).sort());
        const {used, kept} = await phone.cache.usage();
        expect(kept).toBe(used);

        phone.setOnline(true);
        await phone.library.keepOffline(made.Evicted.sceneId, true);
        await phone.sync.fetchFiles(made.Evicted.sceneId);
        expect((await phone.library.summary(made.Evicted.sceneId)).onDevice).toBe(true);
        expect(await phone.assets.list()).toHaveLength(4);
    }),
);

test(
    'a file that the server took but no save named stays for an undo, and for a side set aside',
    withTwoDevices(async ({server, user, phone, tablet, sceneId}) => {
        const {scene, close} = await open(tablet, sceneId);
        await edit(phone, sceneId, [addRecord('objects', cube(3))]);
        await phone.sync.flush(sceneId);
        const model = cube(4, {kind: 'model', assetId: (await tablet.assets.importBytes(await makeGlb())).id});
        scene.apply([addRecord('objects', model)]);
        await expect(tablet.sync.flush(sceneId)).rejects.toMatchObject({code: 'conflict'});
        server.state.assets.clear();
        tablet.setOnline(false);

        const {inverse} = scene.apply([removeRecord(model.id)]);
        await tablet.cache.clear();
        scene.apply(inverse, {source: 'undo'});
        await close();
        await tablet.conflicts.resolve(sceneId, {choice: 'keepOther', version: 2});
        await tablet.cache.clear();

        tablet.setOnline(true);
        await tablet.sync.flush(sceneId);
        expect((await user.get(`/assets/${model.assetId}`)).status).toBe(200);
    }),
);
