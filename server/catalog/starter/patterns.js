export const TURN = 2 * Math.PI;

export const times = (count, make) => Array.from({length: count}, (_, index) => make(index));

/** A number from 0 to 1 that looks random, and is always the same for the same numbers. */
export function scatter(...seeds) {
    const mixed = Math.sin(seeds.reduce((sum, seed, index) => sum + seed * (12.9898 + 65.243 * index), 1.7)) * 43758.5453;
    return mixed - Math.floor(mixed);
}

/** The corners of a star, its first point up. */
export const starPoints = (outer, inner, points = 5) =>
    times(2 * points, (index) => [Math.sin, Math.cos].map((wave) => wave((index * Math.PI) / points) * (index % 2 ? inner : outer)));
