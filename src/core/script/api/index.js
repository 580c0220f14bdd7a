import {RULE_RANGES} from '../../play/schema.js';
import {defineMethods, expectFunction} from '../builtins/define.js';
import {compileScript} from '../compile/index.js';
import {createFunction, createObject} from '../runtime/values.js';
import {readChoice, readNumber} from './arguments.js';
import {createSceneObject} from './sceneObject.js';

const EVENTS = ['start', 'frame', 'tap', 'hit', 'enter', 'fall', 'thrown', 'lost', 'counter', 'step', 'message'];
const SECONDS = {min: 0, max: RULE_RANGES.seconds.max};

/** A function that registers a callback, and returns one that cancels it. */
const registering = (name, register) =>
    createFunction(name, (_self, [first, callback]) => {
        const cancel = register(first, expectFunction(callback, name));
        const run = () => {
            cancel();
        };
        return createFunction('cancel', run, [callback]);
    });

const timer = (name, repeats) => (host) =>
    registering(name, (seconds, callback) => host.agenda.setTimer(readNumber(seconds, name, SECONDS), repeats, callback));

const printing = (host, level) => (_self, args) => {
    host.print(level, args);
};

/** All that a script has of the scene, each made from the script's host (play/host.js). */
const GLOBALS = {
    self: (host) => host.thingFor(host.handle),
    scene: createSceneObject,
    on: (host) => registering('on', (type, callback) => host.agenda.listen(readChoice(type, 'on', EVENTS), callback)),
    after: timer('after', false),
    every: timer('every', true),
    console: (host) =>
        defineMethods(createObject(), {
            log: printing(host, 'log'),
            info: printing(host, 'log'),
            warn: printing(host, 'warning'),
            error: printing(host, 'error'),
        }),
};

export const API_NAMES = Object.keys(GLOBALS);

/** The values of API_NAMES, in order. */
export const createApi = (host) => API_NAMES.map((name) => GLOBALS[name](host));

export const readClock = () => performance.now();

/** `{program}`, or the `{problem}` that keeps a script from running. */
export const checkScript = (source) => compileScript(source, API_NAMES, readClock);
