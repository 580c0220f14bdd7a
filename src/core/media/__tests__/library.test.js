import {openTestRepositories} from '../../../../test/support/deviceDatabase.js';
import {makeGlb, makeJpeg} from '../../../../test/support/fixtures.js';
import {makeAnimation, makeDracoGlb} from '../../../../test/support/mediaFixtures.js';
import {createMemoryFiles} from '../../../../test/support/memoryFiles.js';
import {createRandom} from '../../../../test/support/random.js';
import {makeVideo} from '../../../../test/support/videoFixture.js';
import {AppError} from '../../errors.js';
import {createSignal} from '../../signal.js';
import {openAssetLibrary} from '../library/index.js';
import {tooLarge} from '../refusals.js';

const ANIMATION = {columns: 2, rows: 2, delays: [200, 200, 200, 200], plays: 0};
const {uuid} = createRandom(5);

let repositories, ports, assets, isOnline, networkChanged, served;

const open = () => openAssetLibrary({userId: 'ann', ports, repository: repositories.assets});
const nextChange = () => new Promise((resolve) => assets.loaderFor().onChange(resolve));
const leftOnDevice = async () => [...ports.files.paths(), ...(await assets.list())];

beforeEach(async () => {
    const files = createMemoryFiles();
    const whenOnline = (answer) => jest.fn(async (...request) => (isOnline ? answer(...request) : Promise.reject(new AppError('offline', 'No connection'))));
    const writePicture = async (_from, to) => files.writeBytes(to, await makeJpeg()).then(() => ({width: 96, height: 64}));
    [isOnline, networkChanged, served] = [true, createSignal(), {type: 'png', bytes: 3, original: {type: 'gif', bytes: 9}, animation: ANIMATION}];
    ports = {
        files,
        newId: uuid,
        network: {isOnline: () => isOnline, subscribe: networkChanged.on},
        pictures: {makeStill: jest.fn(writePicture), makePoster: writePicture, textureFromFile: async (path) => path.split('/').pop()},
        api: {
            get: whenOnline(() => served),
            upload: whenOnline(() => ({})),
            download: whenOnline((_path, {to}) => files.writeBytes(to, new Uint8Array(3))),
        },
    };
    repositories = await openTestRepositories();
    assets = await open();
});
afterEach(() => repositories.close());

test('the same file twice is one asset, sent once', async () => {
    const glb = await makeGlb();
    const [first, second] = [
        await assets.importBytes(glb, {name: 'a.glb', sourceUrl: 'https://shop.test/a.glb'}),
        await assets.importBytes(glb, {name: 'b.png'}),
    ];
    await Promise.all([assets.uploadPending([first.id]), assets.uploadPending([first.id])]);
    expect(second).toMatchObject({id: first.id, kind: 'model', name: 'b.png'});
    expect(ports.api.upload.mock.calls).toMatchObject([['/assets', {fields: {sha256: expect.any(String), sourceUrl: 'https://shop.test/a.glb'}}]]);
    expect(await assets.list()).toMatchObject([{id: first.id, bytes: glb.length, pending: false}]);
    expect(ports.api.download).not.toHaveBeenCalled();
});

test('the true original replaces a reduced file that was downloaded in its place, and is sent', async () => {
    const glb = await makeGlb({textured: true});
    const {id} = await assets.importBytes(glb);
    await assets.uploadPending([id]);
    await assets.evict([id]);
    ports.api.download.mockImplementationOnce(async (_path, {to}) => ports.files.writeBytes(to, await makeGlb()));
    expect(await ports.files.size(await assets.originalPath(id))).toBeLessThan(glb.length);

    await assets.importBytes(glb);
    await assets.uploadPending([id]);
    expect(await ports.files.size(await assets.originalPath(id))).toBe(glb.length);
    expect(ports.api.upload).toHaveBeenCalledTimes(2);
});

test('an animation imported offline shows its first frame, and moves once it has synced', async () => {
    isOnline = false;
    const {id} = await assets.importBytes(await makeAnimation());
    expect(await assets.loaderFor().picture(id)).toMatchObject({texture: 'still.png'});
    await expect(assets.uploadPending([id])).rejects.toMatchObject({code: 'offline'});

    isOnline = true;
    ports.api.get.mockResolvedValueOnce({state: 'pending'});
    const [changed] = await Promise.all([nextChange(), assets.uploadPending([id])]);
    expect(await assets.loaderFor().picture(changed)).toMatchObject({texture: 'display.png', animation: ANIMATION});
});

