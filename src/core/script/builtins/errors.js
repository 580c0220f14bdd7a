import {toText} from '../runtime/coercion.js';
import {getProperty} from '../runtime/properties.js';
import {joinTexts} from '../runtime/text.js';
import {ERROR_NAMES, PROTOTYPES, createObject, defineProperty} from '../runtime/values.js';
import {defineConstructor, defineMethods, defineValues} from './define.js';

defineMethods(PROTOTYPES.Error, {toString: (error) => joinTexts(['name', 'message'].map((key) => toText(getProperty(error, key))).filter(Boolean), ': ')});

const defineError = (name) =>
    defineConstructor(name, defineValues(PROTOTYPES[name], {name, message: ''}), {
        instantiate: (prototype) => createObject(prototype, 'error'),
        initialize: (error, [message]) => (message === undefined ? error : defineProperty(error, 'message', toText(message))),
    });

export const errorGlobals = Object.fromEntries(['Error', ...ERROR_NAMES].map((name) => [name, defineError(name)]));
