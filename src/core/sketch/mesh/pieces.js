/**
 * Every brush is built of equal blocks of vertices: the rings of a tube or a band, or leaves. Tubes and bands close to a
 * point at both ends, so the triangles between one and the next have no area. All meshes of a form can therefore share
 * one index, and joining strokes is a plain copy of memory.
 * @typedef {object} Piece
 * @property {'lit' | 'flat' | 'halo' | 'leaf'} finish
 * @property {Form} form
 * @property {number} blocks
 * @property {Float32Array} positions three numbers a vertex
 * @property {Int32Array} normals one a vertex: x, y and z as signed bytes
 * @property {Uint16Array} colors linear red, green, blue and alpha
 *
 * @typedef {object} Form
 * @property {number} vertices in each block
 * @property {number[]} pattern the triangles of a block, which reach into the next one when the form has a `link` of 1
 * @property {number} link
 * @property {number} mostBlocks in one mesh
 */

// What 16-bit indexes can reach. WebGL keeps the last one for itself.
const MOST_VERTICES = 65535;

const formOf = (vertices, link, pattern) => ({vertices, link, pattern, mostBlocks: Math.floor(MOST_VERTICES / vertices)});

/** The triangles that join some sides, each a pair of a ring's vertices, to the ring that starts `next` vertices later. */
const joining = (sides, next) => sides.flatMap(([a, b]) => [a, b, b + next, a, b + next, a + next]);

const around = (count, first = 0) => Array.from({length: count}, (_, side) => [first + side, first + ((side + 1) % count)]);

export const TUBE = formOf(8, 1, joining(around(8), 8));

/** A flat strip has a front and a back. Its edges are too thin to be seen. */
export const BAND = formOf(4, 1, joining([around(4)[1], around(4)[3]], 4));

export const BLADE = formOf(
    8,
    0,
    around(7, 1).flatMap((edge) => [0, ...edge]),
);

const LISTS = Object.entries({positions: 3, normals: 1, colors: 4});
const indexes = new Map();

/** @returns {Piece} */
export const newPiece = (finish, form, blocks) => ({
    finish,
    form,
    blocks,
    positions: new Float32Array(3 * form.vertices * blocks),
    normals: new Int32Array(form.vertices * blocks),
    colors: new Uint16Array(4 * form.vertices * blocks),
});

/** Takes a normal whose length is at most 127. */
export const packNormal = (x, y, z) => (x & 255) | ((y & 255) << 8) | (z << 16);

/** Some blocks of a piece, sharing its memory. */
export function partOf({finish, form, positions, normals, colors}, first, blocks) {
    const from = first * form.vertices;
    const to = from + blocks * form.vertices;
    return {
        finish,
        form,
        blocks,
        positions: positions.subarray(3 * from, 3 * to),
        normals: normals.subarray(from, to),
        colors: colors.subarray(4 * from, 4 * to),
    };
}

/** Pieces of one finish and form as one. */
export function joinPieces(pieces) {
    const [{finish, form}] = pieces;
    const blocks = pieces.reduce((sum, piece) => sum + piece.blocks, 0);
    const joined = newPiece(finish, form, blocks);
    for (const [list, stride] of LISTS) {
        let first = 0;
        pieces.forEach((piece) => {
            joined[list].set(piece[list], first * stride);
            first += piece.blocks * form.vertices;
        });
    }
    return joined;
}

/** Cuts a piece into parts that each fit one mesh. A tube's parts share the ring where they meet. */
export function splitPiece(piece) {
    const {mostBlocks, link} = piece.form;
    const next = mostBlocks - link;
    return piece.blocks <= mostBlocks ? [piece] : [partOf(piece, 0, mostBlocks), ...splitPiece(partOf(piece, next, piece.blocks - next))];
}

/** How many indexes draw a piece's first blocks. */
export const indexCount = ({link, pattern}, blocks) => Math.max(0, blocks - link) * pattern.length;

/** The triangles of a piece. The memory is shared: never change it. */
export function indexOf({form, blocks}) {
    if (!indexes.has(form)) {
        indexes.set(form, {list: new Uint16Array(indexCount(form, form.mostBlocks)), filled: 0});
    }
    const index = indexes.get(form);
    const {list} = index;
    const {pattern, vertices} = form;
    const period = pattern.length;
    const count = indexCount(form, blocks);
    for (let at = index.filled; at < count; at++) {
        list[at] = at < period ? pattern[at] : list[at - period] + vertices;
    }
    index.filled = Math.max(index.filled, count);
    return list.subarray(0, count);
}
