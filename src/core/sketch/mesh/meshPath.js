import {Color} from 'three';
import {brushNamed} from '../brushes.js';
import {knotsOf, neededKnots} from './knots.js';
import {splitPiece} from './pieces.js';
import {scatter} from './scatter.js';
import {sweep} from './sweep.js';

/**
 * The triangles of a path in a stroke's `brush`, `color` and `size`, and the knots that they follow.
 * @returns {{pieces: import('./pieces.js').Piece[], knots: import('./knots.js').Knot[]}}
 */
export function meshPath(path, style) {
    const brush = brushNamed(style.brush);
    const all = knotsOf(path, brush, style.size);
    // A flat stroke keeps every point, because a short cut would dip under what it is painted on.
    const knots = brush.scatter || brush.thickness ? all : neededKnots(all, style.size);
    if (knots.length === 0) {
        return {pieces: [], knots};
    }
    const color = new Color(style.color);
    const pieces = brush.scatter ? [scatter(knots, brush, style.size, color)] : brush.layers.map((layer) => sweep([knots], brush, layer, color));
    return {pieces: pieces.flatMap(splitPiece), knots};
}
