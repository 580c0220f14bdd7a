import {addRecord, removeRecord, setField} from 'core/scene';
import {newStroke} from 'core/sketch';
import {mediaClockOf} from '../../media/mediaClock';
import {doodledSketch} from '../../../../test/support/doodles.js';
import {numberedId} from '../../../../test/support/ids.js';
import {createRandom} from '../../../../test/support/random.js';
import {openEasel} from '../../../../test/support/sketching.js';
import {waitFor} from '../../../../test/support/waitFor.js';

async function open(strokes) {
    const {entries, objectId} = doodledSketch(createRandom(4), {strokes, points: 60});
    const {scene, stage} = openEasel({entries, objectId});
    const meshes = () => [...stage.viewOf(objectId).object3d.children];
    const drawn = () => meshes().reduce((sum, {geometry}) => sum + Math.min(geometry.index.count, geometry.drawRange.count), 0);
    expect(meshes()).toEqual([]);
    await stage.whenReady();
    const points = [-1, 1].map((x) => [x, 1, 1.8]);
    const bar = newStroke({id: numberedId(1), objectId, brush: 'airbrush', color: '#FFFFFF', size: 0.02, points});
    return {scene, stage, objectId, meshes, drawn, bar};
}

test('strokes share a few meshes, a change rebuilds only one, and all are freed', async () => {
    const {scene, stage, meshes, bar} = await open(600);
    const before = meshes();
    const live = new Set(before);
    before.forEach((mesh) => mesh.geometry.addEventListener('dispose', () => live.delete(mesh)));
    expect(before.length).toBeLessThanOrEqual(12);

    scene.apply([addRecord('strokes', bar)]);
    stage.draw(0);
    expect(meshes().filter((mesh) => !before.includes(mesh))).toHaveLength(1);
    expect(live.size).toBe(before.length - 1);
    stage.dispose();
    expect(live.size).toBe(0);
});

test('a distant sketch is drawn with a third of its triangles, over the same vertices, and all of them come back nearby', async () => {
    const {stage, objectId, meshes, drawn} = await open(200);
    const [whole, {position}] = [drawn(), meshes()[0].geometry.attributes];
    const shareFrom = (distance) => {
        stage.view.goTo({position: [0, 1, distance], target: [0, 1, 0]}, {seconds: 0});
        stage.viewOf(objectId).object3d.update(stage.camera);
        return drawn() / whole;
    };
    await waitFor(() => shareFrom(30) < 0.34);
    expect(meshes()[0].geometry.attributes.position).toBe(position);
    await waitFor(() => shareFrom(10) < 0.9);
    expect(shareFrom(10)).toBeGreaterThan(0.5);
    expect(shareFrom(2)).toBe(1);
    stage.dispose();
});

test('a tap picks the sketch at a stroke’s surface, in any brush and at any scale', async () => {
    const {scene, stage, objectId, bar} = await open(0);
    scene.apply([addRecord('strokes', bar), setField(objectId, 'scale', [1, 1, 0.5])]);
    stage.draw(0);
    stage.invalidate();
    const hit = stage.pick({x: 195, y: 422});
    expect(hit.id).toBe(objectId);
    expect(hit.point.z).toBeCloseTo(0.905, 4);
    expect(scene.stored(bar.id).brush).toBe('airbrush');
    scene.apply([removeRecord(bar.id)]);
    expect(stage.pick({x: 195, y: 422})).toBeNull();
});

test('someone else’s stroke in progress is drawn without touching the batches', async () => {
    const {scene, stage, meshes, bar} = await open(30);
    const ids = () => meshes().map(({id}) => id);
    const before = ids();
    scene.preview([addRecord('strokes', bar)], 'guest');
    stage.draw(0);
    expect(ids()).toEqual([...before, expect.any(Number)]);
    scene.preview([], 'guest');
    stage.draw(0);
    expect(ids()).toEqual(before);
});

test('in Play a sketch draws itself over its duration, Pause holds it, and Stop shows it whole', async () => {
    const {scene, stage, objectId, drawn} = await open(50);
    const whole = drawn();
    scene.apply([setField(objectId, 'sketchProps', {drawsItself: true, seconds: 4})]);
    const shareAfter = (seconds) => {
        stage.draw(seconds);
        return drawn() / whole;
    };
    stage.setPlaying(true);
    expect([0, 2, 2.1].map(shareAfter)).toEqual([0, expect.closeTo(0.5, 0.5), 1]);
    stage.setPlaying(true);
    expect(shareAfter(0)).toBe(0);
    mediaClockOf(stage).setPaused(true);
    expect(shareAfter(2)).toBe(0);
    stage.setPlaying(false);
    expect(shareAfter(0)).toBe(1);
});
