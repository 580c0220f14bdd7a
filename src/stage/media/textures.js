import {LinearFilter, NearestFilter, SRGBColorSpace} from 'three';
import {createFrameClock} from 'core/media/frames';
import {acquireAsset, valueOf} from './loadedAssets';

// A picture this small is pixel art or an icon, and smoothing would turn it to fog.
const CRISP_SIDE = 64;

/** Makes a loader's texture show upright, in its own colours, on three's usual texture coordinates. */
export function asPicture(texture) {
    texture.repeat.set(1, -1);
    texture.offset.set(0, 1);
    return Object.assign(texture, {colorSpace: SRGBColorSpace, anisotropy: 4});
}

// Copies of an animation share their frame, as they do in a browser, so they share one texture too.
function animate({texture, width, height, animation}, isCrisp) {
    const {columns, rows} = animation;
    const clock = createFrameClock(animation);
    // Filtering would mix in the neighbouring frames.
    const [insetX, insetY] = isCrisp ? [0, 0] : [0.5 / width, 0.5 / height];
    let startedAt;
    Object.assign(texture, {generateMipmaps: false, minFilter: isCrisp ? NearestFilter : LinearFilter, anisotropy: 1});
    texture.repeat.set(1 / columns - 2 * insetX, 2 * insetY - 1 / rows);

    const showFrame = (frame) => texture.offset.set((frame % columns) / columns + insetX, (Math.floor(frame / columns) + 1) / rows - insetY);
    showFrame(0);

    return {
        tick(seconds) {
            startedAt ??= seconds;
            const {frame, isOver} = clock(1000 * Math.max(0, seconds - startedAt));
            showFrame(frame);
            return !isOver;
        },
        restart() {
            startedAt = undefined;
        },
    };
}

export const PICTURE = {
    name: 'picture',
    async load(loader, assetId) {
        const picture = await loader.picture(assetId);
        const {texture, width, height, animation} = picture;
        const isCrisp = Math.max(width / (animation?.columns ?? 1), height / (animation?.rows ?? 1)) <= CRISP_SIDE;
        asPicture(texture).magFilter = isCrisp ? NearestFilter : LinearFilter;
        return {...picture, ...(animation && animate(picture, isCrisp)), dispose: () => texture.dispose()};
    },
};

/**
 * A picture's texture, shared with its other users: don't change or dispose of it.
 * `onTexture` hears it when it has loaded, and again when a better copy replaces it.
 */
export function acquireTexture(stage, assetId, onTexture = () => {}) {
    const report = ({value}) => value && onTexture(value.texture);
    const {asset, release} = acquireAsset(stage, PICTURE, assetId, report);
    const ready = valueOf(asset).then(({texture}) => texture);
    ready.catch(() => {});
    report(asset);
    return {ready, release};
}
