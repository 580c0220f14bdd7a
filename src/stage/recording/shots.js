const rounded = (values) => values.map((value) => Math.round(value * 1e5) / 1e5 + 0);

/** A camera and what it looks at, as the log holds them. */
export const shotOf = ({position, quaternion, fov, near, far}, target) =>
    rounded([...position.toArray(), ...quaternion.toArray(), ...target.toArray(), fov, near, far]);

export function showShot(view, shot) {
    const [fov, near, far] = shot.slice(10);
    view.setDriver((camera, place) => {
        camera.position.fromArray(shot);
        camera.quaternion.fromArray(shot, 3).normalize();
        place.target.fromArray(shot, 7);
        Object.assign(camera, {fov, near, far});
    });
}

// Play hides an invisible body by the group around its view.
const holderOf = (stage, id) => stage.viewOf(id).object3d.parent;

/** Where an object is drawn, and whether it is, as the log holds it. */
export function drawnPoseOf(stage, id) {
    const {position, quaternion} = stage.node(id);
    return rounded([position.x, position.y, position.z, quaternion.x, quaternion.y, quaternion.z, quaternion.w, Number(holderOf(stage, id).visible)]);
}

export function showDrawnPose(stage, id, pose) {
    const node = stage.node(id);
    if (node) {
        node.position.fromArray(pose);
        node.quaternion.fromArray(pose, 3).normalize();
        holderOf(stage, id).visible = pose[7] === 1;
    }
}
