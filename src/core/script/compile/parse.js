import {Parser} from 'acorn';
import {Halt, pay} from '../runtime/meter.js';

const TOKEN_COST = 40;
const CLOSERS = new Map(Object.entries({'(': ')', '[': ']', '{': '}', '${': '}'}));
const PLAINER = new Map([
    ['Unterminated string constant', 'This string has no closing quote'],
    ['Assigning to rvalue', 'Only a variable or a property can be given a value. To compare, use ==='],
    ...Array.from('‘’“”', (quote) => [`Unexpected character '${quote}'`, `${quote} is a curly quote. Use a straight one: ' or "`]),
]);

export const TOO_NESTED = 'This code is nested too deeply';

export const leftOut = (feature, line, advice) => new Halt(`Scripts can’t use ${feature}${advice ? `. Use ${advice}` : ''}`, {line});

// Acorn would hand a stranger's pattern to the host's RegExp.
const ScriptParser = Parser.extend(
    (Base) =>
        class extends Base {
            readRegexp() {
                throw leftOut('regular expressions', this.curLine);
            }
        },
);

function explain(error, source, open) {
    const message = error.message.replace(/ \(\d+:\d+\)$/, '');
    const [found] = /^(\w{1,30}|\S?)/.exec(source.slice(error.pos));
    const unclosed = open[open.length - 1];
    const {line} = error.loc;
    if (message.includes('stack space')) {
        return new Halt(TOO_NESTED, {line});
    }
    if (found === 'await' || found === 'yield') {
        return leftOut(found === 'await' ? 'async and await' : 'generators', line);
    }
    if (message !== 'Unexpected token') {
        return new Halt(PLAINER.get(message) ?? message, {line});
    }
    if (found) {
        return new Halt(`Unexpected "${found}"`, {line});
    }
    return unclosed
        ? new Halt(`This "${unclosed.type.label}" is never closed`, {line: unclosed.loc.start.line})
        : new Halt('The script ends too soon', {line: source.trimEnd().split('\n').length});
}

/** Acorn's tree of a script, which is always in strict mode. */
export function parse(source) {
    const open = [];
    function onToken(token) {
        pay(TOKEN_COST);
        if (CLOSERS.has(token.type.label)) {
            open.push(token);
        } else if (token.type.label === CLOSERS.get(open[open.length - 1]?.type.label)) {
            open.pop();
        }
    }
    try {
        return ScriptParser.parse(source, {ecmaVersion: 2022, sourceType: 'module', locations: true, onToken});
    } catch (error) {
        throw error.loc ? explain(error, source, open) : error;
    }
}

export const lineOf = (node) => node.loc.start.line;
