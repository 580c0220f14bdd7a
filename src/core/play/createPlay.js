import {STEP_SECONDS} from '../physics/world.js';
import {createSignal} from '../signal.js';
import {ACTIONS} from './actions/index.js';
import {createEventQueue} from './events.js';
import {createPoses} from './poses.js';
import {withInitials} from './rules/params.js';
import {createPlayState} from './state.js';
import {PLAY_SYSTEMS} from './systems.js';

// Past either of these a frame stops catching up, so an overloaded scene runs slowly and touches still get through.
const FRAME_BUDGET_MS = 25;
const LONGEST_FRAME_SECONDS = 0.25;
const PREPARING_BUDGET_MS = 100;

const CUT_OFF = 'Some rules keep setting each other off, so they were cut short.';

/**
 * A part of Play, made by a function of the play. Every member is optional, and it may have more of its own.
 * @typedef {object} PlaySystem
 * @property {() => void} start
 * @property {() => Iterator} prepare long work, in pieces; no time passes and no event is heard until it is done
 * @property {(seconds: number) => void} step always a sixtieth of a second
 * @property {(event: {type: string}) => void} event hears every event and every input
 * @property {() => boolean} isBusy whether it needs steps; when no system does, Play rests until the next input
 * @property {() => void} stop
 */

/**
 * One run of a scene, on a copy of it. What it shows is `scene`, `poses` and `state`; `systems` are what changes them.
 * @param {{meshesOf?: Function, systems?: Object<string, Function>, now?: () => number}} options `meshesOf(id)` gives
 *   the `[{geometry, matrix}]` of an object that only the stage can draw, such as a model
 */
export function createPlay(stored, {meshesOf = () => [], systems = PLAY_SYSTEMS, now = Date.now} = {}) {
    const scene = stored.fork();
    const state = createPlayState(scene);
    const woken = createSignal();
    const running = [];
    const isPlaying = () => state.get().status === 'playing';
    const cutOff = () => state.get().problem ?? state.set({problem: CUT_OFF});
    const events = createEventQueue({
        deliver: (event) => state.get().status !== 'ended' && running.forEach((system) => system.event?.(event)),
        onCutOff: cutOff,
    });
    let steps = 0;
    let owed = 0;
    let preparing = [];

    const flushIfReady = () => preparing.length === 0 && events.flush();

    function prepare() {
        const deadline = now() + PREPARING_BUDGET_MS;
        while (preparing.length > 0) {
            if (preparing[0].next().done) {
                preparing.shift();
            } else if (now() > deadline) {
                break;
            }
        }
        flushIfReady();
    }

    function step() {
        steps += 1;
        play.time = steps * STEP_SECONDS;
        play.poses.beginStep();
        running.forEach((system) => {
            if (isPlaying()) {
                system.step?.(STEP_SECONDS);
                events.flush();
            }
        });
    }

    const play = {
        scene,
        state,
        poses: createPoses(scene),
        meshesOf,
        /** The object that each spawned copy was made from. */
        originals: new Map(),
        systems: {},
        /** Seconds played. */
        time: 0,
        /** The real clock, in milliseconds. */
        now,

        /** Tells every system that something happened, once the present event or step is over. */
        emit: events.add,
        /** Runs an action of the table that rules and scripts share. An unknown one, from a newer version, does nothing. */
        act(action) {
            const definition = ACTIONS.get(action.type);
            return definition?.run?.(play, withInitials(definition, action));
        },
        /** What the player does, as plain JSON: `tap`, `hold`, `release`, `flick`, or a system's own type. */
        input(event) {
            events.add(event);
            flushIfReady();
            woken.emit();
        },
        /** Tells the player that rules ran away and were cut short. */
        cutOff,

        start() {
            running.forEach((system) => system.start?.());
            preparing = running.flatMap((system) => system.prepare?.() ?? []);
            events.add({type: 'start'});
            prepare();
            woken.emit();
        },
        /** Runs the whole steps that fit in the time since the last frame. */
        advance(seconds) {
            if (preparing.length > 0) {
                return prepare();
            }
            const deadline = now() + FRAME_BUDGET_MS;
            owed += isPlaying() ? Math.min(seconds, LONGEST_FRAME_SECONDS) / STEP_SECONDS : 0;
            // The allowance keeps four frames at 120 Hz from adding up to just under two steps.
            while (owed > 1 - 1e-6 && isPlaying()) {
                step();
                owed = now() > deadline ? (owed - 1) % 1 : owed - 1;
            }
        },
        /** Calls `show(id, localPose)` for what has moved, between its last two steps. */
        showPoses: (show) => play.poses.showChanges(Math.min(1, Math.max(0, owed)), show),
        needsFrames: () => isPlaying() && (play.poses.hasChanges() || !events.isEmpty() || running.some((system) => system.isBusy?.())),
        /** Hears when a resting play may need frames again. */
        onWake: woken.on,
        setPaused(isPaused) {
            if (state.get().status !== 'ended') {
                state.set({status: isPaused ? 'paused' : 'playing'});
                woken.emit();
            }
        },
        stop: () => running.splice(0).forEach((system) => system.stop?.()),
    };

    Object.entries(systems).forEach(([name, createSystem]) => {
        play.systems[name] = createSystem(play);
        running.push(play.systems[name]);
    });
    return play;
}
