import {readClock} from './api/index.js';
import {SCRIPT_LIMITS} from './limits.js';
import {createCast} from './play/cast.js';
import {relayEvent} from './play/events.js';
import {createLog} from './play/log.js';
import {createRoster} from './play/roster.js';

const {sceneFrameMs, layoutMs, rebuildMs, signalsAFrame} = SCRIPT_LIMITS;
const SPARE_MS_A_FRAME = 10;

/**
 * Runs the objects' scripts in Play. Each has one turn a frame, in which it hears the events that have waited for it.
 * `log` is the console, and `failures` lists `{scriptId, words}` for each script that was stopped.
 */
export function createScriptSystem(play, now = readClock) {
    const log = createLog();
    const cast = createCast(play);
    const world = {play, cast, log, now, post, spareMs: layoutMs, signals: 0};
    const {instances, inOrder, failures, enlist, dismiss, compileAll, giveTurn} = createRoster(world);
    const warned = new WeakSet();
    let round = [];
    let turn = 0;

    /** To the scripts on some objects, or else to all but the sender. */
    function post(event, objectIds = Array.from(instances.keys()), senderId = null) {
        objectIds.forEach((id) => {
            const instance = id !== senderId && instances.get(id);
            if (instance && !instance.post(event) && !warned.has(instance)) {
                warned.add(instance);
                log.add({level: 'warning', objectId: instance.script.objectId, text: 'Too many events at once: some were left out'});
            }
        });
    }

    // Once the scene's budget is spent, the rest of the round waits for the next frame, so touches get through in between.
    // Signals count against it too, since their events are handed out after the round.
    function runRound() {
        const began = now();
        world.signals = 0;
        if (turn >= round.length) {
            round = inOrder();
            turn = 0;
        }
        for (let time = began; time < began + sceneFrameMs && turn < round.length && play.state.get().status !== 'ended'; time = now()) {
            const instance = round[turn++];
            if (!instance.isClosed) {
                giveTurn(instance, time);
            }
            if (world.signals > signalsAFrame) {
                break;
            }
        }
        log.flush();
    }

    const stopFollowing = play.scene.subscribe(({changes}) =>
        changes.forEach(({id, collection, before, after}) => {
            if (collection === 'objects' && !before) {
                cast.add(id);
                enlist(id);
            } else if (!after) {
                cast.forget(before);
                dismiss(id);
            }
        }),
    );

    return {
        log,
        failures,
        prepare: compileAll,
        event: (event) => (event.type === 'start' ? runRound() : instances.size > 0 && relayEvent(world, event)),
        step() {
            world.spareMs = Math.min(rebuildMs, world.spareMs + SPARE_MS_A_FRAME);
            runRound();
        },
        isBusy: () => inOrder().some((instance) => instance.isBusy()),
        stop() {
            stopFollowing();
            Array.from(instances.keys()).forEach(dismiss);
            round = [];
        },
    };
}
