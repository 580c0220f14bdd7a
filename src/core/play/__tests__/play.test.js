import {BOWL, DYNAMIC, bowling, shape, startGame} from '../../../../test/physics/games.js';
import {numberedId as id} from '../../../../test/support/ids.js';
import {newObject} from '../../scene/index.js';
import {hintOf} from '../hint.js';

const HALF = [0.5, 0.5, 0.5];
const dropping = () => ({objects: [shape(1, 'cube', [0, 2, 0], HALF, DYNAMIC)]});

function shownHeight(play) {
    let height;
    play.showPoses((_, {position}) => (height = position.y));
    return height;
}

test('a flicked ball scores, and the stored scene never hears of it', () => {
    const game = startGame(bowling());
    const before = JSON.stringify(game.stored.entries());
    const heard = jest.fn();
    game.stored.watch(heard);
    game.run(1);
    expect(game.score()).toBe(0);
    game.play.input(BOWL);
    game.play.act({type: 'color', objectIds: [id(1)]});
    game.run(4);
    expect(game.score()).toBeGreaterThan(5);
    expect(game.score()).toBeLessThanOrEqual(10);
    expect(JSON.stringify(game.stored.entries())).toBe(before);
    expect(heard).not.toHaveBeenCalled();
});

test('30, 60 and 120 frames a second give exactly the same result', () => {
    const [slow, ...others] = [30, 60, 120].map((rate) => {
        const game = startGame(bowling());
        game.play.input(BOWL);
        game.run(1.5, rate);
        return [game.play.time, game.score(), ...[1, 11, 15, 20].map(game.at)];
    });
    expect(others).toEqual([slow, slow]);
});

test('frames between steps show poses between steps', () => {
    const {play, run} = startGame(dropping());
    run(0.2);
    const heights = [1, 2, 3, 4, 5].map(() => {
        play.advance(1 / 240);
        return shownHeight(play);
    });
    heights.slice(1).forEach((height, index) => expect(heights[index] - height).toBeCloseTo(2 / 240, 2));
    expect(new Set(heights).size).toBe(5);
});

test('pause holds everything, and a scene at rest asks for no frames until it is touched', () => {
    const {play, run, at} = startGame({...dropping(), rules: [{when: {type: 'tap', objectIds: [id(1)]}, actions: [{type: 'push', objectIds: ['this']}]}]});
    play.setPaused(true);
    run(1);
    expect([at(1).y, play.time, play.needsFrames()]).toEqual([2, 0, false]);
    play.setPaused(false);
    run(3);
    expect([at(1).y, play.needsFrames()]).toEqual([expect.closeTo(0.25, 3), false]);
    play.input({type: 'tap', objectId: id(1)});
    expect(play.needsFrames()).toBe(true);
});

test('an overloaded scene takes one step a frame and builds up no debt', () => {
    let clock = 0;
    let cost = 100;
    const {play} = startGame(dropping(), {now: () => (clock += cost)});
    [1, 2, 3].forEach(() => play.advance(0.1));
    expect(play.time).toBeCloseTo(3 / 60);
    cost = 0;
    play.advance(1 / 60);
    expect(play.time).toBeLessThan(5.5 / 60);
});

test('a play with other systems shows what they set, and hands them the input', () => {
    const relayed = [];
    const {play, run} = startGame(dropping(), {systems: {relay: () => ({event: (event) => relayed.push(event)})}});
    run(1);
    play.input(BOWL);
    play.poses.set(id(1), {...play.poses.world(id(1)), position: {x: 0, y: 7, z: 0}}, {jump: true});
    expect(relayed).toEqual([{type: 'start'}, BOWL]);
    expect(shownHeight(play)).toBe(7);
});

describe('hands', () => {
    const withTouch = (touch) => ({
        objects: [shape(1, 'cube', [0, 0.25, 0], HALF, {name: 'Crate', physics: {body: 'dynamic', touch}}), shape(2, 'cube', [2, 2, 0], [0.02, 4, 4])],
    });

    test('a held body follows the finger as far as a wall, and falls when let go', () => {
        const {play, run, at} = startGame(withTouch('grab'));
        play.input({type: 'hold', objectId: id(1), position: [0, 1.5, 0]});
        run(1);
        expect(at(1).y).toBeCloseTo(1.5, 1);
        play.input({type: 'hold', objectId: id(1), position: [5, 1.5, 0]});
        run(1);
        expect(at(1).x).toBeCloseTo(1.74, 1);
        play.input({type: 'release', objectId: id(1)});
        run(3);
        expect(at(1).y).toBeCloseTo(0.25, 2);
    });

    test('only what the author allows can be moved, and only by sound numbers', () => {
        [
            ['none', {type: 'flick', velocity: [-3, 0, 0]}],
            ['flick', {type: 'hold', position: [-3, 1, 0]}],
            ['flick', {type: 'flick', velocity: [NaN, 0, 0]}],
            ['grab', {type: 'hold', position: 'up'}],
            ['grab', {type: 'hold', position: [1e308, 0, 0]}],
        ].forEach(([touch, input]) => {
            const {play, run, at} = startGame(withTouch(touch));
            play.input({...input, objectId: id(1)});
            run(0.5);
            expect(at(1).x).toBeCloseTo(0, 3);
        });
    });

    test('the hint says how, unless the author wrote one', () => {
        expect(hintOf(startGame(withTouch('flick')).stored)).toBe('Flick Crate to send it off');
        expect(hintOf(startGame(withTouch('none')).stored)).toBe('');
        expect(hintOf(startGame({...withTouch('grab'), settings: {hint: 'Stack them'}}).stored)).toBe('Stack them');
    });
});

describe('actions for scripts', () => {
    test('pose, velocity and text can be set and read', () => {
        const sign = newObject({id: id(2), kind: 'text', position: [9, 0, 0], textProps: {content: 'Ready'}});
        const {play, run, at} = startGame({objects: [...dropping().objects, sign], settings: {gravity: 'none'}});
        play.act({type: 'setPose', objectIds: [id(1)], position: [1, 5, 0]});
        play.act({type: 'setVelocity', objectIds: [id(1), id(2)], velocity: [0, 0, 2]});
        play.act({type: 'setText', objectIds: [id(1), id(2)], text: 'Go'});
        run(1);
        expect([at(1).toArray(), at(2).z]).toEqual([[expect.closeTo(1), expect.closeTo(5), expect.closeTo(2)], expect.closeTo(2)]);
        expect(play.systems.physics.velocityOf(id(1)).velocity.z).toBe(2);
        expect(play.scene.get(id(2)).textProps.content).toBe('Go');
    });

    test('a copy of a hidden pattern shows, falls, answers to its rules and can be removed', () => {
        const {play, run, score} = startGame({
            objects: [shape(1, 'sphere', [0, 2, 0], HALF, {...DYNAMIC, hidden: true})],
            rules: [{when: {type: 'hit', objectIds: [id(1)]}, actions: [{type: 'addToCounter', counterId: 'score'}], once: true}],
        });
        const copies = [1, 2].flatMap((x) => play.act({type: 'spawn', objectIds: [id(1)], position: [x, 1, 0]}));
        run(2);
        expect(copies.map((copy) => play.poses.world(copy).position.y)).toEqual([expect.closeTo(0.25), expect.closeTo(0.25)]);
        expect(score()).toBe(2);
        play.act({type: 'remove', objectIds: copies});
        run(0.1);
        expect([play.scene.count('objects'), play.originals.size]).toEqual([1, 0]);
    });
});
