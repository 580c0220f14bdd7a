import {toText} from '../runtime/coercion.js';
import {copyMembers} from '../runtime/members.js';
import {addTexts} from '../runtime/text.js';
import {createArray, createObject, defineAccessor, defineProperty} from '../runtime/values.js';
import {compileList} from './calls.js';
import {compileKey} from './members.js';
import {compileNamed} from './patterns.js';
import {compileRead} from './variables.js';

/** A property of an object literal or a method of a class, as `define(scope, object)`. */
export function compileDefinition(node, context) {
    if (node.type === 'SpreadElement') {
        const source = context.compile(node.argument);
        return (scope, object) => copyMembers(object, source(scope));
    }
    const {kind} = node;
    const key = compileKey(node, context);
    const value = compileNamed(node.value, node.computed ? {} : node.key, context);
    return kind === 'get' || kind === 'set'
        ? (scope, object) => defineAccessor(object, key(scope), {[kind]: value(scope)})
        : (scope, object) => defineProperty(object, key(scope), value(scope));
}

export const literals = {
    Identifier: (node, context) => compileRead(node.name, node, context),
    ThisExpression: (node, context) => compileRead('this', node, context),

    Literal({value}) {
        return () => value;
    },

    TemplateLiteral({quasis, expressions}, context) {
        const texts = quasis.map(({value}) => value.cooked);
        const values = expressions.map((node) => context.compile(node));
        return (scope) => {
            let text = texts[0];
            for (let index = 0; index < values.length; index++) {
                text = addTexts(text, toText(values[index](scope)) + texts[index + 1]);
            }
            return text;
        };
    },

    ArrayExpression({elements}, context) {
        const items = compileList(elements, context);
        return (scope) => createArray(items(scope));
    },

    ObjectExpression({properties}, context) {
        const definitions = properties.map((node) => compileDefinition(node, context));
        return (scope) => {
            const object = createObject();
            for (let index = 0; index < definitions.length; index++) {
                definitions[index](scope, object);
            }
            return object;
        };
    },
};
