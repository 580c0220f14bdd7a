import {Quaternion, Vector3} from 'three';
import {hitGuide} from 'core/sketch/drawing/guides';
import {isBetterHit} from 'core/sketch/hulls';

const FLOOR = {shape: 'plane', center: new Vector3(), rotation: new Quaternion().setFromAxisAngle(new Vector3(1, 0, 0), -Math.PI / 2)};

const isSolid = ({kind}) => kind !== 'light';

/** @returns {import('core/sketch/drawing/brushGesture').Probe} what drawing asks of a stage, and `color` for the eyedropper */
export function createProbe(stage) {
    const strokeOf = (sketchId, ray, slack) => stage.viewOf(sketchId)?.strokeAt(ray, slack) ?? null;

    /** A stroke of any sketch that no other object hides. */
    function visibleStroke(ray, slack) {
        const sketches = stage.scene.all('objects').filter(({id, kind}) => kind === 'sketch' && stage.isShown(id));
        const best = sketches.map(({id}) => strokeOf(id, ray, slack)).reduce((other, hit) => (hit && isBetterHit(hit, other) ? hit : other), null);
        const cover = best && stage.cast(ray, {accept: (object) => isSolid(object) && object.kind !== 'sketch'});
        return cover && cover.distance < best.distance * (1 - 2 * slack) ? null : best;
    }

    return {
        stroke: (ray, slack, sketchId) => (sketchId ? strokeOf(sketchId, ray, slack) : visibleStroke(ray, slack)),
        surface(ray) {
            const hit = stage.cast(ray, {accept: isSolid});
            return hit ? (hit.intersection.stroke ?? hit) : hitGuide(FLOOR, ray);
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
