import {Vector3} from 'three';
import {attitudeOf} from '../../../../test/support/attitudes.js';
import {openEasel} from '../../../../test/support/sketching.js';
import {deviceViewOf} from '../deviceView';

const MIDDLE = {x: expect.closeTo(195), y: expect.closeTo(422), behind: false};

function hold(pose) {
    const {stage} = openEasel();
    const device = deviceViewOf(stage);
    device.follow(attitudeOf(pose));
    return {stage, device, seen: () => stage.project(stage.view.target())};
}

test.each([
    ['Android, whose heading is from north', 217],
    ['iOS, whose heading is from wherever it started', -90],
])('on %s, the scene starts ahead and keeps its direction', (_, left) => {
    const {stage, device, seen} = hold({left, down: 30});
    const eye = stage.camera.position.clone();
    expect(seen()).toEqual(MIDDLE);
    device.follow(attitudeOf({left: left + 10, down: 20}));
    expect([seen().x > 280, seen().y > 510, stage.camera.position]).toEqual([true, true, eye]);
    for (const screenAngle of [90, 180, 270, 0]) {
        device.follow(attitudeOf({left, down: 30, screenAngle}));
        expect(seen()).toEqual(MIDDLE);
    }
});

test('dragging, zooming and story steps leave the scene where it stands, with its floor level', () => {
    const {stage, seen} = hold({down: 30});
    stage.view.orbit(80, 60);
    stage.view.zoom(2);
    expect(seen()).toEqual(MIDDLE);
    stage.view.goTo({position: [5, 9, 1], target: [4, 0, 0]}, {seconds: 0});
    expect(seen()).toEqual(MIDDLE);
    expect(stage.camera.getWorldDirection(new Vector3()).y).toBeCloseTo(-0.5);
});

test('Recentre aims at the part of the screen that no panel covers', () => {
    const {stage, device, seen} = hold({down: 45});
    device.follow(attitudeOf({left: 120, down: 45}));
    stage.view.setClearArea({x: 0, y: 0, width: 1, height: 0.5});
    expect(device.isTurnedAway()).toBe(true);
    device.recentre();
    expect(seen()).toEqual({...MIDDLE, y: expect.closeTo(211)});
});

test('a device at rest draws nothing, and the backdrop gets its own view back', () => {
    const {stage, device} = hold({down: 30});
    const onMove = jest.fn();
    stage.view.onMove(onMove);
    device.follow(attitudeOf({left: 0.01, down: 30}));
    expect(onMove).not.toHaveBeenCalled();
    device.release();
    expect([stage.camera.fov, stage.camera.position.distanceTo(new Vector3(0, 1, 2))]).toEqual([45, expect.closeTo(0)]);
});
