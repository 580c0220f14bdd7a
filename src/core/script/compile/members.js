import {invoke} from '../runtime/calls.js';
import {toText} from '../runtime/coercion.js';
import {getMember, setMember} from '../runtime/members.js';
import {meter} from '../runtime/meter.js';
import {getProperty, holderOf, setProperty} from '../runtime/properties.js';
import {isKind, isObject} from '../runtime/values.js';
import {lineOf} from './parse.js';
import {UNSET} from './scopes.js';
import {builtInNamedBy, compileRead, slotOf} from './variables.js';

/** The hidden variable that holds the class whose code this is. */
export const OWN_CLASS = '#class';

const fixedKey = (node, context) => (node.type === 'PrivateIdentifier' ? context.privateKeys(node.name) : (node.name ?? String(node.value)));

/** The key of a property, method or field, as a function of the scope. */
export function compileKey({key, computed}, context) {
    if (computed) {
        const name = context.compile(key);
        return (scope) => toText(name(scope));
    }
    const fixed = fixedKey(key, context);
    return () => fixed;
}

/** What follows the object in `a.b` or `a[b]`: `key(scope)`, and the `get` and `set` that take such a key. */
export function compileAccess({property, computed}, context) {
    return computed
        ? {key: context.compile(property), get: getMember, set: setMember}
        : {key: compileKey({key: property}, context), get: getProperty, set: setProperty};
}

/** The object whose property is being set. In `self.position.y = 1` that isn't the frozen reading, but a handle on the real thing. */
export function compileChanged(node, context) {
    if (node.type !== 'MemberExpression' || node.computed || node.object.type === 'Super') {
        return context.compile(node);
    }
    const object = context.compile(node.object);
    const {key, get} = compileAccess(node, context);
    return (scope) => {
        const owner = object(scope);
        const value = get(owner, key(scope));
        return isKind(owner, 'thing') && isObject(value) && value.openOn ? value.openOn(owner) : value;
    };
}

/** Built-ins never change, so `Math.sin` is looked up once. */
export function builtInMember({object, property, computed}, context) {
    const owner = !computed && property.type === 'Identifier' && builtInNamedBy(object, context);
    const value = isObject(owner) ? owner.props?.get(property.name) : undefined;
    return isKind(value, 'accessor') ? undefined : value;
}

function superMember(node, context) {
    const ownClass = compileRead(OWN_CLASS, node, context);
    const self = compileRead('this', node, context);
    const key = compileKey({key: node.property, computed: node.computed}, context);
    const {isStatic} = context;
    return (scope) => {
        const name = key(scope);
        const value = holderOf((isStatic ? ownClass(scope) : ownClass(scope).prototype).proto, name)?.props.get(name);
        return isKind(value, 'accessor') ? value.get && invoke(value.get, self(scope), []) : value;
    };
}

function MemberExpression(node, context) {
    if (node.object.type === 'Super') {
        return superMember(node, context);
    }
    const known = builtInMember(node, context);
    if (known !== undefined) {
        return () => known;
    }
    const object = context.compile(node.object);
    const slot = slotOf(node.object, context);
    const outerSlot = slotOf(node.object, context, 1);
    if (node.computed) {
        const name = context.compile(node.property);
        const indexSlot = slotOf(node.property, context);
        return (scope) => {
            const target = slot ? scope[slot] : outerSlot ? scope[0][outerSlot] : object(scope);
            const index = indexSlot ? scope[indexSlot] : name(scope);
            const items = typeof index === 'number' && typeof target === 'object' && target && target.items;
            if (items && index >>> 0 === index && index < items.length) {
                return items[index];
            }
            return getMember(target === UNSET ? object(scope) : target, index === UNSET ? name(scope) : index);
        };
    }
    const key = fixedKey(node.property, context);
    const line = lineOf(node.property);
    const isLength = key === 'length';
    return (scope) => {
        const target = slot ? scope[slot] : outerSlot ? scope[0][outerSlot] : object(scope);
        if (typeof target === 'object' && target) {
            const own = isLength && target.items ? target.items.length : target.props && target.props.get(key);
            if (typeof own === 'number') {
                return own;
            }
        }
        meter.line = line;
        return getProperty(target === UNSET ? object(scope) : target, key);
    };
}

export const members = {MemberExpression};
