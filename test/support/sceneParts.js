import {newObject} from '../../src/core/scene/index.js';
import {numberedId} from './ids.js';

/** Small valid records, whose ids are their numbers. */
export const cube = (number, fields) => newObject({id: numberedId(number), kind: 'shape', name: `Cube ${number}`, ...fields});

export const sketch = (number, fields) => cube(number, {kind: 'sketch', name: `Sketch ${number}`, ...fields});

export const stroke = (number, sketchNumber, fields) => ({
    id: numberedId(number),
    objectId: numberedId(sketchNumber),
    brush: 'tube',
    color: '#0B6E69',
    size: 0.01,
    points: [
        [0, 0, 0],
        [0, 1, 0],
    ],
    ...fields,
});
