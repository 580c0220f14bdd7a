import {Group, Line3, Quaternion, Vector3} from 'three';
import {disposeTree} from '../dispose';
import {ARM, AXES, RING, axisHandle, axisLetter, middleKnob, tintAxis} from './handleParts';

const KINDS = ['move', 'rotate', 'scale'];
// Half of a 44 pt target.
const REACH = 22;
// An axis that points at the viewer can't be dragged along.
const HEAD_ON = 0.97;

/** The move, rotate or scale handles of the objects that `show` names. They keep one size on screen. */
export function createHandles(stage) {
    const {camera, view} = stage;
    const parts = Object.fromEntries(KINDS.map((name) => [name, AXES.map((_, axis) => axisHandle(name, axis))]));
    const turned = new Group().add(...Object.values(parts).flat());
    const letters = AXES.map((_, axis) => axisLetter(axis));
    const knob = middleKnob();
    const group = new Group().add(turned, knob, ...letters);
    let ids = [];
    let kind = 'move';

    const directionOf = (axis) => AXES[axis].clone().applyQuaternion(turned.quaternion);

    function place() {
        const shown = stage.playing ? [] : ids.filter(stage.isShown);
        const box = stage.boundsOf(shown);
        group.visible = !box.isEmpty() && !stage.project(box.getCenter(group.position)).behind;
        if (!group.visible) {
            return;
        }
        group.scale.setScalar(view.metresPerPoint(group.position));
        turned.quaternion.copy(kind === 'scale' ? stage.node(shown[0]).getWorldQuaternion(new Quaternion()) : new Quaternion());
        knob.quaternion.copy(camera.quaternion);
        const sight = group.position.clone().sub(camera.position).normalize();
        letters.forEach((letter, axis) => {
            const usable = kind === 'rotate' || Math.abs(directionOf(axis).dot(sight)) < HEAD_ON;
            KINDS.forEach((name) => (parts[name][axis].visible = usable && name === kind));
            letter.visible = usable && kind !== 'rotate';
            letter.quaternion.copy(camera.quaternion);
            letter.position.copy(directionOf(axis)).multiplyScalar(ARM).add(directionOf(axis).projectOnPlane(sight).setLength(16));
        });
    }

    function tint(palette) {
        [letters, ...Object.values(parts)].forEach((three) => three.forEach((part, axis) => tintAxis(part, axis, palette)));
    }

    function onScreen(offset) {
        const {x, y} = stage.project(offset.multiply(group.scale).add(group.position));
        return new Vector3(x, y, 0);
    }

    // An axis's handle as short pieces, each a pair of offsets from the middle.
    function piecesOf(axis) {
        const around = (step) =>
            AXES[(axis + 1) % 3]
                .clone()
                .multiplyScalar(RING)
                .applyAxisAngle(AXES[axis], (step * Math.PI) / 16);
        return kind === 'rotate'
            ? Array.from({length: 32}, (_, step) => [around(step), around(step + 1)])
            : [[new Vector3(), directionOf(axis).multiplyScalar(ARM)]];
    }

    stage.overlay.add(group);
    const stops = [stage.beforeRender(place), stage.onPalette(tint)];
    tint(stage.palette);

    return {
        show(objectIds, handleKind) {
            [ids, kind] = [objectIds, handleKind];
            stage.invalidate();
        },
        /** The handle under a finger: `{kind, pivot}`, with `{axis, direction, offset}` unless it is the middle one. Else null. */
        at({x, y}) {
            place();
            if (!group.visible) {
                return null;
            }
            const finger = new Vector3(x, y, 0);
            const middle = {kind, pivot: group.position.clone()};
            if (finger.distanceTo(onScreen(new Vector3())) <= REACH) {
                return middle;
            }
            const toViewer = camera.position.clone().sub(group.position).normalize();
            let best = null;
            for (const axis of [0, 1, 2].filter((index) => parts[kind][index].visible)) {
                for (const [from, to] of piecesOf(axis)) {
                    const offset = to.clone();
                    const gap = new Line3(onScreen(from), onScreen(to)).closestPointToPoint(finger, true, new Vector3()).distanceTo(finger);
                    // Where two cross, the one in front wins.
                    const score = gap - (3 * offset.dot(toViewer)) / ARM;
                    if (gap <= REACH && (!best || score < best.score)) {
                        best = {...middle, axis, direction: directionOf(axis), offset, score};
                    }
                }
            }
            return best;
        },
        dispose() {
            stops.forEach((stop) => stop());
            disposeTree(group);
            stage.invalidate();
        },
    };
}
