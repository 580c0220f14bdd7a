import {ClipType, FillRule, PolyTree64, booleanOpWithPolyTree} from 'clipper2-ts';
import {Path, Shape, ShapePath} from 'three';

const CURVE_SEGMENTS = 4;

function contoursOf(glyph) {
    const path = new ShapePath();
    for (const {type, x, y, x1, y1, x2, y2} of glyph.path.commands) {
        if (type === 'M') {
            path.moveTo(x, y);
        } else if (type === 'L') {
            path.lineTo(x, y);
        } else if (type === 'Q') {
            path.quadraticCurveTo(x1, y1, x, y);
        } else if (type === 'C') {
            path.bezierCurveTo(x1, y1, x2, y2, x, y);
        }
    }
    return path.subPaths.map((contour) => contour.getPoints(CURVE_SEGMENTS).map((point) => point.round()));
}

const childrenOf = (node) => Array.from({length: node.count}, (_, index) => node.child(index));

function shapesIn(node) {
    return childrenOf(node).flatMap((solid) => {
        const holes = childrenOf(solid);
        return [Object.assign(new Shape(solid.poly), {holes: holes.map((hole) => new Path(hole.poly))}), ...holes.flatMap(shapesIn)];
    });
}

/** A glyph as shapes with holes, in font units. Fonts let contours cross, which no triangulator can fill, so they are united first. */
export function glyphShapes(glyph) {
    const tree = new PolyTree64();
    booleanOpWithPolyTree(ClipType.Union, contoursOf(glyph), null, tree, FillRule.NonZero);
    return shapesIn(tree);
}
