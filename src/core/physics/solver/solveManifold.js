import {prepareFriction} from './friction.js';
import {RELAXED, press} from './pressing.js';
import {takeImpulse} from './rows.js';

const {sqrt} = Math;

/**
 * One pass over a manifold's rows: its points, and then its friction, which Coulomb's law holds to a share of their load.
 * Much of all the time goes here, so the velocities stay in variables throughout.
 */
export function solveManifold(manifold, firmness, substep) {
    const {a, b, nx, ny, nz, onA, onB, hasGrip} = manifold;
    const {rx: arx, ry: ary, rz: arz} = a;
    const {rx: brx, ry: bry, rz: brz} = b;
    const isLast = firmness === RELAXED;
    const onBoth = onA + onB;
    const parted = (b.dx - a.dx) * nx + (b.dy - a.dy) * ny + (b.dz - a.dz) * nz;
    const vx = b.vx - a.vx;
    const vy = b.vy - a.vy;
    const vz = b.vz - a.vz;
    const parting = vx * nx + vy * ny + vz * nz;
    let {wx: awx, wy: awy, wz: awz} = a;
    let {wx: bwx, wy: bwy, wz: bwz} = b;
    let load = 0;
    let pressed = 0;
    let gripX = 0;
    let gripY = 0;
    let gripZ = 0;
    let isFriction = false;
    let spent = 0;

    for (let row = manifold.firstRow; row !== null;) {
        const {impulse: held, mass, ax, ay, az, bx, by, bz, next} = row;
        const turning = bwx * bx + bwy * by + bwz * bz - awx * ax - awy * ay - awz * az;
        let impulse;
        if (isFriction) {
            // The rows are square to the normal and to each other, so none changes another's share of the velocity.
            const {x, y, z} = row;
            const grip = manifold.friction * load;
            const most = row.isTwist ? grip * manifold.spread : spent === 0 ? grip : sqrt(grip * grip - spent * spent);
            impulse = held - mass * (vx * x + vy * y + vz * z + turning);
            spent = impulse = impulse > most ? most : impulse < -most ? -most : impulse;
            gripX += x * (impulse - held);
            gripY += y * (impulse - held);
            gripZ += z * (impulse - held);
        } else {
            const gap = row.gap + parted + brx * bx + bry * by + brz * bz - arx * ax - ary * ay - arz * az;
            impulse = press(held, mass, parting + pressed * onBoth + turning, gap, firmness, substep);
            load += impulse;
            pressed += impulse - held;
            if (isLast) {
                row.gap = gap;
            }
        }
        if (impulse !== held) {
            const added = impulse - held;
            row.impulse = impulse;
            row.wasHit = true;
            if (onA > 0) {
                awx -= row.sax * added;
                awy -= row.say * added;
                awz -= row.saz * added;
            }
            bwx += row.sbx * added;
            bwy += row.sby * added;
            bwz += row.sbz * added;
        }
        row = next;
        if (next === null && hasGrip && !isFriction) {
            isFriction = true;
            row = manifold.grip.along;
        }
    }

    if (load === 0 && !hasGrip) {
        return;
    }
    const x = nx * pressed + gripX;
    const y = ny * pressed + gripY;
    const z = nz * pressed + gripZ;
    takeImpulse(a, -x, -y, -z, awx, awy, awz);
    takeImpulse(b, x, y, z, bwx, bwy, bwz);
    manifold.pushed ||= load > 0;
    if (!hasGrip) {
        prepareFriction(manifold, 0);
        solveManifold(manifold, firmness, substep);
    }
}
