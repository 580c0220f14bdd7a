import {NATURE} from './nature.js';
import {SIGNS} from './signs.js';

export const STICKERS = [...SIGNS, ...NATURE].map(([title, tags, draw]) => ({title, tags, draw}));
