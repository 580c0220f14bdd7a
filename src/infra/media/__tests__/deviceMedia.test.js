import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {ImageManipulator} from 'expo-image-manipulator';
import {launchImageLibraryAsync} from 'expo-image-picker';
import {createVideoPlayer} from 'expo-video';
import {makeJpeg} from '../../../../test/support/fixtures.js';
import {createMemoryFiles} from '../../../../test/support/memoryFiles.js';
import {moveIn} from '../../files/devicePaths';
import {createDevicePickers} from '../devicePickers';
import {createDevicePictures} from '../devicePictures';

jest.mock('@react-native-documents/picker', () => ({pick: jest.fn(), keepLocalCopy: jest.fn(), errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'}}));
jest.mock('expo-image-picker', () => ({
    launchImageLibraryAsync: jest.fn(),
    UIImagePickerPreferredAssetRepresentationMode: {Compatible: 'compatible'},
    VideoExportPreset: {H264_1920x1080: 7},
}));
jest.mock('expo-image-manipulator', () => ({ImageManipulator: {manipulate: jest.fn()}, SaveFormat: {JPEG: 'jpeg', PNG: 'png'}}));
jest.mock('expo-video', () => ({createVideoPlayer: jest.fn()}));
jest.mock('expo-file-system', () => ({Paths: {}}));
jest.mock('../../files/devicePaths', () => ({moveIn: jest.fn()}));

const pickers = createDevicePickers();
const release = jest.fn();

beforeEach(() => {
    jest.clearAllMocks();
    ImageManipulator.manipulate.mockImplementation(() => {
        let size = {width: 3000, height: 4000};
        const renderAsync = async () => ({...size, release, saveAsync: async ({format}) => ({...size, uri: `file:///cache/saved.${format}`})});
        return {release, renderAsync, resize: (next) => (size = next)};
    });
});

test('cancelling either picker picks nothing', async () => {
    pick.mockRejectedValue(Object.assign(new Error('Cancelled'), {code: 'OPERATION_CANCELED'}));
    launchImageLibraryAsync.mockResolvedValue({canceled: true, assets: null});
    expect([await pickers.pickFiles(), await pickers.pickPhotos()]).toEqual([[], []]);
});

test('a content:// pick is copied under a name of ours, and a copy that resolves as failed is an error', async () => {
    pick.mockResolvedValue([{uri: 'content://drive/7', name: '../chair.glb', size: null}]);
    const [picked] = await pickers.pickFiles();
    keepLocalCopy.mockResolvedValueOnce([{status: 'success', localUri: 'file:///cache/picked'}]).mockResolvedValueOnce([{status: 'error'}]);
    await picked.copyTo('incoming/1');
    expect(keepLocalCopy.mock.calls[0][0].files).toEqual([{uri: 'content://drive/7', fileName: 'picked'}]);
    await expect(picked.copyTo('incoming/2')).rejects.toMatchObject({code: 'unreadable'});
    expect(moveIn.mock.calls).toEqual([['file:///cache/picked', 'incoming/1']]);
});

test('Photos is asked for JPEG and H.264, and a HEIC that comes anyway is converted', async () => {
    const assets = ['heic', 'gif'].map((type) => ({uri: `file:///cache/a.${type}`, mimeType: `image/${type}`}));
    launchImageLibraryAsync.mockResolvedValue({assets});
    for (const picked of await pickers.pickPhotos({multiple: true, videos: true})) {
        await picked.copyTo('incoming/1');
    }
    expect(launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({preferredAssetRepresentationMode: 'compatible', videoExportPreset: 7, quality: 1});
    expect(moveIn.mock.calls.map(([uri]) => uri)).toEqual(['file:///cache/saved.jpeg', 'file:///cache/a.gif']);
});

test('a still is fitted by its upright size, and native pictures are released', async () => {
    const size = await createDevicePictures(createMemoryFiles()).makeStill('photo', 'still', {type: 'png', side: 2048});
    expect(size).toEqual({width: 1536, height: 2048});
    expect(moveIn).toHaveBeenCalledWith('file:///cache/saved.png', 'still');
    expect(release).toHaveBeenCalledTimes(3);
});

// Like the one on iOS, it has its video only a moment after replaceAsync has resolved.
function playerThat(makeFrame) {
    let report;
    const player = {
        release,
        duration: 0,
        addListener: (_event, listener) => (report = listener) && {remove() {}},
        replaceAsync: async () => setImmediate(() => report(Object.assign(player, {duration: 60, status: 'readyToPlay'}))),
        generateThumbnailsAsync: async (times) => (player.duration > 0 ? times.map(makeFrame) : []),
    };
    createVideoPlayer.mockReturnValue(player);
}

test('a poster is taken once the video has loaded', async () => {
    playerThat((seconds) => ({seconds, release}));
    await createDevicePictures(createMemoryFiles()).makePoster('film', 'poster', {side: 1024});
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(expect.objectContaining({seconds: 2}));
    expect(moveIn).toHaveBeenCalledWith('file:///cache/saved.jpeg', 'poster');
});

test('a player that makes no poster is still released', async () => {
    playerThat(() => {
        throw new Error('No decoder');
    });
    await expect(createDevicePictures(createMemoryFiles()).makePoster('film', 'poster', {side: 1024})).rejects.toThrow('No decoder');
    expect(release).toHaveBeenCalledTimes(1);
});

test("a model's texture is written once, and reaches GL as a file of its exact size, also when cloned", async () => {
    const files = createMemoryFiles();
    const writing = jest.spyOn(files, 'writeBytes');
    const pictures = createDevicePictures(files);
    const image = await makeJpeg({orientation: 1, width: 48, height: 32});
    await pictures.textureFromBytes(image, 'texture-0');
    const texture = await pictures.textureFromBytes(image, 'texture-0');
    expect(writing).toHaveBeenCalledTimes(1);
    expect(texture.clone()).toMatchObject({isDataTexture: true, flipY: false, image: {data: {localUri: 'file:///app/texture-0'}, width: 48, height: 32}});
});
