import {Quaternion, SHAPE_TYPES, Vec3} from 'cannon-es';
import {boundsOf, solidOf} from '../shapes/solidOf.js';
import {createFrame, setAxes, turnBy} from './frames.js';

/** Colliders closer than this get a contact, before they touch. */
export const CONTACT_MARGIN = 0.005;
// Bounds are roomier than needed, so that a body that barely moves keeps them, and its pairs, for many steps.
const ROOM = 0.01;
// What bounces lower than this, in metres, keeps its pair with the floor.
const FLOOR_REACH = 0.2;

const turn = new Quaternion();
const ahead = new Quaternion();
const shift = new Vec3();

/** One shape of a body, as the broadphase and narrowphase see it. */
export function createCollider(body, shape, offset, orientation, isWhole) {
    // A ball looks the same however it is turned, and the only plane is the level floor.
    const turns = shape.type !== SHAPE_TYPES.SPHERE && shape.type !== SHAPE_TYPES.PLANE;
    const bounds = turns && boundsOf(shape);
    return {
        minX: 0,
        maxX: 0,
        minY: 0,
        maxY: 0,
        minZ: 0,
        maxZ: 0,
        id: 0,
        hasNewBounds: true,
        next: null,
        nextNew: null,
        body,
        motion: body.motion,
        shape,
        solid: solidOf(shape),
        offset,
        orientation,
        isCentred: offset.almostZero(1e-9) && (orientation.w === 1 || !turns),
        // What a spin can't move, in its own frame: the centre of mass, or for one of several parts its middle.
        pivot: isWhole ? offset.negate() : Vec3.ZERO,
        turns,
        isFloor: shape.type === SHAPE_TYPES.PLANE,
        frame: createFrame(),
        radius: shape.boundingSphereRadius,
        // The box around the shape, in its own frame.
        middle: turns ? bounds.getCenter(bounds.min.clone()) : null,
        half: turns ? bounds.getSize(bounds.min.clone()).divideScalar(2) : null,
        // How far its surface moves when the body turns by one radian.
        swing: offset.length() + (turns ? shape.boundingSphereRadius : 0),
    };
}

function placeFrame({body, motion, offset, orientation, isCentred, turns, frame}) {
    const {position} = body;
    const {lead} = motion;
    const quaternion = lead > 0 ? ahead.copy(body.quaternion) : body.quaternion;
    if (lead > 0) {
        turnBy(quaternion, motion.wx * lead, motion.wy * lead, motion.wz * lead);
    }
    const {x, y, z} = isCentred ? position : quaternion.vmult(offset, shift).addScaledVector(1, position, shift);
    frame.px = x;
    frame.py = y;
    frame.pz = z;
    if (turns) {
        setAxes(frame, isCentred ? quaternion : quaternion.mult(orientation, turn));
    }
}

function reachOf({x, y, z}, alongX, alongY, alongZ) {
    return (alongX < 0 ? -alongX : alongX) * x + (alongY < 0 ? -alongY : alongY) * y + (alongZ < 0 ? -alongZ : alongZ) * z;
}

/** Brings a collider to where its body is, with bounds that hold all of its movement in this step. Returns whether they changed. */
export function placeCollider(collider) {
    placeFrame(collider);
    const {frame, motion, radius} = collider;
    const {travelX, travelY, travelZ, turn: angle} = motion;
    let {px, py, pz} = frame;
    let reachX = radius;
    let reachY = radius;
    let reachZ = radius;
    if (collider.turns) {
        const {half, middle} = collider;
        const {xx, xy, xz, yx, yy, yz, zx, zy, zz} = frame;
        const {x, y, z} = middle;
        px += xx * x + yx * y + zx * z;
        py += xy * x + yy * y + zy * z;
        pz += xz * x + yz * y + zz * z;
        reachX = reachOf(half, xx, yx, zx);
        reachY = reachOf(half, xy, yy, zy);
        reachZ = reachOf(half, xz, yz, zz);
    }
    const pad = CONTACT_MARGIN / 2 + (angle < 1 ? angle : 1) * collider.swing;
    const minX = px - reachX - (travelX < 0 ? pad - travelX : pad);
    const minY = py - reachY - (travelY < 0 ? pad - travelY : pad);
    const minZ = pz - reachZ - (travelZ < 0 ? pad - travelZ : pad);
    const maxX = px + reachX + (travelX > 0 ? pad + travelX : pad);
    const maxY = py + reachY + (travelY > 0 ? pad + travelY : pad);
    const maxZ = pz + reachZ + (travelZ > 0 ? pad + travelZ : pad);
    const fits = minX > collider.minX && maxX < collider.maxX && minZ > collider.minZ && maxZ < collider.maxZ && minY > collider.minY && maxY < collider.maxY;
    if (fits && !collider.hasNewBounds) {
        return false;
    }
    collider.minX = minX - ROOM;
    collider.minY = minY - ROOM;
    collider.minZ = minZ - ROOM;
    collider.maxX = maxX + ROOM;
    collider.maxY = collider.isFloor ? FLOOR_REACH : maxY + ROOM;
    collider.maxZ = maxZ + ROOM;
    collider.hasNewBounds = true;
    return true;
}
