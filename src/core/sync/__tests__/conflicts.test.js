import {makeGlb} from '../../../../test/support/fixtures.js';
import {cube} from '../../../../test/support/sceneParts.js';
import {LIMITS} from '../../limits.js';
import {addRecord, entriesToWire} from '../../scene/index.js';
import {edit, withTwoDevices} from './twoDevices.js';

const namesIn = ({objects}) =>
    objects
        .map(({name}) => name)
        .filter((name) => !name.startsWith('Cube'))
        .sort();
const add = (number, name) => [addRecord('objects', cube(number, {name}))];

/** The tablet acts offline, the phone gets to the server first, and the tablet finds out. */
async function diverge({phone, tablet, sceneId}, onTablet, onPhone) {
    tablet.setOnline(false);
    await (onTablet ? edit(tablet, sceneId, onTablet) : tablet.library.remove(sceneId));
    await (onPhone ? edit(phone, sceneId, onPhone) : phone.library.remove(sceneId));
    await phone.sync.push(sceneId);
    tablet.setOnline(true);
    await tablet.sync.push(sceneId);
    expect(await tablet.library.list()).toMatchObject([{syncState: 'conflict'}]);
    return tablet.conflicts.read(sceneId);
}

test.each([
    ['keepMine', ['Balloon'], [['Beam']]],
    ['keepOther', ['Beam'], [['Balloon']]],
    ['merge', ['Balloon', 'Beam'], [['Balloon'], ['Beam']]],
])(
    '%s works offline, and what wasn’t kept reaches History after a kill',
    withTwoDevices(async (world, choice, kept, inHistory) => {
        const {tablet, sceneId, onServer} = world;
        const conflict = await diverge(world, add(3, 'Balloon'), add(4, 'Beam'));
        expect(conflict).toMatchObject({mine: {changes: [{text: 'Added Balloon'}]}, other: {changes: [{text: 'Added Beam'}], device: {name: 'Phone'}}});

        tablet.setOnline(false);
        const {scene} = await tablet.library.open(sceneId);
        await tablet.conflicts.resolve(sceneId, {choice, version: conflict.version});
        expect(namesIn({objects: scene.all('objects')})).toEqual(kept);
        await tablet.restart();
        tablet.setOnline(true);
        await tablet.sync.flush(sceneId);

        expect(namesIn(await onServer())).toEqual(kept);
        const {items} = await tablet.history.list(sceneId);
        const versions = await Promise.all(items.map(async (item) => namesIn(entriesToWire(await tablet.history.read(sceneId, item.id)))));
        expect(versions).toEqual(expect.arrayContaining(inHistory));
    }),
);

test(
    'a choice is refused when the other side has changed since it was shown',
    withTwoDevices(async (world) => {
        const {phone, tablet, sceneId} = world;
        const {version} = await diverge(world, add(3, 'Balloon'), add(4, 'Beam'));
        await edit(phone, sceneId, add(5, 'Boat'));
        await phone.sync.flush(sceneId);
        await tablet.sync.pull();
        await tablet.sync.push(sceneId);
        await expect(tablet.conflicts.resolve(sceneId, {choice: 'keepMine', version})).rejects.toMatchObject({code: 'changedAgain'});
        expect((await tablet.conflicts.read(sceneId)).other.changes).toHaveLength(2);
    }),
);

test(
    'deleted there but edited here is a conflict, and the edit can be restored even if the deletion is kept',
    withTwoDevices(async (world) => {
        const {tablet, sceneId, onServer} = world;
        const {version, other, merge} = await diverge(world, add(3, 'Balloon'), null);
        expect([other.deleted, merge]).toEqual([true, null]);
        await tablet.conflicts.resolve(sceneId, {choice: 'keepOther', version});
        expect(await tablet.library.list()).toEqual([]);
        expect(await tablet.history.deletedScenes()).toMatchObject([{id: sceneId}]);

        const [side] = (await tablet.history.list(sceneId)).items;
        await tablet.history.restore(sceneId, {entries: await tablet.history.read(sceneId, side.id)});
        await tablet.sync.flush(sceneId);
        expect(namesIn(await onServer())).toEqual(['Balloon']);
    }),
);

test(
    'deleted here but edited there is a conflict too',
    withTwoDevices(async (world) => {
        const {tablet, sceneId} = world;
        const {version, mine} = await diverge(world, null, add(4, 'Beam'));
        expect(mine.deleted).toBe(true);
        await tablet.conflicts.resolve(sceneId, {choice: 'keepOther', version});
        expect(await tablet.library.list()).toMatchObject([{syncState: 'synced', deleted: false}]);
        expect(namesIn(entriesToWire(await tablet.store.entries(sceneId)))).toEqual(['Beam']);
    }),
);

test(
    'sides whose files together pass the limit can’t be merged, and the side not chosen takes its file to History',
    withTwoDevices(async (world) => {
        const {server, user, tablet, sceneId} = world;
        const [mine, other] = [await tablet.assets.importBytes(await makeGlb()), await user.must.upload(await makeGlb({size: [2, 2, 2]}))];
        server.state.assets.get(other.storageKey).bytes = LIMITS.sceneAssetBytes;
        const {version, merge} = await diverge(
            world,
            ...[mine, other].map(({id}, index) => [addRecord('objects', cube(3 + index, {kind: 'model', assetId: id}))]),
        );
        expect(merge).toEqual({refusal: 'Limit reached: a scene holds 500 MB of files'});

        await tablet.conflicts.resolve(sceneId, {choice: 'keepOther', version});
        await tablet.sync.flush(sceneId);
        expect((await user.get(`/assets/${mine.id}`)).status).toBe(200);
    }),
);
