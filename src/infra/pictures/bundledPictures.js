import {Asset} from 'expo-asset';
import {File} from 'expo-file-system';

/** @type {import('core/ports/bundledPictures').BundledPictures} */
export const bundledPictures = {
    async read(file) {
        // On Android, Expo takes an asset with a width for a drawable that needs no file. Without one, it is copied out.
        const {name, type, hash, uri} = Asset.fromModule(file);
        const {localUri} = await new Asset({name, type, hash, uri}).downloadAsync();
        return new File(localUri).bytes();
    },
};
