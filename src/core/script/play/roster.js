import {formatBytes} from '../../numbers.js';
import {API_NAMES} from '../api/index.js';
import {compileInPieces} from '../compile/index.js';
import {SCRIPT_LIMITS} from '../limits.js';
import {wordProblem} from '../runtime/inspect.js';
import {scriptedObjects} from '../scripts.js';
import {createInstance} from './instance.js';

const {overruns, heldBytes, sceneBytes} = SCRIPT_LIMITS;

/**
 * The running scripts of a play, and the rules for stopping them. Copies of an object share its script's code, overruns and
 * fate, so a script can't start afresh by copying itself.
 */
export function createRoster(world) {
    const {play, cast, log, now} = world;
    const scripts = new Map();
    const instances = new Map();
    const failures = [];
    let ordered = null;

    function dismiss(objectId) {
        instances.get(objectId)?.close();
        instances.delete(objectId);
        ordered = null;
    }

    function enlist(objectId) {
        const script = scripts.get(play.originals.get(objectId) ?? objectId);
        if (script) {
            instances.set(objectId, createInstance(world, script, cast.handleOf(objectId)));
            ordered = null;
        }
    }

    function stop(script, problem) {
        const words = wordProblem(problem);
        scripts.delete(script.objectId);
        instances.forEach((instance, objectId) => instance.script === script && dismiss(objectId));
        failures.push({scriptId: script.id, words});
        log.add({level: 'error', objectId: script.objectId, text: words});
        play.state.set({problem: `The script on ${script.name} stopped. ${words}`});
    }

    function judge(instance, problem) {
        const {script} = instance;
        if (!problem.isOverrun || !instance.canRunAgain()) {
            stop(script, problem);
        } else if (++script.overruns >= overruns) {
            stop(script, {...problem, message: `${problem.message}, ${overruns} times`});
        } else {
            log.add({level: 'warning', objectId: script.objectId, text: `${wordProblem(problem)}, and was interrupted (${script.overruns} of ${overruns})`});
        }
    }

    function checkSceneMemory() {
        const shares = new Map(Array.from(scripts.values(), (script) => [script, script.program?.bytes ?? 0]));
        instances.forEach((instance) => shares.set(instance.script, shares.get(instance.script) + instance.heldBytes));
        const largestFirst = Array.from(shares).sort((a, b) => b[1] - a[1]);
        if (largestFirst.reduce((sum, [, bytes]) => sum + bytes, 0) > sceneBytes) {
            stop(largestFirst[0][0], {message: `The scene’s scripts hold more than ${formatBytes(sceneBytes)} together, and this one holds the most`});
        }
    }

    function* compileAll() {
        let codeBytes = 0;
        for (const script of scripts.values()) {
            const {program, problem} = yield* compileInPieces(script.source, API_NAMES, now);
            script.program = program;
            codeBytes += program?.bytes ?? 0;
            if (problem) {
                stop(script, problem);
            } else if (codeBytes > sceneBytes) {
                checkSceneMemory();
            }
            yield;
        }
    }

    /** `time` is the clock's latest reading. */
    function giveTurn(instance, time) {
        const before = instance.heldBytes;
        const problem = instance.takeTurn(time);
        if (instance.heldBytes > heldBytes) {
            stop(instance.script, {message: `Holds more than ${formatBytes(heldBytes)} of memory`});
        } else if (problem) {
            judge(instance, problem);
        }
        if (instance.heldBytes > before) {
            checkSceneMemory();
        }
    }

    scriptedObjects(play.scene).forEach(({script: {id, objectId}}) => {
        scripts.set(objectId, {id, objectId, name: cast.handleOf(objectId).name, source: play.scene.stored(id).source, program: null, overruns: 0});
        enlist(objectId);
    });

    return {instances, inOrder: () => (ordered ??= Array.from(instances.values())), failures, enlist, dismiss, compileAll, giveTurn};
}
