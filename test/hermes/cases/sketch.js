import {pathOf, sketchGeometries, sketchSpheres} from '../../../src/core/sketch/index.js';
import {doodledSketch} from '../../support/doodles.js';
import {createRandom} from '../../support/random.js';
import {openEasel} from '../../support/sketching.js';

// Points are packed to 0.1 mm, which a last-bit difference can tip either way.
export const tolerance = 2e-4;

const meanOf = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

function drawOnGuides() {
    const {easel, finger, strokes, heard} = openEasel({brush: 'ribbon'});
    easel.setSymmetry({mirror: true});
    for (const shape of ['plane', 'sphere', 'cylinder']) {
        easel.chooseGuide(shape);
        finger.trace(Array.from({length: 30}, (_, index) => ({x: 140 + 4 * index, y: 420 + 50 * Math.sin(index / 4)})));
    }
    return {lines: strokes().map((stroke) => pathOf(stroke).positions), errors: heard.errors.map(String)};
}

/** Packs and meshes every brush, and draws on guides with a mirror. */
export function run() {
    const [, ...strokes] = doodledSketch(createRandom(5), {strokes: 40, points: 30}).entries.map(({record}) => record);
    const meshes = sketchGeometries(strokes).map(({finish, geometry: {index, attributes}}) => ({
        finish,
        indexes: index.count,
        means: Object.values(attributes).map(({array}) => meanOf(array)),
    }));
    return {strokes, meshes, spheres: sketchSpheres(strokes, 8), drawn: drawOnGuides()};
}
