import {LIMITS} from '../../limits.js';
import {emptyPath} from '../packing.js';
import {createSmoother, distanceBetween} from './smoothing.js';

// A sample is worth a point once the line has turned by about 5°, or its width or facing has visibly changed.
const STRAIGHT = 0.996;
const SAME_WIDTH = 0.04;
const SAME_FACING = 0.1;

function isWorthKeeping(kept, sample, next, longestGap) {
    const behind = distanceBetween(kept, sample);
    const ahead = distanceBetween(sample, next);
    const turn = (sample[0] - kept[0]) * (next[0] - sample[0]) + (sample[1] - kept[1]) * (next[1] - sample[1]) + (sample[2] - kept[2]) * (next[2] - sample[2]);
    return (
        behind + ahead > longestGap ||
        turn < STRAIGHT * behind * ahead ||
        Math.abs(sample[3] - kept[3]) > SAME_WIDTH ||
        Math.hypot(sample[4] - kept[4], sample[5] - kept[5], sample[6] - kept[6]) > SAME_FACING
    );
}

function pathFrom(samples, faces) {
    const path = emptyPath();
    for (let index = 0; index < samples.length; index++) {
        const sample = samples[index];
        path.positions.push(sample[0], sample[1], sample[2]);
        path.widths.push(sample[3]);
        path.normals.push(sample[4], sample[5], sample[6]);
    }
    if (!faces) {
        path.normals.fill(0);
    }
    return path;
}

/**
 * Turns a hand's samples into a path: smoothed, and with only the points that its shape needs, at most `longestGap` apart.
 * @param {import('./smoothing.js').Sample} start
 */
export function createPen(start, {spacing, smoothing, longestGap, clings, faces = true}) {
    let kept = [start];
    let waiting = null;

    function consider(into, sample, next) {
        if (sample && isWorthKeeping(into[into.length - 1], sample, next, longestGap)) {
            into.push(sample);
        }
        return next;
    }

    const smoother = createSmoother(start, {spacing, smoothing, clings, onSettle: (sample) => (waiting = consider(kept, waiting, sample))});

    return {
        add: smoother.add,
        /** How many points can no longer change. */
        settledCount: () => kept.length,
        /** Takes a full stroke off the front. The rest carries on from its last point. */
        takeFullPath() {
            const full = kept.slice(0, LIMITS.strokePoints);
            kept = kept.slice(LIMITS.strokePoints - 1);
            return pathFrom(full, faces);
        },
        /** The line as it would be if the hand lifted now: one path, or two if it has just passed a stroke's limit. */
        paths() {
            const samples = kept.slice();
            const last = smoother.tail().reduce((sample, next) => consider(samples, sample, next), waiting);
            if (last) {
                samples.push(last);
            }
            const limit = LIMITS.strokePoints;
            return (samples.length > limit ? [samples.slice(0, limit), samples.slice(limit - 1)] : [samples]).map((part) => pathFrom(part, faces));
        },
    };
}
