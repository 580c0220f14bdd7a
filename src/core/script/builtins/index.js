import {arrayGlobals} from './arrays.js';
import {collectionGlobals} from './collections.js';
import {share} from './define.js';
import {errorGlobals} from './errors.js';
import {jsonGlobals} from './json.js';
import {numberGlobals} from './numbers.js';
import {objectGlobals} from './objects.js';
import {stringGlobals} from './strings.js';

const globals = {...objectGlobals, ...arrayGlobals, ...stringGlobals, ...numberGlobals, ...collectionGlobals, ...jsonGlobals, ...errorGlobals, undefined};

/** The language's own globals, by name. */
export const BUILT_INS = new Map(Object.entries(globals).map(([name, value]) => [name, share(value)]));
