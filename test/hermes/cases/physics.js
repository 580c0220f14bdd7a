import * as experiments from '../../physics/experiments.js';
import {BOWL, bowling, startGame} from '../../physics/games.js';

export const tolerance = 1e-4;

function bowl() {
    const game = startGame(bowling());
    game.play.input(BOWL);
    game.run(2);
    return {score: game.score(), ball: game.at(1).toArray()};
}

/** Each row of the textbook table, whose answers on Node core/physics/__tests__ checks, and a whole game. */
export const run = () => ({
    sliding: [0.01, 1000].map((mass) => experiments.slidingDistance(mass)),
    slope: experiments.slidingAngle(),
    rolling: ['ball', 'cylinder'].map(experiments.rollingShare),
    swing: experiments.swingPeriod(),
    rebounds: ['ball', 'box'].map((kind) => experiments.reboundShare(kind, 1)),
    towers: [experiments.towerDrift(10, 0.5, 10), experiments.towerDrift(3, 0.05, 10)],
    dominoes: experiments.dominoesFallen(100, 0.1),
    throughWall: experiments.ballsThroughWall(50),
    onModel: experiments.boxOnModel(),
    heavyOnLight: experiments.heavyBoxShift(100, 1),
    bowling: bowl(),
});
