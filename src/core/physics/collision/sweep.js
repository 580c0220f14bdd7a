import {axis} from './axis.js';

// An overlap shallower than this is a graze: a seam in a floor, not a wall.
const GRAZE = 0.0005;
const MOST_ADVANCES = 10;

/**
 * What the last sweep found: the `share` of the step at which the pair is closest, how much of the gap a whole step
 * `closes`, and the `lead` to add to a gap measured there to get the gap at the start of the step.
 */
export const approach = {share: 0, closes: 0, lead: 0};

/**
 * Slides `frame` along `travel`, b's movement in this step as a sees it, to where the two meet, and leaves `axis` as it is
 * there. So a fast body can't skip a thin wall, and isn't stopped by a corner that it would have missed.
 * @returns {boolean} whether they come within `margin`
 */
export function sweep(test, a, b, frame, travel, margin) {
    let share = 0;
    for (let advances = 0; ; advances++) {
        test(a, b, frame, margin);
        const {gap} = axis;
        const closes = -(travel.x * axis.x + travel.y * axis.y + travel.z * axis.z);
        const finalGap = gap - closes * (1 - share);
        const misses = finalGap > -GRAZE;
        if (misses || gap < -0.9 * GRAZE || advances === MOST_ADVANCES) {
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
        frame.x += travel.x * advance;
        frame.y += travel.y * advance;
        frame.z += travel.z * advance;
    }
}

/** How far from touching a spot may be and still matter: a box that lands on one corner swings the others down. */
export const patchReach = (margin) => margin + (approach.closes > 0 ? 2 * approach.closes : 0);
