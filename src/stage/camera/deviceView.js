import {Vector3} from 'three';
import {feedFov, slopeOf} from 'core/camera/lens';
import {SIZES, lifeSizeDistance} from 'core/camera/placement';
import {bearingOf, cameraRotation, yawBy} from 'core/camera/pose';
import {perStage} from '../media/perStage';

// In radians, about a third of a point on screen. A device at rest draws no frames.
const SENSOR_NOISE = 0.0005;
const TURNED_AWAY = 0.7;

/**
 * Turns a stage's camera with the device. The eye stays on the rig's orbit, and the rig's target keeps one direction in
 * the room, so dragging spins the scene where it stands and zooming brings it nearer.
 */
export const deviceViewOf = perStage((stage) => {
    const {view} = stage;
    let size = 'table';
    let rotation = null;
    let screenAngle = 0;
    let anchor = null;

    function drive(camera, {target, radius, theta}) {
        const dip = SIZES[size].dip({aimedDip: anchor.dip, target, radius});
        camera.position.setFromSphericalCoords(radius, Math.PI / 2 - dip, theta).add(target);
        camera.quaternion.copy(yawBy(theta - anchor.heading).multiply(rotation));
        // The feed doesn't make way for panels, so the scene can't either.
        camera.clearViewOffset();
        camera.fov = feedFov(view.size);
    }

    function recentre() {
        const {x, y, width, height} = view.clearArea();
        const middle = new Vector3((2 * x + width - 1) * view.camera.aspect, 1 - 2 * y - height, -1 / slopeOf(feedFov(view.size)));
        anchor = bearingOf(rotation, middle);
        view.setDriver(drive);
    }

    const span = () => stage.boundsOf().getSize(new Vector3()).length() || 1;
    const distance = () => view.distance() * SIZES[size].scale(span());

    return {
        /** Takes the motion port's attitudes. The first one puts the scene straight ahead. */
        follow(attitude) {
            const next = cameraRotation(attitude);
            screenAngle = attitude.screenAngle;
            if (!rotation) {
                rotation = next;
                recentre();
            } else if (next.angleTo(rotation) > SENSOR_NOISE) {
                rotation = next;
                view.setDriver(drive);
            }
        },
        release() {
            rotation = null;
            view.setDriver(null);
        },
        recentre,
        isTurnedAway: () => rotation !== null && view.target().sub(view.camera.position).angleTo(view.camera.getWorldDirection(new Vector3())) > TURNED_AWAY,
        screenAngle: () => screenAngle,
        size: () => size,
        setSize(next) {
            size = next;
            recentre();
            view.frame(stage.corners(), {seconds: 0});
            if (size === 'life') {
                view.zoom(view.distance() / lifeSizeDistance(span()));
            }
        },
        /** In real metres. */
        distance,
        setDistance: (metres) => view.zoom(distance() / metres),
    };
});
