import {PlaneGeometry, SphereGeometry, Vector3} from 'three';
import {heavyBoxShift} from '../../../../test/physics/experiments.js';
import {createLab, leanOf, turnAbout} from '../../../../test/physics/lab.js';
import {createRandom} from '../../../../test/support/random.js';

const STATIC = {body: 'static'};

function topSpeed(lab, bodies, seconds) {
    let top = 0;
    lab.run(seconds, () => (top = Math.max(top, ...bodies.map((body) => body.velocity.length()))));
    return top;
}

describe('motion', () => {
    test('a cylinder rolls straight down even a gentle slope', () => {
        const lab = createLab({floor: false});
        lab.box([20, 0.2, 2], [0, -0.1, 0], {...STATIC, rotation: turnAbout([0, 0, 1], 3)});
        const log = lab.cylinder([0.4, 0.8, 0.4], [0, 0.201, 0], {rotation: turnAbout([1, 0, 0], 90)});
        lab.run(3);
        expect([log.position.x, log.position.z]).toEqual([expect.closeTo(-1.32, 1), expect.closeTo(0, 2)]);
    });

    test('a book thrown spinning keeps its angular momentum, and so wobbles', () => {
        const lab = createLab({gravity: 'none'});
        const book = lab.box([0.3, 0.04, 0.2], [0, 1, 0]);
        const inertia = new Vector3(0.04 ** 2 + 0.2 ** 2, 0.3 ** 2 + 0.2 ** 2, 0.3 ** 2 + 0.04 ** 2);
        const momentum = () => book.vectorToWorldFrame(book.vectorToLocalFrame(book.angularVelocity).vmul(inertia));
        book.angularVelocity.set(2, 3, 1);
        const before = momentum();
        lab.run(3);
        expect(momentum().distanceTo(before) / before.length()).toBeLessThan(0.03);
    });

    test('an egg stops rocking, and lies on its side', () => {
        const lab = createLab();
        const egg = lab.round('sphere', [0.3, 0.45, 0.3], [0, 0.25, 0], {rotation: turnAbout([1, 0, 0.3], 30)});
        lab.run(25);
        expect([egg.sleepState, egg.position.y]).toEqual([2, expect.closeTo(0.15, 2)]);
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

    test.each([
        ['cylinder', [0.1, 0.008, 0.1]],
        ['box', [0.3, 0.004, 0.2]],
    ])('a thin %s that lands on its edge isn’t spun through a mesh', (kind, size) => {
        const random = createRandom(4);
        for (let drop = 0; drop < 15; drop++) {
            const lab = createLab({floor: false});
            lab.mesh(new PlaneGeometry(8, 8, 8, 8).rotateX(-Math.PI / 2), [0, 0, 0]);
            const body = lab[kind](size, [random(), 1.5, random()], {rotation: turnAbout([random(), random(), random()], 360 * random())});
            lab.run(1.5);
            expect(body.position.y).toBeGreaterThan(0);
        }
    });

    test.each([
        ['flat plane', (lab) => lab.box([100, 0, 100], [0, 0, 0], STATIC)],
        ['mesh', (lab) => lab.mesh(new PlaneGeometry(100, 100, 5, 5).rotateX(-Math.PI / 2), [0, 0, 0])],
    ])('no pencil, coin or spike passes a %s at up to 50 m/s', (_name, addSurface) => {
        const random = createRandom(6);
        for (let shot = 0; shot < 250; shot++) {
            const lab = createLab({floor: false});
            const size = shot % 2 ? [0.02, 0.5, 0.02] : [0.1, 0.008, 0.1];
            const options = {velocity: [0, -50 * random(), 0], rotation: turnAbout([random(), random(), random()], 360 * random())};
            addSurface(lab);
            const body = lab.round(random.pick(['cylinder', 'cone', 'cone', 'capsule']), size, [0, 1 + random(), 0], options);
            lab.run(1);
            expect(body.position.y).toBeGreaterThan(0);
        }
    });

    test.each([
        ['cylinder', [0.02, 0.5, 0.02]],
        ['cylinder', [0.3, 0.2, 0.01]],
        ['sphere', [0.13, 0.01, 0.01]],
        ['sphere', [0.1, 0.008, 0.1]],
        ['capsule', [0.3, 0.2, 0.01]],
        ['cone', [0.3, 0.2, 0.01]],
    ])('a thin %s of %j m comes to rest on top of the floor', (type, size) => {
        for (let seed = 7; seed < 15; seed++) {
            const random = createRandom(seed);
            const lab = createLab();
            const body = lab.round(type, size, [0, 1.5, 0], {rotation: turnAbout([random(), random(), random()], 360 * random())});
            lab.run(20);
            expect(body.sleepState).toBe(2);
            expect(body.position.y).toBeGreaterThan(Math.min(...size) / 4);
        }
    });

    test('logs stack, and so do coins', () => {
        const lab = createLab();
        const lying = {rotation: turnAbout([1, 0, 0], 90)};
        const logs = [-0.2, 0.2, 0].map((x) => lab.cylinder([0.4, 1, 0.4], [x, x ? 0.2 : 0.547, 0], lying));
        const coins = Array.from({length: 10}, (_, level) => lab.cylinder([0.1, 0.01, 0.1], [3 + 0.002 * (level % 3), 0.01 * (level + 0.5), 0]));
        lab.run(3);
        expect([logs[2], coins[9]].map(({sleepState, position}) => [sleepState, position.y])).toEqual([
            [2, expect.closeTo(0.546, 2)],
            [2, expect.closeTo(0.095, 2)],
        ]);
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
        const stone = () => Array.from({length: 14}, () => new Vector3(random(), random(), random()).multiplyScalar(0.5));
        const drums = [0.15, 0.45].map((height) => lab.cylinder([1, 0.3, 1], [0, height, 0], {mass: 10}));
        const stones = [1, 1.6, 2.2, 2.8].map((height) => lab.hull(stone(), [random() * 0.2, height, random() * 0.2]));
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

    test('150 boxes in one spot make a bounded number of pairs', () => {
        const lab = createLab();
        const boxes = Array.from({length: 150}, () => lab.box([0.5, 0.5, 0.5], [0, 0.25, 0]));
        expect(topSpeed(lab, boxes, 0.1)).toBeLessThan(6);
        expect(lab.world.broadphase.pairs.length).toBeLessThan(1000);
    });

    test('flat, needle-thin and speck-sized bodies land and lie still', () => {
        const lab = createLab();
        const rotation = turnAbout([1, 0.2, 0.6], 40);
        const flat = [new Vector3(0, 0, 0), new Vector3(1, 1, 0), new Vector3(0, 1, 1), new Vector3(1, 2, 1)];
        const bodies = [
            lab.box([1, 0, 1], [0, 1, 0], {rotation}),
            lab.box([1e-6, 1, 1e-6], [3, 1, 0], {rotation}),
            lab.box([1e-6, 1e-6, 1e-6], [6, 1, 0], {rotation}),
            lab.hull(flat, [9, 1.5, 0]),
            lab.hull([new Vector3()], [12, 1, 0]),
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
