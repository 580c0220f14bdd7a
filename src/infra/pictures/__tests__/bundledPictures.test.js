import {bundledPictures} from '../bundledPictures';

// As in an Android release: a required picture counts as downloaded, and its address is only a drawable's name.
jest.mock('expo-asset', () => {
    function Asset(fields) {
        return {...fields, downloadAsync: async () => ({localUri: fields.width ? fields.uri : `file:///cache/${fields.uri}.${fields.type}`})};
    }
    Asset.fromModule = () => new Asset({name: 'earth', type: 'jpg', hash: 'abc', uri: 'textures_earth', width: 1024});
    return {Asset};
});
jest.mock('expo-file-system', () => ({
    File: function File(uri) {
        return {bytes: async () => `bytes of ${uri}`};
    },
}));

test('a picture is copied out of Android’s resources before it is read', async () => {
    expect(await bundledPictures.read(7)).toBe('bytes of file:///cache/textures_earth.jpg');
});
