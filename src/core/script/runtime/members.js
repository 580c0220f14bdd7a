import {toText} from './coercion.js';
import {mention, rangeError, typeError} from './errors.js';
import {checkChangeable, getProperty, holderOf, isIndexKey, ownKeys, setProperty} from './properties.js';
import {defineProperty, isKind, isObject, keepRoom, reserveItems} from './values.js';

const itemsOf = (value) => (typeof value === 'string' ? value : isKind(value, 'array') ? value.items : undefined);

const hasItem = (target, key) => itemsOf(target) !== undefined && isIndexKey(key) && Number(key) < itemsOf(target).length;

/** Arrays have no holes: what is skipped is undefined. */
export function resize(array, length) {
    const {items} = array;
    if (!Number.isInteger(length) || length < 0) {
        throw rangeError(`An array’s length can’t be ${mention(length)}`);
    }
    checkChangeable(array, 'length');
    keepRoom(array, items.length);
    while (items.length < length) {
        reserveItems(length, 1);
        items.push(undefined);
    }
    items.length = length;
}

/** `target[name]` */
export function getMember(target, name) {
    const key = toText(name);
    return hasItem(target, key) ? itemsOf(target)[Number(key)] : getProperty(target, key);
}

function setItem(array, index, value) {
    if (array.frozen !== false || index >= array.items.length) {
        checkChangeable(array, index);
        resize(array, index + 1);
    }
    array.items[index] = value;
}

/** `target[name] = value` */
export function setMember(target, name, value) {
    const isArray = isKind(target, 'array');
    if (isArray && typeof name === 'number' && name >>> 0 === name) {
        return setItem(target, name, value);
    }
    const key = toText(name);
    return isArray && isIndexKey(key) ? setItem(target, Number(key), value) : setProperty(target, key, value);
}

export function deleteMember(target, name) {
    const key = toText(name);
    checkChangeable(target, key);
    if (hasItem(target, key)) {
        target.items[Number(key)] = undefined;
    } else if (target.props !== null) {
        keepRoom(target, target.props.size);
        target.props.delete(key);
    }
    return true;
}

export function hasOwnMember(target, name) {
    const key = toText(name);
    return hasItem(target, key) || (isObject(target) && holderOf(target, key) === target);
}

/** `name in target` */
export function hasMember(name, target) {
    if (!isObject(target)) {
        throw typeError(`Can’t look for a property in ${mention(target)}`);
    }
    const key = toText(name);
    return hasItem(target, key) || holderOf(target, key) !== null;
}

/** `{...source}`, into `object`. `skipped` is a Set of keys. */
export function copyMembers(object, source, skipped) {
    ownKeys(source).forEach((key) => skipped?.has(key) || defineProperty(object, key, getMember(source, key)));
    return object;
}
