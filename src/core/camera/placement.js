import {MathUtils} from 'three';

const {clamp, degToRad} = MathUtils;

export const DISTANCE = {label: 'Distance', min: 0.1, max: 200, unit: 'm'};

const HELD_AT_METRES = 1.4;
const TABLE_TOP_METRES = 0.5;
const NEAREST_AT_LIFE_SIZE = 2.5;
// A table top is seen from above, though never from right overhead.
const TABLE_DIPS = [degToRad(12), degToRad(75)];

/**
 * The sensors don't tell where the device is, so a size is a matter of where the eye is put. For a scene that is `span` across:
 * `scale` is real metres to one of the scene's, and `dip` how far below the horizon the eye sees its target.
 */
export const SIZES = {
    table: {
        label: 'Table-top',
        sweep: {min: 0.2, max: 4},
        scale: (span) => TABLE_TOP_METRES / span,
        dip: ({aimedDip}) => clamp(aimedDip, ...TABLE_DIPS),
    },
    life: {
        label: 'Life size',
        sweep: {min: 1.5, max: 30},
        scale: () => 1,
        dip: ({target, radius}) => Math.asin(clamp((HELD_AT_METRES - target.y) / radius, -1, 1)),
    },
};

export const lifeSizeDistance = (span) => clamp(span, NEAREST_AT_LIFE_SIZE, DISTANCE.max);
