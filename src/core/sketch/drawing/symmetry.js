import {Matrix3, Matrix4, Vector3} from 'three';

export const RADIAL_COPIES = {label: 'Copies', min: 2, max: 12};

const UP = new Vector3(0, 1, 0);

/**
 * The matrices, in the world, that give each copy of a stroke; the first leaves it as drawn. Symmetry is about an
 * upright axis through `center`. The mirror swaps left and right for a viewer whose heading is `yaw`.
 * @param {{mirror: boolean, radial: boolean, copies: number, center: Vector3, yaw: number}} symmetry
 */
export function symmetryMatrices({mirror, radial, copies, center, yaw}) {
    const frame = new Matrix4().makeRotationAxis(UP, yaw).setPosition(center);
    const unframe = frame.clone().invert();
    const turns = radial ? copies : 1;
    return Array.from({length: turns}, (_, turn) => new Matrix4().makeRotationAxis(UP, (2 * Math.PI * turn) / turns))
        .flatMap((turned) => (mirror ? [turned, turned.clone().scale(new Vector3(-1, 1, 1))] : [turned]))
        .map((matrix) => matrix.premultiply(frame).multiply(unframe));
}

/** @param {import('../packing.js').Path} path */
export function transformPath(path, matrix) {
    const turn = new Matrix3().getNormalMatrix(matrix);
    const vector = new Vector3();
    const positions = [];
    const normals = [];
    for (let at = 0; at < path.positions.length; at += 3) {
        vector.fromArray(path.positions, at).applyMatrix4(matrix).toArray(positions, at);
        vector.fromArray(path.normals, at).applyNormalMatrix(turn).toArray(normals, at);
    }
    return {positions, widths: path.widths, normals};
}
