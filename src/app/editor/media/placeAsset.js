import {Vector3} from 'three';
import {AppError} from 'core/errors';
import {ASSET_TYPES} from 'core/media/limits';
import {damaged} from 'core/media/refusals';
import {NEW_PANEL_SIDES, arrivalScale, planeSize} from 'core/media/sizes';
import {setField} from 'core/scene';
import {acquireAsset, valueOf} from 'stage/media/loadedAssets';
import {MODEL} from 'stage/media/loadModel';
import {PICTURE} from 'stage/media/textures';
import {VIDEO} from 'stage/media/videoView';

const FORMATS = {model: MODEL, image: PICTURE, gif: PICTURE, video: VIDEO};
const PANEL_DEPTH = 0.2;

const objectNameOf = (fileName) => fileName.replace(/(\.[a-z][a-z0-9]{1,3})+$/i, '').replace(/[_\s\0]+/g, ' ');

/**
 * Loads a new asset as the stage will draw it, which proves that it can be drawn and gives its real `size`.
 * Call `release` once an object holds it. One that waits for the server is measured by its header instead.
 */
export async function loadNewAsset(stage, {id, kind, type, info}) {
    const {asset, release} = acquireAsset(stage, FORMATS[kind], id);
    const loaded = await valueOf(asset).catch((error) => {
        if (!(error instanceof AppError)) {
            release();
            throw damaged(ASSET_TYPES[type].noun);
        }
    });
    const size = kind === 'model' ? (loaded?.box.getSize(new Vector3()).toArray() ?? info.roughSize) : [...planeSize(loaded ?? info), PANEL_DEPTH];
    return {size, release};
}

/** Stands an asset on free floor in front of the viewer. Gives `{id, scale}`; the id is null when the scene refused it. */
export function placeAsset(editor, {id: assetId, kind, name}, size) {
    const scale = kind === 'model' ? arrivalScale(size) : NEW_PANEL_SIDES[kind];
    const isSeenFromTheFront = Math.cos(editor.stage.view.angles().theta) > 0.5;
    const placing = {size: size.map((side) => side * scale), facing: kind !== 'model' || !isSeenFromTheFront, ...(kind === 'model' && {lift: 0})};
    return {id: editor.addObject({kind, assetId, name: objectNameOf(name).trim(), scale: [scale, scale, scale]}, placing), scale};
}

/** Gives each model the even scale `scaleOf(id)`, and frames them at their new size. */
export function resizeModels(editor, ids, scaleOf) {
    editor.change(ids.map((id) => setField(id, 'scale', Array(3).fill(scaleOf(id)))));
    editor.stage.view.frame(editor.stage.corners(ids), {fill: 0.7});
}
