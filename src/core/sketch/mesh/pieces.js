/**
 * Every brush is built of blocks of eight vertices: a ring of a tube, or a leaf. Tubes close to a point at both ends,
 * so the triangles between one tube and the next have no area. All meshes of a finish can therefore share one
 * index, and joining strokes is a plain copy of memory.
 * @typedef {object} Piece
 * @property {'lit' | 'flat' | 'halo' | 'leaf'} finish
 * @property {number} blocks
 * @property {Float32Array} positions three numbers a vertex
 * @property {Int32Array} normals one a vertex: x, y and z as signed bytes
 * @property {Uint16Array} colors linear red, green, blue and alpha
 */

export const BLOCK = 8;

/** What 16-bit indexes can reach. WebGL keeps the last one for itself. */
export const MAX_BLOCKS = 8191;

const LISTS = Object.entries({positions: 3 * BLOCK, normals: BLOCK, colors: 4 * BLOCK});

const RING_TO_RING = Array.from({length: BLOCK}, (_, side) => [side, (side + 1) % BLOCK]).flatMap(([a, b]) => [a, b, b + BLOCK, a, b + BLOCK, a + BLOCK]);
const FAN = Array.from({length: BLOCK - 1}, (_, edge) => [0, edge + 1, ((edge + 1) % (BLOCK - 1)) + 1]).flat();

const indexes = new Map();

/** @returns {Piece} */
export const newPiece = (finish, blocks) => ({
    finish,
    blocks,
    positions: new Float32Array(3 * BLOCK * blocks),
    normals: new Int32Array(BLOCK * blocks),
    colors: new Uint16Array(4 * BLOCK * blocks),
});

/** Takes a normal whose length is at most 127. */
export const packNormal = (x, y, z) => (x & 255) | ((y & 255) << 8) | (z << 16);

/** Some blocks of a piece, sharing its memory. */
export function partOf(piece, first, blocks) {
    const part = {finish: piece.finish, blocks};
    LISTS.forEach(([list, stride]) => (part[list] = piece[list].subarray(first * stride, (first + blocks) * stride)));
    return part;
}

export function joinPieces(pieces) {
    const joined = newPiece(
        pieces[0].finish,
        pieces.reduce((sum, piece) => sum + piece.blocks, 0),
    );
    for (const [list, stride] of LISTS) {
        let first = 0;
        pieces.forEach((piece) => {
            joined[list].set(piece[list], first * stride);
            first += piece.blocks;
        });
    }
    return joined;
}

/** Cuts a piece into parts that each fit one mesh. A tube's parts share the ring where they meet. */
export function splitPiece(piece) {
    if (piece.blocks <= MAX_BLOCKS) {
        return [piece];
    }
    const next = piece.finish === 'leaf' ? MAX_BLOCKS : MAX_BLOCKS - 1;
    return [partOf(piece, 0, MAX_BLOCKS), ...splitPiece(partOf(piece, next, piece.blocks - next))];
}

/** How many indexes draw a piece's first blocks. */
export const indexCount = (finish, blocks) => (finish === 'leaf' ? blocks * FAN.length : Math.max(0, blocks - 1) * RING_TO_RING.length);

/** The triangles of a piece. The memory is shared: never change it. */
export function indexOf({finish, blocks}) {
    const pattern = finish === 'leaf' ? FAN : RING_TO_RING;
    if (!indexes.has(pattern)) {
        indexes.set(pattern, {list: new Uint16Array(indexCount(finish, MAX_BLOCKS)), filled: 0});
    }
    const index = indexes.get(pattern);
    const {list} = index;
    const period = pattern.length;
    const count = indexCount(finish, blocks);
    for (let at = index.filled; at < count; at++) {
        list[at] = at < period ? pattern[at] : list[at - period] + BLOCK;
    }
    index.filled = Math.max(index.filled, count);
    return list.subarray(0, count);
}
