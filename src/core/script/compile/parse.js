import {Parser, tokTypes} from 'acorn';
import {formatCount} from '../../numbers.js';
import {SCRIPT_LIMITS} from '../limits.js';
import {Halt, pay} from '../runtime/meter.js';

const {nesting, blockNesting, blockNames} = SCRIPT_LIMITS;
const NODE_COST = 40;
const PIECE_LENGTH = 1000;
const CLOSERS = new Map(Object.entries({'(': ')', '[': ']', '{': '}', '${': '}'}));
const PLAINER = new Map([
    ['Unterminated string constant', 'This string has no closing quote'],
    ['Unterminated template', 'This string has no closing `'],
    ['Unterminated comment', 'This comment has no closing */'],
    ...Array.from('–—−', (dash) => [`Unexpected character '${dash}'`, `${dash} is a dash. Use a plain minus: -`]),
    ['Assigning to rvalue', 'Only a variable or a property can be given a value. To compare, use ==='],
    ...Array.from('‘’“”', (quote) => [`Unexpected character '${quote}'`, `${quote} is a curly quote. Use a straight one: ' or "`]),
]);

export const TOO_NESTED = 'This code is nested too deeply';

export const leftOut = (feature, line, advice) => new Halt(`Scripts can’t use ${feature}${advice ? `. Use ${advice}` : ''}`, {line});

/** The number of the line that each character is on. Acorn's own locations cost a third of its time. */
function numberLines(source) {
    const lines = new Uint32Array(source.length + 1);
    const breaks = /\r\n?|[\n\u2028\u2029]/g;
    for (let line = 1, start = 0; start < lines.length; line++) {
        const end = breaks.test(source) ? breaks.lastIndex : lines.length;
        lines.fill(line, start, end);
        start = end;
    }
    return lines;
}

// Acorn's time grows with the square of a block's names and of its depth, so both are held to limits as it reads.
const ScriptParser = Parser.extend(
    (Base) =>
        class extends Base {
            constructor(source, onToken) {
                super({ecmaVersion: 2022, sourceType: 'module', allowReturnOutsideFunction: true, onToken}, source);
                this.reading = {lines: numberLines(source), depth: 0};
            }

            finishNode(node, type) {
                pay(NODE_COST);
                node.line = this.reading.lines[node.start];
                return Base.prototype.finishNode.call(this, node, type);
            }

            parseStatement(context, isTopLevel, exported) {
                if (++this.reading.depth > nesting || this.scopeStack.length > blockNesting) {
                    throw new Halt(TOO_NESTED, {line: this.reading.lines[this.start]});
                }
                const statement = Base.prototype.parseStatement.call(this, context, isTopLevel, exported);
                this.reading.depth--;
                return statement;
            }

            declareName(name, kind, place) {
                const scope = this.currentScope();
                if (scope.lexical.length + scope.var.length + scope.functions.length >= blockNames) {
                    throw new Halt(`A block can declare at most ${formatCount(blockNames)} names`, {line: this.reading.lines[place]});
                }
                super.declareName(name, kind, place);
            }

            // Acorn would hand a stranger's pattern to the host's RegExp.
            readRegexp() {
                throw leftOut('regular expressions', this.reading.lines[this.start]);
            }
        },
);

/** The last bracket that is never closed, in code that ends too soon. */
function findUnclosed(source) {
    const open = [];
    function onToken(token) {
        if (CLOSERS.has(token.type.label)) {
            open.push(token);
        } else if (token.type.label === CLOSERS.get(open[open.length - 1]?.type.label)) {
            open.pop();
        }
    }
    try {
        new ScriptParser(source, onToken).parse();
    } catch {
        // It ends as it did the first time.
    }
    return open.pop();
}

function explain(error, source, lines) {
    const message = error.message.replace(/ \(\d+:\d+\)$/, '');
    const [found] = /^(\w{1,30}|\S?)/.exec(source.slice(error.pos));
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
    const unclosed = findUnclosed(source);
    return unclosed
        ? new Halt(`This "${unclosed.type.label}" is never closed`, {line: lines[unclosed.start]})
        : new Halt('The script ends too soon', {line: source.trimEnd().split('\n').length});
}

/** Acorn's tree of a script, which is always in strict mode. Each node has its `line`. It pauses between outermost statements. */
export function* parse(source) {
    const parser = new ScriptParser(source);
    const program = Object.assign(parser.startNode(), {body: []});
    try {
        parser.nextToken();
        for (let paused = 0; parser.type !== tokTypes.eof;) {
            program.body.push(parser.parseStatement(null, true, {}));
            if (parser.start > paused + PIECE_LENGTH) {
                yield (paused = parser.start);
            }
        }
        return parser.finishNode(program, 'Program');
    } catch (error) {
        throw error.loc ? explain(error, source, parser.reading.lines) : error;
    }
}

export const lineOf = (node) => node.line;
