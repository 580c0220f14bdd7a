import {pathOf} from 'core/sketch';
import {hullOf} from 'core/sketch/hulls';
import {meshPath} from 'core/sketch/mesh/meshPath';
import {mediaClockOf} from '../media/mediaClock';
import {createBatches} from './batches';
import {DetailGroup} from './detail';
import {acquireMaterials} from './materials';
import {prepareReplay} from './replay';
import {runNow, runSoon} from './slices';

// While loading. Each showing copies and uploads the batches that have grown.
const SHOW_EVERY_MS = 200;

/** Draws a sketch's strokes in batches, meshing them a slice of time at once so that a large one never holds up the screen. */
export function createSketchView({id, stage}) {
    const object3d = new DetailGroup((eye, slight) => finished.seenFrom(eye, play && !play.complete ? 0 : slight));
    const materials = acquireMaterials();
    const finished = createBatches(object3d, materials.value);
    // Other people's strokes in progress change many times a second, so they stay out of the large batches.
    const unfinished = createBatches(object3d, materials.value);
    const clock = mediaClockOf(stage);
    const strokes = new Map();
    const waiting = new Set();
    const whenLoaded = [];
    let props = null;
    let justEdited = false;
    let shownAt = 0;
    let play = null;

    function drop(strokeId) {
        [finished, unfinished].forEach((batches) => batches.remove(strokeId));
        strokes.delete(strokeId);
    }

    function remesh(strokeId) {
        const stroke = stage.scene.get(strokeId);
        drop(strokeId);
        if (stroke?.objectId === id && stroke.size && stroke.color) {
            const {pieces, knots} = meshPath(pathOf(stroke), stroke);
            const hull = hullOf(knots, stroke.brush);
            (stage.scene.stored(strokeId) ? finished : unfinished).add(stroke, pieces, hull);
            strokes.set(strokeId, {id: strokeId, order: stroke.order, extent: hull.radius});
        }
    }

    function catchUp(hasTime) {
        if (waiting.size === 0) {
            return;
        }
        for (const strokeId of waiting) {
            waiting.delete(strokeId);
            remesh(strokeId);
            if (!hasTime()) {
                runSoon(catchUp);
                break;
            }
        }
        if (waiting.size > 0 && Date.now() - shownAt < SHOW_EVERY_MS) {
            return;
        }
        shownAt = Date.now();
        [finished, unfinished].forEach((batches) => batches.flush());
        play &&= {start: play.start};
        stage.reshaped(id);
        if (waiting.size === 0) {
            whenLoaded.splice(0).forEach((resolve) => resolve());
        }
    }

    /** It starts once it is loaded and in sight, so a sketch that a story step reveals draws itself then. */
    function drawItself(seconds) {
        const running = waiting.size === 0 && stage.isShown(id);
        play.start = running ? (play.start ?? seconds) : undefined;
        const share = running ? (seconds - play.start) / props.seconds : 0;
        if (!running) {
            finished.showUpTo(() => 0);
        } else if (!play.complete) {
            play.showShare ??= prepareReplay(finished, [...strokes.values()]);
            play.showShare(share);
        }
        play.complete = share > 1;
        return running && !play.complete;
    }

    return {
        object3d,
        intricate: true,

        update(object, scene) {
            if (!props) {
                scene.heldIds(id).forEach((heldId) => scene.collectionOf(heldId) === 'strokes' && waiting.add(heldId));
                runSoon(catchUp);
            }
            props = object.sketchProps ?? {};
        },
        ownedChanged(strokeId, collection) {
            if (collection !== 'strokes') {
                return;
            }
            // Dropped at once, so that the eraser can't meet it again before the next frame.
            if (!stage.scene.stored(strokeId)) {
                drop(strokeId);
            }
            waiting.add(strokeId);
            justEdited = true;
            runSoon(catchUp);
        },
        tick() {
            // A stroke must be here in the very frame in which it stops being drawn under the finger.
            if (justEdited) {
                justEdited = false;
                runNow(catchUp);
            }
            return Boolean(play) && drawItself(clock.seconds()) && !clock.isPaused();
        },
        setPlaying(playing) {
            finished.flush();
            finished.showUpTo(() => 1);
            play = playing && props.drawsItself ? {} : null;
        },
        /** The stroke that a ray in the world meets, or misses by at most `slack` metres for each metre; see hitStrokes. */
        strokeAt: finished.hit,
        ready: () => new Promise((resolve) => (waiting.size > 0 ? whenLoaded.push(resolve) : resolve())),
        dispose() {
            waiting.clear();
            whenLoaded.splice(0).forEach((resolve) => resolve());
            [finished, unfinished].forEach((batches) => batches.dispose());
            materials.release();
        },
    };
}
