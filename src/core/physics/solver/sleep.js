/** A body slower than this (m/s, at its surface) for this long (s) may sleep. */
export const SLEEP = {speed: 0.03, seconds: 0.5};

// However small a body is, it isn't still while it tips faster than this, in radians a second.
const TIPPING_SPEED = 0.25;
const LEAST_RADIUS = SLEEP.speed / TIPPING_SPEED;

// A body that is jammed in a heap can tremble for ever. It counts as still up to this many times the speed, while it stays within this many metres.
const TREMBLING = {speedShare: 4, metres: 0.004};

/** `limit` is how far it may have moved in this step. */
function isStill(motion, limit) {
    const {dx, dy, dz, rx, ry, rz, reach, wander} = motion;
    const radius = reach > LEAST_RADIUS ? reach : LEAST_RADIUS;
    const squared = (dx * dx + dy * dy + dz * dz + (rx * rx + ry * ry + rz * rz) * radius * radius) / (limit * limit);
    if (squared > TREMBLING.speedShare * TREMBLING.speedShare) {
        return false;
    }
    const kept = motion.stillFor > 0 ? 1 : 0;
    const x = (wander.x = wander.x * kept + dx);
    const y = (wander.y = wander.y * kept + dy);
    const z = (wander.z = wander.z * kept + dz);
    const turnX = (wander.turnX = wander.turnX * kept + rx * radius);
    const turnY = (wander.turnY = wander.turnY * kept + ry * radius);
    const turnZ = (wander.turnZ = wander.turnZ * kept + rz * radius);
    return squared < 1 || x * x + y * y + z * z + turnX * turnX + turnY * turnY + turnZ * turnZ < TREMBLING.metres * TREMBLING.metres;
}

/** Puts an island to sleep once all of it has been still for a while. */
export function sleepIfStill({firstMotion, contacts, drivers}, dt) {
    let stillFor = drivers === null ? Infinity : 0;
    // A body that drifts in space never slows, so it sleeps only at a standstill.
    const limit = contacts > 0 ? SLEEP.speed * dt : 1e-9;
    for (let motion = firstMotion; motion !== null; motion = motion.next) {
        const seconds = (motion.stillFor = isStill(motion, limit) ? motion.stillFor + dt : 0);
        stillFor = seconds < stillFor ? seconds : stillFor;
    }
    if (stillFor > SLEEP.seconds) {
        const bodies = [];
        for (let motion = firstMotion; motion !== null; motion = motion.next) {
            bodies.push(motion.body);
        }
        bodies.forEach((body) => body.sleep(bodies));
    }
}
