import {MathUtils, PerspectiveCamera, SRGBColorSpace, WebGLRenderTarget} from 'three';
import {aimCamera, fitPoints} from './cameraRig';
import {DECOR} from './layers';

const THUMBNAIL_FOV = 32;
const FILL = 0.84;
// A phone's GL has no multisampled targets, so the picture is drawn larger and scaled down.
const OVERSAMPLING = 2;

function placeCamera(stage, aspect, framed) {
    const {view} = stage;
    const camera = new PerspectiveCamera(THUMBNAIL_FOV, aspect);
    const ids = stage.scene.all('objects').flatMap(({id, kind}) => (kind !== 'light' && stage.isShown(id) ? id : []));
    const corners = framed ? stage.corners(ids) : [];
    let place = {target: view.target(), radius: view.distance(), ...view.angles()};
    if (corners.length > 0) {
        const slope = FILL * Math.tan(MathUtils.degToRad(THUMBNAIL_FOV / 2));
        place = fitPoints(corners, place, [slope * aspect, slope]);
    } else {
        const clear = view.clearArea();
        const shorterSide = Math.min(clear.height, clear.width * view.camera.aspect);
        camera.fov = MathUtils.radToDeg(2 * Math.atan(shorterSide * Math.tan(MathUtils.degToRad(view.camera.fov / 2))));
    }
    aimCamera(camera, place);
    camera.layers.enable(DECOR);
    return {camera, focus: place.target};
}

/**
 * A JPEG of the scene without tools, from the present direction: all of it when `framed`, else what is in view.
 * Gives null while the stage has nothing to draw on.
 * @param {import('core/ports/snapshots').Snapshots} snapshots
 */
export async function captureStage(stage, snapshots, {width = 640, height = 448, framed = true} = {}) {
    const surface = stage.surface();
    if (!surface || surface.isLost()) {
        return null;
    }
    const {camera, focus} = placeCamera(stage, width / height, framed);
    const target = new WebGLRenderTarget(width * OVERSAMPLING, height * OVERSAMPLING, {colorSpace: SRGBColorSpace, internalFormat: 'RGBA8'});
    // Only for such a target does three tone-map and encode as it does on screen, with the shaders that it already has.
    target.isXRRenderTarget = true;
    try {
        stage.drawInto(target, camera, focus);
        return await snapshots.toJpeg({renderer: surface.renderer, target, width, height});
    } finally {
        target.dispose();
    }
}
