import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import {createClipboard} from '../clipboard';
import {createDeviceSharing} from '../deviceSharing';

const mockDisk = new Set();

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('expo-file-system', () => {
    const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
    return {
        Paths: {cache: 'file:///cache', document: 'file:///documents'},
        File: function File(...parts) {
            const uri = join(parts);
            return {uri, copy: (to) => (mockDisk.has(uri) ? mockDisk.add(to.uri) : Promise.reject(new Error('No such file')))};
        },
        Directory: function Directory(...parts) {
            const inside = Array.from(mockDisk).filter((uri) => uri.startsWith(join(parts)));
            return {uri: join(parts), exists: inside.length > 0, create() {}, delete: () => inside.forEach((uri) => mockDisk.delete(uri))};
        },
    };
});

const sharing = createDeviceSharing();
const VIDEO = 'file:///documents/scenelark/ann/video';

beforeEach(() => {
    mockDisk.clear();
    mockDisk.add(VIDEO);
    Share.open.mockReset().mockResolvedValue({success: true});
});

test('closing the sheet is no error', async () => {
    Share.open.mockImplementation(async ({failOnCancel = true}) => (failOnCancel ? Promise.reject(new Error('User did not share')) : {success: false}));
    await expect(sharing.shareText({title: 'Desk', url: 'https://example.com/p/1'})).resolves.toBe(false);
});

test('a file is shared from the cache under a safe name, and its copy stays until the next share', async () => {
    await sharing.shareFile({path: 'ann/video', name: 'First.mp4', type: 'video/mp4'});
    await expect(sharing.shareFile({path: 'ann/video', name: '../100% #1 [AC/DC.mp4', type: 'video/mp4'})).resolves.toBe(true);

    const url = 'file:///cache/shared/100 1 AC DC.mp4';
    expect(Share.open).toHaveBeenLastCalledWith(expect.objectContaining({url, type: 'video/mp4'}));
    expect([...mockDisk]).toEqual([VIDEO, url]);
});

test('a failure has words for the user', async () => {
    await expect(sharing.shareFile({path: 'ann/gone', name: 'Gone.mp4', type: 'video/mp4'})).rejects.toMatchObject({code: 'share_failed'});
    expect(Share.open).not.toHaveBeenCalled();
});

test('copying sets the clipboard', async () => {
    await createClipboard().copy('K7M4QX');
    expect(Clipboard.setString).toHaveBeenCalledWith('K7M4QX');
});
