import {fileTypeFromBuffer} from 'file-type/core';
import {ASSET_TYPES} from '../media/limits.js';

/** The types that can be taken from a page, as they are written for people. */
export const WEB_TYPES = {glb: 'GLB', png: 'PNG', jpg: 'JPG', gif: 'GIF', webp: 'WebP'};

const BY_ENDING = new Map([...Object.keys(WEB_TYPES).map((type) => [type, type]), ['jpeg', 'jpg'], ['jfif', 'jpg'], ['apng', 'png']]);
const OTHER_ENDINGS = /^(svgz?|avif|jxl|heic|ico|cur|bmp|tiff?|gltf|usdz|obj|fbx|stl|mp[34]|mov|webm|pdf|zip)$/;

/** The type that a URL's ending names; null for a type that isn't taken, and undefined when only the file can tell. */
export function typeByName({pathname}) {
    const ending = /\.(\w+)$/.exec(pathname)?.[1].toLowerCase();
    return BY_ENDING.get(ending) ?? (OTHER_ENDINGS.test(ending) ? null : undefined);
}

/** The type of what `peek` saw, if it is one that is taken. */
export async function typeByContent({bytes, contentType = ''}) {
    if (bytes) {
        return BY_ENDING.get((await fileTypeFromBuffer(bytes).catch(() => undefined))?.ext);
    }
    return Object.keys(WEB_TYPES).find((type) => contentType.toLowerCase().startsWith(ASSET_TYPES[type].mime));
}
