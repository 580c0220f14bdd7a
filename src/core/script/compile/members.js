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
    if (node.computed) {
        const name = context.compile(node.property);
        return (scope) => {
            const target = object(scope);
            const index = name(scope);
            const items = typeof index === 'number' && typeof target === 'object' && target && target.items;
            return items && index >>> 0 === index && index < items.length ? items[index] : getMember(target, index);
        };
    }
    const key = fixedKey(node.property, context);
    const line = lineOf(node.property);
    const isLength = key === 'length';
    const slot = slotOf(node.object, context);
    const outerSlot = slotOf(node.object, context, 1);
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
