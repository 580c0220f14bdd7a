import * as experiments from '../../../../test/physics/experiments.js';

describe('a box with friction 0.3', () => {
    test.each([
        [0.01, 0],
        [1, 30],
        [1000, 45],
    ])('of %d kg, at 3 m/s and heading %d°, stops after 1.53 m', (mass, heading) => {
        expect(Math.abs(experiments.slidingDistance(mass, heading) / 1.53 - 1)).toBeLessThan(0.05);
    });

    test('starts to slide on a slope of 16.7°', () => {
        expect(Math.abs(experiments.slidingAngle() - 16.7)).toBeLessThan(1.5);
    });
});

test('a ball rolls down a slope at 5/7 of the acceleration of sliding, and a cylinder at 2/3', () => {
    expect(experiments.rollingShare('ball') / (5 / 7)).toBeCloseTo(0.98, 2);
    expect(experiments.rollingShare('cylinder') / (2 / 3)).toBeCloseTo(0.98, 2);
});

test('a ball swings in a half-pipe as a pendulum 7/5 as long does', () => {
    expect(experiments.swingPeriod()).toBeCloseTo(2 * Math.PI * Math.sqrt(1.4 / 9.81), 1);
});

test.each(['ball', 'box'])('a %s with bounciness 0.8 rebounds to 0.64 of any drop', (kind) => {
    [0.1, 0.5, 1, 2, 5].forEach((drop) => expect(experiments.reboundShare(kind, drop)).toBeCloseTo(0.64, 1));
});

test.each([
    [10, 0.5],
    [3, 0.05],
])('a tower of %d boxes of %d m stands for 60 s', (count, size) => {
    expect(experiments.towerDrift(count, size)).toBeLessThan(0.02);
});

test('a run of 100 dominoes all fall', () => {
    expect(experiments.dominoesFallen(100, 0.1)).toBe(100);
});

test('a ball at up to 50 m/s never passes a 2 cm wall', () => {
    expect(experiments.ballsThroughWall(200)).toBe(0);
});

test('a box dropped on a static model rests on it', () => {
    expect(experiments.boxOnModel()).toEqual({height: expect.closeTo(0.15, 2), speed: 0});
});

test('a 1 kg box holds a 100 kg box', () => {
    expect(experiments.heavyBoxShift(100, 1)).toBeLessThan(0.005);
});
