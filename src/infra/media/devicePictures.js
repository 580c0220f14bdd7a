import {createVideoPlayer} from 'expo-video';
import {DataTexture, LinearFilter, LinearMipmapLinearFilter} from 'three';
import {readPicture} from 'core/media/inspect/pictures';
import {posterSeconds} from 'core/media/limits';
import {moveIn} from '../files/devicePaths';
import {savePicture} from './savePicture';

const LOAD_PATIENCE_MS = 5000;

// expo-gl decodes a file itself when it is handed {localUri} as pixels, and three passes only a data texture's pixels through.
// It must be a real DataTexture: GLTFLoader clones textures, and a clone would lose a flag set by hand.
const fileTexture = (localUri, {width, height}) =>
    Object.assign(new DataTexture({localUri}, width, height), {
        magFilter: LinearFilter,
        minFilter: LinearMipmapLinearFilter,
        generateMipmaps: true,
        needsUpdate: true,
    });

// replaceAsync resolves before the length is known, and on iOS before the player has the video at all.
async function loadVideo(player, uri) {
    let timer, listening;
    const settled = new Promise((resolve) => {
        timer = setTimeout(resolve, LOAD_PATIENCE_MS);
        listening = player.addListener('statusChange', ({status}) => ['readyToPlay', 'error'].includes(status) && resolve());
    });
    try {
        await Promise.all([player.replaceAsync(uri), settled]);
    } finally {
        clearTimeout(timer);
        listening.remove();
    }
}

/** @returns {import('core/ports/pictures').Pictures} */
export function createDevicePictures(files) {
    async function saveAs(path, source, options) {
        const {uri, width, height} = await savePicture(source, options);
        await moveIn(uri, path);
        return {width, height};
    }

    return {
        makeStill: async (from, to, options) => saveAs(to, await files.uriOf(from), options),

        async makePoster(from, to, {side}) {
            const player = createVideoPlayer(null);
            try {
                await loadVideo(player, await files.uriOf(from));
                const [frame] = await player.generateThumbnailsAsync([posterSeconds(player.duration)], {maxWidth: side, maxHeight: side});
                await saveAs(to, frame, {type: 'jpg'}).finally(() => frame.release());
            } finally {
                player.release();
            }
        },

        textureFromFile: async (path, size) => fileTexture(await files.uriOf(path), size),

        async textureFromBytes(bytes, keepAt) {
            if ((await files.size(keepAt)) !== bytes.length) {
                await files.writeBytes(keepAt, bytes);
            }
            return fileTexture(await files.uriOf(keepAt), readPicture(bytes));
        },
    };
}
