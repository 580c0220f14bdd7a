const {sqrt} = Math;

/** A position and three axes: `xx, xy, xz` is the x axis. */
export const createFrame = () => ({px: 0, py: 0, pz: 0, xx: 1, xy: 0, xz: 0, yx: 0, yy: 1, yz: 0, zx: 0, zy: 0, zz: 1});

/** A series for tan(angle / 2) / angle, from the angle's square: sines differ from one JavaScript engine to the next. */
export const halfTangentShare = (squared) => 0.5 + squared / 24 + (squared * squared) / 240;

/** Turns a quaternion about a vector by that vector's length, which it returns. */
export function turnBy(quaternion, rx, ry, rz) {
    const {x, y, z, w} = quaternion;
    const squared = rx * rx + ry * ry + rz * rz;
    const scale = halfTangentShare(squared);
    const length = sqrt((1 + squared * scale * scale) * (x * x + y * y + z * z + w * w));
    quaternion.x = (x + scale * (rx * w + ry * z - rz * y)) / length;
    quaternion.y = (y + scale * (ry * w + rz * x - rx * z)) / length;
    quaternion.z = (z + scale * (rz * w + rx * y - ry * x)) / length;
    quaternion.w = (w - scale * (rx * x + ry * y + rz * z)) / length;
    return sqrt(squared);
}

export function setAxes(frame, {x, y, z, w}) {
    frame.xx = 1 - 2 * (y * y + z * z);
    frame.xy = 2 * (x * y + w * z);
    frame.xz = 2 * (x * z - w * y);
    frame.yx = 2 * (x * y - w * z);
    frame.yy = 1 - 2 * (x * x + z * z);
    frame.yz = 2 * (y * z + w * x);
    frame.zx = 2 * (x * z + w * y);
    frame.zy = 2 * (y * z - w * x);
    frame.zz = 1 - 2 * (x * x + y * y);
}

/** Writes to `out` a direction given in the frame, as seen from outside it. */
export function turnOut(frame, x, y, z, out) {
    out.x = frame.xx * x + frame.yx * y + frame.zx * z;
    out.y = frame.xy * x + frame.yy * y + frame.zy * z;
    out.z = frame.xz * x + frame.yz * y + frame.zz * z;
    return out;
}

/** Writes to `out` an outside direction as the frame sees it. */
export function turnIn(frame, x, y, z, out) {
    out.x = frame.xx * x + frame.xy * y + frame.xz * z;
    out.y = frame.yx * x + frame.yy * y + frame.yz * z;
    out.z = frame.zx * x + frame.zy * y + frame.zz * z;
    return out;
}

export function placeOut(frame, {x, y, z}, out) {
    out.x = frame.px + frame.xx * x + frame.yx * y + frame.zx * z;
    out.y = frame.py + frame.xy * x + frame.yy * y + frame.zy * z;
    out.z = frame.pz + frame.xz * x + frame.yz * y + frame.zz * z;
    return out;
}

/** Gives `out` the axes of `b` as `a` sees them. */
export function relateAxes({xx, xy, xz, yx, yy, yz, zx, zy, zz}, b, out) {
    out.xx = xx * b.xx + xy * b.xy + xz * b.xz;
    out.xy = yx * b.xx + yy * b.xy + yz * b.xz;
    out.xz = zx * b.xx + zy * b.xy + zz * b.xz;
    out.yx = xx * b.yx + xy * b.yy + xz * b.yz;
    out.yy = yx * b.yx + yy * b.yy + yz * b.yz;
    out.yz = zx * b.yx + zy * b.yy + zz * b.yz;
    out.zx = xx * b.zx + xy * b.zy + xz * b.zz;
    out.zy = yx * b.zx + yy * b.zy + yz * b.zz;
    out.zz = zx * b.zx + zy * b.zy + zz * b.zz;
}

export function invertFrame({px, py, pz, xx, xy, xz, yx, yy, yz, zx, zy, zz}, out) {
    out.px = -(xx * px + xy * py + xz * pz);
    out.py = -(yx * px + yy * py + yz * pz);
    out.pz = -(zx * px + zy * py + zz * pz);
    out.xx = xx;
    out.xy = yx;
    out.xz = zx;
    out.yx = xy;
    out.yy = yy;
    out.yz = zy;
    out.zx = xz;
    out.zy = yz;
    out.zz = zz;
    return out;
}
