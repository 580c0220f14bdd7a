import {Asset} from 'expo-asset';
import {File} from 'expo-file-system';

/** @type {import('core/ports/fonts').Fonts} */
export const bundledFonts = {
    async read(file) {
        // On Android this copies the font out of the app's resources, which have no path.
        const {localUri} = await Asset.fromModule(file).downloadAsync();
        return new File(localUri).bytes();
    },
};
