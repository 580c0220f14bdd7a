import {Matrix4, Vector3} from 'three';
import {TOUCH_SLACK} from './brushGesture.js';
import {hitGuide, normalOfPlane, sheetThrough} from './guides.js';
import {createPen} from './pen.js';

const LINE_POINTS = 3;

/** One touch that draws a line on `plane`. `onSheet` gets the curved sheet that it makes, unless it was a tap. */
export function startSheetGesture({plane, color, onSheet}) {
    let pen = null;
    let size = 0;

    return {
        move({ray, pointAngle}) {
            const hit = hitGuide(plane, ray);
            if (hit) {
                const sample = [...hit.point.toArray(), 1, 0, 0, 0];
                size = LINE_POINTS * pointAngle * hit.point.distanceTo(ray.origin);
                pen ??= createPen(sample, {spacing: size, smoothing: 0.8, longestGap: 8 * size});
                pen.add(sample);
            }
        },
        end() {
            const [{positions, widths}] = pen?.paths() ?? [{widths: []}];
            const points = widths.map((_, index) => new Vector3().fromArray(positions, 3 * index));
            if (points.length > 1) {
                onSheet(sheetThrough(points, normalOfPlane(plane)));
            }
        },
        shown: () => pen && {style: {brush: 'tube', color, size}, placements: [new Matrix4()], paths: pen.paths()},
    };
}

/** One touch that carries something across `plane`, or at the depth of the stroke that it starts on. */
export function startPlaceGesture({plane, probe, onPlace, onEnd}) {
    let center = null;

    return {
        move({ray, pointAngle}) {
            center ??= probe.stroke(ray, TOUCH_SLACK * pointAngle)?.core ?? plane.center;
            const hit = hitGuide({...plane, center}, ray);
            if (hit) {
                onPlace(hit.point);
            }
        },
        end: onEnd,
    };
}
