import {setFlagsFromString} from 'node:v8';
import {runInNewContext} from 'node:vm';
import {ESCAPES, tryEscape} from '../../../../test/scripts/escapes.js';
import {startScripts, tickingClock} from '../../../../test/scripts/harness.js';
import {RUNAWAYS, playRunaway} from '../../../../test/scripts/runaways.js';
import {BUILT_INS} from '../builtins/index.js';
import {compileScript} from '../compile/index.js';
import {invoke} from '../runtime/calls.js';
import {Thrown} from '../runtime/errors.js';
import {Halt, metered} from '../runtime/meter.js';
import {PROTOTYPES, createArray, createFunction, isObject, objectOf} from '../runtime/values.js';

test.each(Object.keys(RUNAWAYS))('%s is stopped with a message, and the scene lives', (name) => {
    const [source, expected] = RUNAWAYS[name];
    expect(playRunaway(source)).toEqual({errors: [expect.stringMatching(expected)], said: 'Still here'});
});

test.each(ESCAPES)('%s reaches nothing outside', (expression, expected) => {
    expect(tryEscape(expression)).toEqual([expect.stringMatching(expected), 'traces 0']);
});

function reachableFrom(roots) {
    const found = new Set(roots);
    found.forEach((value) => {
        if (isObject(value)) {
            [value.proto, value.prototype, value.get, value.set, ...(value.items ?? []), ...(value.props?.values() ?? [])].forEach((next) => found.add(next));
        }
    });
    return [...found];
}

const shared = reachableFrom([...BUILT_INS.values(), ...Object.values(PROTOTYPES)]).filter(isObject);

test('all that scripts share is frozen', () => {
    expect(shared.length).toBeGreaterThan(150);
    expect(shared.filter(({frozen}) => !frozen)).toEqual([]);
});

test('no built-in gives or throws anything of the host’s, whatever it is called with', () => {
    const makers = [
        ...[undefined, -1, 1e10, 'ab'].map((value) => () => value),
        () => createArray([1, createArray(['a', 2])]),
        () => objectOf({length: 2}),
        () => createFunction('', (_self, args) => args[0]),
        () => invoke(BUILT_INS.get('Map'), undefined, []),
    ];
    const isHosts = (value) => ['function', 'symbol'].includes(typeof value) || (isObject(value) && !value.kind);
    const holdsHosts = (value) => isHosts(value) || Boolean(value?.items?.some(isHosts));
    const leaks = (fn, [self, ...args]) => {
        try {
            return holdsHosts(metered(tickingClock(), 50, () => invoke(fn, self, args)));
        } catch (error) {
            return !(error instanceof Thrown || error instanceof Halt);
        }
    };
    const triples = makers.flatMap((a) => makers.flatMap((b) => makers.map((c) => () => [a(), b(), c()])));
    const leaking = shared.filter((fn) => fn.kind === 'function' && triples.some((make) => leaks(fn, make())));
    expect(leaking.map(({name}) => name)).toEqual([]);
});

test('an overrun interrupts one frame, and only the third stops the script', () => {
    const game = startScripts([`on('tap', () => {\n  scene.addToCounter('Score', 1);\n  while (true) {}\n});`]);
    game.tap(1);
    game.tap(1);
    expect(game.errors()).toEqual([]);
    expect(game.printed()[1]).toBe('Line 3: Took more than 50 ms in one frame, and was interrupted (2 of 3)');
    game.tap(1);
    game.tap(1);
    expect(game.errors()).toEqual(['Line 3: Took more than 50 ms in one frame, 3 times']);
    expect(game.score()).toBe(3);
});

test('however many scripts are slow, a frame runs only one past its budget, and each gets its turn', () => {
    const now = tickingClock(1);
    const game = startScripts(Array(30).fill(`on('frame', () => { for (;;); });`), {now});
    const frames = Array.from({length: 120}, () => {
        const began = now();
        game.run(1 / 60);
        return now() - began;
    });
    expect(Math.max(...frames)).toBeLessThan(25 + 50 + 5);
    expect(game.errors()).toHaveLength(30);
});

