import {startScripts, tickingClock} from './harness.js';

const OVERRUN = /(Took more than 50 ms|Used more than 32 MB) in one frame/;
const THIRD_OVERRUN = /(Took more than 50 ms|Used more than 32 MB) in one frame, 3 times/;
const TOO_DEEP = /nested more than 200 deep/;
const LONG_STRING = /A string can have at most 100,000 characters/;
const LONG_ARRAY = /can hold at most 100,000 items/;
const HOLDS = /Holds more than 8 MB/;

const LONG = `const text = 'a'.repeat(99999), sought = 'a'.repeat(50000) + 'b';`;
const NESTED = 'let tree = []; for (let i = 0; i < 60; i++) tree = [tree, tree];';
const either = (...patterns) => new RegExp(patterns.map(({source}) => source).join('|'));
const names = (after) => Array.from({length: 9000}, (_item, index) => `n${index}${after}`).join('');
const everyFrame = (code, before = '') => `${before} on('frame', () => { ${code} });`;

/** Scripts that must be stopped: `[source, what its lastError says]`, by name. */
export const RUNAWAYS = {
    'an endless loop': [everyFrame('while (true) {}'), THIRD_OVERRUN],
    'an endless loop at the top': ['for (;;);', OVERRUN],
    'an endless loop at the start': [`on('start', () => { do {} while (1); });`, OVERRUN],
    'a loop inside try': [everyFrame('for (;;) try { while (true) {} } catch { continue; } finally { continue; }'), THIRD_OVERRUN],
    'a loop of throws': [everyFrame('for (;;) try { null.x; } catch {}'), THIRD_OVERRUN],
    'a loop around JSON.stringify': [everyFrame('for (;;) JSON.stringify(list);', 'const list = Array(5000).fill({a: 1});'), THIRD_OVERRUN],
    'a loop around JSON.parse': [everyFrame('for (;;) JSON.parse(text);', `const text = '[' + '{},'.repeat(30000) + '1]';`), THIRD_OVERRUN],
    'a loop in a getter': [everyFrame('self.position = {get x() { for (;;); }};'), THIRD_OVERRUN],
    'a loop in a comparison': [everyFrame('[2, 1].sort(() => { for (;;); });'), THIRD_OVERRUN],
    'a loop of sorts': [everyFrame('for (;;) list.sort();', 'const list = Array(50000).fill(1.5);'), THIRD_OVERRUN],
    'a loop of shifts': [everyFrame('for (;;) list.unshift(list.shift());', 'const list = Array(99999).fill(1);'), THIRD_OVERRUN],
    'a loop of long numbers': [everyFrame('for (;;) digits * parseInt(digits);', `const digits = '0.' + '7'.repeat(99990);`), THIRD_OVERRUN],
    'a loop of long comparisons': [everyFrame('for (;;) list.includes(b);', `${LONG} const b = text + 'b', list = Array(30).fill(text + 'c');`), THIRD_OVERRUN],
    'a Set that is refilled as it is read': [everyFrame('const set = new Set([0]); set.forEach((n) => { set.delete(n); set.add(n + 1); });'), THIRD_OVERRUN],
    'endless recursion': ['function down() { try { down(); } catch { down(); } } down();', TOO_DEEP],
    'recursion through built-ins': ['const object = {toString: () => [object].map(String).join()}; `${object}`;', TOO_DEEP],
    'recursion through deep code': [`const down = () => ${'['.repeat(90)}down()${']'.repeat(90)}; down();`, TOO_DEEP],
    'recursion that branches': [everyFrame('const fork = (n) => n && fork(n - 1) + fork(n - 1); fork(100);'), THIRD_OVERRUN],
    'a chain of bound functions': ['let fn = () => 1; for (let i = 0; i < 5000; i++) fn = fn.bind(null); fn();', TOO_DEEP],
    'a chain of prototypes': ['let object = {}; for (;;) object = Object.create(object);', /can inherit through at most 32/],
    'a doubling string': [`let text = 'ab'; for (;;) try { text += text; } catch {}`, LONG_STRING],
    'a repeated string': [`'ab'.repeat(1e9);`, LONG_STRING],
    'a padded string': [`''.padEnd(1e9);`, LONG_STRING],
    'a replacement that multiplies': [`${LONG} text.slice(0, 9000).replaceAll('a', "$'$'$'");`, either(OVERRUN, LONG_STRING)],
    'a search in a long string': [everyFrame('text.indexOf(sought);', LONG), THIRD_OVERRUN],
    'a backward search in a long string': [everyFrame('text.lastIndexOf(sought);', LONG), THIRD_OVERRUN],
    'a split of a long string': [everyFrame('text.split(sought);', LONG), THIRD_OVERRUN],
    'a vast array': ['new Array(4e9);', LONG_ARRAY],
    'a vast length': ['[].length = 1e9;', LONG_ARRAY],
    'a far index': ['[][4e9] = 1;', LONG_ARRAY],
    'a vast Array.from': ['Array.from({length: 1e12});', LONG_ARRAY],
    'a doubling array': ['let list = [1]; for (;;) list = [...list, ...list];', either(LONG_ARRAY, OVERRUN)],
    'an array inside itself, as text': ['const list = []; list.push(list); list + "";', TOO_DEEP],
    'an array inside itself, flattened': ['const list = []; list.push(list); list.flat(Infinity);', TOO_DEEP],
    'an array inside itself, as JSON': ['const list = []; list.push(list); JSON.stringify(list);', /contains itself/],
    'nested arrays as a number': [`${NESTED} tree * 1;`, either(OVERRUN, LONG_STRING)],
    'nested arrays as a key': [`${NESTED} ({})[tree];`, either(OVERRUN, LONG_STRING)],
    'nested arrays, flattened': [`${NESTED} tree.flat(99);`, OVERRUN],
    'nested arrays in a message': [`${NESTED} scene.send('tree', tree);`, either(OVERRUN, LONG_STRING)],
    'nested arrays, thrown': [`${NESTED} console.log(tree); throw tree;`, /Threw \[\[\[/],
    'deep JSON': [`JSON.parse('['.repeat(50000) + ']'.repeat(50000));`, either(TOO_DEEP, /not valid JSON/)],
    'deep code': ['('.repeat(30000) + ')'.repeat(30000), /nested too deeply/],
    'deep blocks': ['{'.repeat(3000) + 'a;'.repeat(29000) + '}'.repeat(3000), /nested too deeply/],
    'a chain of labels': [`${names(':')};`, /nested too deeply/],
    'thousands of variables': [`let ${names(',')}last;`, /at most 1,000 names/],
    'a long sum': [`1${'+1'.repeat(500)}`, /nested too deeply/],
    'an array that grows each frame': [everyFrame('kept.push(Array(20000).fill(0));', 'const kept = [];'), HOLDS],
    'text that closures keep': [everyFrame('const last = kept, big = text + scene.step; kept = () => [last, big];', `${LONG} let kept;`), HOLDS],
    'emptied arrays': [everyFrame('const list = Array(20000); list.length = 0; kept.add(list);', 'const kept = new Set();'), HOLDS],
    'cancelled timers': [everyFrame('const big = Array(20000), cancel = after(1, () => big); cancel(); kept.push(cancel);', 'const kept = [];'), HOLDS],
    'a Map that grows each frame': [everyFrame('for (let i = 0; i < 2000; i++) kept.set(kept.size, {i});', 'const kept = new Map();'), HOLDS],
    'a flood of log lines': [everyFrame('for (let i = 0; ; i++) console.log(i);'), THIRD_OVERRUN],
    'a flood of spawns': [everyFrame('if (!self.isCopy) for (;;) self.spawn({y: 50});'), either(/a scene holds 300 objects/, THIRD_OVERRUN)],
    'copies that copy themselves': ['self.spawn({y: 50}); self.spawn({y: 50});', /a scene holds 300 objects/],
    'a copy that takes over before the third overrun': [everyFrame('self.spawn(); after(0, () => self.remove()); for (;;);'), THIRD_OVERRUN],
    'a flood of moves': [everyFrame('for (;;) self.turn(0, 1, 0);'), THIRD_OVERRUN],
    'a flood of timers': ['const more = () => { every(0, more); }; more();', either(/at most 1,000 listeners and timers/, OVERRUN)],
    'a flood of messages': [`on('message', () => { self.send('a'); self.send('b'); }); self.send('go');`, /can send at most 100 times/],
    'a flood of counter changes': [`for (let i = 0; ; i++) scene.setCounter('Score', i % 2);`, either(/at most 300 times/, OVERRUN)],
};

const FRAMES = 150;

/** Plays a script beside a well-behaved one, until it is stopped. `aroundFrame` is given each frame to run. */
export function playRunaway(source, {now = tickingClock(0.25), aroundFrame = (frame) => frame()} = {}) {
    const game = aroundFrame(() => startScripts([source, `on('tap', () => scene.say('Still here'));`], {now}));
    for (let frame = 0; frame < FRAMES && game.errors().length === 0; frame++) {
        aroundFrame(() => game.run(1 / 60));
    }
    game.tap(2);
    game.run(0.1);
    return {errors: game.errors(), said: game.play.state.get().message};
}
