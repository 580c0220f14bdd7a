import fc from 'fast-check';
import {Ray, Triangle, Vector3} from 'three';
import {hitHull, hullOf} from '../hulls.js';
import {BRUSHES, pathThrough} from '../index.js';
import {distantIndexOf} from '../mesh/distant.js';
import {meshPath} from '../mesh/meshPath.js';
import {TUBE, indexOf, joinPieces} from '../mesh/pieces.js';

const style = {brush: 'tube', color: '#F6B234', size: 0.1};
const NAMES = BRUSHES.map(({name}) => name);
const SWEPT = BRUSHES.filter(({layers}) => layers).map(({name}) => name);
const along = (count, pointAt) => Array.from({length: count}, (_, index) => pointAt(index));
const rod = along(2, (index) => [index, 0, 0]);
const helix = along(120, (index) => [Math.cos(index / 8), index / 60, Math.sin(index / 8)]);
const mesh = (points, fields, options) => meshPath(pathThrough(points, options), {...style, ...fields});
const vertexOf = (piece, index) => new Vector3().fromArray(piece.positions, 3 * index);

function trianglesOf(piece, index = indexOf(piece)) {
    return along(index.length / 3, (face) => new Triangle(...along(3, (corner) => vertexOf(piece, index[3 * face + corner]))));
}

const areaOf = (piece, index) => trianglesOf(piece, index).reduce((sum, triangle) => sum + triangle.getArea(), 0);

test.each(NAMES)('%s gives finite geometry for dots, repeated points and reversals', (brush) => {
    const coordinate = fc.constantFrom(0, 0, 0.0001, 0.3, -0.3);
    const point = fc.tuple(coordinate, coordinate, coordinate);
    const property = fc.property(fc.array(point, {minLength: 1, maxLength: 8}), fc.constantFrom([0, 0, 0], [0, 0, 1], [0, 1, 0]), (points, normal) => {
        const {pieces} = mesh(points, {brush}, {normal});
        const isSound = (piece) => piece.positions.every(Number.isFinite) && distantIndexOf(piece, style.size).every((vertex) => vertex < piece.normals.length);
        return pieces.length > 0 && pieces.every(isSound);
    });
    expect(fc.check(property, {seed: 3, numRuns: 150}).counterexample).toBeNull();
});

test.each(NAMES)('a tap with %s leaves a mark', (brush) => {
    expect(areaOf(mesh([[0, 1, 0]], {brush}).pieces[0])).toBeGreaterThan(0.001);
});

test.each(SWEPT)('%s is closed at both ends and faces outwards', (brush) => {
    const [piece] = mesh(rod, {brush}).pieces;
    const {vertices} = piece.form;
    for (const first of [0, (piece.blocks - 1) * vertices]) {
        expect(along(vertices, (side) => vertexOf(piece, first + side).distanceTo(vertexOf(piece, first)))).toEqual(Array(vertices).fill(0));
    }
    expect(trianglesOf(piece).reduce((volume, {a, b, c}) => volume + a.dot(b.cross(c)), 0)).toBeGreaterThan(0);
});

test('a tube keeps its width and never twists, along a helix or round a sharp corner', () => {
    const zigzag = along(9, (index) => [index % 2, index / 4, (index % 3) / 2]);
    for (const points of [helix, zigzag]) {
        const [piece] = mesh(points).pieces;
        const spokes = along(piece.blocks, (ring) => vertexOf(piece, ring * TUBE.vertices).sub(vertexOf(piece, ring * TUBE.vertices + 4))).slice(3, -3);
        spokes.forEach((spoke) => expect(spoke.length()).toBeCloseTo(0.1, 4));
        spokes.slice(1).forEach((spoke, index) => expect(spoke.angleTo(spokes[index])).toBeLessThan(points === helix ? 0.13 : Math.PI / 4));
    }
});

test('a ribbon lies in the plane that it was drawn on, with or without a stored normal', () => {
    const wave = along(40, (index) => [index / 20, 0, Math.sin(index / 5)]);
    for (const normal of [[0, 1, 0], undefined]) {
        const [{positions}] = mesh(wave, {brush: 'ribbon'}, {normal}).pieces;
        expect(Math.max(...positions.filter((_, at) => at % 3 === 1).map(Math.abs))).toBeLessThan(0.0002);
    }
});

test('an unknown brush draws as a tube, and scattered shapes are the same each time', () => {
    expect(mesh(helix, {brush: 'constructor'}).pieces).toEqual(mesh(helix).pieces);
    expect(mesh(rod, {brush: 'blossom'}).pieces).toEqual(mesh(rod, {brush: 'blossom'}).pieces);
});

test('joining strokes adds no surface between them', () => {
    const pieces = [mesh(helix), mesh(rod), mesh(rod, {brush: 'dots'})].flatMap((stroke) => stroke.pieces);
    expect(areaOf(joinPieces(pieces))).toBeCloseTo(
        pieces.reduce((sum, piece) => sum + areaOf(piece), 0),
        9,
    );
});

test('a tube drops the points that add nothing, and still passes within a millimetre of each', () => {
    const arc = along(600, (index) => [Math.cos(index / 200), Math.sin(index / 200), 0]);
    const {knots} = mesh(arc);
    const hull = hullOf(knots, 'tube');
    const strays = arc.map(([x, y]) => hitHull(hull, new Ray(new Vector3(x, y, 1), new Vector3(0, 0, -1))).core.distanceTo(new Vector3(x, y, 0)));
    expect(knots.length).toBeLessThan(70);
    expect(Math.max(...strays)).toBeLessThan(0.001);
});

test.each(NAMES)('from afar %s has under half the triangles and nearly the same surface', (brush) => {
    const wave = along(80, (index) => [index / 100, Math.sin(index / 8) / 10, 0]);
    for (const piece of mesh(wave, {brush, size: 0.02}).pieces) {
        const distant = distantIndexOf(piece, 0.02);
        expect(distant.length).toBeLessThan(indexOf(piece).length / 2);
        expect(areaOf(piece, distant) / areaOf(piece)).toBeCloseTo(0.87, 0.5);
    }
});

test('a stroke too big for one mesh is split', () => {
    const {pieces} = mesh(along(5000, (index) => [index % 2, index / 100, 0]));
    expect(pieces.map(({blocks}) => blocks <= TUBE.mostBlocks)).toEqual([true, true, true, true]);
});

test('a ray finds a stroke’s surface and centre line, and a near miss only with slack', () => {
    const hull = hullOf(mesh(rod).knots, 'tube');
    const from = (y) => new Ray(new Vector3(0.3, y, 2), new Vector3(0, 0, -1));
    expect(hitHull(hull, from(0)).distance).toBeCloseTo(1.95);
    expect(hitHull(hull, from(0.03)).core.distanceTo(new Vector3(0.3, 0, 0))).toBeCloseTo(0);
    expect(hitHull(hull, from(0.07))).toBeNull();
    expect(hitHull(hull, from(0.07), 0.02).miss).toBeCloseTo(0.01);
});