test.each(['return', 'throw 0'])('long code is interrupted on its way out of a recursion, by %s', (exit) => {
    const source = `let n = 0; function down(depth) { try { depth ? down(depth - 1) : runOutOfTime(); } catch {} ${'n++;'.repeat(700)} ${exit}; }
        try { down(3); } catch {}`;
    let time = 0;
    const now = () => time;
    const {program} = compileScript(source, ['runOutOfTime'], now);
    expect(() => metered(now, 50, () => program.run([createFunction('', () => (time = 51))]))).toThrow(Halt);
});

test('long scripts are read over several frames, and no time passes and no tap is lost before they start', () => {
    const source = `on('tap', () => scene.addToCounter('Score', 1)); ${'1 + 1;\n'.repeat(5000)}`;
    const game = startScripts([source, source], {playOptions: {now: tickingClock(5)}});
    game.tap(2);
    expect([game.play.time, game.score(), game.play.needsFrames()]).toEqual([0, 0, true]);
    game.run(0.2);
    expect([game.errors(), game.score()]).toEqual([[], 1]);
});

test('an error’s message is paid for', () => {
    const game = startScripts([`const kept = []; for (let i = 0; i < 400; i++) try { ${'a'.repeat(60000)}; } catch (error) { kept.push(error); }`], {
        now: () => 0,
    });
    expect(game.errors()).toEqual(['Line 1: Used more than 32 MB in one frame']);
});

test('a message to all is paid for', () => {
    const game = startScripts([`for (let i = 0; i < 99; i++) scene.send('a');`], {now: tickingClock(5)});
    expect(game.errors()).toEqual(['Line 1: Took more than 50 ms in one frame']);
});

test('a removed object’s script can’t listen again', () => {
    const game = startScripts([`after(0, () => { self.remove(); on('frame', () => console.log('alive')); });`]);
    game.run(0.1);
    expect(game.printed()).toEqual([]);
});

test('scripts that flood counters take turns, and each is warned once of the events that it misses', () => {
    const flood = `on('counter', () => {}); on('frame', () => { for (let i = 0; i < 200; i++) scene.addToCounter('Score', 1); });`;
    const game = startScripts(Array(6).fill(flood), {now: () => 0});
    game.run(1 / 60);
    expect(game.score()).toBe(400);
    game.run(5 / 60);
    expect(game.play.systems.scripts.log.lines().map(({count}) => count)).toEqual(Array(6).fill(1));
});

test('a script can’t set runaway rules off hundreds of times in a frame', () => {
    const actions = [0, 1, 0, 1].map((value) => ({type: 'setCounter', counterId: 'score', value}));
    const rules = [{when: {type: 'counter', counterId: 'score', value: 1}, actions}];
    const game = startScripts([`on('tap', () => { for (let i = 0; i < 300; i++) scene.setCounter('Score', i % 2); });`], {now: () => 0, rules});
    let changes = 0;
    game.play.state.subscribe(() => changes++);
    game.tap(1);
    expect(changes).toBeLessThan(10000);
    expect(game.play.state.get().problem).toContain('keep setting each other off');
});

test('garbage doesn’t count as held memory', () => {
    const game = startScripts([`let last; on('frame', () => { last = 'a'.repeat(90000); });`]);
    game.run(5);
    expect(game.errors()).toEqual([]);
});

test('scripts that hold too much together are stopped until the rest fit', () => {
    const game = startScripts(Array(9).fill(`const kept = Array(35).fill('a'.repeat(99999)); on('tap', () => kept);`));
    game.run(0.2);
    expect(game.errors()).toEqual(Array(2).fill(expect.stringContaining('more than 48 MB together')));
});

test('100 rounds of Play and Stop leave nothing alive', async () => {
    setFlagsFromString('--expose-gc');
    const rounds = Array.from({length: 100}, () => {
        const {play, stored, run} = startScripts([`const kept = []; every(0, () => kept.push(self.isCopy || self.spawn())); console.log(self);`, 'null.x']);
        run(0.05);
        play.stop();
        // The editor keeps these two after Stop.
        return {stored, lines: play.systems.scripts.log.lines(), play: new WeakRef(play)};
    });
    await new Promise((resolve) => setTimeout(resolve));
    runInNewContext('gc')();
    // The engine's own caches may hold on to the closures that ran last.
    expect(rounds.filter(({play}) => play.deref()).length).toBeLessThan(5);
});
