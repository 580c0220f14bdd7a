import {CylinderGeometry, PlaneGeometry, Vector3} from 'three';
import {createRandom} from '../support/random.js';
import {createLab, leanOf, turnAbout} from './lab.js';

// The experiments behind the table in docs/physics.md. Each returns what it measured, on Node or on Hermes.

export function slidingDistance(mass, heading = 0) {
    const lab = createLab();
    const velocity = new Vector3(3, 0, 0).applyQuaternion(turnAbout([0, 1, 0], heading)).toArray();
    const box = lab.box([0.5, 0.5, 0.5], [0, 0.25, 0], {mass, friction: 0.3, velocity});
    lab.run(2);
    return Math.hypot(box.position.x, box.position.z);
}

function slidesAt(degrees) {
    const lab = createLab({floor: false});
    const rotation = turnAbout([0, 0, 1], degrees);
    const start = new Vector3(0, 0.35, 0).applyQuaternion(rotation);
    lab.box([20, 0.2, 4], [0, 0, 0], {body: 'static', friction: 0.3, rotation});
    const box = lab.box([0.5, 0.5, 0.5], start.toArray(), {friction: 0.3, rotation});
    lab.run(2);
    return start.distanceTo(box.position) > 0.02;
}

export function slidingAngle() {
    let degrees = 14;
    while (degrees < 89 && !slidesAt(degrees)) {
        degrees += 0.25;
    }
    return degrees;
}

/** The speed of a round shape after rolling down a 20° slope, as a share of what it would have reached by sliding freely. */
export function rollingShare(type) {
    const lab = createLab({floor: false});
    const rotation = turnAbout([0, 0, 1], 20);
    const at = new Vector3(0, 0.3, 0).applyQuaternion(rotation).toArray();
    lab.box([20, 0.2, 2], [0, 0, 0], {body: 'static', rotation});
    const body = type === 'ball' ? lab.ball(0.4, at) : lab.cylinder([0.4, 0.8, 0.4], at, {rotation: turnAbout([1, 0, 0], 90)});
    lab.run(1);
    return body.velocity.length() / (9.81 * Math.sin(Math.PI / 9));
}

/** The seconds in which a ball swings to and fro in a model of a half-pipe, with its centre 1 m from the pipe's. */
export function swingPeriod() {
    const lab = createLab();
    const turns = [];
    lab.mesh(new CylinderGeometry(1.1, 1.1, 1, 200, 1, true).rotateX(Math.PI / 2), [0, 2, 0]);
    const ball = lab.ball(0.2, [0.28, 1.041, 0]);
    lab.run(5, () => ball.velocity.x > 0 !== (turns.length % 2 === 1) && turns.push(lab.world.time));
    return turns[2] - turns[0];
}

export function reboundShare(kind, drop) {
    const lab = createLab();
    const at = [0, drop + 0.1, 0];
    const body = kind === 'ball' ? lab.ball(0.2, at, {bounciness: 0.8}) : lab.box([0.2, 0.2, 0.2], at, {bounciness: 0.8});
    let peak = 0;
    lab.run(3, () => {
        peak = peak > 0 || body.velocity.y > 0 ? Math.max(peak, body.position.y) : 0;
    });
    return (peak - 0.1) / drop;
}

/** How far the top of a slightly untidy tower has moved after 60 s, as a share of one box. It is kept awake, since sleep would hide a slow fall. */
export function towerDrift(count, size, awakeSeconds = 60) {
    const lab = createLab();
    const random = createRandom(count);
    const off = () => random.between(-0.02, 0.02) * size;
    const boxes = Array.from({length: count}, (_, level) => lab.box([size, size, size], [off(), (level + 0.5) * size, off()]));
    const top = boxes[count - 1];
    const start = top.position.clone();
    lab.run(awakeSeconds, () => top.wakeUp());
    lab.run(60 - awakeSeconds);
    return top.position.distanceTo(start) / size;
}

export function dominoesFallen(count, height) {
    const lab = createLab();
    const dominoes = Array.from({length: count}, (_, index) =>
        lab.box([height * 0.15, height, height / 2], [index * height * 0.6, height / 2, 0], {mass: 0.1}),
    );
    dominoes[0].angularVelocity.set(0, 0, -6 / Math.sqrt(height));
    lab.run(30);
    return dominoes.filter((domino) => leanOf(domino) > 45).length;
}

export function ballsThroughWall(shots) {
    const random = createRandom(7);
    let passed = 0;
    for (let shot = 1; shot <= shots; shot++) {
        const lab = createLab({gravity: shot % 2 ? 'earth' : 'none'});
        const velocity = new Vector3(1, random.between(-0.3, 0.3), random.between(-0.5, 0.5)).setLength((50 * shot) / shots).toArray();
        lab.box([0.02, 40, 40], [0, 0, 0], {body: 'static'});
        const ball = lab.ball(random.pick([0.02, 0.1, 0.4]), [random.between(-1.5, -0.3), 0.5, 0], {velocity, bounciness: random()});
        let farthest = -Infinity;
        lab.run(1, () => (farthest = Math.max(farthest, ball.position.x)));
        passed += farthest > 0 ? 1 : 0;
    }
    return passed;
}

/** Drops a tilted 30 cm box on a surface of triangles one metre up. */
export function boxOnModel() {
    const lab = createLab();
    lab.mesh(new PlaneGeometry(3, 3, 24, 24).rotateX(-Math.PI / 2), [0, 1, 0]);
    const box = lab.box([0.3, 0.3, 0.3], [0.03, 2.5, 0.02], {rotation: turnAbout([1, 0.3, 1], 25)});
    lab.run(5);
    return {height: box.position.y - 1, speed: box.velocity.length()};
}

/** How far a heavy box has moved after standing on a light one, kept awake. */
export function heavyBoxShift(heavy, light) {
    const lab = createLab();
    lab.box([0.5, 0.5, 0.5], [0, 0.25, 0], {mass: light});
    const top = lab.box([0.5, 0.5, 0.5], [0.05, 0.75, 0.02], {mass: heavy});
    const start = top.position.clone();
    lab.run(10, () => top.wakeUp());
    return top.position.distanceTo(start);
}
