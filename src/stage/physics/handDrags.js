import {MathUtils, Plane, Vector3} from 'three';
import {touchableBody} from 'core/play/handSystem';
import {createAimLine} from './aimLine';

const UP = new Vector3(0, 1, 0);
// A small ball is caught by a touch this many points beside it.
const REACH = 24;
// A swipe's speed is taken over its last moments, in milliseconds.
const RECENT = 100;
// A slow drag still throws, as if it had taken this many seconds.
const SLOW_DRAG = 0.22;
// The hardest flick crosses the distance from the viewer to the body this many times a second.
const HARDEST = 3.5;

/** The level direction in the world that a swipe on screen points to, from a body at `origin`. */
function levelDirection(stage, origin, dx, dy) {
    const {x, y} = stage.project(origin);
    const through = stage.rayAt({x, y}).direction;
    const beside = stage.rayAt({x: x + dx / Math.hypot(dx, dy), y: y + dy / Math.hypot(dx, dy)});
    // Seen from above, the body goes exactly where the finger went. Seen from the side, up the screen means away.
    const onLevel = through.y < -0.08 && beside.intersectPlane(new Plane(UP, -origin.y), new Vector3());
    const away = through.clone().setY(0).normalize();
    return (onLevel ? onLevel.sub(origin) : away.clone().cross(UP).multiplyScalar(dx).addScaledVector(away, -dy)).normalize();
}

function flickDrag(stage, play, objectId, start) {
    const aim = createAimLine(stage);
    let trail = [start];

    function velocityAt(point) {
        const [dx, dy] = [point.x - start.x, point.y - start.y];
        if (!point.moved || Math.hypot(dx, dy) < REACH / 2 || !play.scene.get(objectId)) {
            return null;
        }
        const origin = play.poses.world(objectId).position;
        const [earlier] = trail;
        const swiped = (1000 * Math.hypot(point.x - earlier.x, point.y - earlier.y)) / Math.max(RECENT / 2, point.t - earlier.t);
        const speed = Math.max(swiped, Math.hypot(dx, dy) / SLOW_DRAG) * stage.view.metresPerPoint(origin) * 1.5;
        return levelDirection(stage, origin, dx, dy).multiplyScalar(MathUtils.clamp(speed, 0, HARDEST * stage.camera.position.distanceTo(origin)));
    }

    return {
        move(point) {
            trail = [...trail.filter(({t}) => point.t - t < RECENT), point];
            const velocity = velocityAt(point);
            if (velocity) {
                aim.show(play.poses.world(objectId).position, velocity.multiplyScalar(0.35));
            }
        },
        end(point) {
            const velocity = velocityAt(point);
            aim.dispose();
            if (velocity) {
                play.input({type: 'flick', objectId, velocity: velocity.toArray()});
            }
        },
        cancel: aim.dispose,
    };
}

function grabDrag(stage, play, objectId, start) {
    const origin = play.poses.world(objectId).position;
    const facing = new Plane().setFromNormalAndCoplanarPoint(stage.camera.getWorldDirection(new Vector3()), origin);
    const under = (point) => stage.rayAt(point).intersectPlane(facing, new Vector3()) ?? origin.clone();
    const offset = origin.clone().sub(under(start));
    const release = () => play.input({type: 'release', objectId});
    return {move: (point) => point.moved && play.input({type: 'hold', objectId, position: under(point).add(offset).toArray()}), end: release, cancel: release};
}

/** The drag that flicks or carries the body under a touch, or null when the player may do neither there. */
export function beginHandDrag(stage, play, point) {
    const hit = stage.pick(point, {reach: REACH, accept: ({id}) => Boolean(touchableBody(play.scene, id))});
    const body = hit && touchableBody(play.scene, hit.id);
    return body && (body.touch === 'grab' ? grabDrag : flickDrag)(stage, play, body.id, point);
}
