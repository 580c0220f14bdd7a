import {runInNewContext} from 'node:vm';
import {interpret} from '../../../../test/scripts/harness.js';
import {randomProgram} from '../../../../test/scripts/randomPrograms.js';

function onNode(source) {
    const printed = [];
    runInNewContext(`'use strict';\n${source}`, {print: (value) => printed.push(String(value))});
    return printed;
}

const PROGRAMS = {
    hoisting: `print(early(), late); var late = 1; function early() { return late; } { var inner = 2; } print(inner);
        for (let i = 0; i < 2; i++) { try { print(soon); } catch (e) { print(e.name); } let soon = i; }
        try { const c = 1; c++; } catch (e) { print(e.name); } try { nowhere = 1; } catch (e) { print(e.name); } print(typeof nowhere);`,
    closures: `const make = () => { let n = 0; return {up: () => ++n, get n() { return n; }, set n(v) { n = v * 2; }}; };
        const a = make(), b = make(); a.up(); a.up(); b.n = 4; print([a.n, b.n]);
        const fact = function go(n) { return n < 2 ? 1 : n * go(n - 1); }; print([fact(10), fact.name, make.name]);
        const wide = (c, d, e, f, g, h, i, j, k = c + j) => { let l = 1; return () => k + l; }; print(wide(1, 2, 3, 4, 5, 6, 7, 8)());`,
    this: `const o = {n: 1, f() { return [1].map(() => this.n); }, g(a, b) { return this.n + a + b; }};
        print([o.f(), o.g.call({n: 2}, 1, 1), o.g.apply({n: 3}, [1, 1]), o.g.bind({n: 4}, 1)(1), o.f?.(), o.h?.(), o?.['f']()]);
        function Point(x) { this.x = x; } Point.prototype.twice = function () { return this.x * 2; }; print([new Point(2).twice(), new Point() instanceof Point]);`,
    classes: `class A { static count = 0; static make() { return new this(1); } #secret = 5; list = [this.#secret];
            constructor(x) { this.x = x; A.count++; } #twice() { return this.#secret++ * 2; } peek() { return this.#twice(); } toString() { return 'A' + this.x; } }
        class B extends A { #secret = 9; y = this.x + 1; constructor(x) { super(x * 10); } peek() { return [super.peek(), super.peek(), this.#secret]; } }
        class C extends B {} const c = C.make(); print([c.peek(), c, A.count, c instanceof A, c.constructor.name]); print(JSON.stringify(c));
        class Oops extends Error { constructor(m) { super(m); this.name = 'Oops'; } } try { throw new Oops('no'); } catch (e) { print([e, e instanceof Error]); }
        class Stack extends Array { top() { return this.at(-1); } } const s = new Stack(); s.push(1, 2); print([s.top(), s.length]);
        try { A(); } catch (e) { print(e.name); }`,
    patterns: `const {a, b: [c, , d = 4, ...e], ['f' + 1]: f, ...g} = {a: 1, b: [2, 3, undefined, 5, 6], f1: 7, h: 8, 2: 9}; print(JSON.stringify([a, c, d, e, f, g]));
        const o = {}; [o.x, o['y']] = 'h😀'; print(o.x + o.y); for (const [k, v] of new Map([[1, 2]])) print(k + v);`,
    jumps: `outer: for (const i of [1, 2, 3]) { for (const j of [1, 2, 3]) { if (j === 2) continue outer; if (i === 3) break outer; print([i, j]); } }
        block: { print(1); break block; } for (let i = 0; i < 3; i++) { switch (i) { case 0: continue; case 1: break; } print(i); }
        print((() => { try { return 1; } finally { return null; } })()); print((() => { for (;;) try { throw 1; } finally { break; } })());`,
    collections: `const m = new Map([['a', 1]]).set(NaN, 2); m.delete('a'); m.forEach((v, k) => print([k, v])); print([m.size, m.has(NaN), ...m.values()]);
        const s = new Set('hello'); print([...s].join('')); s.clear(); print(s.size); const list = [1]; list[3] = 4; list['1'] = 2; print(list); list.length = 1; print(list);
        print([10, 9, undefined, 1].sort()); print([3, 1].toSorted().toReversed()); print([[1], [2]].reduceRight((x, y) => x.concat(y))); print(Array(3).fill(0));
        try { Object.freeze([1]).push(2); } catch (e) { print(e.name); } const o = {a: {b: 1}}; delete o?.a.b; delete o.z?.y; print(JSON.stringify(o));`,
    text: `print('a-b'.replace('-', "[$&$$$\`$'$1]")); print('abc'.split('', 2)); print((255).toString(16) + (1.005).toPrecision(2)); print(String.fromCodePoint(128512));
        print(JSON.stringify({a: [], b: {toJSON: () => 1}, c() {}, d: [() => 1]}, null, '\\t')); print(JSON.stringify({a: 1, b: 2}, ['b']));
        print(JSON.parse('{"a": [1, 2]}', (k, v) => (typeof v === 'number' ? v * 2 : v)).a); print({valueOf: () => 2} * 3 + 2 ** 3); print(Math.hypot(3, 4));
        print([Math.hypot(6, 6, 7), (1234.5).toExponential(2), 'planet'.substr(1, 3), 'planet'.substr(-2), 'planet'.substr(2, -1)]);
        print([(-1234567.8917).toLocaleString('en'), [1, 2, 3].toSpliced(1, 1, 5)]); print(['b', 'A', 'a', 'C'].sort((x, y) => x.localeCompare(y)));`,
};

