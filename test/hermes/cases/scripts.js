import {ESCAPES, tryEscape} from '../../scripts/escapes.js';
import {interpret} from '../../scripts/harness.js';
import {randomProgram} from '../../scripts/randomPrograms.js';
import {RUNAWAYS, playRunaway} from '../../scripts/runaways.js';

export const run = () => ({
    programs: Array.from({length: 25}, (_item, seed) => interpret(randomProgram(seed))),
    escapes: ESCAPES.map(([expression]) => tryEscape(expression)),
    runaways: Object.entries(RUNAWAYS).map(([name, [source, expected]]) => {
        const {errors, said} = playRunaway(source);
        return {name, said, errors: errors.map((words) => expected.test(words) || words)};
    }),
});
