import {Quaternion, SHAPE_TYPES, Vec3} from 'cannon-es';
import {createFrame, setAxes} from './frames.js';
import {createPolytope, farthest} from './polytope.js';

/** Colliders closer than this get a contact, before they touch. */
export const CONTACT_MARGIN = 0.005;

const polytopes = new WeakMap();
const turn = new Quaternion();
const shift = new Vec3();

/** The polytope of a cannon-es Box or ConvexPolyhedron, or null. */
export function polytopeOf(shape) {
    const {vertices, faces} = shape.convexPolyhedronRepresentation ?? shape;
    if (faces && !polytopes.has(shape)) {
        polytopes.set(shape, createPolytope(vertices, faces));
    }
    return polytopes.get(shape) ?? null;
}

/** One shape of a body, as the broadphase and narrowphase see it. */
export function createCollider(body, shape, offset, orientation) {
    const isRound = shape.type === SHAPE_TYPES.SPHERE;
    return {
        minX: 0,
        maxX: 0,
        minY: 0,
        maxY: 0,
        minZ: 0,
        maxZ: 0,
        id: 0,
        hasNewBounds: true,
        body,
        motion: body.motion,
        shape,
        offset,
        orientation,
        isCentred: offset.almostZero(1e-9) && orientation.w === 1,
        frame: createFrame(),
        radius: isRound ? shape.radius : 0,
        polytope: polytopeOf(shape),
        // How far its surface moves when the body turns by one radian.
        swing: shape.type === SHAPE_TYPES.PLANE ? 0 : offset.length() + (isRound ? 0 : shape.boundingSphereRadius),
    };
}

/** Brings a collider's frame to where its body is. */
export function placeCollider({body: {position, quaternion}, offset, orientation, isCentred, frame, radius}) {
    const {x, y, z} = isCentred ? position : quaternion.vmult(offset, shift).addScaledVector(1, position, shift);
    frame.x = x;
    frame.y = y;
    frame.z = z;
    if (radius === 0) {
        setAxes(frame, isCentred ? quaternion : quaternion.mult(orientation, turn));
    }
}

function reachOf({start}, x, y, z) {
    const tip = farthest(start, x, y, z);
    return tip.x * x + tip.y * y + tip.z * z;
}

/** Writes the corners of the box around a collider posed by `frame`. */
export function measureBounds({polytope, shape}, frame, min, max) {
    const {x, y, z} = frame;
    if (polytope) {
        const {xx, xy, xz, yx, yy, yz, zx, zy, zz} = frame;
        const isBox = shape.type === SHAPE_TYPES.BOX;
        max.x = x + reachOf(polytope, xx, yx, zx);
        max.y = y + reachOf(polytope, xy, yy, zy);
        max.z = z + reachOf(polytope, xz, yz, zz);
        min.x = isBox ? 2 * x - max.x : x - reachOf(polytope, -xx, -yx, -zx);
        min.y = isBox ? 2 * y - max.y : y - reachOf(polytope, -xy, -yy, -zy);
        min.z = isBox ? 2 * z - max.z : z - reachOf(polytope, -xz, -yz, -zz);
    } else {
        const radius = shape.boundingSphereRadius;
        min.x = x - radius;
        min.y = y - radius;
        min.z = z - radius;
        max.x = x + radius;
        max.y = y + radius;
        max.z = z + radius;
    }
}
