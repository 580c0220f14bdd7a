import {Quaternion, Ray, Vector3} from 'three';
import {blankEntries, createScene, createUndoHistory} from '../../../src/core/scene/index.js';
import {startBrushGesture} from '../../../src/core/sketch/drawing/brushGesture.js';
import {openSketchpad} from '../../../src/core/sketch/drawing/sketchpad.js';
import {pathOf} from '../../../src/core/sketch/index.js';
import {distantIndexOf} from '../../../src/core/sketch/mesh/distant.js';
import {meshPath} from '../../../src/core/sketch/mesh/meshPath.js';
import {doodledSketch} from '../../support/doodles.js';
import {createRandom} from '../../support/random.js';

// Points are packed to 0.1 mm, which a last-bit difference can tip either way.
export const tolerance = 2e-4;

const meanOf = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

function drawOnGuides() {
    const scene = createScene(blankEntries('Sketchbook'));
    const pad = openSketchpad({scene, history: createUndoHistory(scene), newId: createRandom(9).uuid});
    const center = new Vector3(0, 1, 0);
    const style = {brush: 'ribbon', color: '#F6B234', size: 0.02, smoothing: 0.5, varyWidth: true, symmetry: {mirror: true, center, yaw: 0.3}};
    for (const shape of ['plane', 'sphere', 'cylinder']) {
        const gesture = startBrushGesture({pad, guideNow: () => ({shape, center, rotation: new Quaternion(), size: 1}), ...style});
        for (let step = 0; step < 30; step++) {
            const ray = new Ray(new Vector3(0, 1, 2), new Vector3(step / 150 - 0.1, Math.sin(step / 4) / 20, -1).normalize());
            gesture.move({ray, pointAngle: 0.001, time: 16 * step});
        }
        gesture.end();
    }
    return scene.all('strokes').map((stroke) => pathOf(stroke).positions);
}

/** Packs and meshes every brush, and draws on guides with a mirror. */
export function run() {
    const [, ...strokes] = doodledSketch(createRandom(5), {strokes: 40, points: 30}).entries.map(({record}) => record);
    const meshes = strokes.flatMap((stroke) =>
        meshPath(pathOf(stroke), stroke).pieces.map((piece) => [
            piece.blocks,
            distantIndexOf(piece, stroke.size).length,
            meanOf(piece.positions),
            meanOf(piece.colors) / 65535,
        ]),
    );
    return {strokes, meshes, drawn: drawOnGuides()};
}
