import {startScripts} from './harness.js';

const FROZEN = /built-in objects are frozen/;

/** Ways out that a script might try: `[expression, what it gives or throws]`. */
export const ESCAPES = [
    ...[
        'globalThis',
        'window',
        'global',
        'process',
        'require',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'HermesInternal',
        '__r',
        'constructor',
        '__proto__',
    ].map((name) => [name, /is not defined$/]),
    ['this', /^undefined$/],
    ['(function () { return this; })()', /^undefined$/],
    [`(() => {}).constructor('return process')()`, /is not a function$/],
    [`''.constructor.constructor('return this')()`, /is not a function$/],
    [`self.move.constructor.constructor === Object`, /^true$/],
    ['[({}).__proto__, [].__proto__, on.__proto__, ({}).__defineGetter__]', /^\[(undefined,? ?){4}\]$/],
    ['[self.host, self.handle, self.props, self.proto, on.run, on.scope, [1].items, new Map().kind]', /^\[(undefined,? ?){8}\]$/],
    ['[Object.keys(self), Object.values(on), {...self}, Object.entries(Array.prototype)]', /^\[\[\], \[\], {}, \[\]\]$/],
    [`({kind: 'function', run: () => 1})()`, /is not a function$/],
    [`Array.prototype.push.call({kind: 'array', items: []}, 1)`, /push needs an array/],
    [`self.hide.call({kind: 'thing'})`, /hide needs a scene object/],
    [`Object.create(self).position`, /position needs a scene object/],
    [`Object.assign({}, JSON.parse('{"__proto__": {"leak": 1}}')).leak`, /^undefined$/],
    ['(() => { try { null.x; } catch (error) { return [error.stack, error.constructor === TypeError]; } })()', /^\[undefined, true\]$/],
    [`(() => { try { JSON.parse('{'); } catch (error) { return error.constructor.constructor === Object; } })()`, /^true$/],
    ['(() => { try { (1).toFixed(500); } catch (error) { return error instanceof RangeError; } })()', /^true$/],
    ['Object.prototype.leak = 1', FROZEN],
    ['Math.random = () => 1', FROZEN],
    ['delete JSON.parse', FROZEN],
    ['[].map.leak = 1', FROZEN],
    ['self.move.leak = 1', FROZEN],
    ['Array.prototype = {}', FROZEN],
    ['Object.assign(Object.prototype, {leak: 1})', FROZEN],
    [`scene.find('Box 2').leak = 1`, /no such property/],
    ['secret', /secret is not defined/],
];

/** What the expression gives in one script, and whether another then sees any trace of it. */
export function tryEscape(expression) {
    const game = startScripts([
        `try { console.log(${expression}); } catch (error) { console.log(error.message); }`,
        `var secret = 1; console.log('traces', [{}, [].map, self, self.move].filter((value) => value.leak).length);`,
    ]);
    return game.printed();
}
