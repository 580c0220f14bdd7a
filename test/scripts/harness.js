import {PLAY_SYSTEMS} from '../../src/core/play/systems.js';
import {compileScript} from '../../src/core/script/compile/index.js';
import {createScriptSystem} from '../../src/core/script/playSystem.js';
import {toText} from '../../src/core/script/runtime/coercion.js';
import {problemOf, wordProblem} from '../../src/core/script/runtime/inspect.js';
import {metered} from '../../src/core/script/runtime/meter.js';
import {createFunction} from '../../src/core/script/runtime/values.js';
import {shape, startGame} from '../physics/games.js';
import {numberedId} from '../support/ids.js';

/** A clock that moves only when it is read. A script reads it as it burns fuel, so a budget ends at the same point on any machine. */
export function tickingClock(msATick = 0.1) {
    let ticks = 0;
    return () => ticks++ * msATick;
}

/** What a program passes to `print`, as text, and then the problem that ended it, if any. */
export function interpret(source) {
    const printed = [];
    const print = createFunction('print', (_self, [value]) => {
        printed.push(toText(value));
    });
    const {program, problem} = compileScript(source, ['print'], () => 0);
    if (problem) {
        return [wordProblem(problem)];
    }
    try {
        metered(tickingClock(), 50, () => program.run([print]));
        return printed;
    } catch (error) {
        return [...printed, wordProblem(problemOf(error))];
    }
}

export const box = (number, fields) => shape(number, 'cube', [2 * (number - 1), 0.5, 0], [1, 1, 1], {name: `Box ${number}`, ...fields});

/** A started game in which object 1 has the first source, object 2 the second, and so on. They are boxes unless `objects` are given. */
export function startScripts(
    sources,
    {now = tickingClock(), objects = sources.map((_source, index) => box(index + 1)), more = [], playOptions, ...contents} = {},
) {
    const scripts = sources.map((source, index) => ({collection: 'scripts', record: {id: numberedId(1001 + index), objectId: numberedId(index + 1), source}}));
    const game = startGame(
        {objects, more: [...scripts, ...more], ...contents},
        {...playOptions, systems: {...PLAY_SYSTEMS, scripts: (play) => createScriptSystem(play, now)}},
    );
    const {log, failures} = game.play.systems.scripts;
    return {
        ...game,
        printed: () => log.lines().map(({text}) => text),
        errors: () => failures.map(({words}) => words),
        tap(number) {
            game.play.input({type: 'tap', objectId: numberedId(number)});
            game.run(1 / 60);
        },
    };
}
