import {Box3} from 'three';
import {pathOf} from '../strokes.js';

const COAT = 0.0002;
const MOST_COATS = 150;

/** The highest that flat strokes pile up on a surface. */
export const TALLEST_PILE = COAT * MOST_COATS;

const lifted = (path, coat) => ({...path, positions: path.positions.map((value, at) => value + path.normals[at] * coat * COAT)});

const footprintOf = ({positions, normals}, {brush, color, size}) => ({
    place: new Box3().setFromArray(positions).expandByScalar(size / 2 + TALLEST_PILE / 2),
    facing: new Box3().setFromArray(normals).expandByScalar(0.05),
    // Marker strokes of one colour look the same whichever wins, so filling an area takes one coat.
    fill: brush === 'marker' && color,
});

/** Flat strokes on one surface would flicker through each other, so each lies a hair above those that it may cross. */
export function createCoats(earlierStrokes) {
    const unread = earlierStrokes.filter(({coat}) => coat);
    let laid = [];
    let top = 0;

    function note(footprint, coat) {
        laid.push({...footprint, coat});
        top = Math.max(top, coat);
        if (top >= MOST_COATS) {
            laid = [];
            top = 0;
        }
    }

    const readEarlier = () => unread.splice(0).forEach((stroke) => note(footprintOf(pathOf(stroke), stroke), stroke.coat));

    return {
        /** A path above all the others, for while it is being drawn. */
        hover(path) {
            readEarlier();
            return lifted(path, top + 1);
        },
        /** Gives a stroke of `{path, brush, color, size}` its `coat`, and lifts its path to match. */
        lay(stroke) {
            readEarlier();
            const own = footprintOf(stroke.path, stroke);
            const beneath = laid.filter(({place, facing}) => place.intersectsBox(own.place) && facing.intersectsBox(own.facing));
            const coat = beneath.reduce((least, other) => Math.max(least, other.coat + (own.fill && other.fill === own.fill ? 0 : 1)), 1);
            note(own, coat);
            return {...stroke, coat, path: lifted(stroke.path, coat)};
        },
    };
}
