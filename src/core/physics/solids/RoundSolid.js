import {createFace, mostAlong} from './faces.js';

const {sqrt} = Math;
const NO_SIZE = {x: 0, y: 0, z: 0};
const NO_FACES = [];

// A flat end is fenced in by this many sides, and stands on every third of their corners.
const RIM_CORNERS = 24;
// Rounded, because sines differ in their last digit from one JavaScript engine to the next.
export const AROUND = Array.from({length: RIM_CORNERS}, (_, index) => {
    const angle = (2 * Math.PI * index) / RIM_CORNERS;
    return {x: Math.fround(Math.cos(angle)), z: Math.fround(Math.sin(angle))};
});

// A rim that dips less than this below its corners, in metres, is level.
const LEVEL = 0.00002;

const createPoint = () => ({x: 0, y: 0, z: 0});

/**
 * A truly round Solid (see faces.js), so that it rolls: all that lies between two level discs, swollen by an ellipsoid.
 * That makes a cylinder, a cone, a ball, an egg, a capsule, a ring's hull, or a length of a sketch's stroke.
 */
export class RoundSolid {
    /**
     * @param {object} sizes `bottom` and `top` are the discs' centres, `rim` the bottom one's `x` and `z` radii, `topShare`
     *   the top one's size beside that, and `bulge` the ellipsoid's radii
     */
    constructor({bottom = NO_SIZE, top = NO_SIZE, rim = NO_SIZE, topShare = 1, bulge = NO_SIZE}) {
        const isEven = Math.abs(bulge.x - bulge.y) + Math.abs(bulge.z - bulge.y) < 1e-6;
        this.padding = isEven ? bulge.y : 0;
        this.bulge = isEven ? null : {x: bulge.x, y: bulge.y, z: bulge.z};
        this.bottom = {x: bottom.x, y: bottom.y, z: bottom.z};
        this.top = {x: top.x, y: top.y, z: top.z};
        this.rimX = rim.x;
        this.rimZ = rim.z;
        this.topShare = topShare;
        this.tip = createPoint();
        this.footToward = null;
        this.ends = rim.x > 0 ? null : NO_FACES;
    }

    /** The bottom, then the top unless it is a point. */
    get faces() {
        if (!this.ends) {
            const {bottom, top, rimX, rimZ, topShare} = this;
            const lift = this.bulge?.y ?? this.padding;
            const rimAt = (y, share) => AROUND.map(({x, z}) => ({x: x * rimX * share, y, z: z * rimZ * share}));
            this.ends = [rimAt(bottom.y - lift, 1), ...(topShare > 0 ? [rimAt(top.y + lift, topShare).reverse()] : [])].map(createFace);
        }
        return this.ends;
    }

    /** Writes to `out` the farthest point of one end, or of whichever reaches farther when `isTop` is null. */
    reachOut(x, y, z, isTop, padding, out) {
        const {bottom, top, rimX, rimZ, topShare, bulge} = this;
        const outward = sqrt(x * x * rimX * rimX + z * z * rimZ * rimZ);
        const end = (isTop ?? (top.x - bottom.x) * x + (top.y - bottom.y) * y + (top.z - bottom.z) * z > outward * (1 - topShare)) ? top : bottom;
        const onRim = outward > 1e-12 ? (end === top ? topShare : 1) / outward : 0;
        let alongX = padding + rimX * rimX * onRim;
        let alongY = padding;
        let alongZ = padding + rimZ * rimZ * onRim;
        if (bulge !== null) {
            const xx = bulge.x * bulge.x;
            const yy = bulge.y * bulge.y;
            const zz = bulge.z * bulge.z;
            const swell = sqrt(x * x * xx + y * y * yy + z * z * zz);
            alongX += xx / swell;
            alongY += yy / swell;
            alongZ += zz / swell;
        }
        out.x = end.x + x * alongX;
        out.y = end.y + y * alongY;
        out.z = end.z + z * alongZ;
        return out;
    }

    farthest(x, y, z) {
        return this.reachOut(x, y, z, null, 0, this.tip);
    }

    faceToward(x, y) {
        return this.faces[y > 0 ? 1 : 0] ?? null;
    }

    lineToward(x, y, z) {
        return [this.reachOut(x, y, z, false, this.padding, createPoint()), this.reachOut(x, y, z, true, this.padding, createPoint())];
    }

    cornersToward(x, y, z) {
        const line = this.lineToward(x, y, z);
        const foot = this.footToward?.({x, y, z}, line);
        if (foot) {
            return foot;
        }
        const lineX = line[1].x - line[0].x;
        const lineY = line[1].y - line[0].y;
        const lineZ = line[1].z - line[0].z;
        const squared = lineX * lineX + lineY * lineY + lineZ * lineZ;
        const rise = lineX * x + lineY * y + lineZ * z;
        const tilt = x * x + z * z;
        const tip = line[rise > 0 ? 1 : 0];
        const end = (squared > 0 ? rise * rise > tilt * squared : tilt < 0.5) ? this.faceToward(x, y) : null;
        if (end === null) {
            return squared > 0 ? line : [tip];
        }
        const rim = end.corners;
        const corners = [rim[0], rim[3], rim[6], rim[9], rim[12], rim[15], rim[18], rim[21]];
        const nearest = mostAlong(corners, x, y, z);
        if ((tip.x - nearest.x) * x + (tip.y - nearest.y) * y + (tip.z - nearest.z) * z > LEVEL) {
            corners[corners.indexOf(nearest)] = tip;
        }
        return corners;
    }

    /** Its outline from bottom to top, as `{x, y, z}`: the two radii at each height. For one that stands upright about the origin. */
    profile(steps) {
        const {x: wide, y: high, z: deep} = this.bulge ?? {x: 1, y: 1, z: 1};
        const depthShare = this.rimX > 0 ? this.rimZ / this.rimX : deep / wide;
        return Array.from({length: steps + 1}, (_, step) => {
            const place = (2 * step) / steps - 1;
            const out = (1 - place * place + 1e-6) / wide;
            const up = (2 * place) / high;
            const length = sqrt(out * out + up * up);
            const {x, y} = this.reachOut(out / length, up / length, 0, null, this.padding, this.tip);
            return {x, y, z: x * depthShare};
        });
    }
}