test.each(Object.keys(PROGRAMS))('%s works as in Node', (name) => {
    expect(interpret(PROGRAMS[name])).toEqual(onNode(PROGRAMS[name]));
});

test('seeded random programs give the results that Node gives', () => {
    for (let seed = 0; seed < Number(process.env.SCRIPT_PROGRAMS ?? 200); seed++) {
        const source = randomProgram(seed);
        expect({seed, printed: interpret(source)}).toEqual({seed, printed: onNode(source)});
    }
});

test.each([
    ['let a = ;', 'Line 2: Unexpected ";"'],
    ['print("a);', 'Line 2: This string has no closing quote'],
    ['if (1) {\nprint(`${1}`);\n', 'Line 2: This "{" is never closed'],
    ['1 +\n\n', 'Line 2: The script ends too soon'],
    ['let a; let a;', "Line 2: Identifier 'a' has already been declared"],
    ['"a".split(/(a+)+$/);', 'Line 2: Scripts can’t use regular expressions'],
    ['new RegExp("a");', 'Line 2: Scripts can’t use regular expressions'],
    ['async () => {};', 'Line 2: Scripts can’t use async and await. Use after() or every()'],
    ['function f() { await f(); }', 'Line 2: Scripts can’t use async and await'],
    ['function* f() {}', 'Line 2: Scripts can’t use generators'],
    ['if (5 % 2 = 0) {}', 'Line 2: Only a variable or a property can be given a value. To compare, use ==='],
    ['print(“a”);', `Line 2: “ is a curly quote. Use a straight one: ' or "`],
    ['class A extends Map {\nconstructor() {} }', 'Line 3: This class extends another, so its constructor must call super()'],
    ['alert(1);', 'Line 2: Scripts can’t use alert. Use scene.say(text)'],
    ['10n;', 'Line 2: Scripts can’t use BigInt'],
    ['import("fs");', 'Line 2: Scripts can’t use import and export'],
    ['eval("1");', 'Line 2: Scripts can’t use eval'],
    ['setTimeout(print, 1);', 'Line 2: Scripts can’t use setTimeout. Use after(seconds, callback)'],
])('%j is refused before any of it runs', (source, words) => {
    expect(interpret(`print('ran');\n${source}`)).toEqual([words]);
});

test.each([
    ['const o = {};\nprint(1,\no.a.b);', 'Line 3: Can’t read "b" of undefined'],
    ['const f = () => {\n  missing();\n};\nf();', 'Line 2: missing is not defined'],
    ['const o = {};\n[1]\n  .map((x) => x)\n  .shuffle();', 'Line 4: [1] .map((x) => x) .shuffle is not a function'],
    ['\nmath.random();', 'Line 2: math is not defined. Did you mean Math?'],
    ['try {\n  throw new Error("Mine");\n} finally {\n  1;\n}', 'Line 2: Mine'],
    ['\r\nthrow "a\\0\\ud800";', 'Line 2: Threw a  '],
])('%j fails with its line', (source, words) => {
    expect(interpret(source)).toEqual([words]);
});

test('a script may return early', () => {
    expect(interpret('print(1); if (true) return; print(2);')).toEqual(['1']);
});

test('the size limit counts bytes', () => {
    expect(interpret(`//${'a'.repeat(65534)}`)).toEqual([]);
    expect(interpret(`//${'é'.repeat(32768)}`)).toEqual(['A script can be at most 64 KB']);
});
