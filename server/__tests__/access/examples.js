import {newStroke} from '../../../src/core/sketch/strokes.js';
import {numberedId as id} from '../../../test/support/ids.js';
import {cube, sketch, stroke} from '../../../test/support/sceneParts.js';

const viewpoint = {position: [0, 1, 2], target: [0, 0, 0]};
const samples = [{t: 0, position: [0, 0, 0], rotation: [0, 0, 0, 1]}];

/** A valid scene with a record of every sort. */
export const EVERY_RECORD = {
    objects: [sketch(1, {physics: {mass: 2}, motion: {samples}}), cube(2, {kind: 'text', parentId: id(1), assetId: null, textProps: {content: 'Hi'}})],
    strokes: [stroke(3, 1), newStroke(stroke(4, 1))],
    scripts: [{id: id(5), objectId: id(1), source: ''}],
    tracks: [{id: id(6), objectId: id(1), samples}],
    tables: [{id: id(7), objectId: id(1), columns: [{name: 'A', type: 'number'}], rows: [[1]]}],
    steps: [{id: id(8), viewpoint, shows: {[id(1)]: true}}],
    rules: [{id: id(9), when: {type: 'start'}, actions: [{type: 'hide', objectIds: [id(1)]}]}],
    removed: [id(10), 'scene.hint'],
    viewpoint,
};
