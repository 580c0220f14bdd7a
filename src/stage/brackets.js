import {BoxGeometry, InstancedMesh, Matrix4, MeshBasicMaterial, Quaternion, Vector3} from 'three';
import {cornersOf} from './cameraRig';

export const MOST_BRACKETED = 12;

// In points on screen.
const MARGIN = 5;
const ARM = 14;

const BARS_A_BOX = 24;
const UNSCALED = new Vector3(1, 1, 1);

/** Marks the corners of boxes, with bars that are `width` points wide. */
export function createBrackets(width) {
    const material = new MeshBasicMaterial({transparent: true, depthTest: false, depthWrite: false, toneMapped: false});
    const bars = Object.assign(new InstancedMesh(new BoxGeometry(), material, BARS_A_BOX * MOST_BRACKETED), {renderOrder: 900, frustumCulled: false});
    const bar = new Matrix4();

    function mark({box, matrix}, view) {
        const [position, rotation, scale] = [new Vector3(), new Quaternion(), new Vector3()];
        matrix.decompose(position, rotation, scale);
        const frame = new Matrix4().compose(position, rotation, UNSCALED);
        const point = view.metresPerPoint(box.getCenter(new Vector3()).applyMatrix4(matrix));
        const around = box.clone().applyMatrix4(new Matrix4().scale(scale));
        const [middle, size] = [around.getCenter(new Vector3()), around.getSize(new Vector3())];
        // What is nearly flat gets flat brackets.
        size.fromArray(size.toArray().map((side) => (side < MARGIN * point && side < Math.max(...size) / 8 ? 0 : side + 2 * MARGIN * point)));
        for (const corner of cornersOf(around.setFromCenterAndSize(middle, size))) {
            for (const axis of ['x', 'y', 'z']) {
                const length = Math.min(ARM * point, 0.3 * size[axis]);
                const [sides, place] = [new Vector3().setScalar(width * point), corner.clone()];
                sides[axis] += length;
                place[axis] += (Math.sign(middle[axis] - corner[axis]) * length) / 2;
                bars.setMatrixAt(bars.count++, bar.identity().scale(sides).setPosition(place).premultiply(frame));
            }
        }
    }

    return {
        object3d: bars,
        /** Each of `boxes` is a `box` and the `matrix` that puts it in the world. */
        show(boxes, color, view) {
            bars.count = 0;
            boxes.forEach((placed) => placed.box.isEmpty() || mark(placed, view));
            bars.visible = bars.count > 0;
            bars.instanceMatrix.needsUpdate = true;
            material.color.set(color);
        },
    };
}
