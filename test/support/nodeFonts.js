import {readFile} from 'node:fs/promises';

/** The fonts port for Jest, where importing a font gives its path. */
export const nodeFonts = {read: async (path) => new Uint8Array(await readFile(path))};
