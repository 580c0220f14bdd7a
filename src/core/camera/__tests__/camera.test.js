import {Vector3} from 'three';
import {attitudeOf} from '../../../../test/support/attitudes.js';
import {findCameraAccess} from '../access.js';
import {feedFov, slopeOf} from '../lens.js';
import {bearingOf, cameraRotation, rotationFromAngles} from '../pose.js';

const near = (...values) => values.map((value) => expect.closeTo(value, 4));
const DEGREE = Math.PI / 180;

describe.each([0, 90, 180, 270])('with the screen turned %i°', (screenAngle) => {
    test('the camera looks where the back of the device does, and its horizon is level', () => {
        const rotation = cameraRotation(attitudeOf({left: 40, down: 25, screenAngle}));
        const {heading, dip} = bearingOf(rotation);
        expect([heading, dip]).toEqual(near(40 * DEGREE, 25 * DEGREE));
        expect([new Vector3(1, 0, 0), new Vector3(0, 1, 0)].map((axis) => axis.applyQuaternion(rotation).y)).toEqual(near(0, Math.cos(25 * DEGREE)));
    });

    test('a device that lies flat heads where the top of its layout points', () => {
        expect((bearingOf(cameraRotation(attitudeOf({left: 40, down: 90, screenAngle}))).heading / DEGREE + 360) % 360).toBeCloseTo(40);
    });
});

test.each([
    [{alpha: 40, beta: 65, gamma: 0}, 0],
    [{alpha: 130, beta: 0, gamma: -65}, 90],
    [{alpha: 310, beta: 0, gamma: 65}, 270],
])('a browser’s angles %j give the same pose', (angles, screenAngle) => {
    const rotation = cameraRotation({rotation: rotationFromAngles(angles), screenAngle});
    expect(rotation.angleTo(cameraRotation(attitudeOf({left: 40, down: 25})))).toBeCloseTo(0, 4);
});

test('a phone shows the whole length of the picture either way up, and a tablet crops it', () => {
    expect(feedFov({width: 390, height: 844})).toBeCloseTo(67);
    expect(slopeOf(feedFov({width: 844, height: 390}))).toBeCloseTo((slopeOf(67) * 390) / 844);
    expect(feedFov({width: 1180, height: 820})).toBeCloseTo(feedFov({width: 1280, height: 720}));
});

test.each([
    {access: 'missing', sensors: true, found: 'unsupported', asks: 0},
    {access: 'unasked', sensors: false, found: 'unsupported', asks: 0},
    {access: 'unasked', sensors: true, mayAsk: false, found: 'unasked', asks: 0},
    {access: 'unasked', sensors: true, answer: true, found: 'granted', asks: 1},
    {access: 'unasked', sensors: true, answer: false, found: 'denied', asks: 1},
    {access: 'denied', sensors: true, found: 'denied', asks: 0},
])('a camera that is $access, with sensors: $sensors, is $found', async ({access, sensors, mayAsk = true, answer, found, asks}) => {
    const camera = {access: async () => access, request: jest.fn(async () => answer)};
    expect(await findCameraAccess({camera, motion: {isAvailable: async () => sensors}}, {mayAsk})).toBe(found);
    expect(camera.request).toHaveBeenCalledTimes(asks);
});
