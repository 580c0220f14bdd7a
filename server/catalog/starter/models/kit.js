import * as THREE from 'three';
import {RoundedBoxGeometry} from 'three/addons/geometries/RoundedBoxGeometry.js';
import {TURN, scatter, times} from '../patterns.js';

// Boxes, cylinders and cones stand on their origin; round things are centred on it. Angles are in degrees, and the front is +z.

const {degToRad} = THREE.MathUtils;
const vector = (point) => new THREE.Vector3(...point);
const pairsOf = (outline) => (typeof outline === 'string' ? outline.split(' ').map((pair) => pair.split(',').map(Number)) : outline);
const pointsOf = (outline) => pairsOf(outline).map((pair) => new THREE.Vector2(...pair));

function piece(fields) {
    const node = Object.assign(new THREE.Group(), fields);
    const chained =
        (change) =>
        (...values) => {
            change(...values);
            return node;
        };
    return Object.assign(node, {
        at: chained((x, y, z = 0) => node.position.set(x, y, z)),
        turn: chained((x, y = 0, z = 0) => node.rotation.set(degToRad(x), degToRad(y), degToRad(z), 'YXZ')),
        size: chained((x, y = x, z = x) => node.scale.set(x, y, z)),
        faceted: chained(() => node.traverse((inner) => (inner.isFaceted = true))),
        reshaped: chained((move) => {
            const {position} = node.shape.attributes;
            times(position.count, (index) => position.setXYZ(index, ...move(vector([]).fromBufferAttribute(position, index))));
        }),
        /** 'gloss' or 'glow', for all that it holds. */
        finish: chained((finish) => node.traverse((inner) => (inner.finishName ??= finish))),
        /** Turns about one of its own axes, that many times in the model's animation. */
        spinning: chained((axis, turns) => (node.spin = {axis: vector(axis), turns})),
    });
}

/** `color` may be a function of a face's middle. */
export const solid = (geometry, color) => piece({shape: geometry, color});

export const group = (...pieces) => piece().add(...pieces.flat(Infinity));

export const model = (title, size, tags, build) => ({title, size, tags, build: () => group(build())});

export const box = (width, height, depth, color, radius = 0) =>
    solid((radius ? new RoundedBoxGeometry(width, height, depth, 2, radius) : new THREE.BoxGeometry(width, height, depth)).translate(0, height / 2, 0), color);

export const taper = (bottom, top, height, color, sides = 16) =>
    solid(new THREE.CylinderGeometry(top, bottom, height, sides).translate(0, height / 2, 0), color);

export const cylinder = (radius, height, color, sides) => taper(radius, radius, height, color, sides);

export const cone = (radius, height, color, sides) => taper(radius, 0, height, color, sides);

/** A centred cylinder that faces the front. */
export const disc = (radius, depth, color, sides = 20) => solid(new THREE.CylinderGeometry(radius, radius, depth, sides).rotateX(TURN / 4), color);

export const ball = (radius, color, sides = 14) => solid(new THREE.SphereGeometry(radius, sides, Math.ceil(sides * 0.7)), color);

export const dome = (radius, color) => solid(new THREE.SphereGeometry(radius, 20, 7, 0, TURN, 0, TURN / 4), color);

/** A ring that faces the front. */
export const hoop = (radius, thickness, color, angle = 360) => solid(new THREE.TorusGeometry(radius, thickness, 8, 24, degToRad(angle)), color);

/** An outline, as "radius,height radius,height …" from the bottom up, turned about the y axis. */
export const lathe = (outline, color, sides = 20) => solid(new THREE.LatheGeometry(pointsOf(outline), sides), color);

/** A smooth curve through an outline's points. */
export const curved = (outline, count = 24) => new THREE.SplineCurve(pointsOf(outline)).getPoints(count).map((point) => point.toArray());

/** An outline, as "x,y x,y …", given a depth. */
export function slab(outline, depth, color, bevel = 0) {
    const options = {depth, bevelEnabled: bevel > 0, bevelSize: bevel, bevelThickness: bevel, bevelSegments: 3};
    return solid(new THREE.ExtrudeGeometry(new THREE.Shape(pointsOf(outline)), options).translate(0, 0, -depth / 2), color);
}

export function rod(from, to, radius, color, endRadius = radius) {
    const span = vector(to).sub(vector(from));
    const made = taper(radius, endRadius, span.length(), color, 10).at(...from);
    made.quaternion.setFromUnitVectors(vector([0, 1, 0]), span.normalize());
    return made;
}

export const pipe = (points, radius, color) => solid(new THREE.TubeGeometry(new THREE.CatmullRomCurve3(points.map(vector)), 14, radius, 10), color);

export const globe = (radius, color, detail) => solid(new THREE.IcosahedronGeometry(radius, detail), color);

/** An uneven, faceted lump, for leaves and stones. */
export const lump = (radius, color, detail = 1) =>
    globe(radius, color, detail)
        .faceted()
        .reshaped((corner) => corner.multiplyScalar(0.9 + 0.2 * scatter(...corner.toArray().map((value) => Math.round(value * 97)))));

/** Copies spread evenly about the y axis. */
export const around = (count, make) => group(times(count, (index) => group(make(index)).turn(0, (360 * index) / count)));

/** Copies spread evenly about the z axis. */
export const fan = (count, make) => group(times(count, (index) => group(make(index)).turn(0, 0, (360 * index) / count)));

export const pair = (make) => [-1, 1].map(make);

export const corners = (x, z, make) => pair((across) => pair((along) => make(across * x, along * z)));

/** A colour for each of `count` slices about the y axis. */
export const slices =
    (count, colors) =>
    ({x, z}) =>
        colors[Math.floor((Math.atan2(x, z) / TURN + 1) * count) % colors.length];
