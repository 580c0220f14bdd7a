import {Plane, Quaternion, Vector2, Vector3} from 'three';
import {beginTransform} from 'core/scene';
import {ARM, RING} from './handleParts';

const SNAP = {metres: 0.1, radians: Math.PI / 12, factor: 0.1};

const UP = new Vector3(0, 1, 0);
// Below this slope a finger's ray meets the floor too far away to steer by.
const GRAZING = 0.15;

const stepped = (value, step) => Math.round(value / step) * step;

/**
 * What dragging a handle does, or with `{kind: 'slide', pivot}` dragging the objects themselves by that point.
 * @returns {(point: {x: number, y: number}) => import('core/scene/edits').Edit[]} the edits for a finger at `point`
 */
export function beginDrag({stage, ids, handle, start, snap}) {
    const {kind, axis, direction, offset, pivot} = handle;
    const transform = beginTransform(stage.scene, ids);
    const perPoint = stage.view.metresPerPoint(pivot);
    const facing = stage.camera.quaternion.clone();
    const travel = ({x, y}) => new Vector2(x - start.x, y - start.y);
    const onPlane = (normal, point) => stage.rayAt(point).intersectPlane(new Plane().setFromNormalAndCoplanarPoint(normal, pivot), new Vector3());

    function screenDirection(vector) {
        const [from, to] = [pivot, pivot.clone().addScaledVector(vector, perPoint)].map(stage.project);
        return new Vector2(to.x - from.x, to.y - from.y).normalize();
    }

    function moveBy(shift, axes) {
        for (const index of snap ? axes : []) {
            const from = transform.lead.position.getComponent(index);
            shift.setComponent(index, stepped(from + shift.getComponent(index), SNAP.metres) - from);
        }
        return transform.moveBy(shift);
    }

    // Past the horizon the ray misses, and the objects stay where it last hit.
    function followPlane(normal) {
        const first = onPlane(normal, start) ?? pivot;
        const farthest = 4 * stage.camera.position.distanceTo(pivot);
        let last = first;
        return (point) => (last = onPlane(normal, point) ?? last).clone().sub(first).clampLength(0, farthest);
    }

    function slide() {
        const right = new Vector3(1, 0, 0).applyQuaternion(facing).setY(0).normalize();
        const steep = Math.abs(stage.rayAt(start).direction.y) > GRAZING;
        const level = (point) =>
            right.clone().multiplyScalar(travel(point).x).addScaledVector(right.clone().cross(UP), travel(point).y).multiplyScalar(perPoint);
        const shiftAt = steep ? followPlane(UP) : level;
        return (point) => moveBy(shiftAt(point).setY(0), [0, 2]);
    }

    function move() {
        if (direction) {
            const shiftAt = followPlane(pivot.clone().sub(stage.camera.position).projectOnPlane(direction).normalize());
            return (point) => moveBy(shiftAt(point).projectOnVector(direction), [axis]);
        }
        // The middle handle covers most of a small object, so it mustn't lift what the user means to slide.
        if (!stage.view.isDriven() && Math.abs(new Vector3(0, 0, 1).applyQuaternion(facing).y) > GRAZING) {
            return slide();
        }
        // Held in the camera's own terms, so turning the device carries the objects along.
        const held = pivot.clone().applyMatrix4(stage.camera.matrixWorldInverse);
        const heldAt = ({x, y}) => new Vector3(x * perPoint, -y * perPoint, 0).add(held).applyMatrix4(stage.camera.matrixWorld);
        return (point) => moveBy(heldAt(travel(point)).sub(pivot), [0, 1, 2]);
    }

    function rotate() {
        const turnBy = (around, angle) => transform.turnBy(new Quaternion().setFromAxisAngle(around, snap ? stepped(angle, SNAP.radians) : angle), pivot);
        if (!direction) {
            return (point) => turnBy(new Vector3(travel(point).y, travel(point).x, 0).normalize().applyQuaternion(facing), travel(point).length() / RING);
        }
        const tilt = direction.dot(stage.camera.position.clone().sub(pivot).normalize());
        if (Math.abs(tilt) < 0.6) {
            const tangent = screenDirection(direction.clone().cross(offset).normalize());
            return (point) => turnBy(direction, travel(point).dot(tangent) / RING);
        }
        // A ring that faces the viewer turns like a dial.
        const middle = stage.project(pivot);
        const bearing = ({x, y}) => Math.atan2(middle.y - y, x - middle.x);
        return (point) => turnBy(direction, Math.sign(tilt) * (bearing(point) - bearing(start)));
    }

    function scale() {
        const outward = direction ? screenDirection(direction) : new Vector2(1, -1).normalize();
        const anchor = scalingAnchor(stage, ids);
        return (point) => {
            const exact = 2 ** (travel(point).dot(outward) / ARM);
            const factor = snap ? Math.max(SNAP.factor, stepped(exact, SNAP.factor)) : exact;
            return direction ? transform.stretchBy(new Vector3(1, 1, 1).setComponent(axis, factor), anchor) : transform.scaleBy(factor, anchor);
        };
    }

    return {slide, move, rotate, scale}[kind]();
}

/** What stands on the floor grows from there; anything else grows from its middle. */
export function scalingAnchor(stage, ids) {
    const box = stage.boundsOf(ids);
    const anchor = box.isEmpty() ? stage.node(ids[0]).getWorldPosition(new Vector3()) : box.getCenter(new Vector3());
    return Math.abs(box.min.y) < 0.002 ? anchor.setY(box.min.y) : anchor;
}
