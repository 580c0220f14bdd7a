import {pathOf} from '../../sketch/index.js';
import {meshPath} from '../../sketch/mesh/meshPath.js';
import {indexOf} from '../../sketch/mesh/pieces.js';
import {MOST_SHORT_INDEXED} from './createParts.js';

// On the stage a glow's shell fades towards its rim. In a GLB it can't, so it is cut to the part that shows.
const VISIBLE_HALO = 0.62;

const SURFACES = {
    lit: {name: 'Strokes', roughness: 0.6},
    leaf: {name: 'Leaves and blossom', roughness: 0.8, doubleSided: true},
    flat: {name: 'Unlit strokes', unlit: true},
    halo: {name: 'Glow', unlit: true, opacity: 0.3},
};

const isHalo = ({finish}) => finish === 'halo';

function piecesOf(stroke) {
    const path = pathOf(stroke);
    const {pieces} = meshPath(path, stroke);
    const halos = pieces.some(isHalo) ? meshPath(path, {...stroke, size: VISIBLE_HALO * stroke.size}).pieces.filter(isHalo) : [];
    return [...pieces.filter((piece) => !isHalo(piece)), ...halos];
}

const vertexCountOf = ({positions}) => positions.length / 3;

function joined(Type, lists) {
    const whole = new Type(lists.reduce((sum, {length}) => sum + length, 0));
    let at = 0;
    for (const list of lists) {
        whole.set(list, at);
        at += list.length;
    }
    return whole;
}

// The stage's shared index would tie each stroke to the next, with edges that a 3D editor shows.
function indicesOf(pieces) {
    const lists = pieces.map((piece) => indexOf(piece));
    const indices = joined(Uint16Array, lists);
    for (let piece = 0, at = 0, firstVertex = 0; piece < pieces.length; firstVertex += vertexCountOf(pieces[piece++])) {
        for (const end = at + lists[piece].length; at < end; at++) {
            indices[at] += firstVertex;
        }
    }
    return indices;
}

function asBytes(levels) {
    const bytes = new Uint8Array(levels.length);
    for (let at = 0, end = levels.length; at < end; at++) {
        bytes[at] = levels[at] / 257 + 0.5;
    }
    return bytes;
}

function primitiveOf(parts, pieces) {
    const [{finish}] = pieces;
    const surface = SURFACES[finish];
    const all = (list) => pieces.map((piece) => piece[list]);
    return parts.gltf
        .createPrimitive()
        .setMaterial(parts.once(`strokes ${finish}`, () => parts.material(surface)))
        .setIndices(parts.accessor('SCALAR', indicesOf(pieces)))
        .setAttribute('POSITION', parts.accessor('VEC3', joined(Float32Array, all('positions'))))
        .setAttribute('NORMAL', surface.unlit ? null : parts.normals(new Int8Array(joined(Int32Array, all('normals')).buffer), 4))
        .setAttribute('COLOR_0', parts.accessor('VEC4', asBytes(joined(Uint16Array, all('colors')))).setNormalized(true));
}

/** A sketch is one mesh. Each of its primitives has strokes of one finish, as many as 16-bit indices reach. */
export async function fillSketch({parts, scene, advance}, node, {id}) {
    const filling = new Map();
    const primitives = [];
    for (const stroke of scene.ownedBy(id, 'strokes')) {
        for (const piece of piecesOf(stroke)) {
            const {pieces = [], vertices = 0} = filling.get(piece.finish) ?? {};
            const isFull = vertices + vertexCountOf(piece) > MOST_SHORT_INDEXED;
            if (isFull) {
                primitives.push(primitiveOf(parts, pieces.splice(0)));
            }
            pieces.push(piece);
            filling.set(piece.finish, {pieces, vertices: vertexCountOf(piece) + (isFull ? 0 : vertices)});
        }
        await advance();
    }
    filling.forEach(({pieces}) => primitives.push(primitiveOf(parts, pieces)));
    node.setMesh(parts.mesh(node.getName(), primitives));
}
