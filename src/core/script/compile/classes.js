import {initialize, isConstructor, prototypeFor} from '../runtime/calls.js';
import {typeError, wrongValue} from '../runtime/errors.js';
import {Halt} from '../runtime/meter.js';
import {checkChangeable} from '../runtime/properties.js';
import {checkAncestry, createFunction, createObject, defineProperty, setPrototype} from '../runtime/values.js';
import {compileCode} from './functions.js';
import {compileDefinition} from './literals.js';
import {OWN_CLASS, compileKey} from './members.js';
import {lineOf} from './parse.js';
import {createNames, createScope, declare} from './scopes.js';
import {compileBinding} from './statements.js';

function compileField(node, context) {
    const key = compileKey(node, context);
    const run = compileCode({...node, params: [], body: node.value}, context);
    return (self, fn) => {
        const name = key(fn.scope);
        const value = run(self, [], fn);
        checkChangeable(self, name);
        defineProperty(self, name, value);
    };
}

/** A private member's key is a list that no script can make or see. */
function withPrivateKeys(members, outerKeys) {
    const own = new Map(members.filter(({key}) => key.type === 'PrivateIdentifier').map(({key}) => [key.name, [`#${key.name}`]]));
    return (name) => own.get(name) ?? outerKeys(name);
}

function refuseCall(_self, _args, {name}) {
    throw typeError(`${name} is a class, so it needs "new"`);
}

function checkParent(parent) {
    if (!isConstructor(parent)) {
        throw wrongValue('extends', 'a class', parent);
    }
    checkAncestry(prototypeFor(parent));
    return checkAncestry(parent);
}

function ClassExpression(node, outer) {
    const members = node.body.body;
    const names = createNames(outer.names);
    const {layout} = names;
    const slots = [OWN_CLASS, node.id?.name].filter(Boolean).map((variable) => declare(names, variable, true));
    const context = {...outer, names, isStatic: false, privateKeys: withPrivateKeys(members, outer.privateKeys)};
    const written = members.find(({kind}) => kind === 'constructor');
    if (node.superClass && written && !written.value.callsSuper) {
        throw new Halt('This class extends another, so its constructor must call super()', {line: lineOf(written)});
    }
    const compileAll = (type, compileOne) =>
        [false, true].map((isStatic) =>
            members
                .filter((member) => member !== written && member.type === type && member.static === isStatic)
                .map((member) => compileOne(member, {...context, isStatic})),
        );
    const [methods, staticMethods] = compileAll('MethodDefinition', compileDefinition);
    const [fields, staticFields] = compileAll('PropertyDefinition', compileField);
    const body = written && compileCode(written.value, context);
    const superClass = node.superClass && context.compile(node.superClass);
    const name = node.id?.name ?? node.givenName ?? '';

    return (around) => {
        const scope = createScope(around, layout.size, true);
        const parent = superClass && checkParent(superClass(scope));
        const fn = createFunction(name, refuseCall, scope);
        const prototype = setPrototype(fn, parent ? createObject(prototypeFor(parent)) : createObject());
        fn.proto = parent ?? fn.proto;
        fn.instantiate = parent?.instantiate ?? createObject;
        // What `super()` does, and what happens first in a class that doesn't call it.
        fn.prepare = (self, args) => {
            if (parent) {
                initialize(parent, self, args);
            }
            fields.forEach((define) => define(self, fn));
            return self;
        };
        fn.initialize = (self, args) => {
            if (!parent || !body) {
                fn.prepare(self, args);
            }
            return body?.(self, args, fn);
        };
        methods.forEach((define) => define(scope, prototype));
        staticMethods.forEach((define) => define(scope, fn));
        slots.forEach((slot) => (scope[slot] = fn));
        staticFields.forEach((define) => define(fn, fn));
        return fn;
    };
}

export const classes = {
    ClassExpression,
    ClassDeclaration: (node, context) => compileBinding(node.id, {...node, type: 'ClassExpression'}, context),
};
