/** A seeded generator (mulberry32) that gives the same numbers on Node, Hermes and Chromium. Call it for a number in [0, 1). */
export function createRandom(seed = 1) {
    let state = seed | 0;
    function random() {
        state = (state + 0x6d2b79f5) | 0;
        let mixed = Math.imul(state ^ (state >>> 15), state | 1);
        mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
        return ((mixed ^ (mixed >>> 14)) >>> 0) / 4294967296;
    }
    const between = (min, max) => min + random() * (max - min);
    const int = (min, max) => Math.floor(between(min, max + 1));
    return Object.assign(random, {
        between,
        /** Both ends are included. */
        int,
        chance: (odds) => random() < odds,
        pick: (items) => items[int(0, items.length - 1)],
        uuid: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => int(0, 15).toString(16)),
    });
}
