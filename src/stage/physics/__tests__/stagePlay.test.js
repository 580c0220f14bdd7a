import {Box3, BufferAttribute, Vector3} from 'three';
import {joinMeshes} from 'core/physics/shapes/surfaces';
import {createPlay} from 'core/play/createPlay';
import {addRecord, setFields} from 'core/scene';
import {DYNAMIC, shape} from '../../../../test/physics/games.js';
import {numberedId} from '../../../../test/support/ids.js';
import {makeAnimatedGlb} from '../../../../test/support/mediaFixtures.js';
import {testEachSample} from '../../../../test/support/samples.js';
import {stageWith} from '../../media/__tests__/stageWith';
import {meshesOf} from '../meshesOf';
import {stagePlay} from '../stagePlay';

/** Plays on a stage that has no screen, so frames are given by hand. */
function playOn(stage) {
    const frames = new Set();
    stage.onFrame = (listener) => frames.add(listener) && (() => frames.delete(listener));
    const play = createPlay(stage.scene, {meshesOf: (id) => meshesOf(stage, id), now: () => 0});
    const leave = stagePlay(stage, play);
    play.start();
    return {play, leave, frames, run: (seconds) => Array.from({length: seconds * 10}, () => frames.forEach((frame) => frame(0.1)))};
}

test('a body that has come to rest stays there when it changes colour, and frames stop', () => {
    const {stage, scene} = stageWith();
    const id = numberedId(701);
    scene.apply([addRecord('objects', shape(701, 'cube', [0, 2, 0], [0.5, 0.5, 0.5], DYNAMIC))]);
    scene.apply([addRecord('rules', {id: numberedId(702), when: {type: 'tap', objectIds: [id]}, actions: [{type: 'color', objectIds: [id]}]})]);
    const {play, run, frames} = playOn(stage);
    run(3);
    expect(frames.size).toBe(0);
    play.input({type: 'tap', objectId: id});
    run(1);
    expect([stage.node(id).position.y, frames.size]).toEqual([expect.closeTo(0.25), 0]);
});

test('rules start clips, and what is invisible in Play shows again after it', async () => {
    const {stage, scene, add, assetOf} = stageWith();
    const id = await add('model', assetOf(await makeAnimatedGlb()));
    scene.apply(setFields(id, {physics: {invisible: true}}));
    const playClip = jest.spyOn(stage.viewOf(id), 'playClip');
    const {play, leave} = playOn(stage);
    [1, 2].forEach(() => play.act({type: 'playClip', objectIds: [id], clip: 'Hop'}));
    expect(playClip.mock.calls).toEqual([['Hop'], ['Hop']]);
    expect(stage.viewOf(id).object3d.parent.visible).toBe(false);
    leave();
    expect(stage.viewOf(id).object3d.parent.visible).toBe(true);
});

const isPlainModel = ({path}) => /MilkTruck|Fox|Instancing|quantized|table_long|Chair|Knight/.test(path);

testEachSample('a real model holds a slab at its top, and as a dynamic body lands on the floor', isPlainModel, async (_, bytes) => {
    const {stage, scene, add, assetOf} = stageWith();
    const id = await add('model', assetOf(bytes));
    const scale = 1 / Math.max(...stage.localBounds(id).getSize(new Vector3()));
    const slab = shape(701, 'cube', [0, 1.2, 0], [1.5, 0.1, 1.5], {physics: {body: 'dynamic', bounciness: 0}});
    const stopAtHit = {id: numberedId(702), when: {type: 'hit', objectIds: [slab.id], otherIds: [id]}, actions: [{type: 'end'}]};
    scene.apply([...setFields(id, {scale: [scale, scale, scale]}), addRecord('objects', slab), addRecord('rules', stopAtHit)]);
    const dropped = playOn(stage);
    dropped.run(1);
    expect(dropped.play.poses.world(slab.id).position.y - 0.05).toBeCloseTo(stage.boundsOf([id]).max.y, 1);
    dropped.leave();

    stage.show(scene);
    scene.apply([...setFields(id, {...DYNAMIC, position: [0, 0.05, 0]}), ...setFields(slab.id, {hidden: true})]);
    playOn(stage).run(2);
    const {positions} = joinMeshes(meshesOf(stage, id), new Vector3(scale, scale, scale));
    const drawn = new BufferAttribute(positions, 3).applyMatrix4(stage.node(id).matrixWorld);
    expect(Math.abs(new Box3().setFromBufferAttribute(drawn).min.y)).toBeLessThan(0.03);
});
