import {Euler, Quaternion, Vector2, Vector3} from 'three';
import {setField, setFields} from 'core/scene';
import {createRandom} from '../../../../test/support/random.js';
import {livePanelsOf} from '../livePanels';
import {mediaClockOf} from '../mediaClock';
import {problemsOf} from '../problems';
import {acquireTexture} from '../textures';
import {stageWith} from './stageWith';

const VIDEO = {uri: 'file:///clip.mp4', width: 1280, height: 720};

function openWithVideo() {
    const opened = stageWith();
    opened.stage.view.goTo({position: [0, 1, 5], target: [0, 1, 0]}, {seconds: 0});
    const live = () => {
        opened.stage.draw(0);
        return livePanelsOf(opened.stage).live();
    };
    return {...opened, live, addVideo: (fields) => opened.add('video', opened.assetOf(VIDEO), {position: [0, 1, 0], ...fields})};
}

// The four nested transforms, innermost first, as a view system applies them.
function placeOf(point, {x, y, outerTurn, scaleX, scaleY, middleTurn, perspective, tilt, innerTurn}) {
    const origin = new Vector2();
    point.rotateAround(origin, innerTurn);
    const distance = 1 + (point.x * Math.sin(tilt)) / perspective;
    point.setX(point.x * Math.cos(tilt)).divideScalar(distance);
    return point.rotateAround(origin, middleTurn).multiply({x: scaleX, y: scaleY}).rotateAround(origin, outerTurn).add({x, y});
}

test("a live panel's corners lie on its plane's, in any pose", async () => {
    const {scene, stage, live, addVideo, partsOf} = openWithVideo();
    const random = createRandom(3);
    const triple = (min, max) => [0, 1, 2].map(() => random.between(min, max));
    const id = await addVideo();
    const [plane] = partsOf(id);
    let worst = 0;
    for (let trial = 0; trial < 300; trial++) {
        const rotation = new Quaternion().setFromEuler(new Euler(random.between(-0.8, 0.8), random.between(-0.8, 0.8), random.between(-3, 3))).toArray();
        scene.apply(trial === 0 ? [] : setFields(id, {position: triple(0, 0.7), scale: triple(0.5, 3), rotation}));
        const [{pose, width, height}] = live();
        for (const [x, y] of [-0.5, 0.5].flatMap((across) => [-0.5, 0.5].map((up) => [across, up]))) {
            const drawn = stage.project(plane.localToWorld(new Vector3(x, y, 0)));
            const placed = placeOf(new Vector2(x * width, -y * height), pose).add({x: stage.view.size.width / 2, y: stage.view.size.height / 2});
            worst = Math.max(worst, placed.distanceTo(drawn));
        }
    }
    expect(worst).toBeLessThan(0.01);
});

test('the poster shows until the video does, from behind, and when the video fails', async () => {
    const {scene, stage, live, addVideo, partsOf} = openWithVideo();
    const id = await addVideo();
    const isOpen = () => live() && partsOf(id)[1].visible;
    expect(isOpen()).toBe(false);
    live()[0].setHasPicture(true);
    expect(isOpen()).toBe(true);

    scene.apply([setField(id, 'rotation', [0, 1, 0, 0])]);
    expect(isOpen()).toBe(false);

    live()[0].props.onError();
    expect(live()).toEqual([]);
    expect(problemsOf(stage).list()).toMatchObject([{id, message: "Can't play on this device"}]);
});

test('only three videos are live: any with sound, then the largest, the nearest on top', async () => {
    const {live, addVideo} = openWithVideo();
    await addVideo({position: [0, 1, 20], videoProps: {sound: true}});
    await addVideo({position: [0, 1, 2], hidden: true});
    for (const z of [1, -9, 0]) {
        await addVideo({position: [0, 1, z], videoProps: {loop: z !== -9}});
    }
    expect(live().map(({props, pose, layer}) => [props.muted, props.loop, Boolean(pose), layer])).toEqual([
        [false, true, false, 0],
        [true, true, true, 1],
        [true, true, true, 0],
    ]);
});

test('an animation steps through its sheet, upright, and waits while paused', async () => {
    const {stage, add, assetOf, partsOf} = stageWith();
    const id = await add('gif', assetOf({width: 40, height: 20, animation: {columns: 2, rows: 2, delays: [100, 100, 300], plays: 0}}));
    const topLeftAfter = (seconds) => {
        stage.draw(seconds);
        const {map} = partsOf(id)[0].material;
        return [...new Vector2(0, 1).multiply(map.repeat).add(map.offset)].join();
    };
    expect([0, 0.15, 0.1, 0.3].map(topLeftAfter)).toEqual(['0,0', '0.5,0', '0,0.5', '0,0']);

    mediaClockOf(stage).setPaused(true);
    expect(topLeftAfter(0.2)).toBe('0,0');
    mediaClockOf(stage).setPaused(false);
    expect(topLeftAfter(0.1)).toBe('0.5,0');
});

test('a shared texture is replaced when a better copy arrives', async () => {
    const {stage, assetOf, announce} = stageWith();
    const assetId = assetOf({width: 100, height: 100});
    const heard = jest.fn();
    const first = await acquireTexture(stage, assetId, heard).ready;
    announce(assetId);
    const second = await acquireTexture(stage, assetId).ready;
    expect(second).not.toBe(first);
    expect(heard).toHaveBeenLastCalledWith(second);
});
