import {POSE_RANGES} from '../../fields.js';
import {DIRECTIONS} from '../../play/actions/movement.js';
import {lackOf} from '../../play/rules/choices.js';
import {RULE_RANGES} from '../../play/schema.js';
import {MAX_TEXT_LENGTH} from '../../text/schema.js';
import {defineAccessors, defineMethods, expecting, share} from '../builtins/define.js';
import {SCRIPT_LIMITS} from '../limits.js';
import {rangeError, typeError} from '../runtime/errors.js';
import {createObject} from '../runtime/values.js';
import {readChoice, readNumber, readText, readVector} from './arguments.js';
import {readColor} from './colors.js';
import {actOn, poseAccessors, poseMethods, positionOf, recordOf} from './thingPose.js';

const LONGEST_CLIP_NAME = 500;

/** Refuses what the rule editor would warn of, such as pushing a static body. */
function needing(needs, thing) {
    const {host, handle} = thing;
    const lack = !handle.last && host.timed(() => lackOf(host.play.scene, {needs}, recordOf(thing)));
    if (lack) {
        throw typeError(`${thing.name} ${lack}`);
    }
    return thing;
}

function colorOf(thing) {
    const {id, shapeProps, textProps, lightProps} = recordOf(thing);
    return (shapeProps ?? textProps ?? lightProps ?? thing.host.timed(() => thing.host.play.scene.ownedBy(id, 'strokes')[0]))?.color;
}

// A record may hold anything in a field that its kind doesn't use, and no host object may reach a script.
const textOrNull = (value) => (typeof value === 'string' ? value : null);

const countRecords = (scene, id) => scene.heldIds(id).reduce((count, held) => count + countRecords(scene, held), 1);

const accessors = {
    ...poseAccessors,
    name: {get: ({name}) => name},
    exists: {get: ({handle}) => !handle.last},
    isCopy: {get: ({handle}) => handle.isCopy},
    visible: {
        get: (thing) => !thing.handle.last && !recordOf(thing).hidden,
        set: (thing, value) => actOn(thing, readChoice(value, 'visible', [true, false]) ? 'show' : 'hide'),
    },
    color: {get: (thing) => textOrNull(colorOf(thing)), set: (thing, value) => actOn(needing('color', thing), 'color', {color: readColor(value)})},
    text: {
        get: (thing) => textOrNull(recordOf(thing).textProps?.content),
        set(thing, value) {
            if (recordOf(thing).kind !== 'text') {
                throw typeError(`${thing.name} isn’t a text object`);
            }
            actOn(thing, 'setText', {text: readText(value, 'text', MAX_TEXT_LENGTH)});
        },
    },
};

/** A method that runs an action, with the fields that `read(args)` gives, and returns nothing. */
const action = (type, needs, read) => (thing, args) => {
    actOn(needs ? needing(needs, thing) : thing, type, read?.(args));
};

const methods = {
    ...poseMethods,
    show: action('show'),
    hide: action('hide'),
    putBack: action('putBack'),
    playMotion: action('playMotion', 'motion'),
    stopMotion: action('stopMotion'),
    playClip: action('playClip', 'clip', ([name]) => ({clip: name === undefined ? null : readText(name, 'playClip', LONGEST_CLIP_NAME)})),
    push: action('push', 'moving', ([direction, speed]) => ({
        direction: readChoice(direction, 'push', Array.from(DIRECTIONS.keys())),
        speed: speed === undefined ? undefined : readNumber(speed, 'push’s speed', RULE_RANGES.speed),
    })),
    spawn(thing, [where]) {
        const {host, handle, name} = thing;
        const position = where === undefined ? undefined : readVector(where, 'spawn', POSE_RANGES.position, positionOf(thing));
        if (handle.last) {
            throw typeError(`${name} was removed, so it can’t be copied`);
        }
        if (host.timed(() => countRecords(host.play.scene, handle.id)) > SCRIPT_LIMITS.copiedRecords) {
            throw rangeError(`${name} has more than ${SCRIPT_LIMITS.copiedRecords} parts and strokes, which is too many to copy`);
        }
        return host.thingFor(host.cast.handleOf(actOn(thing, 'spawn', {position})[0]));
    },
    remove(thing) {
        thing.host.rebuild(() => thing.host.cast.remove(thing.handle));
    },
    send({host, handle}, [name, data]) {
        host.send(name, data, handle.id);
    },
    toString: ({name}) => name,
    toJSON: ({name}) => name,
};

const expectThing = expecting('thing', 'a scene object');
const prototype = share(defineMethods(defineAccessors(createObject(), accessors, expectThing), methods, expectThing));

/** A thing is a scene's object as one script sees it. */
export const createThing = (host, handle) =>
    Object.assign(createObject(prototype, 'thing'), {host, handle, name: handle.name, frozen: 'a scene object has no such property'});
