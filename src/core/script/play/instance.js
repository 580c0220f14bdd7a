import {KB} from '../../limits.js';
import {createApi} from '../api/index.js';
import {SCRIPT_LIMITS} from '../limits.js';
import {bytesHeldBy} from '../runtime/census.js';
import {problemOf} from '../runtime/inspect.js';
import {meter, metered} from '../runtime/meter.js';
import {createHost} from './host.js';

// Counting what a script holds takes as long as making it did, so it waits until this much, and half as much again as last time, is new.
const UNCOUNTED_BYTES = 64 * KB;

/** A script running on one object, the original or a copy, with variables of its own. */
export function createInstance(world, script, handle) {
    const {play, now} = world;
    const host = createHost(world, script, handle);
    const {agenda} = host;
    const inbox = [];
    let hasStarted = false;
    let lastFrame = play.time;
    let uncounted = 0;

    function start() {
        hasStarted = true;
        try {
            script.program.run(createApi(host));
            if (!instance.isClosed) {
                agenda.tell('start', []);
            }
        } finally {
            agenda.forget('start');
        }
    }

    function work() {
        const {time} = play;
        const seconds = time - lastFrame;
        lastFrame = time;
        if (!hasStarted) {
            start();
        }
        // What it sends to itself waits for the next frame.
        for (let count = inbox.length; count > 0 && !instance.isClosed; count--) {
            const {type, argsFor} = inbox.shift();
            agenda.tell(type, argsFor(host));
        }
        if (seconds > 0 && !instance.isClosed) {
            agenda.passTime(seconds, time);
        }
    }

    function countMemory() {
        uncounted += meter.allocated;
        if (uncounted > UNCOUNTED_BYTES + instance.heldBytes / 2) {
            uncounted = 0;
            instance.heldBytes = bytesHeldBy(agenda.callbacks(), SCRIPT_LIMITS.heldBytes);
        }
    }

    const instance = {
        script,
        heldBytes: 0,
        isClosed: false,
        isBusy: () => !hasStarted || inbox.length > 0 || agenda.hears('frame') || agenda.hears('timer'),
        canRunAgain: () => agenda.callbacks().length > 0,

        /** Queues `{type, argsFor(host)}` for its next turn. False if there is no more room. */
        post(event) {
            const isWanted = !hasStarted || agenda.hears(event.type);
            return !isWanted || (inbox.length < SCRIPT_LIMITS.waitingEvents && inbox.push(event) > 0);
        },

        /** Runs all that is due, within one frame's budget. Gives the problem that ended it, if one did. */
        takeTurn(began) {
            host.used = null;
            try {
                metered(now, began + SCRIPT_LIMITS.frameMs, work);
                return null;
            } catch (error) {
                return problemOf(error);
            } finally {
                if (meter.allocated > 0) {
                    countMemory();
                }
            }
        },

        close() {
            instance.isClosed = true;
            agenda.close();
        },
    };
    return instance;
}
