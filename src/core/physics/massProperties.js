import {Matrix3, Vector3} from 'three';
import {polytopeOf} from './collision/colliders.js';

// A needle would spin without limit about its length, so no axis turns much more easily than the others.
const LEAST_INERTIA_SHARE = 0.002;

/** Half the narrowest width of a solid shape. */
export function innerRadiusOf(shape) {
    return polytopeOf(shape)?.faces.reduce((least, face) => Math.min(least, face.offset), Infinity) ?? shape.radius ?? 0;
}

/**
 * The centre of mass of some solid parts of even density, and their inverse inertia about it for one kilogram.
 * @param {{shape: object, position: Vector3, rotation: Quaternion}[]} parts
 */
export function massPropertiesOf(parts) {
    let volume = 0;
    const centre = new Vector3();
    const moments = {xx: 0, yy: 0, zz: 0, xy: 0, xz: 0, yz: 0};

    function addMoments({x, y, z}, weight, spread = 0) {
        moments.xx += weight * (x * x + spread);
        moments.yy += weight * (y * y + spread);
        moments.zz += weight * (z * z + spread);
        moments.xy += weight * x * y;
        moments.xz += weight * x * z;
        moments.yz += weight * y * z;
    }

    function addBall(position, radius) {
        const size = (4 / 3) * Math.PI * radius * radius * radius;
        volume += size;
        centre.addScaledVector(position, size);
        addMoments(position, size, (radius * radius) / 5);
    }

    /** The tetrahedron between the origin and a triangle, negative where the triangle faces the origin. */
    function addTetrahedron(a, b, c) {
        const size = b.clone().cross(c).dot(a) / 6;
        const sum = a.clone().add(b).add(c);
        volume += size;
        centre.addScaledVector(sum, size / 4);
        [a, b, c, sum].forEach((point) => addMoments(point, size / 20));
    }

    parts.forEach(({shape, position, rotation}) => {
        const polytope = polytopeOf(shape);
        if (!polytope) {
            addBall(position, shape.radius);
        }
        polytope?.faces.forEach((face) => {
            const corners = face.corners.map((corner) => new Vector3().copy(corner).applyQuaternion(rotation).add(position));
            corners.slice(2).forEach((corner, index) => addTetrahedron(corners[0], corners[index + 1], corner));
        });
    });

    centre.divideScalar(volume);
    addMoments(centre, -volume);
    const {xx, yy, zz, xy, xz, yz} = moments;
    const least = (xx + yy + zz) * LEAST_INERTIA_SHARE;
    const inertia = new Matrix3(yy + zz + least, -xy, -xz, -xy, xx + zz + least, -yz, -xz, -yz, xx + yy + least);
    return {centre, inverseInertia: inertia.multiplyScalar(1 / volume).invert().elements};
}
