import {AppError} from '../errors.js';
import {LIMITS, MB} from '../limits.js';
import {formatBytes} from '../numbers.js';

/** About what a mid-range phone draws smoothly. Nothing is refused for passing these. */
export const SMOOTH = {triangles: 1000000, textureBytes: 600 * MB};

const WARN_FROM = 0.8;

/** Refuses a file that would take a scene's files past their limit. */
export function checkSceneRoom(usedBytes, addedBytes) {
    if (usedBytes + addedBytes > LIMITS.sceneAssetBytes) {
        throw new AppError('limit', `Limit reached: a scene holds ${formatBytes(LIMITS.sceneAssetBytes)} of files`, {
            reason: `It has ${formatBytes(usedBytes)}, and this file is ${formatBytes(addedBytes)}.`,
        });
    }
}

const GAUGES = {
    objects: [LIMITS.sceneObjects, 'This scene is nearly full of objects.'],
    bytes: [LIMITS.sceneAssetBytes, "This scene's files are near their limit, and slow to download."],
    triangles: [SMOOTH.triangles, 'Many phones will stutter with more triangles. Remove a detailed model.'],
    textureBytes: [SMOOTH.textureBytes, 'Some phones will run out of memory with more pictures and textures.'],
};

/** A gauge, `{share, isHigh}`, for each of `{objects, bytes, triangles, textureBytes}`, and the `warning` of the first that is high. */
export function gaugeScene(load) {
    const gauges = Object.entries(GAUGES).map(([name, [most, warning]]) => ({name, warning, share: load[name] / most, isHigh: load[name] >= WARN_FROM * most}));
    return {gauges: Object.fromEntries(gauges.map((gauge) => [gauge.name, gauge])), warning: gauges.find(({isHigh}) => isHigh)?.warning};
}
