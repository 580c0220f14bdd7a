import {allocate} from '../runtime/meter.js';
import {BYTES} from '../runtime/values.js';

/*
 * At run time a scope is a host array: its parent, then its variables. Names are resolved to places while compiling.
 * A block gets a scope of its own only if a closure could keep it; otherwise it borrows slots from the one around it.
 */

/** A variable whose declaration hasn't run yet. */
export const UNSET = Symbol('unset');

/** The names in a pattern or declaration. */
export function namesIn(node) {
    switch (node?.type) {
        case 'Identifier':
            return [node.name];
        case 'VariableDeclaration':
            return node.declarations.flatMap(({id}) => namesIn(id));
        case 'FunctionDeclaration':
        case 'ClassDeclaration':
            return [node.id.name];
        case 'ArrayPattern':
            return node.elements.flatMap(namesIn);
        case 'ObjectPattern':
            return node.properties.flatMap((property) => namesIn(property.value ?? property));
        case 'AssignmentPattern':
            return namesIn(node.left);
        case 'RestElement':
            return namesIn(node.argument);
        default:
            return [];
    }
}

/** The names of one block. `layout` counts the slots of the scope that holds them. */
export const createNames = (parent, layout = {size: 1}) => ({parent, layout, variables: new Map(), isUsedEarly: false});

/** Gives the variable's slot. */
export function declare(names, name, isConstant = false) {
    if (!names.variables.has(name)) {
        names.variables.set(name, {slot: names.layout.size++, isConstant});
    }
    return names.variables.get(name).slot;
}

export const isLexical = (node) => Boolean(node?.type.endsWith('Declaration')) && node.kind !== 'var';

export function declareLexicals(names, statements) {
    statements.filter(isLexical).forEach((node) => namesIn(node).forEach((name) => declare(names, name, node.kind === 'const')));
}

/** `{slot, isConstant, block, hops}`, where `hops` is how many scopes up it lives, or undefined. */
export function resolve(names, name) {
    for (let hops = 0, block = names; block; block = block.parent) {
        const variable = block.variables.get(name);
        if (variable) {
            return {slot: variable.slot, isConstant: variable.isConstant, block, hops};
        }
        hops += block.parent?.layout === block.layout ? 0 : 1;
    }
    return undefined;
}

const keep = (size) => allocate(BYTES.entry + size * BYTES.slot);

export function createScope(parent, size, isKept) {
    if (isKept) {
        keep(size);
    }
    // On Hermes a literal is several times faster than filling an array.
    const scope = size <= 4 ? [parent, UNSET, UNSET, UNSET] : [parent, UNSET, UNSET, UNSET, UNSET, UNSET, UNSET, UNSET];
    for (let slot = 8; slot < size; slot++) {
        scope[slot] = UNSET;
    }
    return scope;
}

export function copyScope(scope) {
    keep(scope.length);
    return scope.slice();
}

/** Declares what `statements` declare, for the inside of `node`. Gives that context, and `enter(scope)` if there is anything to do on the way in. */
export function openBlock(node, statements, outer) {
    if (!statements.some(isLexical)) {
        return {context: outer, enter: null};
    }
    const names = createNames(outer.names, node.hasClosure ? undefined : outer.names.layout);
    const {layout} = names;
    const first = layout.size;
    declareLexicals(names, statements);
    const end = layout.size;
    function reuse(scope) {
        for (let slot = first; slot < end; slot++) {
            scope[slot] = UNSET;
        }
        return scope;
    }
    return {context: {...outer, names}, enter: node.hasClosure ? (scope) => createScope(scope, layout.size, true) : reuse};
}
