import {MathUtils} from 'three';
import {addChart} from '../chart/charts.js';
import {SHAPES} from '../geometry/schema.js';
import {blankEntries, orderAfter, tidy} from '../scene/index.js';
import {newStroke} from '../sketch/index.js';
import {rotationOf} from './placing.js';

// The steps are composed for a phone held upright.
const PHONE_SPREAD = 0.19;

/** For trimmings that a body must pass through. */
export const DECORATION = {collider: 'none'};

const given = (fields) => Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

/**
 * What a template is built with. Each maker adds ordinary records to `entries` and gives the new id. Objects take
 * `at`, `turn` (degrees), `size` (one number or three), `on` (the object to attach to) and any stored field.
 */
export function createKit({title, settings, newId, assetIds}) {
    const entries = blankEntries(title).map(({collection, record}) => ({collection, record: {...record, ...settings}}));
    const lastOrders = {};
    const nextOrder = (collection) => (lastOrders[collection] = orderAfter(lastOrders[collection]));
    MathUtils.seededRandom(1);

    function add(collection, fields) {
        const record = given({id: newId(), order: nextOrder(collection), ...fields});
        entries.push({collection, record});
        return record.id;
    }

    const placed = ({at = [0, 0, 0], turn = [0, 0, 0], size = 1, on, ...fields}) =>
        given({
            position: at.map(tidy),
            rotation: rotationOf(turn),
            scale: (Array.isArray(size) ? size : [size, size, size]).map(tidy),
            parentId: on,
            ...fields,
        });

    const object = (kind, name, options) => add('objects', {kind, name, ...placed(options)});

    const shape = (type, name, {color, finish, opacity, hole, taper, sides, texture, ...options}) =>
        object('shape', name, {shapeProps: given({type, color, finish, opacity, hole, taper, sides}), assetId: texture && assetIds[texture], ...options});

    return {
        entries,
        newId,
        ...Object.fromEntries(SHAPES.map((type) => [type, (name, options) => shape(type, name, options)])),
        text: (name, textProps, options) => object('text', name, {textProps, ...options}),
        light: (name, lightProps, options) => object('light', name, {lightProps, ...options}),

        /** Gives the sketch's `id`, and `draw(brush, color, size, points, {widths?, normal?})`. */
        sketch(name, options = {}) {
            const id = object('sketch', name, options);
            return {id, draw: (brush, color, size, points, more) => add('strokes', newStroke({objectId: id, brush, color, size, points, ...more}))};
        },

        chart(name, table, chartProps, options) {
            const id = newId();
            const edits = addChart(table, {id, tableId: newId(), name, order: nextOrder('objects'), chartProps, ...placed(options)});
            entries.push(...edits.map(({collection, record}) => ({collection, record})));
            return id;
        },

        /** A recorded path through `poses` of `{at, turn}`, evenly timed over `seconds`. */
        track({id, objectId, seconds, poses}) {
            const timeOf = (index) => Math.round((1000 * seconds * index) / (poses.length - 1));
            const samples = poses.map(placed).map(({position, rotation}, index) => ({t: timeOf(index), position, rotation}));
            entries.push({collection: 'tracks', record: {id, objectId, samples}});
        },

        step: (heading, caption, viewpoint, fields) => add('steps', {title: heading, caption, viewpoint, spread: PHONE_SPREAD, ...fields}),
        rule: (when, ...actions) => add('rules', {when, actions}),
    };
}
