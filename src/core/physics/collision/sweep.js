import {GRAZE, axis} from './axis.js';

const MOST_ADVANCES = 10;

/**
 * What the last sweep found: the `share` of the step at which the pair is closest, how much of the gap a whole step
 * `closes`, and the `lead` to add to a gap measured there to get the gap at the start of the step.
 */
export const approach = {share: 0, closes: 0, lead: 0};

/**
 * Slides `frame` along b's travel in this step, as a sees it, to where the two meet, and leaves `axis` as it is
 * there. So a fast body can't skip a thin wall, and isn't stopped by a corner that it would have missed.
 * @returns {boolean} whether they come within `margin`
 */
export function sweep(test, a, b, frame, {x, y, z}, margin, guess) {
    let share = 0;
    for (let advances = 0, limit = margin; ; advances++) {
        test(a, b, frame, limit, guess);
        const {gap} = axis;
        const closes = -(x * axis.nx + y * axis.ny + z * axis.nz);
        const finalGap = gap - closes * (1 - share);
        const misses = finalGap > -GRAZE;
        if (misses && finalGap <= 0 && gap > limit) {
            // The test stopped early, and its axis is too rough to push along.
            limit = Infinity;
            continue;
        }
        if (misses || gap < -0.9 * GRAZE || advances >= MOST_ADVANCES) {
            let lead = closes * share;
            if (misses && closes > GRAZE && finalGap < GRAZE) {
                lead += GRAZE;
            } else if (share > 0 && closes < -GRAZE && gap + lead < 0) {
                lead = -gap;
            }
            approach.share = share;
            approach.closes = closes;
            approach.lead = lead;
            return gap <= margin || finalGap <= 0;
        }
        const advance = (gap + GRAZE) / closes;
        share += advance;
        frame.px += x * advance;
        frame.py += y * advance;
        frame.pz += z * advance;
    }
}

/** How far from touching a spot may be and still matter: a box that lands on one corner swings the others down. */
export const patchReach = (margin) => margin + (approach.closes > 0 ? 2 * approach.closes : 0);
