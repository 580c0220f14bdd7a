import {EDGE_BIAS, FACE_BIAS, FACE_OF_A, FACE_OF_B, NO_FACE, axis, setAxis} from './axis.js';

const {sqrt} = Math;

/** Keeps the direction square to two edges, of any length, if the boxes are `clear` of each other along it by the most so far. */
function offerEdges(x, y, z, apart, clear) {
    const length = sqrt(x * x + y * y + z * z);
    const gap = clear / length;
    if (length > 0.001 && gap > axis.gap + (axis.feature === NO_FACE ? 0 : EDGE_BIAS)) {
        const scale = (apart < 0 ? -1 : 1) / length;
        setAxis(x * scale, y * scale, z * scale, gap, NO_FACE);
    }
}

/** Offers one of b's edges, along `x, y, z`, against each of a's three. `reach…` is how far the boxes reach along those axes. */
function offerAround(x, y, z, px, py, pz, reachX, reachY, reachZ) {
    // No direction is longer than 1, so dividing by its length only deepens an overlap.
    const toBeat = axis.gap < 0 ? axis.gap : 0;
    let apart = pz * y - py * z;
    let clear = (apart < 0 ? -apart : apart) - reachX;
    if (clear > toBeat) {
        offerEdges(0, -z, y, apart, clear);
    }
    apart = px * z - pz * x;
    clear = (apart < 0 ? -apart : apart) - reachY;
    if (clear > toBeat) {
        offerEdges(z, 0, -x, apart, clear);
    }
    apart = py * x - px * y;
    clear = (apart < 0 ? -apart : apart) - reachZ;
    if (clear > toBeat) {
        offerEdges(-y, x, 0, apart, clear);
    }
}

function setFace(x, y, z, apart, gap, feature) {
    const side = apart < 0 ? -1 : 1;
    setAxis(x * side, y * side, z * side, gap, feature);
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

    let gapX = (x < 0 ? -x : x) - ax - bx * XX - by * YX - bz * ZX;
    let gapY = (y < 0 ? -y : y) - ay - bx * XY - by * YY - bz * ZY;
    let gapZ = (z < 0 ? -z : z) - az - bx * XZ - by * YZ - bz * ZZ;
    if (gapY >= gapX && gapY >= gapZ) {
        setFace(0, 1, 0, y, gapY, FACE_OF_A);
    } else if (gapX >= gapZ) {
        setFace(1, 0, 0, x, gapX, FACE_OF_A);
    } else {
        setFace(0, 0, 1, z, gapZ, FACE_OF_A);
    }
    if (axis.gap > margin) {
        return;
    }
    const toBeat = axis.gap + FACE_BIAS;
    const alongX = x * xx + y * xy + z * xz;
    const alongY = x * yx + y * yy + z * yz;
    const alongZ = x * zx + y * zy + z * zz;
    gapX = (alongX < 0 ? -alongX : alongX) - bx - ax * XX - ay * XY - az * XZ;
    gapY = (alongY < 0 ? -alongY : alongY) - by - ax * YX - ay * YY - az * YZ;
    gapZ = (alongZ < 0 ? -alongZ : alongZ) - bz - ax * ZX - ay * ZY - az * ZZ;
    if (gapX >= gapY && gapX >= gapZ && gapX > toBeat) {
        setFace(xx, xy, xz, alongX, gapX, FACE_OF_B);
    } else if (gapY >= gapZ && gapY > toBeat) {
        setFace(yx, yy, yz, alongY, gapY, FACE_OF_B);
    } else if (gapZ > toBeat) {
        setFace(zx, zy, zz, alongZ, gapZ, FACE_OF_B);
    }
    if (axis.gap <= margin) {
        offerAround(xx, xy, xz, x, y, z, ay * XZ + az * XY + by * ZX + bz * YX, ax * XZ + az * XX + by * ZY + bz * YY, ax * XY + ay * XX + by * ZZ + bz * YZ);
        offerAround(yx, yy, yz, x, y, z, ay * YZ + az * YY + bx * ZX + bz * XX, ax * YZ + az * YX + bx * ZY + bz * XY, ax * YY + ay * YX + bx * ZZ + bz * XZ);
        offerAround(zx, zy, zz, x, y, z, ay * ZZ + az * ZY + bx * YX + by * XX, ax * ZZ + az * ZX + bx * YY + by * XY, ax * ZY + ay * ZX + bx * YZ + by * XZ);
    }
}
