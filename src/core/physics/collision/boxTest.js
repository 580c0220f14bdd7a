import {EDGE_BIAS, FACE_BIAS, FACE_OF_A, FACE_OF_B, NO_FACE, axis, setAxis} from './axis.js';

const {sqrt} = Math;

/** Keeps a direction, of any length, if the centres are `apart` along it by more than the boxes `reach`, and by the most so far. */
function offer(x, y, z, apart, reach, feature) {
    const clear = (apart < 0 ? -apart : apart) - reach;
    // No direction is longer than 1, so dividing by its length only deepens an overlap.
    const squared = clear < 0 && clear < axis.gap ? 0 : x * x + y * y + z * z;
    if (squared > 1e-6) {
        const length = feature === NO_FACE ? sqrt(squared) : 1;
        const gap = clear / length;
        const bias = feature === axis.feature ? 0 : feature === NO_FACE ? EDGE_BIAS : FACE_BIAS;
        if (gap > axis.gap + bias) {
            const scale = (apart < 0 ? -1 : 1) / length;
            setAxis(x * scale, y * scale, z * scale, gap, feature);
        }
    }
}

/** Two boxes have only 15 axes that can part them, and their reach along each has a closed form. */
export function boxToBox(a, b, {px: x, py: y, pz: z, xx, xy, xz, yx, yy, yz, zx, zy, zz}, margin) {
    const {x: ax, y: ay, z: az} = a.farthest(1, 1, 1);
    const {x: bx, y: by, z: bz} = b.farthest(1, 1, 1);
    const XX = xx < 0 ? -xx : xx;
    const XY = xy < 0 ? -xy : xy;
    const XZ = xz < 0 ? -xz : xz;
    const YX = yx < 0 ? -yx : yx;
    const YY = yy < 0 ? -yy : yy;
    const YZ = yz < 0 ? -yz : yz;
    const ZX = zx < 0 ? -zx : zx;
    const ZY = zy < 0 ? -zy : zy;
    const ZZ = zz < 0 ? -zz : zz;

    setAxis(0, 1, 0, -Infinity, FACE_OF_A);
    offer(0, 1, 0, y, ay + bx * XY + by * YY + bz * ZY, FACE_OF_A);
    offer(1, 0, 0, x, ax + bx * XX + by * YX + bz * ZX, FACE_OF_A);
    offer(0, 0, 1, z, az + bx * XZ + by * YZ + bz * ZZ, FACE_OF_A);
    if (axis.gap > margin) {
        return;
    }
    offer(xx, xy, xz, x * xx + y * xy + z * xz, bx + ax * XX + ay * XY + az * XZ, FACE_OF_B);
    offer(yx, yy, yz, x * yx + y * yy + z * yz, by + ax * YX + ay * YY + az * YZ, FACE_OF_B);
    offer(zx, zy, zz, x * zx + y * zy + z * zz, bz + ax * ZX + ay * ZY + az * ZZ, FACE_OF_B);
    if (axis.gap > margin) {
        return;
    }
    offer(0, -xz, xy, z * xy - y * xz, ay * XZ + az * XY + by * ZX + bz * YX, NO_FACE);
    offer(0, -yz, yy, z * yy - y * yz, ay * YZ + az * YY + bx * ZX + bz * XX, NO_FACE);
    offer(0, -zz, zy, z * zy - y * zz, ay * ZZ + az * ZY + bx * YX + by * XX, NO_FACE);
    offer(xz, 0, -xx, x * xz - z * xx, ax * XZ + az * XX + by * ZY + bz * YY, NO_FACE);
    offer(yz, 0, -yx, x * yz - z * yx, ax * YZ + az * YX + bx * ZY + bz * XY, NO_FACE);
    offer(zz, 0, -zx, x * zz - z * zx, ax * ZZ + az * ZX + bx * YY + by * XY, NO_FACE);
    offer(-xy, xx, 0, y * xx - x * xy, ax * XY + ay * XX + by * ZZ + bz * YZ, NO_FACE);
    offer(-yy, yx, 0, y * yx - x * yy, ax * YY + ay * YX + bx * ZZ + bz * XZ, NO_FACE);
    offer(-zy, zx, 0, y * zx - x * zy, ax * ZY + ay * ZX + bx * YZ + by * XZ, NO_FACE);
}
