import {prepareFriction} from './friction.js';
import {PRESSING, SLIDING, TWISTING} from './rows.js';

const {sqrt} = Math;

// A contact is a heavily damped spring that swings SWING radians a substep. From 1 up, tall or heavy stacks shake.
const SWING = 0.9;
const DAMPING = 9;
const RECOVERY = SWING / (2 * DAMPING + SWING);

/** How much of its impulse a contact keeps in each pass. */
export const FIRMNESS = {springy: 1 - 1 / (1 + SWING * (2 * DAMPING + SWING)), rigid: 1};
/** In place of a firmness: the step's last pass, which takes back the speed spent on overlap and leaves each row with its final gap. */
export const RELAXED = 0;

// Overlapping bodies part no faster than this, in metres a second.
const PARTING_SPEED = 1;

/**
 * One pass over a manifold's rows: its points, and then its friction, which Coulomb's law holds to a share of their load.
 * Half of all the time goes here, so the velocities stay in variables throughout.
 */
export function solveContact(manifold, firmness) {
    const {a, b, substep} = manifold;
    const {rx: arx, ry: ary, rz: arz, invMass: onA} = a;
    const {rx: brx, ry: bry, rz: brz, invMass: onB} = b;
    const onBoth = onA + onB;
    const parted = (b.dx - a.dx) * manifold.x + (b.dy - a.dy) * manifold.y + (b.dz - a.dz) * manifold.z;
    const startX = b.vx - a.vx;
    const startY = b.vy - a.vy;
    const startZ = b.vz - a.vz;
    let {wx: awx, wy: awy, wz: awz} = a;
    let {wx: bwx, wy: bwy, wz: bwz} = b;
    let vx = startX;
    let vy = startY;
    let vz = startZ;
    let load = 0;
    let spent = 0;

    for (let row = manifold.firstRow; row !== null; row = row.next) {
        const {impulse: held, kind, mass, x, y, z, ax, ay, az, bx, by, bz} = row;
        let impulse = held - mass * (vx * x + vy * y + vz * z + bwx * bx + bwy * by + bwz * bz - awx * ax - awy * ay - awz * az);
        if (kind === PRESSING) {
            const gap = row.gap + parted + brx * bx + bry * by + brz * bz - arx * ax - ary * ay - arz * az;
            if (gap > 0) {
                impulse -= (mass * gap) / substep;
            } else if (firmness !== RELAXED) {
                const parting = (-gap * RECOVERY) / substep;
                impulse = (impulse + mass * (parting < PARTING_SPEED ? parting : PARTING_SPEED)) * firmness;
            }
            if (firmness === RELAXED) {
                row.gap = gap;
                impulse = held > 0 ? impulse : 0;
            }
            impulse = impulse > 0 ? impulse : 0;
            load += impulse;
        } else {
            const grip = manifold.friction * load;
            const most = kind === SLIDING ? grip : kind === TWISTING ? grip * manifold.spread : sqrt(grip * grip - spent * spent);
            impulse = impulse > most ? most : impulse < -most ? -most : impulse;
            spent = impulse;
        }
        if (impulse !== held) {
            const added = impulse - held;
            const speed = added * onBoth;
            row.impulse = impulse;
            row.wasHit = true;
            vx += x * speed;
            vy += y * speed;
            vz += z * speed;
            awx -= row.sax * added;
            awy -= row.say * added;
            awz -= row.saz * added;
            bwx += row.sbx * added;
            bwy += row.sby * added;
            bwz += row.sbz * added;
        }
    }

    if (load === 0 && !manifold.hasGrip) {
        return;
    }
    if (onA > 0) {
        const share = onA / onBoth;
        a.vx -= (vx - startX) * share;
        a.vy -= (vy - startY) * share;
        a.vz -= (vz - startZ) * share;
        a.wx = awx;
        a.wy = awy;
        a.wz = awz;
    }
    const share = onB / onBoth;
    b.vx += (vx - startX) * share;
    b.vy += (vy - startY) * share;
    b.vz += (vz - startZ) * share;
    b.wx = bwx;
    b.wy = bwy;
    b.wz = bwz;
    manifold.pushed ||= load > 0;
    if (!manifold.hasGrip) {
        prepareFriction(manifold, 0);
        solveContact(manifold, firmness);
    }
}
