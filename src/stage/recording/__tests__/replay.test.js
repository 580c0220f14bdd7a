import {createPlay} from 'core/play/createPlay';
import {removeRecord, setField} from 'core/scene';
import {attitudeOf} from '../../../../test/support/attitudes.js';
import {cube} from '../../../../test/support/sceneParts.js';
import {across, openEasel} from '../../../../test/support/sketching.js';
import {deviceViewOf} from '../../camera/deviceView';
import {createStage} from '../../createStage';
import {stagePlay} from '../../physics/stagePlay';
import {createReplay} from '../createReplay';
import {logTurntable} from '../turntable';
import {watchStage} from '../watchStage';

const size = {width: 720, height: 1280};
const crate = cube(1, {position: [0, 3, -4], physics: {body: 'dynamic'}});
const wall = cube(2, {position: [5, 0.5, 0], physics: {invisible: true}});
const entries = [crate, wall].map((record) => ({collection: 'objects', record}));

function openCopy() {
    const copy = createStage({});
    copy.view.resize(360, 640);
    copy.setSurface({renderer: {shadowMap: {}, render() {}}, renderTo() {}, requestFrame() {}});
    const show = createReplay(copy);
    return {copy, show: (moment) => show(JSON.parse(JSON.stringify(moment)))};
}

async function film({stage}, options) {
    const {copy, show} = openCopy();
    const {changes} = watchStage(stage, {size, playOf: () => null, ...options});
    const next = () => show(changes());
    await next();
    return {copy, next, changes};
}

test('drags, edits and undo are replayed, and a still scene adds nothing to the log', async () => {
    const {scene, history, ...easel} = openEasel({entries});
    const {copy, next, changes} = await film(easel);
    expect(changes()).toEqual({});
    scene.preview([setField(crate.id, 'scale', [2, 2, 2])]);
    await next();
    expect(copy.boundsOf([crate.id]).max.y).toBeCloseTo(4);
    scene.preview([]);
    scene.apply([removeRecord(crate.id)]);
    await next();
    expect(copy.node(crate.id)).toBeUndefined();
    history.undo();
    await next();
    expect(copy.boundsOf([crate.id]).max.y).toBeCloseTo(3.5);
});

test('a stroke is in the video while it is being drawn', async () => {
    const {finger, pad, scene, ...easel} = openEasel();
    const {copy, next} = await film(easel);
    const [first, ...rest] = across({x: 100, y: 400}, {x: 300, y: 400});
    finger.down(first);
    rest.forEach((point) => finger.move(point));
    await next();
    expect([copy.scene.count('strokes'), copy.boundsOf([pad.objectId]).isEmpty()]).toEqual([0, false]);
    finger.up();
    await next();
    expect(copy.scene.entries()).toEqual(scene.entries());
});

test('Play is replayed from its results, and Stop puts everything back', async () => {
    const {scene, stage} = openEasel({entries});
    const {copy, next} = await film({stage});
    const play = createPlay(scene, {meshesOf: () => []});
    const leave = stagePlay(stage, play);
    const isWallDrawn = () => copy.viewOf(wall.id).object3d.parent.visible;
    play.start();
    Array.from({length: 30}, () => stage.draw(1 / 60));
    await next();
    expect(stage.node(crate.id).position.y).toBeLessThan(2.5);
    expect([copy.node(crate.id).position.y, isWallDrawn()]).toEqual([expect.closeTo(stage.node(crate.id).position.y, 4), false]);
    leave();
    stage.show(scene);
    await next();
    expect([copy.node(crate.id).position.y, isWallDrawn(), copy.playing]).toEqual([3, true, false]);
});

test('when the layout turns, the scene turns in the video as the camera’s file does', async () => {
    const {stage} = openEasel();
    deviceViewOf(stage).follow(attitudeOf({down: 30}));
    const {copy, next} = await film({stage}, {overFeed: true});
    deviceViewOf(stage).follow(attitudeOf({down: 30, screenAngle: 90}));
    await next();
    // With the top of the device to the left, the room's up is the file's right.
    const above = copy.project(stage.view.target().setY(1.2));
    expect([above.x > 200, above.y]).toEqual([true, expect.closeTo(320, 1)]);
});

test('a turntable keeps all of the scene in every frame', async () => {
    const {stage} = openEasel({entries});
    const {copy, show} = openCopy();
    const moments = [];
    expect(logTurntable(stage, {add: (_, moment) => moments.push(moment), end: (frames) => frames}, size)).toBe(240);
    const offsets = [];
    for (const moment of moments) {
        await show(moment);
        offsets.push(
            ...copy
                .corners()
                .map(copy.project)
                .flatMap(({x, y}) => [Math.abs(x / 180 - 1), Math.abs(y / 320 - 1)]),
        );
    }
    expect(Math.max(...offsets)).toBeCloseTo(0.94, 1);
});
