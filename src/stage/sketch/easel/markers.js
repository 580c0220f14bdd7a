import {BoxGeometry, Group, Mesh, MeshBasicMaterial, RingGeometry} from 'three';
import {RADIAL_COPIES} from 'core/sketch/drawing/symmetry';
import {disposeTree} from '../../dispose';

// In points on the screen.
const AXIS_LENGTH = 420;
const SPOKE_LENGTH = 90;
const LINE_WIDTH = 1.5;
const CURSOR_RADIUS = 14;

const onTop = (opacity) => new MeshBasicMaterial({transparent: true, opacity, depthTest: false, depthWrite: false, toneMapped: false});

/** Shows a symmetry's axis, with a spoke for each radial copy and a frame where the mirror stands. */
export function createSymmetryMarker(view) {
    const material = onTop(0.7);
    const bar = (size, offset = [0, 0, 0]) => new Mesh(new BoxGeometry(...size.map((side) => side || LINE_WIDTH)).translate(...offset), material);
    const spokes = Array.from({length: RADIAL_COPIES.max}, () => bar([SPOKE_LENGTH, 0, 0], [SPOKE_LENGTH / 2, 0, 0]));
    const frame = [-1, 1].flatMap((side) => [
        bar([0, 0, 2 * SPOKE_LENGTH], [0, (side * AXIS_LENGTH) / 2, 0]),
        bar([0, AXIS_LENGTH, 0], [0, 0, side * SPOKE_LENGTH]),
    ]);
    const object3d = new Group().add(bar([0, AXIS_LENGTH, 0]), ...spokes, ...frame);

    return {
        object3d,
        show({mirror, radial, copies, center, yaw}, color) {
            object3d.visible = mirror || radial;
            object3d.position.copy(center);
            object3d.rotation.y = yaw;
            object3d.scale.setScalar(view.metresPerPoint(center));
            material.color.set(color);
            frame.forEach((side) => (side.visible = mirror));
            spokes.forEach((spoke, index) => {
                spoke.visible = radial && index < copies;
                spoke.rotation.y = (2 * Math.PI * index) / copies;
            });
        },
        dispose: () => disposeTree(object3d),
    };
}

/** A ring around the point of the screen that a ray goes through. */
export function createCursor(view) {
    const object3d = Object.assign(new Mesh(new RingGeometry(CURSOR_RADIUS - 2, CURSOR_RADIUS, 40), onTop(0.9)), {renderOrder: 950});

    return {
        object3d,
        show(ray, color) {
            object3d.visible = Boolean(ray);
            if (ray) {
                ray.at(view.distance(), object3d.position);
                object3d.quaternion.copy(view.camera.quaternion);
                object3d.scale.setScalar(view.metresPerPoint(object3d.position));
                object3d.material.color.set(color);
            }
        },
        dispose: () => disposeTree(object3d),
    };
}
