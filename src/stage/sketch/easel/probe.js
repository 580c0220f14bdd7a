import {Quaternion, Vector3} from 'three';
import {TALLEST_PILE} from 'core/sketch/drawing/coats';
import {hitGuide} from 'core/sketch/drawing/guides';
import {isBetterHit} from 'core/sketch/hulls';

const FLOOR = {shape: 'plane', center: new Vector3(), rotation: new Quaternion().setFromAxisAngle(new Vector3(1, 0, 0), -Math.PI / 2)};

const isSolid = ({kind}) => kind !== 'light';
const isSolidButNoSketch = (object) => isSolid(object) && object.kind !== 'sketch';

/** @returns {import('core/sketch/drawing/brushGesture').Probe} what drawing asks of a stage, and `color` for the eyedropper */
export function createProbe(stage) {
    const strokeOf = (sketchId, ...cast) => stage.viewOf(sketchId)?.strokeAt(...cast) ?? null;

    function surfaceAmong(accept, ray) {
        const hit = stage.cast(ray, {accept});
        return hit ? (hit.intersection.stroke ?? hit) : hitGuide(FLOOR, ray);
    }

    /** A stroke of any sketch that no other object hides. */
    function visibleStroke(ray, slack, throughFoliage) {
        const sketches = stage.scene.all('objects').filter(({id, kind}) => kind === 'sketch' && stage.isShown(id));
        const best = sketches
            .map(({id}) => strokeOf(id, ray, slack, throughFoliage))
            .reduce((other, hit) => (hit && isBetterHit(hit, other) ? hit : other), null);
        const cover = best && stage.cast(ray, {accept: isSolidButNoSketch});
        return cover && cover.distance < best.distance * (1 - 2 * slack) ? null : best;
    }

    return {
        stroke: (ray, slack, {sketchId, throughFoliage} = {}) => (sketchId ? strokeOf(sketchId, ray, slack) : visibleStroke(ray, slack, throughFoliage)),
        surface(ray, underPaint) {
            const hit = surfaceAmong(isSolid, ray);
            const bare = underPaint && hit?.flat && surfaceAmong(isSolidButNoSketch, ray);
            return bare && Math.abs(bare.point.clone().sub(hit.point).dot(bare.normal)) <= TALLEST_PILE ? bare : hit;
        },
        /** A stroke's own colour, or an object's where it is one plain colour. */
        color(ray, slack) {
            const stroke = visibleStroke(ray, slack);
            if (stroke) {
                return stage.scene.get(stroke.id).color.toUpperCase();
            }
            const material = stage.cast(ray, {accept: isSolid})?.intersection.object.material;
            return material?.color && !material.map && !material.vertexColors ? `#${material.color.getHexString().toUpperCase()}` : null;
        },
    };
}
