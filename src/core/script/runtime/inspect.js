import {SCRIPT_LIMITS} from '../limits.js';
import {Thrown} from './errors.js';
import {Halt, TOO_DEEP, meter} from './meter.js';
import {holderOf} from './properties.js';
import {shorten} from './text.js';
import {isKind, isObject} from './values.js';

const {logLineLength} = SCRIPT_LIMITS;
const DEEPEST = 3;
const PROBLEM_LENGTH = 200;

function storedText(object, key) {
    const value = holderOf(object, key)?.props.get(key);
    return typeof value === 'string' ? shorten(value, logLineLength) : '';
}

/** Values as one line of the console. It runs none of the script's code, and its work is bounded by the line's length. */
export function inspect(values) {
    let room = logLineLength;

    function list(iterable, show, separator = ', ') {
        const parts = [];
        for (const item of iterable) {
            if (room <= 0) {
                parts.push('…');
                break;
            }
            const before = room;
            parts.push(show(item));
            room = before - parts[parts.length - 1].length - separator.length;
        }
        return parts.join(separator);
    }

    function describe(value, depth) {
        if (typeof value === 'string') {
            return depth === 0 ? shorten(value, logLineLength) : `'${shorten(value, logLineLength)}'`;
        }
        if (!isObject(value)) {
            return String(value);
        }
        const inner = (item) => describe(item, depth + 1);
        const contents = (iterable, show) => (depth < DEEPEST ? list(iterable, show) : '…');
        switch (value.kind) {
            case 'accessor':
                return '(getter)';
            case 'function':
                return `function ${shorten(value.name, 40)}()`;
            case 'thing':
                return `<${value.name}>`;
            case 'error':
                return `${storedText(value, 'name')}: ${storedText(value, 'message')}`;
            case 'array':
                return `[${contents(value.items, inner)}]`;
            case 'set':
                return `Set {${contents(value.entries, inner)}}`;
            case 'map':
                return `Map {${contents(value.entries, ([key, item]) => `${inner(key)} => ${inner(item)}`)}}`;
            default:
                return `{${contents(value.props ?? [], ([key, item]) => `${shorten(String(key), 40)}: ${inner(item)}`)}}`;
        }
    }

    return shorten(
        list(values, (value) => describe(value, 0), ' '),
        logLineLength,
    );
}

// The text may be stored, and PostgreSQL takes neither a NUL nor half an emoji.
const storable = (text) => Array.from(text, (character) => (character < ' ' || /^[\ud800-\udfff]$/.test(character) ? ' ' : character)).join('');

/** Whatever ended a turn, as `{line, message, isOverrun}`. */
export function problemOf(error) {
    const problem = (message, {line} = meter) => ({line, message: storable(shorten(message, PROBLEM_LENGTH)), isOverrun: error.isOverrun === true});
    if (error instanceof Thrown) {
        return problem((isKind(error.value, 'error') && storedText(error.value, 'message')) || `Threw ${inspect([error.value])}`, error);
    }
    if (error instanceof Halt) {
        return problem(error.message, error);
    }
    // Deeply nested code can fill the host's stack in fewer calls than the limit.
    return problem(/stack|recursion/i.test(error.message) ? TOO_DEEP : `Scenelark couldn’t run this (${error.message})`);
}

/** A problem as the console shows it and `lastError` stores it. */
export const wordProblem = ({line, message}) => (line ? `Line ${line}: ${message}` : message);

/** The line that such words name, if any. */
export const lineNamedIn = (words) => Number(/^Line (\d+):/.exec(words)?.[1]) || null;
