import {LIMITS} from '../../limits.js';
import {PLAY_LIMITS, RULE_RANGES} from '../../play/schema.js';
import {defineAccessors, defineFunctions, mapPaid} from '../builtins/define.js';
import {createArray, createObject} from '../runtime/values.js';
import {missing, plainName, readNumber, readText} from './arguments.js';

const readName = (value, method) => plainName(readText(value, method, 2 * LIMITS.titleLength));

/** A script's `scene`. */
export function createSceneObject(host) {
    const {play, cast} = host;

    function counterId(value, method) {
        const name = readName(value, method);
        const counter = play.scene.settings().counters.find((other) => plainName(other.name) === name);
        if (!counter) {
            throw missing('counter called', value, '. Add it under Rules');
        }
        return counter.id;
    }

    function stepId(value) {
        const title = readName(value, 'goToStep');
        const step = typeof value === 'number' ? cast.steps[value - 1] : host.timed(() => cast.steps.find((other) => plainName(other.title) === title));
        if (!step) {
            throw missing('step', value);
        }
        return step.id;
    }

    const counting = (type) => (name, value) => {
        host.signal({type, counterId: counterId(name, type), value: readNumber(value, type, RULE_RANGES.value)});
    };

    const scene = defineFunctions(createObject(), {
        find: (name) => host.thingFor(cast.named(readName(name, 'find')).next().value),
        findAll: (name) => createArray(mapPaid(Array.from(name === undefined ? cast.all() : cast.named(readName(name, 'findAll'))), host.thingFor)),
        counter: (name) => Number(play.state.get().counters[counterId(name, 'counter')]),
        addToCounter: counting('addToCounter'),
        setCounter: counting('setCounter'),
        goToStep(step) {
            host.signal({type: 'goToStep', stepId: stepId(step)});
        },
        say(text) {
            host.act({type: 'message', text: readText(text, 'say', PLAY_LIMITS.textLength)});
        },
        end(text) {
            host.act({type: 'end', text: text === undefined ? undefined : readText(text, 'end', PLAY_LIMITS.textLength)});
        },
        send(name, data) {
            host.send(name, data);
        },
    });
    // Otherwise `scene.gravity = 0` would silently do nothing, and `scene.score` would look shared.
    scene.frozen = 'the scene has no such property';
    return defineAccessors(scene, {time: {get: () => play.time}, step: {get: () => cast.stepNumber(play.state.get().stepId)}});
}
