import {Box3, Vector3} from 'three';

// A mesh with more triangles than this is coarsened to cells of at most COARSEST_CELL metres.
const MOST_TRIANGLES = 2500;
const COARSEST_CELL = 0.04;
const CELLS_ACROSS = 56;
const MOST_HULL_POINTS = 3000;

/**
 * The triangles of some meshes as one list, stretched by `scale`.
 * @param {{geometry: BufferGeometry, matrix?: Matrix4}[]} meshes
 * @returns {{positions: Float32Array, indices: Uint32Array}}
 */
export function joinMeshes(meshes, scale) {
    const total = (countOf) => meshes.reduce((sum, {geometry}) => sum + countOf(geometry), 0);
    const cornersIn = ({index, attributes, drawRange}) => 3 * Math.floor(Math.min((index ?? attributes.position).count, drawRange.count) / 3);
    const positions = new Float32Array(3 * total(({attributes}) => attributes.position.count));
    const indices = new Uint32Array(total(cornersIn));
    const point = new Vector3();
    let points = 0;
    let corners = 0;
    meshes.forEach(({geometry, matrix}) => {
        const {position} = geometry.attributes;
        for (let i = 0, count = cornersIn(geometry); i < count; i++) {
            indices[corners++] = points + (geometry.index ? geometry.index.array[i] : i);
        }
        for (let i = 0; i < position.count; i++) {
            point.fromBufferAttribute(position, i);
            (matrix ? point.applyMatrix4(matrix) : point).multiply(scale).toArray(positions, 3 * points++);
        }
    });
    return {positions, indices};
}

/** Enough of a surface's points to find its hull. The lowest is always among them, so that it stands on the floor and not in it. */
export function samplePoints({positions}) {
    const count = positions.length / 3;
    const taken = Math.min(count, MOST_HULL_POINTS);
    const picks = new Set(Array.from({length: taken}, (_, index) => Math.floor((index * count) / taken)));
    let lowest = 0;
    for (let i = 1; i < count; i++) {
        lowest = positions[3 * i + 1] < positions[3 * lowest + 1] ? i : lowest;
    }
    return Array.from(picks.add(lowest), (index) => new Vector3().fromArray(positions, 3 * index));
}

/** Merges the points in each cell of a grid into their mean. */
function clusterPoints(positions) {
    const {min, max} = new Box3().setFromArray(positions);
    const cell = Math.max(min.distanceTo(max) / 65535, Math.min(COARSEST_CELL, min.distanceTo(max) / CELLS_ACROSS));
    const clusterOf = new Uint32Array(positions.length / 3);
    const clusters = new Map();
    for (let i = 0; i < clusterOf.length; i++) {
        const x = positions[3 * i];
        const y = positions[3 * i + 1];
        const z = positions[3 * i + 2];
        const key = ((((x - min.x) / cell) | 0) * 65536 + (((y - min.y) / cell) | 0)) * 65536 + (((z - min.z) / cell) | 0);
        let cluster = clusters.get(key);
        if (!cluster) {
            cluster = {index: clusters.size, count: 0, x: 0, y: 0, z: 0};
            clusters.set(key, cluster);
        }
        cluster.count += 1;
        cluster.x += x;
        cluster.y += y;
        cluster.z += z;
        clusterOf[i] = cluster.index;
    }
    const means = [];
    clusters.forEach(({x, y, z, count}) => means.push(x / count, y / count, z / count));
    return {clusterOf, means};
}

/** The same surface with few enough triangles in any one place to collide with quickly. */
export function coarsen(surface) {
    const {indices} = surface;
    if (indices.length <= 3 * MOST_TRIANGLES) {
        return surface;
    }
    const {clusterOf, means} = clusterPoints(surface.positions);
    const count = means.length / 3;
    const thirds = new Map();
    const threads = new Set();
    const kept = [];
    const edgeKey = (a, b) => (a < b ? a * count + b : b * count + a);
    const join = (a, b, c) => thirds.set(edgeKey(a, b), (thirds.get(edgeKey(a, b)) ?? []).concat(c));
    for (let i = 0; i < indices.length; i += 3) {
        const a = clusterOf[indices[i]];
        const b = clusterOf[indices[i + 1]];
        const c = clusterOf[indices[i + 2]];
        if (a === b || b === c || a === c) {
            threads.add(edgeKey(a, a === b ? c : b));
        } else if (!thirds.get(edgeKey(a, b))?.includes(c)) {
            kept.push(a, b, c);
            join(a, b, c);
            join(b, c, a);
            join(c, a, b);
        }
    }
    // A wire or stroke thinner than a cell has collapsed to a line, and is kept as a sliver.
    threads.forEach((key) => {
        const from = Math.floor(key / count);
        const to = key % count;
        if (from !== to && !thirds.has(key)) {
            kept.push(from, to, means.length / 3);
            means.push(means[3 * to] + 0.0003, means[3 * to + 1] + 0.0007, means[3 * to + 2] + 0.0005);
        }
    });
    return {positions: Float32Array.from(means), indices: Uint32Array.from(kept)};
}
