/** A body slower than this (m/s, at its surface) for this long (s) may sleep. */
export const SLEEP = {speed: 0.03, seconds: 0.5};

// However small a body is, it isn't still while it tips faster than this, in radians a second.
const TIPPING_SPEED = 0.25;

/** Puts an island to sleep once all of it has been still for a while. */
export function sleepIfStill({firstMotion, contacts, drivers}, dt) {
    let stillFor = drivers === null ? Infinity : 0;
    // A body that drifts in space never slows, so it sleeps only at a standstill.
    const limit = contacts > 0 ? SLEEP.speed * dt : 1e-9;
    const leastRadius = SLEEP.speed / TIPPING_SPEED;
    for (let motion = firstMotion; motion !== null; motion = motion.next) {
        const {dx, dy, dz, rx, ry, rz, reach} = motion;
        const radius = reach > leastRadius ? reach : leastRadius;
        const isStill = dx * dx + dy * dy + dz * dz + (rx * rx + ry * ry + rz * rz) * radius * radius < limit * limit;
        const seconds = (motion.stillFor = isStill ? motion.stillFor + dt : 0);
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
