import {createRandom} from '../support/random.js';

const ATOMS = `0 1 2 3 7 -1 2.5 -0.5 100 NaN '' 'a' 'ab' 'a,b,a' '2' '10' '$&' true false null undefined [] [3,1,2] ({}) ({a:1,b:[2]})`.split(' ');
const OPERATORS = '+ + - * / % < <= > >= == != === !== & | ^ << >> >>> && || ??'.split(' ');
const ASSIGNMENTS = '= = += -= *= ||= &&= ??='.split(' ');

// In a form, E is an expression, A an array, T a string, N a small number, V a variable, S a statement, O an operator, Q an assignment,
// and X a new name. The forms that follow X may use it.
const EXPRESSIONS = `(E O E);(E O E);(E O E);(E O E);(E ? E : E);(!E);(- E);(+ E);(~E);(typeof E);(V Q E);(V++);(--V);(E, E);A;A;T;T
({a: E, b: E});({...E, [T]: E});(E)?.a;(E)?.b?.[N];(E)?.length;A[N];T[N];A.at(N);A.includes(E);A.indexOf(E, N);A.lastIndexOf(E)
A.find((X) => E);A.findIndex((X) => E);A.findLast((X) => E);A.some((X) => E);A.every((X) => E);A.reduce((X, item) => E + item, E);A.pop();A.shift()
A.push(E, E);A.unshift(E);T.indexOf(T, N);T.lastIndexOf(T);T.includes(T);T.startsWith(T, N);T.endsWith(T);T.charCodeAt(N);T.at(N)
Math.max(E, E);Math.min(...A);Math.round(E);Math.abs(E);Number(E);parseInt(E);parseFloat(T);isNaN(E);Number.isInteger(E);Boolean(E)
((X = 5) => E)(E);(function (...X) { S return E })(E, E);(({a: X = 4}) => E)(E);(([X]) => E)(E);Array.isArray(E);(E instanceof Array)
new Map([[E, E], [E, E]]).get(E);new Set(A).size;JSON.parse(JSON.stringify([E]));('a' in E);Object.fromEntries([[T, E]]);Object.assign({}, E, E)`;

const ARRAYS = `[E, E, E];[E, ...A];[N, N, N, N];A.map((X) => E);A.filter((X) => E);A.slice(N, N);A.concat(E, E);A.reverse();A.flat();A.flatMap((X) => E)
A.splice(N, N, E);A.fill(E, N);A.map(String).sort();[N, N, N, N].sort((a, b) => b - a);T.split(T);[...T];Object.keys(E);Object.entries(E)
[...new Set(A)];Array.from({length: 3}, (_, X) => E);[...A.entries()]`;

const TEXTS = `String(E);\`<\${E}|\${E}>\`;'a,b,a';'a';' Ab ';A.join(T);T.slice(N, N);T.substring(N, N);T.toUpperCase();T.trim();T.padStart(N, T);T.repeat(N)
T.replace(T, T);T.replaceAll(T, (X) => E);T.concat(E);T.charAt(N);Number(E).toFixed(2);JSON.stringify([E], null, N)`;

const STATEMENTS = [
    'show(E);',
    'show(E);',
    'V Q E;',
    '[V, V] = [E, E];',
    '{ const value = E; { let X = value; S S } }',
    '{ const box = {a: E}; box.a Q E; box.b ??= E; box.a++; delete box[T]; show(box); }',
    'if (E) { S } else { S }',
    'for (let i = 0; i < 3; i++) { let X = i; if (E) continue; S if (E) break; later.push(() => i); }',
    'for (const item of A) { let X = item; S }',
    'for (const key in E) { let X = key; S }',
    '{ let n = 0; while (n++ < 2) { S } }',
    '{ let n = 0; do { S } while (n++ < 1 && E); }',
    'switch (E) { case E: S case 1: S break; default: S case true: S }',
    'try { S if (E) throw E; } catch (error) { show(error); } finally { S }',
    'show((() => { for (const item of A) { try { if (E) return item; } finally { S } } })());',
    '{ class Base { f = E; get g() { return [this.f, E]; } } class Kid extends Base { get g() { return [super.g, E]; } } show(new Kid().g); }',
];

const PRELUDE = `const later = [];
const exact = (key, value) => (typeof value === 'number' ? (Object.is(value, -0) ? '-0' : String(value)) : value === undefined ? '(undefined)' : value);
const show = (value) => print(value instanceof Error ? value.name : JSON.stringify([typeof value, value], exact));
let p = 1, q = 'x', r = [1, 2];`;

const formsIn = (text) => text.split(/[;\n]/);
const FORMS = {E: formsIn(EXPRESSIONS), A: formsIn(ARRAYS), T: formsIn(TEXTS), S: STATEMENTS};

/** A program that always ends, and tells `print` what it works out. */
export function randomProgram(seed) {
    const random = createRandom(seed);
    let made = 0;

    function write(kind, depth, outer) {
        const variables = [...outer];
        const leaves = {E: [...ATOMS, ...outer, ...outer], A: ['[1, 2, 3]', '[]', `['b', 2, [1]]`], T: [`'a'`, `''`, `'a,b,a'`, `','`], S: ['show(p);']};
        const simple = {
            N: () => random.int(-2, 4),
            V: () => random.pick(variables),
            O: () => random.pick(OPERATORS),
            Q: () => random.pick(ASSIGNMENTS),
            X: () => variables[variables.push(`v${made++}`) - 1],
        };
        if (depth === 0 || random.chance(0.15)) {
            return random.pick(leaves[kind]);
        }
        return random.pick(FORMS[kind]).replace(/\b[EATSNVOQX]\b/g, (part) => simple[part]?.() ?? write(part, depth - 1, variables));
    }

    const statements = Array.from({length: 10}, () => `try { ${write('S', 4, ['p', 'q', 'r'])} } catch (error) { show(error); }`);
    return [PRELUDE, ...statements, 'show([p, q, r, later.map((get) => get())]);'].join('\n');
}
