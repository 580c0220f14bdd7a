import {emptyPath, packPath} from './packing.js';
import {readPacked} from './schema.js';

/**
 * A path from `[x, y, z]` points.
 * @param {{widths?: number[], normal?: number[]}} options a width from 0 to 1 for each point, and the way that a flat brush faces
 */
export function pathThrough(points, {widths, normal = [0, 0, 0]} = {}) {
    return {positions: points.flat(), widths: widths ?? points.map(() => 1), normals: points.flatMap(() => normal)};
}

/** A packed stroke record from `{id, objectId, order, brush, color, size}` and either a `path` or pathThrough's arguments. */
export function newStroke({path, points, widths, normal, ...fields}) {
    return {...fields, packed: packPath(path ?? pathThrough(points, {widths, normal}))};
}

/** The path of a stroke in either form. One that this version can't read is empty. */
export function pathOf({packed, points}) {
    return (packed ? readPacked(packed) : points && pathThrough(points)) || emptyPath();
}
