import {Matrix3, Matrix4, Vector3} from 'three';
import {solidOf} from './shapes/solidOf.js';

// A needle would spin without limit about its length, so no axis turns much more easily than the others.
const LEAST_INERTIA_SHARE = 0.002;
const PROFILE_STEPS = 32;
// Gauss's places and weights, which sum a slice of a cone exactly.
const SAMPLES = [-1, 0, 1].map((side) => ({share: 0.5 + side * Math.sqrt(0.15), weight: side ? 5 / 18 : 4 / 9}));

const known = new WeakMap();

/** A volume, and the sums over it of each coordinate and of each product of two. */
const createMoments = () => ({volume: 0, sx: 0, sy: 0, sz: 0, xx: 0, yy: 0, zz: 0, xy: 0, xz: 0, yz: 0});

function addProducts(moments, x, y, z, weight) {
    moments.xx += weight * x * x;
    moments.yy += weight * y * y;
    moments.zz += weight * z * z;
    moments.xy += weight * x * y;
    moments.xz += weight * x * z;
    moments.yz += weight * y * z;
}

function addLump(moments, x, y, z, volume, productShare = 1) {
    moments.volume += volume;
    moments.sx += volume * x;
    moments.sy += volume * y;
    moments.sz += volume * z;
    addProducts(moments, x, y, z, volume * productShare);
}

/** Each triangle makes a tetrahedron with the origin, negative where it faces the origin. */
function addPolytope(moments, {faces}) {
    faces.forEach(({corners}) => {
        for (let i = 2; i < corners.length; i++) {
            const {x: ax, y: ay, z: az} = corners[0];
            const {x: bx, y: by, z: bz} = corners[i - 1];
            const {x: cx, y: cy, z: cz} = corners[i];
            const volume = (ax * (by * cz - bz * cy) + ay * (bz * cx - bx * cz) + az * (bx * cy - by * cx)) / 6;
            addLump(moments, (ax + bx + cx) / 4, (ay + by + cy) / 4, (az + bz + cz) / 4, volume, 0.8);
            addProducts(moments, ax, ay, az, volume / 20);
            addProducts(moments, bx, by, bz, volume / 20);
            addProducts(moments, cx, cy, cz, volume / 20);
        }
    });
}

function addRound(moments, solid) {
    solid.profile(PROFILE_STEPS).reduce((from, to) => {
        (to.y > from.y ? SAMPLES : []).forEach(({share, weight}) => {
            const wide = from.x + (to.x - from.x) * share;
            const deep = from.z + (to.z - from.z) * share;
            const volume = Math.PI * wide * deep * (to.y - from.y) * weight;
            addLump(moments, 0, from.y + (to.y - from.y) * share, 0, volume);
            moments.xx += (volume * wide * wide) / 4;
            moments.zz += (volume * deep * deep) / 4;
        });
        return to;
    });
}

function addBall(moments, radius) {
    moments.volume = (4 / 3) * Math.PI * radius * radius * radius;
    moments.xx = moments.yy = moments.zz = (moments.volume * radius * radius) / 5;
}

/** A `volume`, its `centre`, and the sums of products about that centre, as a matrix. */
function aboutCentre(moments) {
    const {volume} = moments;
    const centre = new Vector3(moments.sx, moments.sy, moments.sz).divideScalar(volume);
    addProducts(moments, centre.x, centre.y, centre.z, -volume);
    const {xx, yy, zz, xy, xz, yz} = moments;
    return {volume, centre, products: new Matrix3(xx, xy, xz, xy, yy, yz, xz, yz, zz)};
}

function measure(shape) {
    if (!known.has(shape)) {
        const solid = solidOf(shape);
        const moments = createMoments();
        if (shape.radius) {
            addBall(moments, shape.radius);
        } else {
            (solid.vertices ? addPolytope : addRound)(moments, solid);
        }
        known.set(shape, aboutCentre(moments));
    }
    return known.get(shape);
}

const tensorOf = ({elements}) => ({ixx: elements[0], ixy: elements[1], ixz: elements[2], iyy: elements[4], iyz: elements[5], izz: elements[8]});

/**
 * The centre of mass of some solid parts of even density, and their inertia about it for one kilogram.
 * @param {{shape: object, position: Vector3, rotation: Quaternion}[]} parts
 */
export function massPropertiesOf(parts) {
    const moments = createMoments();
    parts.forEach(({shape, position, rotation}) => {
        const {volume, centre, products} = measure(shape);
        const turn = new Matrix3().setFromMatrix4(new Matrix4().makeRotationFromQuaternion(rotation));
        const {ixx, ixy, ixz, iyy, iyz, izz} = tensorOf(products.clone().premultiply(turn).multiply(turn.transpose()));
        const {x, y, z} = centre.clone().applyQuaternion(rotation).add(position);
        addLump(moments, x, y, z, volume);
        moments.xx += ixx;
        moments.xy += ixy;
        moments.xz += ixz;
        moments.yy += iyy;
        moments.yz += iyz;
        moments.zz += izz;
    });
    const {volume, centre} = aboutCentre(moments);
    const {xx, yy, zz, xy, xz, yz} = moments;
    const least = (xx + yy + zz) * LEAST_INERTIA_SHARE;
    const inertia = new Matrix3(yy + zz + least, -xy, -xz, -xy, xx + zz + least, -yz, -xz, -yz, xx + yy + least).multiplyScalar(1 / volume);
    const isEven = Math.abs(xx - yy) + Math.abs(yy - zz) + Math.abs(xy) + Math.abs(xz) + Math.abs(yz) < least;
    return {centre, isEven, inertia: tensorOf(inertia), inverseInertia: tensorOf(inertia.invert())};
}
