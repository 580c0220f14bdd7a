import {disposeTree} from '../dispose';
import {createAssetView} from './assetView';
import {createPlane, planePlaceholderBox} from './plane';
import {PICTURE} from './textures';

function show(picture) {
    const {texture, hasAlpha, tick, restart} = picture;
    const plane = createPlane(picture, {map: texture, transparent: Boolean(hasAlpha), alphaTest: hasAlpha ? 0.02 : 0});
    return {...plane, tick, restart, dispose: () => disposeTree(plane.object3d)};
}

/** A still picture or an animation. */
export const createPictureView = (context) => createAssetView(context, {format: PICTURE, show, placeholderBox: planePlaceholderBox});
