import {join} from 'node:path';

/** An absolute path inside the project. */
export const fromRoot = (...parts) => join(import.meta.dirname, '..', ...parts);
