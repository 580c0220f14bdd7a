/** @typedef {number[]} Sample x, y, z, width, and the x, y, z of the way it faces */

// All four are counted in steps of `spacing`.
const WIDEST_WINDOW = 16;
const WIDEST_CORNER = 10;
const LONGEST_LEAP = 200;
const CLEARANCE = 0.25;

// Normals that agree have a mean of full length.
const FLAT = 0.99999;

export const distanceBetween = (a, b) => Math.hypot(b[0] - a[0], b[1] - a[1], b[2] - a[2]);

const mix = (a, b, share) => a.map((value, index) => value + (b[index] - value) * share);

/** A weighted mean of the samples around one. The window narrows at both ends, so they stay where the hand put them. */
function meanAround(samples, middle, span) {
    const reach = Math.min(span, middle, samples.length - 1 - middle);
    const mean = [0, 0, 0, 0, 0, 0, 0];
    for (let offset = -reach; offset <= reach; offset++) {
        const sample = samples[middle + offset];
        const weight = (reach + 1 - Math.abs(offset)) / ((reach + 1) * (reach + 1));
        for (let index = 0; index < mean.length; index++) {
            mean[index] += sample[index] * weight;
        }
    }
    return mean;
}

/** A mean cuts through a curved surface. This lifts it back out, far enough for the line between two points to clear it too. */
function resurface(mean, sample, clearance) {
    const length = Math.hypot(mean[4], mean[5], mean[6]) || 1;
    const normal = mean.slice(4).map((value) => value / length);
    const rise = normal.reduce((sum, value, axis) => sum + value * (sample[axis] - mean[axis]), length < FLAT ? clearance : 0);
    return mean.map((value, index) => (index < 3 ? value + rise * normal[index] : value));
}

/**
 * Respaces a hand's samples evenly, along curves where it moved fast, and averages out its shake by `smoothing`
 * (0 to 1). The line always reaches the hand: its last stretch is the `tail`, which settles as the hand moves on.
 * With `clings` it stays on the surface that the samples face away from.
 */
export function createSmoother(start, {spacing, smoothing, clings, onSettle}) {
    const span = 1 + Math.round(smoothing * (WIDEST_WINDOW - 1));
    const even = [start];
    let settled = 1;
    let corner = start;

    function smoothed(samples, index) {
        const mean = meanAround(samples, index, span);
        return clings ? resurface(mean, samples[index], CLEARANCE * spacing) : mean;
    }

    function curve(from, bend, to) {
        const length = distanceBetween(from, bend) + distanceBetween(bend, to);
        const steps = length > spacing / 100 ? Math.min(LONGEST_LEAP, Math.max(1, Math.round(length / spacing))) : 0;
        return Array.from({length: steps}, (_, step) => (step + 1) / steps).map((share) => mix(mix(from, bend, share), mix(bend, to, share), share));
    }

    const straight = (from, to) => curve(from, mix(from, to, 0.5), to);
    const nearCorner = (other, atMost) => mix(corner, other, Math.min(atMost, (WIDEST_CORNER * spacing) / distanceBetween(corner, other)));

    return {
        add(sample) {
            if (distanceBetween(corner, sample) < spacing) {
                return;
            }
            const last = even[even.length - 1];
            const entry = nearCorner(last, 1);
            even.push(...straight(last, entry), ...curve(entry, corner, nearCorner(sample, 0.5)));
            corner = sample;
            for (; settled + span < even.length; settled++) {
                onSettle(smoothed(even, settled));
            }
        },
        tail() {
            const behind = Math.min(span, settled);
            const samples = [...even.slice(settled - behind), ...straight(even[even.length - 1], corner)];
            return samples.slice(behind).map((_, index) => smoothed(samples, behind + index));
        },
    };
}
