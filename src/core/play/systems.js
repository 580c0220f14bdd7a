import {createPhysicsSystem} from '../physics/playSystem.js';
import {createScriptSystem} from '../script/playSystem.js';
import {createStorySystem} from '../story/playSystem.js';
import {createHandSystem} from './handSystem.js';
import {createMessageSystem} from './messageSystem.js';
import {createMotionSystem} from './motionSystem.js';
import {createRuleSystem} from './rules/ruleSystem.js';

/** In the order in which they step. */
export const PLAY_SYSTEMS = {
    motion: createMotionSystem,
    hands: createHandSystem,
    physics: createPhysicsSystem,
    messages: createMessageSystem,
    rules: createRuleSystem,
    story: createStorySystem,
    scripts: createScriptSystem,
};
