import {motionSeconds} from '../../motion/motion.js';
import {effectivePhysics} from '../../physics/bodyPlans.js';
import {storyChoices} from '../../story/ruleParts.js';
import {hasColor} from '../actions/looks.js';
import {DIRECTIONS} from '../actions/movement.js';
import {touchableBody} from '../handSystem.js';

/** The kinds of param that are one of a list: `options(scene)` gives `[{value, label}]`. */
export const CHOICES = new Map(
    Object.entries({
        counter: {noun: 'counter', options: (scene) => scene.settings().counters.map(({id, name}) => ({value: id, label: name}))},
        direction: {noun: 'direction', options: () => Array.from(DIRECTIONS, ([value, {label}]) => ({value, label}))},
        ...storyChoices,
    }),
);

const bodyOf = (scene, {id}) => effectivePhysics(scene, id).body;

/** What a param of objects can need of each: the test, and what to say of one that fails it. */
const NEEDS = {
    dynamic: {has: (scene, object) => bodyOf(scene, object) === 'dynamic', lack: 'isn’t a dynamic body'},
    moving: {has: (scene, object) => bodyOf(scene, object) !== 'static', lack: 'is a static body'},
    zone: {has: (scene, {id}) => effectivePhysics(scene, id).zone, lack: 'isn’t a trigger zone'},
    touch: {has: (scene, {id}) => touchableBody(scene, id), lack: 'can’t be flicked or grabbed'},
    motion: {has: (scene, object) => motionSeconds(scene, object) > 0, lack: 'has no motion'},
    color: {has: (_scene, object) => hasColor(object), lack: 'has no colour to change'},
    clip: {has: (_scene, {kind}) => ['model', 'video', 'gif'].includes(kind), lack: 'has no clip'},
};

/** Why an object can't do what a param needs of it, such as "has no motion", or null. */
export const lackOf = (scene, {needs}, object) => (needs && !NEEDS[needs].has(scene, object) ? NEEDS[needs].lack : null);
