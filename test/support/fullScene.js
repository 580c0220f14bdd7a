import {FINISHES, SHAPES} from '../../src/core/geometry/schema.js';
import {blankEntries, newObject, orderAfter, tidy} from '../../src/core/scene/index.js';
import {newStroke} from '../../src/core/sketch/index.js';

const BRUSHES = ['taper', 'tube', 'ribbon', 'glow', 'dots', 'ink', 'marker', 'leaves'];
const COLORS = ['#F7A1BC', '#F0704F', '#F6B234', '#5FB883', '#4F9BE3', '#8B6FD6'];

function scribble(random, length) {
    let point = [0, 0, 0].map(() => random.between(-0.4, 0.4));
    let heading = [0, 0, 0].map(() => random.between(-0.004, 0.004));
    return Array.from({length}, () => {
        heading = heading.map((step) => step + random.between(-0.001, 0.001));
        point = point.map((value, axis) => value + heading[axis]);
        return point;
    });
}

/**
 * The entries of a seeded scene of mixed kinds: by default the budgets' full scene. `assets` (`{model, image}`) gives
 * the ids of assets for some of its objects to use.
 */
export function fullScene(random, {objects = 300, strokes = 3000, points = 60, assets = {}} = {}) {
    const shape = () => ({
        kind: 'shape',
        scale: [0.4, 0.4, 0.4],
        shapeProps: {type: random.pick(SHAPES), color: random.pick(COLORS), finish: random.pick(FINISHES)},
    });
    const imported = (kind) => () => (assets[kind] ? {kind, assetId: assets[kind], scale: [0.4, 0.4, 0.4]} : shape());
    const makers = [
        () => ({kind: 'sketch'}),
        (index) => ({kind: 'text', textProps: {content: `Label ${index}`, size: 0.12}}),
        (index) => (index < 30 ? {kind: 'light', lightProps: {type: 'point', intensity: 1}} : shape()),
        imported('model'),
        imported('image'),
    ];

    let order;
    const placed = Array.from({length: objects}, (_, index) => {
        const position = [random.between(-5, 5), random.between(0.3, 3), random.between(-5, 5)].map(tidy);
        return newObject({
            id: random.uuid(),
            name: `Object ${index + 1}`,
            order: (order = orderAfter(order)),
            position,
            ...(makers[index % 10] ?? shape)(index),
        });
    });
    const sketches = placed.filter(({kind}) => kind === 'sketch');
    const drawn = Array.from({length: strokes}, (_, index) =>
        newStroke({
            id: random.uuid(),
            objectId: sketches[index % sketches.length].id,
            order: (order = orderAfter(order)),
            brush: random.pick(BRUSHES),
            color: random.pick(COLORS),
            size: 0.015,
            points: scribble(random, points),
        }),
    );
    return [
        ...blankEntries('Full scene'),
        ...placed.map((record) => ({collection: 'objects', record})),
        ...drawn.map((record) => ({collection: 'strokes', record})),
    ];
}
