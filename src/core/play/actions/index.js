import {storyActions} from '../../story/ruleParts.js';
import {copyActions} from './copies.js';
import {gameActions} from './game.js';
import {lookActions} from './looks.js';
import {movementActions} from './movement.js';

/**
 * Everything that rules and scripts can do, by type. `run(play, action)` does it.
 * One with a `label` is offered in rules: `params` are what the author picks, and `phrase` words them.
 */
export const ACTIONS = new Map(Object.entries({...gameActions, ...movementActions, ...lookActions, ...copyActions, ...storyActions}));
