import {brushNamed} from '../brushes.js';
import {TALLEST_PILE} from './coats.js';
import {hitGuide, normalOfPlane} from './guides.js';
import {startLine} from './line.js';
import {symmetryMatrices} from './symmetry.js';
import {createWidthTracker, travelBetween} from './widths.js';

/**
 * @typedef {{ray: Ray, pointAngle: number, time: number, pressure?: number}} Touch
 * `pointAngle` is what one point of the screen spans, in radians. Only a stylus has a `pressure`.
 * @typedef {object} Probe finds what a ray meets, in the world's space, or null
 * @property {(ray: Ray, slack: number, only?: {sketchId?: string, throughFoliage?: boolean}) => ?{id, point, core, normal, flat}} stroke
 * @property {(ray: Ray, underPaint: boolean) => ?{point, normal}} surface any object, stroke or the floor; or what flat strokes are painted on
 */

/** How near to a stroke a touch must be to count as on it, in points. */
export const TOUCH_SLACK = 9;

// On objects, a line breaks where its depth changes this many times faster than it moves across the screen.
const CLIFF = 8;

// A fast hand's touches lie far apart. On a curved guide, more are made up between them, this many points apart.
const CURVE_STEP = 6;
const MOST_STEPS = 8;

function touchesBetween(from, to) {
    const steps = Math.min(MOST_STEPS, Math.ceil(travelBetween(from, to) / CURVE_STEP));
    return Array.from({length: Math.max(0, steps - 1)}, (_, index) => {
        const share = (index + 1) / steps;
        const ray = from.ray.clone();
        ray.origin.lerp(to.ray.origin, share);
        ray.direction.lerp(to.ray.direction, share).normalize();
        return {...to, ray, time: from.time + (to.time - from.time) * share};
    });
}

/**
 * One touch of the brush, from down to up. It draws where the touch meets the guide, and leaves a gap where it misses.
 * `guideNow()` gives the guide (guides.js, or `{shape: 'surface'}`), which is `loose` when it isn't fixed in the world.
 */
export function startBrushGesture({pad, probe, guideNow, symmetry, varyWidth, joinStrokes, ...style}) {
    const {thickness, scatter} = brushNamed(style.brush);
    const options = {...style, copies: symmetryMatrices(symmetry), gesture: pad.newId(), clings: guideNow().shape === 'surface' && !style.straight};
    const widthOf = varyWidth ? createWidthTracker() : () => 1;
    let line = null;
    let last = null;
    let shift = null;

    function hitFor({ray}) {
        const guide = guideNow();
        if (guide.shape === 'surface') {
            return probe.surface(ray, Boolean(thickness));
        }
        return hitGuide(shift ? {...guide, center: normalOfPlane(guide).multiplyScalar(shift).add(guide.center)} : guide, ray);
    }

    /** A stroke that starts on an earlier one grows out of its middle. A loose plane moves there for this stroke. */
    function firstHitFor(touch) {
        const guide = guideNow();
        const slack = TOUCH_SLACK * touch.pointAngle;
        const earlier = joinStrokes && guide.shape !== 'surface' && probe.stroke(touch.ray, slack, {throughFoliage: true});
        const root = earlier && (thickness ? earlier.point : earlier.core);
        shift = root && guide.loose ? normalOfPlane(guide).dot(root.clone().sub(guide.center)) : 0;
        shift = earlier?.flat && shift > 0 && shift < TALLEST_PILE ? 0 : shift;
        const hit = hitFor(touch);
        const joins =
            hit && root && !thickness && !scatter && !earlier.flat && root.distanceTo(hit.point) < style.size + slack * root.distanceTo(touch.ray.origin);
        return joins ? {...hit, point: root} : hit;
    }

    function end() {
        const ending = line;
        line = null;
        ending?.end();
    }

    function drawTo(touch) {
        const hit = shift === null ? firstHitFor(touch) : hitFor(touch);
        const mark = hit && {...hit, width: widthOf(touch)};
        const metresPerPoint = hit && touch.pointAngle * hit.point.distanceTo(touch.ray.origin);
        const leap = hit && line && guideNow().shape === 'surface' ? hit.point.distanceTo(last.point) / metresPerPoint : 0;
        if (!hit || (leap > 0 && leap > CLIFF * (2 + travelBetween(last.touch, touch)))) {
            end();
        }
        if (hit) {
            line?.extend(mark);
            line ??= startLine(pad, mark, {...options, metresPerPoint});
            last = {point: hit.point, touch};
        }
    }

    return {
        move(touch) {
            const curved = line && !style.straight && guideNow().shape !== 'plane';
            [...(curved ? touchesBetween(last.touch, touch) : []), touch].forEach(drawTo);
        },
        end,
        shown: () => line?.shown(),
        share: () => line?.share(),
    };
}
