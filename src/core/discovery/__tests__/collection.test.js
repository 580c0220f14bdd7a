import {openTestRepositories} from '../../../../test/support/deviceDatabase.js';
import {numberedId} from '../../../../test/support/ids.js';
import {createMemoryFiles} from '../../../../test/support/memoryFiles.js';
import {cube} from '../../../../test/support/sceneParts.js';
import {waitFor} from '../../../../test/support/waitFor.js';
import {AppError} from '../../errors.js';
import {noLongerAvailable} from '../availability.js';
import {openCollection} from '../collection.js';

const ID = numberedId(100);
const ASSET = numberedId(200);

async function setUp() {
    const [files, repositories] = [createMemoryFiles(), await openTestRepositories()];
    const server = {online: true, publication: {id: ID, title: 'First', status: 'live', snapshotKey: 'one', addedAt: '2026-01-01T00:00:00Z'}};
    const reach = () => server.online || Promise.reject(new AppError('offline', 'No connection'));
    const api = {
        async get(path) {
            await reach();
            const {publication} = server;
            if (path === '/collection') {
                return {items: publication ? [publication] : [], cursor: null};
            }
            const snapshot = {title: publication.title, objects: [cube(1, {assetId: ASSET})]};
            return publication.status === 'live' ? (path.endsWith('/snapshot') ? snapshot : publication) : Promise.reject(noLongerAvailable());
        },
        post: async () => ({collectCount: 1}),
        delete: async () => ({collectCount: 0}),
        download: (path, {to}) => files.writeBytes(to, [1]),
    };
    const assets = {download: jest.fn(reach)};
    const start = () => openCollection({api, files, assets, repository: repositories.collection, folder: 'collected', onDownloaded() {}});
    return {server, files, assets, start, collection: await start()};
}

const settled = (collection) => waitFor(() => collection.list().every(({progress}) => progress === undefined));
const titlePlayed = async (collection) => (await collection.open(ID))[0].record.title;

test('a collected scene plays offline after a restart, and follows its author', async () => {
    const {server, files, start, collection: first} = await setUp();
    await first.collect(server.publication);
    await settled(first);
    await first.close();

    server.online = false;
    const collection = await start();
    expect(await titlePlayed(collection)).toBe('First');
    expect(await collection.cached()).toMatchObject([{id: ID, assetIds: [ASSET], kept: false}]);

    Object.assign(server, {online: true, publication: {...server.publication, title: 'Second', snapshotKey: 'two'}});
    expect(await titlePlayed(collection)).toBe('Second');
    await settled(collection);
    expect(files.paths()).toEqual([`collected/${ID}/two/cover.jpg`, `collected/${ID}/two/scene.json`]);

    server.publication = {id: ID, status: 'removed'};
    await expect(collection.open(ID)).rejects.toThrow('No longer available');
    expect(collection.list()).toMatchObject([{publication: {title: 'Second', status: 'removed'}}]);
    expect([files.paths(), await collection.cached()]).toEqual([[], []]);
});

test('an update that is cut short leaves the earlier download playable, and is tried again', async () => {
    const {server, assets, collection} = await setUp();
    await collection.collect(server.publication);
    await settled(collection);

    server.publication = {...server.publication, title: 'Second', snapshotKey: 'two'};
    assets.download.mockRejectedValueOnce(new AppError('offline', 'No connection'));
    await collection.refresh();
    await settled(collection);
    server.online = false;
    expect(await titlePlayed(collection)).toBe('First');

    server.online = true;
    await collection.refresh();
    await settled(collection);
    expect(collection.list()).toMatchObject([{savedKey: 'two', error: undefined}]);
});

test('undoing a collect during its download leaves nothing behind', async () => {
    const {server, files, assets, collection} = await setUp();
    assets.download.mockImplementationOnce(() => collection.uncollect(ID));
    await collection.collect(server.publication);
    await waitFor(() => collection.list().length === 0);
    await collection.close();
    expect(files.paths()).toEqual([]);
});

test('a scene that was removed from the collection on another device leaves this one', async () => {
    const {server, files, collection} = await setUp();
    await collection.collect(server.publication);
    await settled(collection);
    server.publication = null;
    await collection.refresh();
    expect([collection.list(), files.paths()]).toEqual([[], []]);
});
