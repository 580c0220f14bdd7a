import {Euler, MathUtils, Quaternion, Vector3} from 'three';
import {POSE_RANGES} from '../../fields.js';
import {setField} from '../../scene/edits.js';
import {tidy} from '../../scene/poses.js';
import {defineAccessors, share} from '../builtins/define.js';
import {pay} from '../runtime/meter.js';
import {createObject, objectOf} from '../runtime/values.js';
import {AXES, readNumber, readVector} from './arguments.js';

// As in the editor's Rotation fields.
const EULER_ORDER = 'YXZ';
const ANGLE = {min: -1e9, max: 1e9};
const SPEED = {min: -200, max: 200};
const SPIN = {min: -7200, max: 7200};
const SAME_TURN = 1 - 1e-9;
const READ_COST = 100;
const STILL = {velocity: new Vector3(), spin: new Vector3()};

function poseOf({host: {play}, handle}) {
    pay(handle.isAttached ? READ_COST : 1);
    return handle.last?.pose ?? play.poses.readWorld(handle.id);
}

function speedsOf({host, handle}) {
    pay(READ_COST);
    return handle.last ? STILL : host.play.systems.physics.velocityOf(handle.id);
}

export const recordOf = ({host, handle}) => handle.last?.object ?? host.play.scene.get(handle.id);

/** Runs one of the rules' actions on a thing. Like a rule, it does nothing to one that was removed. */
export const actOn = ({host, handle}, type, fields) => host.act({type, objectIds: [handle.id], ...fields});

const turnOf = (degrees) => new Quaternion().setFromEuler(new Euler(...degrees.map(MathUtils.degToRad), EULER_ORDER));

/** Several sets of angles make one turn, so those that a script set are given back for as long as they hold. Otherwise adding to x would stick at 90°. */
function anglesOf(thing) {
    const {rotation} = poseOf(thing);
    const {facing} = thing.handle;
    if (facing && Math.abs(facing.turn.dot(rotation)) > SAME_TURN) {
        return facing.angles;
    }
    const {x, y, z} = new Euler().setFromQuaternion(rotation, EULER_ORDER);
    return new Vector3(...[x, y, z].map(MathUtils.radToDeg).map(tidy));
}

function setAngles(thing, degrees) {
    const turn = turnOf(degrees);
    face(thing, turn);
    thing.handle.facing = {turn, angles: new Vector3().fromArray(degrees)};
}

/**
 * Reading gives a frozen copy, so that `const start = self.position` stays the start, and changing it is an error and not
 * a line that silently does nothing. `openOn` serves `self.position.y = 1`, and what it gives never reaches the script.
 */
function vector(name, range, read, write) {
    const frozen = `it is only a reading. Set ${name} itself, as in self.${name}.y = 1`;
    const set = (thing, value) => write(thing, readVector(value, name, range, read(thing)));
    const axisOf = (axis) => ({
        get: ({thing}) => read(thing)[axis],
        set: ({thing}, value) => set(thing, objectOf({[axis]: readNumber(value, `${name}.${axis}`, range)})),
    });
    const axes = share(defineAccessors(createObject(), Object.fromEntries(AXES.map((axis) => [axis, axisOf(axis)]))));
    const openOn = (thing) => Object.assign(createObject(axes), {thing, frozen: `${name} has only x, y and z`});
    return {
        get(thing) {
            const {x, y, z} = read(thing);
            return Object.assign(objectOf({x, y, z}), {frozen, openOn});
        },
        set,
    };
}

export const positionOf = (thing) => poseOf(thing).position;
const place = (thing, position) => actOn(thing, 'setPose', {position});
const face = (thing, turn) => actOn(thing, 'setPose', {rotation: turn.toArray()});

const coordinate = (axis) => ({
    get: (thing) => poseOf(thing).position[axis],
    set(thing, value) {
        const position = positionOf(thing).clone();
        position[axis] = readNumber(value, axis, POSE_RANGES.position);
        place(thing, position.toArray());
    },
});

const scale = vector(
    'scale',
    POSE_RANGES.scale,
    (thing) => new Vector3(...recordOf(thing).scale),
    ({host, handle}, size) => host.rebuild(() => host.play.scene.apply([setField(handle.id, 'scale', size)], {source: 'play', mend: true})),
);

export const poseAccessors = {
    ...Object.fromEntries(AXES.map((axis) => [axis, coordinate(axis)])),
    position: vector('position', POSE_RANGES.position, positionOf, place),
    rotation: vector('rotation', ANGLE, anglesOf, setAngles),
    scale: {...scale, set: (thing, value) => scale.set(thing, typeof value === 'number' ? objectOf({x: value, y: value, z: value}) : value)},
    velocity: vector(
        'velocity',
        SPEED,
        (thing) => speedsOf(thing).velocity,
        (thing, velocity) => actOn(thing, 'setVelocity', {velocity}),
    ),
    spin: vector(
        'spin',
        SPIN,
        (thing) => speedsOf(thing).spin.clone().multiplyScalar(MathUtils.RAD2DEG),
        (thing, degrees) => actOn(thing, 'setVelocity', {spin: degrees.map(MathUtils.degToRad)}),
    ),
};

const readThree = (args, name, range) => AXES.map((_axis, index) => readNumber(args[index], `${name}(x, y, z)`, range));

export const poseMethods = {
    move(thing, args) {
        const target = new Vector3(...readThree(args, 'move', POSE_RANGES.position)).add(positionOf(thing));
        place(thing, target.clampScalar(POSE_RANGES.position.min, POSE_RANGES.position.max).toArray());
    },
    turn(thing, args) {
        face(thing, turnOf(readThree(args, 'turn', ANGLE)).premultiply(poseOf(thing).rotation));
    },
    distanceTo(thing, [other]) {
        const from = positionOf(thing);
        return from.distanceTo(new Vector3(...readVector(other, 'distanceTo', {min: -Infinity, max: Infinity}, from)));
    },
};
