import {ClipType, FillRule, PolyTree64, booleanOpWithPolyTree} from 'clipper2-ts';
import {ShapePath} from 'three';

// How far a curve's straight pieces may stray from it, in ems: half a point, in a letter that fills a phone's width.
const LEEWAY = 0.0015;

function piecesOf(curve, leeway) {
    const [from, middle, to] = curve.getPoints(2);
    const sag = Math.abs(middle.sub(from).cross(to.sub(from).normalize()));
    // A cubic curve can swing to both sides and cross its chord in the middle.
    return curve.getPoints(Math.max(curve.isCubicBezierCurve ? 4 : 1, Math.ceil(Math.sqrt(sag / leeway))));
}

function contoursOf({glyph, font}) {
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
    return path.subPaths.map(({curves}) => curves.flatMap((curve) => piecesOf(curve, LEEWAY * font.unitsPerEm)).map((point) => point.round()));
}

const childrenOf = (node) => Array.from({length: node.count}, (_, index) => node.child(index));

function shapesIn(node) {
    return childrenOf(node).flatMap((solid) => {
        const holes = childrenOf(solid);
        return [[solid, ...holes].map(({poly}) => poly), ...holes.flatMap(shapesIn)];
    });
}

/**
 * A `{glyph, font}` as shapes in font units. Each is a list of contours of `{x, y}`: its outline, anticlockwise, and then its holes,
 * clockwise. Fonts let contours cross, which no triangulator can fill, so they are united first.
 */
export function glyphShapes(placed) {
    const tree = new PolyTree64();
    booleanOpWithPolyTree(ClipType.Union, contoursOf(placed), null, tree, FillRule.NonZero);
    return shapesIn(tree);
}
