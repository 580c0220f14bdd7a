import {PHYSICS_RANGES} from './schema.js';

// Densities, in kg/m³, are those of hollow things, since few large objects are solid.
export const MATERIALS = {
    wood: {friction: 0.5, bounciness: 0.2, density: 150},
    rubber: {friction: 0.8, bounciness: 0.7, density: 100},
    metal: {friction: 0.35, bounciness: 0.1, density: 900},
    ice: {friction: 0.02, bounciness: 0.05, density: 300},
    foam: {friction: 0.7, bounciness: 0.05, density: 10},
};

/** The name of the preset whose surface some physics has, if any. */
export const materialOf = ({friction, bounciness}) =>
    Object.keys(MATERIALS).find((name) => MATERIALS[name].friction === friction && MATERIALS[name].bounciness === bounciness);

/** The fields that a preset gives an object whose box holds `volume` cubic metres. */
export function materialFields(name, volume) {
    const {density, ...surface} = MATERIALS[name];
    const {min, max} = PHYSICS_RANGES.mass;
    return {...surface, mass: Math.min(max, Math.max(min, Number(Number((density * volume).toPrecision(2)).toFixed(2))))};
}