test('a compressed model waits for the server, but only when there is no connection', async () => {
    served = {type: 'glb', bytes: 3, original: {type: 'glb', bytes: 9}};
    const online = await assets.importBytes(await makeDracoGlb());
    isOnline = false;
    const offline = await assets.importBytes(await makeDracoGlb({size: [1, 2, 3]}));
    expect((await assets.loaderFor().model(online.id)).bytes).toHaveLength(3);
    await expect(assets.loaderFor().model(offline.id)).rejects.toMatchObject({code: 'unsynced', size: [1, 2, 3]});
});

test("a video's poster is sent after it", async () => {
    const {id} = await assets.importBytes(await makeVideo());
    await assets.uploadPending([id]);
    expect(ports.api.upload.mock.calls.map(([path]) => path)).toEqual(['/assets', `/assets/${id}/poster`]);
});

describe('nothing is left behind when', () => {
    const refuse = () => Promise.reject(tooLarge('No room'));
    test.each([
        ['the type is wrong', 'unsupported', () => assets.importBytes(Buffer.from('just words'))],
        ['the picker says it is vast', 'too_large', () => assets.importFile({size: 2 ** 32})],
        ['the scene has no room', 'too_large', async () => assets.importBytes(await makeGlb(), {accept: refuse})],
        ['it cannot be drawn', 'too_large', async () => assets.importBytes(await makeGlb(), {verify: refuse})],
        ['it cannot be decoded', 'unsupported', async () => ports.pictures.makeStill.mockRejectedValue(new Error()) && assets.importBytes(await makeJpeg())],
        ['the server refuses it', 'too_large', async () => ports.api.upload.mockImplementation(refuse) && assets.importBytes(await makeDracoGlb())],
    ])('%s', async (_title, code, importIt) => {
        await expect(importIt()).rejects.toMatchObject({code, message: 'Unsupported or too large'});
        expect(await leftOnDevice()).toEqual([]);
    });

    test.each([0.4, 0.5])('it is cancelled at %d', async (moment) => {
        const controller = new AbortController();
        const options = {signal: controller.signal, onProgress: (fraction) => fraction >= moment && controller.abort()};
        await expect(assets.importBytes(await makeJpeg(), options)).rejects.toMatchObject({code: 'cancelled'});
        expect(await leftOnDevice()).toEqual([]);
    });

    test('the app was closed midway', async () => {
        await Promise.all(['ann/incoming/half', `ann/assets/${uuid()}/original.png`].map((path) => ports.files.writeBytes(path, new Uint8Array(1))));
        await open();
        expect(await leftOnDevice()).toEqual([]);
    });
});

test('a refused second import leaves the first one alone', async () => {
    const glb = await makeGlb();
    const {id} = await assets.importBytes(glb);
    await expect(assets.importBytes(glb, {verify: () => Promise.reject(new Error('No'))})).rejects.toThrow('No');
    expect((await assets.loaderFor().model(id)).bytes).toHaveLength(glb.length);
});

test("a publication's assets come through it, skip what is gone, and then work offline", async () => {
    const [gone, id, origin] = [uuid(), uuid(), {type: 'publication', id: 'p1'}];
    const onProgress = jest.fn();
    ports.api.get.mockRejectedValueOnce(new AppError('not_found', 'Asset not found', {status: 404}));
    await assets.download([gone, id], {origin, onProgress});
    expect(ports.api.download.mock.calls.map(([path]) => path)).toEqual([`/publications/p1/assets/${id}`]);
    expect(onProgress).toHaveBeenLastCalledWith(1);

    isOnline = false;
    await assets.download([id], {origin});
    expect(await assets.loaderFor(origin).picture(id)).toMatchObject({texture: 'display.png'});
    await expect(assets.upload([id])).rejects.toMatchObject({code: 'missing_file', assetId: id});

    await assets.evict([id]);
    expect(await leftOnDevice()).toEqual([]);
    await expect(assets.loaderFor(origin).picture(id)).rejects.toMatchObject({code: 'offline'});
    const retried = nextChange();
    isOnline = true;
    networkChanged.emit();
    expect(await retried).toBeUndefined();
});
