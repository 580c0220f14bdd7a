import {POSE_RANGES} from '../fields.js';
import {formatNumber} from '../numbers.js';

// In metres. A model from a teacup to a wardrobe is believed; beyond that, it is probably in other units, or a building.
const SUITS_A_ROOM = {min: 0.1, max: 3};
const FITTED = {large: 2, small: 0.5};

/** The longer side of a new picture, GIF or video, in metres. */
export const NEW_PANEL_SIDES = {image: 1.2, gif: 0.9, video: 1.6};

/** The scale at which a new model arrives: 1 if its real size suits a room. */
export function arrivalScale(size) {
    const longest = Math.max(...size);
    if (longest === 0 || (longest >= SUITS_A_ROOM.min && longest <= SUITS_A_ROOM.max)) {
        return 1;
    }
    const scale = Number(((longest > SUITS_A_ROOM.max ? FITTED.large : FITTED.small) / longest).toPrecision(4));
    return Math.min(POSE_RANGES.scale.max, Math.max(POSE_RANGES.scale.min, scale));
}

/** The width and height of a picture's plane at scale 1: its longer side is a metre. */
export function planeSize({width, height, animation = {columns: 1, rows: 1}}) {
    const frame = [width / animation.columns, height / animation.rows];
    return frame.map((side) => side / Math.max(...frame));
}

/** "2.8 × 2.6 × 4.9 m", in the unit that suits the longest side. */
export function formatSize(size) {
    const longest = Math.max(...size);
    const [perMetre, unit] = longest < 0.01 ? [1000, 'mm'] : longest < 1 ? [100, 'cm'] : [1, 'm'];
    return `${size.map((side) => formatNumber(side * perMetre, longest * perMetre < 10 ? 1 : 0)).join(' × ')} ${unit}`;
}
