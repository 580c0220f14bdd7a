import {Color} from 'three';
import {brushNamed} from '../brushes.js';
import {knotsOf} from './knots.js';
import {splitPiece} from './pieces.js';
import {scatter} from './scatter.js';
import {sweep} from './sweep.js';
import {neededPoints} from './thin.js';

// How far a tube may stray from its points. Its eight flat sides already stray from a circle by 4% of its size.
const leewayFor = (size) => Math.min(0.001, 0.03 * size);

/**
 * The triangles of a path in a stroke's `brush`, `color` and `size`, and the knots that they follow.
 * @returns {{pieces: import('./pieces.js').Piece[], knots: import('./knots.js').Knot[]}}
 */
export function meshPath(path, style) {
    const brush = brushNamed(style.brush);
    // A flat stroke keeps every point, because a short cut would dip under what it is painted on.
    const needed = brush.scatter || brush.thickness ? undefined : neededPoints(path, {radius: style.size / 2, tolerance: leewayFor(style.size)});
    const knots = knotsOf(path, brush, style.size, needed);
    if (knots.length === 0) {
        return {pieces: [], knots};
    }
    const color = new Color(style.color);
    const pieces = brush.scatter ? [scatter(knots, brush, style.size, color)] : brush.layers.map((layer) => sweep([knots], brush, layer, color));
    return {pieces: pieces.flatMap(splitPiece), knots};
}
