import {PlaneGeometry, SphereGeometry, Vector3} from 'three';
import {heavyBoxShift} from '../../../../test/physics/experiments.js';
import {createLab, leanOf, turnAbout} from '../../../../test/physics/lab.js';
import {createRandom} from '../../../../test/support/random.js';
import {hullAround} from '../shapes/hullShape.js';

const STATIC = {body: 'static'};

function topSpeed(lab, bodies, seconds) {
    let top = 0;
    lab.run(seconds, () => (top = Math.max(top, ...bodies.map((body) => body.velocity.length()))));
    return top;
}

describe('motion', () => {
    test('a ball rolls down a slope at 5/7 of the acceleration of sliding', () => {
        const lab = createLab({floor: false});
        const rotation = turnAbout([0, 0, 1], 20);
        lab.box([20, 0.2, 2], [0, 0, 0], {...STATIC, rotation});
        const ball = lab.ball(0.4, new Vector3(0, 0.3, 0).applyQuaternion(rotation).toArray());
        lab.run(1);
        expect(ball.velocity.length() / ((5 / 7) * 9.81 * Math.sin(Math.PI / 9))).toBeCloseTo(1, 1);
    });

    test.each([
        ['earth', 4.905],
        ['moon', 0.81],
        ['none', 0],
    ])('with gravity set to %s a body falls %d m in a second', (gravity, drop) => {
        const lab = createLab({gravity});
        const ball = lab.ball(0.2, [0, 10, 0]);
        lab.run(1);
        expect(10 - ball.position.y).toBeCloseTo(drop, 6);
    });

    test('a body with its gravity off stays put, in the air or on the floor', () => {
        const lab = createLab();
        const bodies = [0.25, 2].map((height) => lab.box([0.5, 0.5, 0.5], [0, height, 0], {gravity: false}));
        lab.run(3);
        expect(bodies.map((body) => body.position.y)).toEqual([expect.closeTo(0.25, 6), 2]);
    });

    test('one elastic ball hands all its speed to its twin', () => {
        const lab = createLab({gravity: 'none'});
        const first = lab.ball(0.2, [0, 1, 0], {bounciness: 1, velocity: [4, 0, 0]});
        const second = lab.ball(0.2, [1, 1, 0], {bounciness: 1});
        lab.run(1);
        expect([first.velocity.x, second.velocity.x]).toEqual([expect.closeTo(0), expect.closeTo(4)]);
    });

    test('Newton’s cradle sends only its last ball on', () => {
        const lab = createLab({gravity: 'none'});
        const balls = [-1, 0, 0.2, 0.4, 0.6].map((x) => lab.ball(0.2, [x, 1, 0], {bounciness: 1, velocity: [x < 0 ? 2 : 0, 0, 0]}));
        lab.run(1);
        expect(balls.map((ball) => ball.velocity.x)).toEqual([0, 0, 0, 0, 2].map((speed) => expect.closeTo(speed)));
    });

    test('a sleeping stack falls when the box under it is taken away', () => {
        const lab = createLab();
        const [bottom, , top] = [0.25, 0.75, 1.25].map((height) => lab.box([0.5, 0.5, 0.5], [0, height, 0]));
        lab.run(2);
        expect(top.sleepState).toBe(2);
        lab.world.removeBody(bottom);
        lab.run(2);
        expect(top.position.y).toBeCloseTo(0.75, 2);
    });
});

