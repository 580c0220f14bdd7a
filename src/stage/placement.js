import {Box3, Ray, Vector3} from 'three';
import {beginTransform, withAttached} from 'core/scene';

const DOWN = new Vector3(0, -1, 0);
const GAP = 0.12;
const FOOTING = [0.5, 0.15, 0.85];
const GOLDEN_ANGLE = 2.39996;

// Each is `[distance, angle]`. The viewer's left and right come first, because there a new object neither hides nor is hidden.
const SPOTS = [
    ...Array.from({length: 41}, (_, step) => [0.1 * Math.ceil(step / 2), (step % 2 ? 0.5 : -0.5) * Math.PI]),
    ...Array.from({length: 200}, (_, step) => [0.3 * Math.sqrt(step), step * GOLDEN_ANGLE]),
];

/** The middle of a free patch of floor near what the viewer looks at, for something of this `size` in metres. */
export function freeFloorSpot(stage, [width, height, depth]) {
    const target = stage.view.target().setY(0);
    const span = Math.max(width, depth) + GAP;
    const {theta} = stage.view.angles();
    const taken = stage.scene.all('objects').flatMap(({id}) => (stage.isShown(id) ? stage.boundsOf([id]) : []));
    const inTheWay = (spot) => {
        const room = new Box3(new Vector3(-span / 2, 0.02, -span / 2), new Vector3(span / 2, Math.max(height, 0.03), span / 2)).translate(spot);
        return taken.filter((box) => box.intersectsBox(room));
    };
    for (const [distance, angle] of SPOTS) {
        const spot = new Vector3().setFromCylindricalCoords(distance * Math.max(span, 0.6), theta + angle, 0).add(target);
        if (inTheWay(spot).length === 0) {
            return spot;
        }
    }
    return target.setY(Math.max(...inTheWay(target).map((box) => box.max.y)));
}

/** The point just over whatever the viewer is looking at, for a title. Null when nothing is there, or its top is far out of sight. */
export function spotOverhead(stage) {
    const target = stage.view.target();
    const reach = stage.view.distance() / 8;
    const column = new Box3().setFromCenterAndSize(target, new Vector3(2 * reach, Infinity, 2 * reach));
    const boxes = stage.scene.all('objects').flatMap(({id, kind}) => (kind !== 'light' && stage.isShown(id) ? stage.boundsOf([id]) : []));
    const top = Math.max(...boxes.filter((box) => box.intersectsBox(column)).map((box) => box.max.y));
    return Math.abs(top - target.y) < 4 * reach ? target.setY(top) : null;
}

// A turned ball's box reaches lower than the ball, so a shape is measured by its vertices.
function lowestPoint(stage, id) {
    if (stage.scene.get(id).kind !== 'shape') {
        return stage.boundsOf([id]).min.y;
    }
    const {geometry, matrixWorld} = stage.viewOf(id).object3d;
    return new Box3().setFromBufferAttribute(geometry.attributes.position.clone().applyMatrix4(matrixWorld)).min.y;
}

/** Edits that let an object down onto whatever is below it, or onto the floor. */
export function dropOntoSurface(stage, id) {
    const family = withAttached(stage.scene, [id]);
    const box = stage.boundsOf(family);
    if (box.isEmpty()) {
        return [];
    }
    const size = box.getSize(new Vector3());
    const accept = (object) => object.kind !== 'light' && !family.includes(object.id);
    const heights = FOOTING.flatMap((x) =>
        FOOTING.map((z) => stage.cast(new Ray(new Vector3(x, 0.5, z).multiply(size).add(box.min), DOWN), {accept})?.point.y ?? 0),
    );
    const bottom = Math.min(...family.map((member) => lowestPoint(stage, member)));
    return beginTransform(stage.scene, [id]).moveBy(new Vector3(0, Math.max(0, ...heights) - bottom, 0));
}
