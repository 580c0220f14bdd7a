import {SHAPE_TYPES} from 'cannon-es';
import {Box3, Vector3} from 'three';
import {ConvexHull} from 'three/examples/jsm/math/ConvexHull.js';
import {Polytope} from '../solids/Polytope.js';
import {BoundedShape} from './BoundedShape.js';
import {innerRadiusOf} from './solidOf.js';

/** A flat object is given this thickness, in metres. */
export const LEAST_THICKNESS = 0.004;

const MOST_CORNERS = 64;
const SAME_PLANE = 1 - 1e-7;

// Rings of [height, directions]. The ring that points almost straight down finds the rim of a flat base, so that a vase stands.
const RINGS = [
    [-1, 1],
    [-0.9995, 8],
    [-0.8, 8],
    [-0.4, 10],
    [0, 12],
    [0.4, 10],
    [0.8, 8],
    [0.9995, 6],
    [1, 1],
];
const DIRECTIONS = RINGS.flatMap(([height, count]) =>
    Array.from({length: count}, (_, index) =>
        new Vector3().setFromCylindricalCoords(Math.sqrt(1 - height * height), (2 * Math.PI * index) / count + 0.1, height),
    ),
);

/** A point may have a `radius`. */
function outermost(points) {
    const size = new Box3()
        .setFromPoints(points)
        .getSize(new Vector3())
        .addScalar(LEAST_THICKNESS + 2 * (points[0].radius ?? 0));
    const isThick = 'radius' in points[0];
    const tips = DIRECTIONS.map((direction) => {
        const stretched = direction.clone().divide(size).normalize();
        const {x, y, z} = stretched;
        let tip;
        let most = -Infinity;
        for (let i = 0, count = points.length; i < count; i++) {
            const point = points[i];
            const along = point.x * x + point.y * y + point.z * z + (isThick ? point.radius : 0);
            if (along > most) {
                most = along;
                tip = point;
            }
        }
        return tip.radius ? stretched.multiplyScalar(tip.radius).add(tip) : tip;
    });
    return Array.from(new Set(tips));
}

const farthestBy = (points, distanceOf) => points.reduce((best, point) => (distanceOf(point) > distanceOf(best) ? point : best));

/** Points that lie in a plane, on a line or in one spot are spread until they enclose some space. */
function thicken(points) {
    const [origin] = points;
    const spanned = [];
    const leftOver = (vector) => spanned.reduce((rest, direction) => rest.projectOnPlane(direction), vector.clone());
    const offsets = points.map((point) => point.clone().sub(origin));
    let thick = points;
    while (spanned.length < 3) {
        const widest = leftOver(farthestBy(offsets, (offset) => leftOver(offset).lengthSq()));
        if (widest.length() < LEAST_THICKNESS / 2) {
            const axes = [new Vector3(1, 0, 0), new Vector3(0, 1, 0), new Vector3(0, 0, 1)].map(leftOver);
            widest.copy(farthestBy(axes, (axis) => axis.lengthSq())).setLength(LEAST_THICKNESS / 2);
            thick = thick.flatMap((point) => [point.clone().add(widest), point.clone().sub(widest)]);
        }
        spanned.push(widest.normalize());
    }
    return thick;
}

const edgesOf = ({edge}) => [edge, edge.next, edge.prev];

/** The outlines of a hull's flat sides, each made of one or more of its triangles. */
function outlinesOf({faces}) {
    const sideOf = new Map();
    const sides = [];
    faces.forEach((face) => {
        let side = sides.find(({normal}) => normal.dot(face.normal) > SAME_PLANE);
        if (!side) {
            side = {normal: face.normal, next: new Map()};
            sides.push(side);
        }
        sideOf.set(face, side);
    });
    faces.forEach((face) =>
        edgesOf(face)
            .filter((edge) => sideOf.get(edge.twin.face) !== sideOf.get(face))
            .forEach((edge) => sideOf.get(face).next.set(edge.tail().point, edge.head().point)),
    );
    return sides.map(({next}) => {
        const outline = [next.keys().next().value];
        while (outline.length < next.size) {
            outline.push(next.get(outline[outline.length - 1]));
        }
        return outline;
    });
}

/** A point that only two sides share lies along an edge, and is no corner. */
function withoutEdgePoints(outlines) {
    const uses = new Map();
    outlines.flat().forEach((point) => uses.set(point, (uses.get(point) ?? 0) + 1));
    return outlines.map((outline) => outline.filter((point) => uses.get(point) > 2));
}

/** Euler's formula for a solid: corners − edges + sides = 2. */
const isClosed = (outlines) =>
    outlines.every((outline) => new Set(outline).size === outline.length && outline.length > 2) &&
    new Set(outlines.flat()).size - outlines.flat().length / 2 + outlines.length === 2;

/** The `corners` of the hull of a few points, and its faces as `loops` of their indexes. */
function wrap(points) {
    const hull = new ConvexHull().setFromPoints(points);
    const sides = withoutEdgePoints(outlinesOf(hull));
    // Slivers can merge into sides that don't fit together. The triangles always do.
    const outlines = isClosed(sides) ? sides : hull.faces.map((face) => edgesOf(face).map((edge) => edge.head().point));
    const corners = Array.from(new Set(outlines.flat()));
    return {corners, loops: outlines.map((outline) => outline.map((point) => corners.indexOf(point)))};
}

function placedShape({corners, loops}) {
    const position = corners.reduce((sum, corner) => sum.add(corner), new Vector3()).divideScalar(corners.length);
    const vertices = corners.map((corner) => corner.clone().sub(position));
    return {shape: new BoundedShape(SHAPE_TYPES.CONVEXPOLYHEDRON, new Box3().setFromPoints(vertices), new Polytope(vertices, loops)), position};
}

/**
 * Returns `hullAt(scale)`: the convex shape around some points (Vector3) at any size, with a bounded number of corners.
 * It gives a centred `shape`, and the `position` at which that belongs.
 */
export function createHullMaker(points) {
    const tips = points.length > MOST_CORNERS || 'radius' in points[0] ? outermost(points) : points;
    // Stretching keeps a hull's faces, so only one that needs thickening is wrapped anew at each size.
    const unscaled = thicken(tips) === tips && wrap(tips);
    return (scale) => {
        const stretch = (corners) => corners.map((corner) => corner.clone().multiply(scale));
        const stretched = unscaled && placedShape({...unscaled, corners: stretch(unscaled.corners)});
        return stretched && innerRadiusOf(stretched.shape) > LEAST_THICKNESS / 4 ? stretched : placedShape(wrap(thicken(stretch(tips))));
    };
}
