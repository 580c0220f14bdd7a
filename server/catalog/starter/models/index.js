import {BUILDINGS} from './buildings.js';
import {CHARACTERS} from './characters.js';
import {CHESS} from './chess.js';
import {FURNITURE} from './furniture.js';
import {GAME_PIECES} from './gamePieces.js';
import {OUTDOORS} from './outdoors.js';
import {PLANETS} from './planets.js';
import {PLANTS} from './plants.js';
import {SPACE} from './space.js';
import {VEHICLES} from './vehicles.js';

const tagged = (shared, models) => models.map((model) => ({...model, tags: `${model.tags} ${shared}`}));

export const MODELS = [
    ...tagged('furniture room home', FURNITURE),
    ...tagged('plant nature', PLANTS),
    ...tagged('building', BUILDINGS),
    ...tagged('outdoors', OUTDOORS),
    ...tagged('vehicle transport', VEHICLES),
    ...tagged('space', SPACE),
    ...tagged('space solar-system astronomy', PLANETS),
    ...tagged('character', CHARACTERS),
    ...tagged('game piece', GAME_PIECES),
    ...tagged('game piece board', CHESS),
];
