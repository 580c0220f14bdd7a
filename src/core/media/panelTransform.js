const FLATTEST_PERSPECTIVE = 1000;

/**
 * Splits a panel's projection into the steps that React Native keeps on every platform. Android takes a `matrix`
 * apart and drops its skew, so the projection is spread over four nested views instead.
 *
 * @param {number[]} homography 3 × 3, row by row, from the panel to the viewport: origins in the middles, in points, y down
 * @returns `{x, y, outerTurn, scaleX, scaleY, middleTurn, perspective, tilt, innerTurn}`, outermost first, in radians
 */
export function factorProjection(homography) {
    const [m00, m01, x, m10, m11, y, vx, vy] = homography.map((entry) => entry / homography[8]);
    const slope = Math.hypot(vx, vy);
    const heading = Math.atan2(vy, vx);
    const perspective = Math.min(FLATTEST_PERSPECTIVE, 0.5 / slope);
    const tilt = Math.asin(perspective * slope);

    // What is left once the tilt has supplied the perspective is linear: a turn, a stretch and a turn.
    const [cos, sin] = [Math.cos(heading), Math.sin(heading)];
    const untilt = (left, right) => [(left * cos + right * sin) / Math.cos(tilt), right * cos - left * sin];
    const [a, b] = untilt(m00 - x * vx, m01 - x * vy);
    const [c, d] = untilt(m10 - y * vx, m11 - y * vy);
    const [even, odd] = [Math.hypot(a + d, c - b) / 2, Math.hypot(a - d, c + b) / 2];
    const [sum, difference] = [Math.atan2(c - b, a + d), Math.atan2(c + b, a - d)];
    return {
        x,
        y,
        outerTurn: (sum + difference) / 2,
        scaleX: even + odd,
        scaleY: even - odd,
        middleTurn: (sum - difference) / 2,
        perspective,
        tilt,
        innerTurn: -heading,
    };
}
