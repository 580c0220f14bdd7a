import {Box3, Vector3} from 'three';

/**
 * The mark that a ray points at: the nearest bar that it hits, or else the mark closest to it within `reach`, an angle
 * in radians that allows for a thumb. The ray is in the chart's own space.
 * @returns {{mark: object, miss: number, distance: number} | null} `miss` is the angle by which the ray passes it
 */
export function pickMark({marks, bar}, ray, reach) {
    const box = new Box3();
    const [foot, top, point] = [new Vector3(), new Vector3(), new Vector3()];
    let best = null;
    for (const mark of marks) {
        const isBar = mark.shape === 'bar';
        top.set(mark.x, mark.y, mark.z);
        if (isBar) {
            box.min.set(mark.x - bar.width / 2, Math.min(mark.y, bar.base), mark.z - bar.depth / 2);
            box.max.set(mark.x + bar.width / 2, Math.max(mark.y, bar.base), mark.z + bar.depth / 2);
        }
        let gap = 0;
        if (!isBar || mark.y === bar.base) {
            gap = Math.max(0, ray.closestPointToPoint(top, point).distanceTo(top) - mark.size / 2);
        } else if (!ray.intersectBox(box, point)) {
            gap = Math.sqrt(ray.distanceSqToSegment(foot.copy(top).setY(bar.base), top, point));
        }
        const distance = point.distanceTo(ray.origin);
        const miss = gap / distance;
        if (miss <= reach && (!best || miss < best.miss || (miss === best.miss && distance < best.distance))) {
            best = {mark, miss, distance};
        }
    }
    return best;
}
