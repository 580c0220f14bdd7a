import {Color} from 'three';
import {brushNamed} from '../brushes.js';
import {knotsOf} from './knots.js';
import {splitPiece} from './pieces.js';
import {scatter} from './scatter.js';
import {sweep} from './sweep.js';

/**
 * The triangles of a path in a stroke's `brush`, `color` and `size`, and the knots that they follow.
 * @returns {{pieces: import('./pieces.js').Piece[], knots: import('./knots.js').Knot[]}}
 */
export function meshPath(path, style) {
    const brush = brushNamed(style.brush);
    const knots = knotsOf(path, brush, style.size);
    if (knots.length === 0) {
        return {pieces: [], knots};
    }
    const color = new Color(style.color);
    const pieces = brush.scatter ? [scatter(knots, brush, style.size, color)] : brush.layers.map((layer) => sweep([knots], brush, layer, color));
    return {pieces: pieces.flatMap(splitPiece), knots};
}
