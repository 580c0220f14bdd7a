import {SHAPE_TYPES} from 'cannon-es';
import {Box3, Vector3} from 'three';
import {brushNamed, pathOf} from '../../sketch/index.js';
import {knotsOf} from '../../sketch/mesh/knots.js';
import {RoundSolid} from '../solids/RoundSolid.js';
import {BoundedShape} from './BoundedShape.js';
import {trianglePiece} from './MeshShape.js';

// How far, in metres, a straight piece may be from the stroke that it stands for.
const TOLERANCE = 0.002;
const MOST_HULL_STROKES = 150;
const UNSCALED = new Vector3(1, 1, 1);

const boundsOfStrokes = new WeakMap();

/** How many times its own radius a stroke's paint reaches. */
const spreadOf = ({scatter}) => (scatter ? 2 * scatter.reach : 1);

function boundsOfStroke(stroke) {
    if (!boundsOfStrokes.has(stroke)) {
        const bounds = new Box3();
        const {min, max} = bounds;
        const {positions} = pathOf(stroke);
        ['x', 'y', 'z'].forEach((key, first) => {
            let least = Infinity;
            let most = -Infinity;
            for (let at = first, end = positions.length; at < end; at += 3) {
                const value = positions[at];
                least = value < least ? value : least;
                most = value > most ? value : most;
            }
            min[key] = least;
            max[key] = most;
        });
        boundsOfStrokes.set(stroke, bounds.expandByScalar((spreadOf(brushNamed(stroke.brush)) * stroke.size) / 2));
    }
    return boundsOfStrokes.get(stroke);
}

/** The knots at which a line bends, twists or swells by more than `tolerance`. */
function bendsOf(knots, tolerance) {
    let from = knots[0];
    return knots.filter((knot, index) => {
        const to = knots[index + 1];
        if (index > 0 && to) {
            const along = to.along - from.along;
            const straight = (to.x - from.x) * (to.x - from.x) + (to.y - from.y) * (to.y - from.y) + (to.z - from.z) * (to.z - from.z);
            const twist = Math.abs(to.nx - from.nx) + Math.abs(to.ny - from.ny) + Math.abs(to.nz - from.nz);
            if (along * along - straight < 4 * tolerance * tolerance && Math.abs(to.radius - from.radius) + twist * to.radius < 2 * tolerance) {
                return false;
            }
        }
        from = knot;
        return true;
    });
}

function rodsAlong(knots, spread, scale) {
    return knots.slice(knots.length > 1 ? 1 : 0).map((to, index) => {
        const from = knots[index];
        const [bottom, top] = [from, to].map((knot) => new Vector3().copy(knot).multiply(scale));
        const bulge = scale.clone().multiplyScalar((spread * (from.radius + to.radius)) / 2);
        return {solid: new RoundSolid({bottom, top, bulge}), bounds: new Box3().setFromPoints([bottom, top]).expandByVector(bulge)};
    });
}

/** Null for a flat stroke that doesn't say which way it faces. */
function stripAlong(knots, scale) {
    const across = new Vector3();
    const edges = knots.map((knot, index) => {
        const {dx, dy, dz} = knots[index || 1] ?? knot;
        const turned = new Vector3(dx, dy, dz).cross({x: knot.nx, y: knot.ny, z: knot.nz});
        if (turned.lengthSq() > 0.1) {
            across.copy(turned.setLength(turned.dot(across) < 0 ? -1 : 1));
        }
        return [-1, 1].map((side) =>
            new Vector3()
                .copy(knot)
                .addScaledVector(across, side * knot.radius)
                .multiply(scale),
        );
    });
    const hasArea = ([a, b, c]) => b.clone().sub(a).cross(c.clone().sub(a)).lengthSq() > 1e-20;
    const triangles = edges
        .slice(1)
        .flatMap(([left, right], index) => [
            [...edges[index], right],
            [edges[index][0], right, left],
        ])
        .filter(hasArea);
    return triangles.length > 0 ? triangles.map(trianglePiece) : null;
}

function piecesOf(stroke, scale) {
    const brush = brushNamed(stroke.brush);
    const knots = bendsOf(knotsOf(pathOf(stroke), brush, stroke.size), TOLERANCE / Math.max(scale.x, scale.y, scale.z));
    return (brush.thickness && stripAlong(knots, scale)) || rodsAlong(knots, spreadOf(brush), scale);
}

export const boundsOfSketch = (strokes) => strokes.reduce((bounds, stroke) => bounds.union(boundsOfStroke(stroke)), new Box3());

/** Enough points of some strokes, each with its `radius`, to find their hull. */
export function pointsOfSketch(strokes) {
    const stride = Math.ceil(strokes.length / MOST_HULL_STROKES);
    const lowest = strokes.reduce((low, stroke) => (boundsOfStroke(stroke).min.y < boundsOfStroke(low).min.y ? stroke : low));
    const pointOf = (radius) => (point) => Object.assign(new Vector3().copy(point), {radius});
    return strokes
        .filter((stroke, index) => index % stride === 0 || stroke === lowest)
        .flatMap((stroke) => piecesOf(stroke, UNSCALED))
        .flatMap(({solid: {corners, bottom, top, padding}}) => (corners ?? [bottom, top]).map(pointOf(padding)));
}

export const stretchBounds = ({min, max}, scale) => new Box3(min.clone().multiply(scale), max.clone().multiply(scale));

/** A sketch as chains of rods, and strips for its flat strokes. A stroke is cut into pieces when something first comes near it. */
export class SketchShape extends BoundedShape {
    constructor(strokes, scale) {
        super(SHAPE_TYPES.TRIMESH, stretchBounds(boundsOfSketch(strokes), scale));
        this.scale = scale;
        this.lines = strokes.map((stroke) => ({stroke, bounds: boundsOfStroke(stroke), pieces: null}));
    }

    /** `{solid, bounds}` for each piece whose bounds touch a Box3. */
    piecesIn(region) {
        const unscaled = stretchBounds(region, UNSCALED.clone().divide(this.scale));
        return this.lines
            .filter(({bounds}) => bounds.intersectsBox(unscaled))
            .flatMap((line) => (line.pieces ??= piecesOf(line.stroke, this.scale)).filter(({bounds}) => bounds.intersectsBox(region)));
    }
}
