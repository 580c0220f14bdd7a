import {Vector3} from 'three';
import {hitHull, isBetterHit, passesNear} from 'core/sketch/hulls';

/**
 * The stroke that a ray in the world meets, among batches that `matrix` places. No triangle is tested.
 * @returns {?{id: string, point: Vector3, core: Vector3, normal: Vector3, distance: number, miss: number, flat: boolean}}
 */
export function hitStrokes(batches, matrix, worldRay, slack = 0) {
    const ray = worldRay.clone().applyMatrix4(matrix.clone().invert());
    let best = null;
    for (const {finish, slots, mesh} of batches) {
        const count = finish !== 'halo' && (!mesh || passesNear(mesh.geometry.boundingSphere, ray, slack)) ? slots.length : 0;
        for (let index = 0; index < count; index++) {
            const hit = hitHull(slots[index].hull, ray, slack);
            if (hit && isBetterHit(hit, best)) {
                best = {...hit, id: slots[index].id};
            }
        }
    }
    if (!best) {
        return null;
    }
    const point = ray.at(best.distance, new Vector3()).applyMatrix4(matrix);
    const core = best.core.applyMatrix4(matrix);
    const outward = best.facing?.transformDirection(matrix) ?? point.clone().sub(core).normalize();
    const normal = outward.lengthSq() > 0 ? outward : worldRay.direction.clone();
    if (normal.dot(worldRay.direction) > 0) {
        normal.negate();
    }
    return {id: best.id, miss: best.miss, flat: Boolean(best.facing), point, core, normal, distance: point.distanceTo(worldRay.origin)};
}
