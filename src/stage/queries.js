import {Box3, Raycaster, Vector2} from 'three';
import {cornersOf} from './cameraRig';
import {castRay, itemsNear} from './picking';
import {isShown, localBoundsOf, measureInWorld} from './sceneGraph';

const AROUND = [0.5, 1].flatMap((radius) => [0, 1, 2, 3, 4, 5].map((step) => [Math.cos(step + radius) * radius, Math.sin(step + radius) * radius]));

// From this many objects on, it is quicker to bring all matrices up to date than each object's own.
const MANY = 30;

/** Questions about where things are, in the world and on screen (in points from the top left). */
export function createQueries({graph, view, settleMatrices}) {
    const {items} = graph;
    const {camera, size} = view;

    function rayAt({x, y}) {
        const raycaster = new Raycaster();
        raycaster.setFromCamera(new Vector2((2 * x) / size.width - 1, 1 - (2 * y) / size.height), camera);
        return raycaster.ray;
    }

    function cast(ray, {accept} = {}) {
        settleMatrices();
        return castRay(itemsNear(items, ray), ray, {layers: camera.layers, accept});
    }

    function placedItems(ids = [...items.keys()].filter((id) => isShown(items.get(id).node))) {
        const found = ids.map((id) => items.get(id)).filter(Boolean);
        if (found.length >= MANY) {
            settleMatrices();
        } else {
            found.forEach((item) => item.content.updateWorldMatrix(true, false));
        }
        return found;
    }

    const corners = (ids) =>
        placedItems(ids).flatMap((item) =>
            localBoundsOf(item).isEmpty() ? [] : cornersOf(localBoundsOf(item)).map((corner) => corner.applyMatrix4(item.content.matrixWorld)),
        );

    function boundsOf(ids) {
        const box = new Box3();
        return placedItems(ids).reduce((whole, item) => whole.union(measureInWorld(item, box)), new Box3());
    }

    return {
        rayAt,
        /** The nearest object along a ray that `accept(object)` allows: `{id, point, normal, distance, intersection}` or null. */
        cast,
        /** Like `cast`, through a point on screen. With `reach`, a near miss by that many points counts. */
        pick({x, y}, {reach = 0, accept} = {}) {
            settleMatrices();
            const ray = rayAt({x, y});
            const near = itemsNear(items, ray, 1.5 * ray.direction.angleTo(rayAt({x: x + reach, y}).direction));
            const options = {layers: camera.layers, accept};
            let hit = castRay(near, ray, options);
            for (const [dx, dy] of reach ? AROUND : []) {
                hit ??= castRay(near, rayAt({x: x + dx * reach, y: y + dy * reach}), options);
            }
            return hit;
        },
        project(point) {
            const inView = point.clone().applyMatrix4(camera.matrixWorldInverse);
            const behind = inView.z >= 0;
            const {x, y} = inView.applyMatrix4(camera.projectionMatrix);
            return {x: ((x + 1) * size.width) / 2, y: ((1 - y) * size.height) / 2, behind};
        },
        /** The corners in the world of these objects' boxes, or of all shown objects' boxes. */
        corners,
        boundsOf,
        /** An object's box before its pose and scale. */
        localBounds: (id) => (items.has(id) ? localBoundsOf(items.get(id)).clone() : new Box3()),
        /** False when the object, or one that it is attached to, is hidden. */
        isShown: (id) => items.has(id) && isShown(items.get(id).node),
        /** The group that has an object's position and rotation, in its parent's terms. After moving it, call `invalidate`. */
        node: (id) => items.get(id)?.node,
        viewOf: (id) => items.get(id)?.view,
    };
}
