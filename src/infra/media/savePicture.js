import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {fitInside} from 'core/media/limits';
import {explainIfFull} from '../files/explainIfFull';

/**
 * Saves an address's or a native image's picture into the cache, upright and no larger than `side`.
 * @returns {Promise<{uri: string, width: number, height: number}>}
 */
export async function savePicture(source, {type, side = Infinity}) {
    const context = ImageManipulator.manipulate(source);
    const held = [context];
    const render = async () => {
        held.push(await context.renderAsync());
        return held[held.length - 1];
    };
    try {
        // Only the decoded picture knows its upright size.
        let picture = await render();
        if (Math.max(picture.width, picture.height) > side) {
            context.resize(fitInside(picture, side));
            picture = await render();
        }
        return await picture.saveAsync({format: type === 'png' ? SaveFormat.PNG : SaveFormat.JPEG, compress: 0.9});
    } catch (error) {
        throw explainIfFull(error);
    } finally {
        held.forEach((shared) => shared.release());
    }
}
