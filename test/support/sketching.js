import {Vector3} from 'three';
import {blankEntries, createScene, createUndoHistory, matrixOf} from '../../src/core/scene/index.js';
import {kitFrom} from '../../src/core/sketch/drawing/kit.js';
import {openSketchpad} from '../../src/core/sketch/drawing/sketchpad.js';
import {pathOf} from '../../src/core/sketch/index.js';
import {createStage} from '../../src/stage/createStage.js';
import {createEasel} from '../../src/stage/sketch/easel/createEasel.js';
import {createRandom} from './random.js';

/** Screen points in a row. */
export const across = (from, to, steps = 20) =>
    Array.from({length: steps + 1}, (_, step) => ({x: from.x + ((to.x - from.x) * step) / steps, y: from.y + ((to.y - from.y) * step) / steps}));

export function worldPointsOf(scene, stroke) {
    const {positions, widths} = pathOf(stroke);
    const matrix = matrixOf(scene.get(stroke.objectId));
    return widths.map((_, index) => new Vector3().fromArray(positions, 3 * index).applyMatrix4(matrix));
}

/** The real stage and easel without a screen, looking along -z at [0, 1, 0] from 2 m. The middle of the view is (195, 422). */
export function openEasel({entries = [], objectId, ...kit} = {}) {
    const scene = createScene([...blankEntries('Sketchbook'), ...entries]);
    const history = createUndoHistory(scene);
    const stage = createStage({});
    stage.show(scene);
    stage.view.goTo({position: [0, 1, 2], target: [0, 1, 0]}, {seconds: 0});
    const renderer = {shadowMap: {}, extensions: {has: () => false}, render() {}};
    stage.setSurface({renderer, renderTo() {}, requestFrame() {}});

    const heard = {colors: [], errors: []};
    const pad = openSketchpad({scene, history, newId: createRandom(99).uuid, objectId});
    const easel = createEasel({stage, pad, kit: kitFrom(kit), onColor: (color) => heard.colors.push(color), onError: (error) => heard.errors.push(error)});

    // Its touches lie in the past, so none of them counts as young.
    let time = -1e9;
    const timed = ({after = 16, ...point}) => ({...point, t: (time += after)});
    const finger = {
        down: (point, id = 0) => stage.touch.down(id, timed(point)),
        move: (point, id = 0) => stage.touch.move([[id, timed(point)]]),
        up: (id = 0) => stage.touch.up(id, timed({x: 0, y: 0})),
        trace([first, ...rest]) {
            finger.down(first);
            rest.forEach((point) => finger.move(point));
            finger.up();
        },
    };
    return {scene, history, stage, pad, easel, finger, heard, strokes: () => scene.ownedBy(pad.objectId, 'strokes')};
}
