// The laws of one contact point along its normal.

// A contact is a heavily damped spring that swings SWING radians a substep. From 1 up, tall or heavy stacks shake.
const SWING = 0.9;
const DAMPING = 9;
const RECOVERY = SWING / (2 * DAMPING + SWING);

/** How much of its impulse a contact keeps in each pass. */
export const FIRMNESS = {springy: 1 - 1 / (1 + SWING * (2 * DAMPING + SWING)), rigid: 1};
/** In place of a firmness: the step's last pass, which takes back the speed spent on overlap and leaves each point with its final gap. */
export const RELAXED = 0;

// In metres a second: overlapping bodies part no faster than the first, and nothing slower than the second bounces.
const PARTING_SPEED = 1;
export const BOUNCE_SPEED = 0.35;

// In metres. No collision sinks this deep, so the bodies must have been put inside each other.
export const WEDGED_DEPTH = 0.02;

/** A point's impulse after one more pass, when it `held` one so far and its sides part at `speed`. */
export function press(held, mass, speed, gap, firmness, substep) {
    let impulse = held - mass * speed;
    if (gap > 0) {
        impulse -= (mass * gap) / substep;
    } else if (firmness !== RELAXED) {
        const parting = (-gap * RECOVERY) / substep;
        impulse = (impulse + mass * (parting < PARTING_SPEED ? parting : PARTING_SPEED)) * firmness;
    }
    return impulse > 0 && (held > 0 || firmness !== RELAXED) ? impulse : 0;
}

/** How fast a point that is struck at `speed` should part. It goes on falling until its gap is closed. */
export function reboundOf({a, b, ny, bounciness}, speed, gap) {
    const squared = speed * speed + 2 * (a.gravity - b.gravity) * ny * gap;
    return squared > 0 ? bounciness * Math.sqrt(squared) : 0;
}