describe('contacts', () => {
    test.each(['ball', 'box'])('a %s crosses the seams of a tiled floor without a bump', (kind) => {
        const lab = createLab({floor: false});
        Array.from({length: 30}, (_, index) => lab.box([0.5, 0.2, 2], [index * 0.5, -0.1, 0], {...STATIC, friction: 0}));
        const body = kind === 'ball' ? lab.ball(0.2, [0, 0.1, 0], {velocity: [4.3, 0, 0]}) : lab.box([0.2, 0.2, 0.2], [0, 0.1, 0], {velocity: [4.3, 0, 0]});
        let highest = 0;
        lab.run(3, () => (highest = Math.max(highest, body.position.y)));
        expect(highest).toBeLessThan(0.101);
        expect(body.velocity.x).toBeCloseTo(4.3, 1);
    });

    test.each(['ball', 'box'])('a %s crosses the triangles of a mesh without a bump', (kind) => {
        const lab = createLab({floor: false});
        lab.mesh(new PlaneGeometry(12, 2, 60, 10).rotateX(-Math.PI / 2), [5, 0, 0], {friction: 0});
        const body = kind === 'ball' ? lab.ball(0.2, [0, 0.1, 0], {velocity: [3, 0, 0.2]}) : lab.box([0.2, 0.2, 0.2], [0, 0.1, 0], {velocity: [3, 0, 0.2]});
        let highest = 0;
        lab.run(3, () => (highest = Math.max(highest, body.position.y)));
        expect(highest).toBeLessThan(0.101);
        expect(body.velocity.x).toBeCloseTo(3, 1);
    });

    test('a fast ball that just misses a post flies straight on', () => {
        const lab = createLab({gravity: 'none'});
        lab.box([0.1, 2, 0.1], [3, 1, 0.153], STATIC);
        const ball = lab.ball(0.2, [0, 1, 0], {velocity: [23, 0, 0]});
        lab.run(0.5);
        expect(ball.velocity.toArray()).toEqual([23, 0, 0]);
    });

    test('a resting ball that is struck hard isn’t knocked through the wall behind it', () => {
        const lab = createLab({gravity: 'none'});
        lab.box([0.02, 4, 4], [0, 1, 0], STATIC);
        const balls = [lab.ball(0.1, [-0.15, 1, 0]), lab.ball(0.1, [-2, 1, 0], {mass: 5, velocity: [50, 0, 0]})];
        lab.run(1);
        expect(Math.max(...balls.map((ball) => ball.position.x))).toBeLessThan(0);
    });

    test('neither a spinning box nor a ball passes a mesh at 50 m/s', () => {
        const random = createRandom(3);
        for (let shot = 0; shot < 20; shot++) {
            const lab = createLab({floor: false});
            const options = {velocity: [random.between(-5, 5), -50, 0], rotation: turnAbout([random(), random(), random()], 360 * random())};
            const at = [0, random.between(0.5, 2), 0];
            lab.mesh(new PlaneGeometry(40, 40, 8, 8).rotateX(-Math.PI / 2), [0, 0, 0]);
            const body = shot % 2 ? lab.ball(0.1, at, options) : lab.box([0.3, 0.1, 0.2], at, options);
            body.angularVelocity.set(10, 3, 5);
            lab.run(0.5);
            expect(body.position.y).toBeGreaterThan(0);
        }
    });

    test('a ball drops into a bowl and stays in it', () => {
        const lab = createLab();
        lab.mesh(new SphereGeometry(0.5, 96, 48, 0, 2 * Math.PI, Math.PI / 2, Math.PI / 2), [0, 1, 0]);
        const ball = lab.ball(0.2, [0.15, 1.2, 0.05]);
        lab.run(6);
        expect(ball.position.y).toBeGreaterThan(0.59);
        expect(ball.position.y).toBeLessThan(0.7);
    });

    test('a heap of cylinders and odd hulls comes to rest above the floor', () => {
        const random = createRandom(5);
        const lab = createLab();
        const stone = () => hullAround(Array.from({length: 14}, () => new Vector3(random(), random(), random()).multiplyScalar(0.5))).shape;
        const drums = [0.15, 0.45].map((height) => lab.cylinder([1, 0.3, 1], [0, height, 0], {mass: 10}));
        const stones = [1, 1.6, 2.2, 2.8].map((height) => lab.add(stone(), [random() * 0.2, height, random() * 0.2]));
        lab.run(8);
        expect([...drums, ...stones].map((body) => body.sleepState)).toEqual([2, 2, 2, 2, 2, 2]);
        expect(Math.min(...stones.map((body) => body.position.y))).toBeGreaterThan(0.05);
        expect(leanOf(drums[1])).toBeLessThan(0.5);
    });
});

describe('bad input', () => {
    test('bodies that start inside each other, and inside the floor, part gently', () => {
        const lab = createLab();
        const bodies = [0, 1, 2].flatMap(() => [lab.box([0.5, 0.5, 0.5], [0, 0, 0]), lab.ball(0.5, [0, 0, 0]), lab.cylinder([0.4, 0.6, 0.4], [0, 0, 0])]);
        expect(topSpeed(lab, bodies, 4)).toBeLessThan(6);
        expect(Math.min(...bodies.map((body) => body.position.y))).toBeGreaterThan(0.19);
    });

    test('150 boxes in one spot make a bounded number of contacts', () => {
        const lab = createLab();
        const boxes = Array.from({length: 150}, () => lab.box([0.5, 0.5, 0.5], [0, 0.25, 0]));
        expect(topSpeed(lab, boxes, 0.1)).toBeLessThan(6);
        expect(lab.world.broadphase.pairs.filter((pair) => pair.manifolds.length > 0).length).toBeLessThan(1000);
    });

    test('flat, needle-thin and speck-sized bodies land and lie still', () => {
        const lab = createLab();
        const rotation = turnAbout([1, 0.2, 0.6], 40);
        const flat = [new Vector3(0, 0, 0), new Vector3(1, 1, 0), new Vector3(0, 1, 1), new Vector3(1, 2, 1)];
        const bodies = [
            lab.box([1, 0, 1], [0, 1, 0], {rotation}),
            lab.box([1e-6, 1, 1e-6], [3, 1, 0], {rotation}),
            lab.box([1e-6, 1e-6, 1e-6], [6, 1, 0], {rotation}),
            lab.add(hullAround(flat).shape, [9, 1.5, 0]),
            lab.add(hullAround([new Vector3()]).shape, [12, 1, 0]),
        ];
        expect(topSpeed(lab, bodies, 6)).toBeLessThan(6);
        bodies.forEach((body) => expect([body.position.y, body.velocity.length()]).toEqual([expect.closeTo(0.002, 2), 0]));
    });

    test('0.01 kg holds 1,000 kg', () => {
        expect(heavyBoxShift(1000, 0.01)).toBeLessThan(0.01);
    });

    test('1,000 kg dropped on 0.01 kg throws nothing across the scene', () => {
        const lab = createLab();
        const bodies = [lab.box([0.3, 0.3, 0.3], [0, 0.15, 0], {mass: 0.01}), lab.box([0.5, 0.5, 0.5], [0.05, 1.5, 0], {mass: 1000})];
        expect(topSpeed(lab, bodies, 4)).toBeLessThan(10);
        bodies.forEach((body) => expect(body.position.length()).toBeLessThan(3));
        expect(bodies[0].position.y).toBeGreaterThan(0.14);
    });
});
