import {invoke} from '../runtime/calls.js';
import {toText} from '../runtime/coercion.js';
import {mention, scriptError, typeError} from '../runtime/errors.js';
import {getMember} from '../runtime/members.js';
import {deeper, pay} from '../runtime/meter.js';
import {getProperty, ownKeys} from '../runtime/properties.js';
import {joinTexts, ownText} from '../runtime/text.js';
import {createArray, createObject, defineProperty, isKind, isObject} from '../runtime/values.js';
import {defineFunctions, mapPaid} from './define.js';

function indentOf(space) {
    if (typeof space === 'number') {
        return ' '.repeat(Math.min(10, Math.max(0, space || 0)));
    }
    return typeof space === 'string' ? space.slice(0, 10) : '';
}

export function toJson(root, replacer, space) {
    const indent = indentOf(space);
    const onlyKeys = isKind(replacer, 'array') && mapPaid(createArray(replacer.items.slice()).items, toText);
    const open = new Set();

    function writeInside(object, margin) {
        const inner = indent && margin + indent;
        const isArray = object.kind === 'array';
        const parts = mapPaid(createArray((!isArray && onlyKeys) || ownKeys(object).slice(0, object.items?.length)).items, (key) => {
            const text = write(object, key, getMember(object, key), inner);
            return isArray ? (text ?? 'null') : text && joinTexts([JSON.stringify(key), text], indent ? ': ' : ':');
        }).filter(Boolean);
        const inside = parts.length > 0 ? [inner, joinTexts(parts, `,${inner}`), margin] : [];
        return joinTexts([isArray ? '[' : '{', ...inside, isArray ? ']' : '}']);
    }

    function write(holder, key, found, margin) {
        const convert = isObject(found) && getProperty(found, 'toJSON');
        const own = isKind(convert, 'function') ? invoke(convert, found, [key]) : found;
        const value = isKind(replacer, 'function') ? invoke(replacer, holder, [key, own]) : own;
        if (value === undefined || isKind(value, 'function')) {
            return undefined;
        }
        if (!isObject(value)) {
            return ownText(JSON.stringify(value));
        }
        if (open.has(value)) {
            throw typeError('A value that contains itself can’t be written as JSON');
        }
        open.add(value);
        const text = deeper(() => writeInside(value, margin));
        open.delete(value);
        return text;
    }

    return write(undefined, '', root, indent && '\n');
}

function parseOnHost(text) {
    pay(text.length);
    try {
        return JSON.parse(text);
    } catch {
        throw scriptError('SyntaxError', `${mention(text)} is not valid JSON`);
    }
}

export function fromJson(text, reviver) {
    function adoptInside(parsed) {
        if (Array.isArray(parsed)) {
            return createArray(mapPaid(parsed, (item, index) => adopt(String(index), item)));
        }
        const object = createObject();
        mapPaid(Object.entries(parsed), ([key, item]) => {
            const value = adopt(key, item);
            return value === undefined || defineProperty(object, key, value);
        });
        return object;
    }

    function adopt(key, parsed) {
        const plain = typeof parsed === 'string' ? ownText(parsed) : parsed;
        const value = isObject(parsed) ? deeper(() => adoptInside(parsed)) : plain;
        return isKind(reviver, 'function') ? invoke(reviver, undefined, [key, value]) : value;
    }

    return adopt('', parseOnHost(toText(text)));
}

export const jsonGlobals = {JSON: defineFunctions(createObject(), {stringify: toJson, parse: fromJson})};
