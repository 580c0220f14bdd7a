import {Box3, MathUtils, PerspectiveCamera, Vector3} from 'three';
import {slopeOf} from 'core/camera/lens';
import {FRAME_RATE, TURNTABLE_SECONDS} from 'core/recording/format';
import {aimCamera} from '../cameraRig';
import {shotOf} from './shots';
import {watchStage} from './watchStage';

const FRAMES = TURNTABLE_SECONDS * FRAME_RATE;
const FOV = 38;
const FILL = 0.94;
const TILTS = [0.9, 1.4];

/** From this far, the circle that each corner goes round stays in the picture. */
function distanceFor(corners, target, phi, aspect) {
    const [upright, across] = [1, aspect].map((share) => share * FILL * slopeOf(FOV));
    const [sin, cos] = [Math.sin(phi), Math.cos(phi)];
    return corners.reduce((farthest, corner) => {
        const [reach, rise] = [Math.hypot(corner.x - target.x, corner.z - target.z), corner.y - target.y];
        const forSides = rise * cos + reach * Math.hypot(sin, 1 / across);
        const forEnds = [1, -1].map((end) => rise * (cos + (end * sin) / upright) + reach * Math.abs(sin - (end * cos) / upright));
        return Math.max(farthest, forSides, ...forEnds);
    }, 0.1);
}

/** Fills a take's log with one turn around the scene as it stands, from the present side. It loops without a seam. */
export function logTurntable(stage, log, size) {
    const corners = stage.corners(stage.scene.all('objects').flatMap(({id, kind}) => (kind !== 'light' && stage.isShown(id) ? id : [])));
    const target = new Box3().setFromPoints(corners).getCenter(new Vector3());
    const angles = stage.view.angles();
    const phi = MathUtils.clamp(angles.phi, ...TILTS);
    const radius = corners.length > 0 ? distanceFor(corners, target, phi, size.width / size.height) : stage.view.distance();
    const camera = new PerspectiveCamera(FOV);
    const watcher = watchStage(stage, {size, playOf: () => null});
    const opening = watcher.changes();
    watcher.stop();
    for (let frame = 0; frame < FRAMES; frame++) {
        aimCamera(camera, {target, radius, phi, theta: angles.theta + (2 * Math.PI * frame) / FRAMES});
        const videos = opening.videos?.map(([id, playback]) => [id, playback.isRunning ? {...playback, seconds: frame / FRAME_RATE} : playback]);
        log.add(frame, {...(frame === 0 && opening), shot: shotOf(camera, target), videos});
    }
    return log.end(FRAMES);
}
