import {createFace, mostAlong} from './faces.js';

function climb(start, x, y, z) {
    let best = start;
    let height = best.x * x + best.y * y + best.z * z;
    for (let from; from !== best;) {
        from = best;
        const {neighbours} = from;
        for (let i = 0, count = neighbours.length; i < count; i++) {
            const next = neighbours[i];
            const nextHeight = next.x * x + next.y * y + next.z * z;
            if (nextHeight > height) {
                height = nextHeight;
                best = next;
            }
        }
    }
    return best;
}

/** A Solid (see faces.js) with flat sides only. */
export class Polytope {
    /** @param {number[][]} loops each face's point indexes, anticlockwise from outside */
    constructor(points, loops, isBox = false) {
        const vertices = points.map(({x, y, z}) => ({x, y, z, neighbours: [], faces: []}));
        this.padding = 0;
        this.isBox = isBox;
        this.vertices = vertices;
        this.faces = loops.map((loop) => {
            const face = createFace(loop.map((index) => vertices[index]));
            face.corners.forEach((corner, index) => {
                corner.neighbours.push(face.corners[(index + 1) % loop.length]);
                corner.faces.push(face);
            });
            return face;
        });
        // One vertex for each eighth of all directions, from which the walk to the farthest is short.
        this.starts = [0, 1, 2, 3, 4, 5, 6, 7].map((eighth) => mostAlong(vertices, eighth & 1 ? 1 : -1, eighth & 2 ? 1 : -1, eighth & 4 ? 1 : -1));
        // A sliver's normal is unsure, so each plane is pushed out until the whole solid is behind it.
        this.faces.forEach((face) => {
            const {x, y, z} = face;
            const tip = climb(face.corners[0], x, y, z);
            face.offset = tip.x * x + tip.y * y + tip.z * z;
        });
    }

    farthest(x, y, z) {
        const start = this.starts[(x > 0 ? 1 : 0) + (y > 0 ? 2 : 0) + (z > 0 ? 4 : 0)];
        return this.isBox ? start : climb(start, x, y, z);
    }

    faceToward(x, y, z) {
        return mostAlong(this.farthest(x, y, z).faces, x, y, z);
    }

    cornersToward(x, y, z) {
        return this.faceToward(x, y, z).corners;
    }

    lineToward(x, y, z) {
        const tip = this.farthest(x, y, z);
        return [tip, mostAlong(tip.neighbours, x, y, z)];
    }
}
