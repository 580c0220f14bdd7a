import {Box3} from 'three';

const COAT = 0.0003;
const MOST_COATS = 100;

/** The highest that flat strokes pile up on a surface. */
export const TALLEST_PILE = COAT * MOST_COATS;

const lifted = (path, coat) => ({...path, positions: path.positions.map((value, at) => value + path.normals[at] * coat * COAT)});

/** Flat strokes on one surface would flicker through each other, so each lies a hair above those that it may cross. */
export function createCoats() {
    let laid = [];
    let top = 0;

    return {
        /** A path above all the others, for while it is being drawn. */
        hover: (path) => lifted(path, top + 1),
        lay(path, size) {
            if (top === MOST_COATS) {
                laid = [];
                top = 0;
            }
            const box = new Box3().setFromArray(path.positions).expandByScalar(size / 2);
            const coat = 1 + laid.reduce((highest, other) => (other.coat > highest && other.box.intersectsBox(box) ? other.coat : highest), 0);
            laid.push({box, coat});
            top = Math.max(top, coat);
            return lifted(path, coat);
        },
    };
}
