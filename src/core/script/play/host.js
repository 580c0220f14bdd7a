import {AppError} from '../../errors.js';
import {LIMITS} from '../../limits.js';
import {readText} from '../api/arguments.js';
import {createThing} from '../api/things.js';
import {fromJson, toJson} from '../builtins/json.js';
import {SCRIPT_LIMITS} from '../limits.js';
import {scriptError} from '../runtime/errors.js';
import {inspect} from '../runtime/inspect.js';
import {Halt, meter, pay} from '../runtime/meter.js';
import {createAgenda} from './agenda.js';

const ACTION_COST = 50;
const FUEL_A_MS = 200;
const PRINT_COST = 200;
const REBUILDING = new Set(['spawn', 'show', 'hide', 'color', 'setText', 'goToStep']);

/**
 * What one running script's API works through. It meters the scene's work, and turns the scene's refusals into the script's errors.
 * @param world what all scripts of a play share: `{play, cast, now, log, post, spareMs, signals}`
 */
export function createHost(world, script, handle) {
    const {play, cast, now} = world;
    const things = new WeakMap();

    function timed(work, mayUseSpare = false) {
        const began = now();
        try {
            return work();
        } catch (error) {
            throw error instanceof AppError ? scriptError('Error', error.message) : error;
        } finally {
            const spent = now() - began;
            const spared = mayUseSpare ? Math.min(spent, world.spareMs) : 0;
            world.spareMs -= spared;
            meter.deadline += spared;
            pay(ACTION_COST + (spent - spared) * FUEL_A_MS);
        }
    }

    /** Counts one more use in this frame. */
    function tally(kind) {
        host.used ??= {messages: 0, signals: 0, lines: 0};
        return ++host.used[kind];
    }

    function ration(kind, most, words) {
        if (tally(kind) > most) {
            throw new Halt(`A script can ${words} at most ${most} times in one frame`);
        }
    }

    const host = {
        play,
        cast,
        handle,
        agenda: createAgenda(play),
        used: null,
        timed,
        /** Building meshes and bodies can take a slow phone longer than a frame, through no fault of the script, so it draws on the scene's spare time first. */
        rebuild: (work) => timed(work, true),
        act: (action) => timed(() => play.act(action), REBUILDING.has(action.type)),

        /** An action that sets off events. What those cost comes after the script's turn, so they are counted. */
        signal(action) {
            ration('signals', SCRIPT_LIMITS.signalsAFrame, 'change counters and steps');
            world.signals++;
            host.act(action);
        },

        /** Null for no handle, as for the floor. */
        thingFor(other) {
            if (other && !things.has(other)) {
                things.set(other, createThing(host, other));
            }
            return other ? things.get(other) : null;
        },

        /** The data travels as JSON, so each receiver has a copy of its own. Without `objectId` every other script gets it. */
        send(given, data, objectId) {
            ration('messages', SCRIPT_LIMITS.messagesAFrame, 'send');
            const name = readText(given, 'send', LIMITS.titleLength);
            const json = readText(toJson(data) ?? '', 'A message’s data, as JSON,', SCRIPT_LIMITS.messageLength);
            const argsFor = (receiver) => [name, json ? fromJson(json) : undefined, receiver.thingFor(handle)];
            pay(objectId ? 1 : LIMITS.sceneObjects);
            world.post({type: 'message', argsFor}, objectId && [objectId], objectId ? undefined : handle.id);
        },

        print(level, values) {
            const over = tally('lines') - SCRIPT_LIMITS.logLinesAFrame;
            pay(PRINT_COST);
            if (over <= 0) {
                world.log.add({level, objectId: script.objectId, text: inspect(values)});
            } else if (over === 1) {
                world.log.add({
                    level: 'warning',
                    objectId: script.objectId,
                    text: `More than ${SCRIPT_LIMITS.logLinesAFrame} lines in one frame: the rest are left out`,
                });
            }
        },
    };
    return host;
}
