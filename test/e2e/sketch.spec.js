import {newObject, orderAfter} from '../../src/core/scene/index.js';
import {newStroke, pathOf} from '../../src/core/sketch/index.js';
import {numberedId} from '../support/ids.js';
import {editorOf, storeScene} from './support/editor.js';
import {expect, test} from './support/index.js';

const INK_BLUE = [0x4f, 0x9b, 0xe3];

const strokesOf = ({page}) => page.evaluate(() => window.scenelark.stage.scene.all('strokes'));
const expectCount = ({page}, text) => expect(page.getByText(text, {exact: true})).toBeVisible();
const blueAround = async (phone, {x, y}) => (await phone.pixels()).find(INK_BLUE, {x: x - 12, y: y - 12, width: 24, height: 24}).count;

test('acceptance 6: two strokes, one undo and Done make one sketch with one stroke, and a reload loses only the line in progress', async ({phone}) => {
    const {page, touch} = phone;
    const editor = editorOf(phone);
    await editor.create('Doodle');

    await editor.press('Add', /^Sketch/);
    await editor.settled();
    const before = await editor.viewpoint();
    await touch.down({x: 150, y: 350});
    await touch.move({x: 156, y: 352});
    await touch.down({x: 156, y: 352}, {x: 240, y: 350});
    await touch.move({x: 190, y: 352}, {x: 274, y: 350});
    await touch.up();
    await expect.poll(editor.viewpoint).not.toEqual(before);
    await editor.press('Done');
    expect(await editor.objects()).toEqual([]);

    await editor.press('Add', /^Sketch/, 'View', 'Front');
    await editor.settled();
    await touch.drag({x: 100, y: 300}, {x: 280, y: 320});
    await touch.drag({x: 100, y: 400}, {x: 280, y: 420});
    await expectCount(phone, '2 strokes');
    const [first] = await strokesOf(phone);
    await editor.press('Undo', 'Done');
    await expect(editor.button('Edit Sketch')).toBeVisible();
    expect(await editor.objects()).toMatchObject([{kind: 'sketch', id: first.objectId}]);
    expect(await strokesOf(phone)).toEqual([first]);

    await editor.press('Edit Sketch', 'Edit strokes');
    await page.getByRole('radiogroup', {name: 'Brush'}).getByRole('radio', {name: 'Ink'}).tap();
    await editor.radio('Blue').tap();
    await editor.settled();
    await touch.stylus([0.1, 0.1, 0.4, 0.7, 1].map((pressure, step) => ({x: 100 + 40 * step, y: 480, pressure})));
    await expectCount(phone, '2 strokes');
    const {widths} = pathOf((await strokesOf(phone))[1]);
    expect(widths.at(-1) - widths[0]).toBeGreaterThan(0.3);

    await editor.press('Brush options');
    await editor.toggle('Draw with fingers too').tap();
    await editor.press('Close');
    await editor.settled();
    await touch.drag({x: 100, y: 200}, {x: 280, y: 200}, {hold: true});
    await expect.poll(() => blueAround(phone, {x: 170, y: 200})).toBeGreaterThan(0);
    await page.reload();
    await touch.cancel();
    await editor.open('Doodle');
    expect(await strokesOf(phone)).toMatchObject([first, {brush: 'ink'}]);
});

test('a moved and scaled sketch reopens, loses stroke 3 of 100 to the eraser, and takes new strokes under the finger', async ({openPhone, server}) => {
    const user = await server.signUp();
    const sketch = newObject({id: numberedId(1000), kind: 'sketch', name: 'Tally', position: [1, 0.2, 0], scale: [2, 2, 2]});
    let order;
    const strokes = Array.from({length: 100}, (_, index) => {
        const points = [0, 0.03].map((rise) => [(index % 10) * 0.04, Math.floor(index / 10) * 0.06 + rise, 0]);
        const plain = {id: numberedId(index + 1), objectId: sketch.id, order: (order = orderAfter(order)), brush: 'tube', color: '#F6B234', size: 0.01, points};
        return index % 2 ? newStroke(plain) : plain;
    });
    const sceneId = await storeScene(user, {title: 'Tallies', objects: [sketch], strokes, viewpoint: {position: [1.36, 0.8, 4], target: [1.36, 0.8, 0]}});
    const phone = await openPhone({user});
    const editor = editorOf(phone);
    const third = [1.16, 0.23, 0];

    await editor.open('Tallies');
    await phone.touch.tap(await editor.onScreen(third));
    await editor.press('Edit Tally', 'Edit strokes');
    await expectCount(phone, '100 strokes');
    await editor.toggle('Eraser').tap();
    await phone.touch.tap(await editor.onScreen(third));
    await expectCount(phone, '99 strokes');
    const kept = strokes.map(({id}) => id).filter((id) => id !== numberedId(3));
    expect((await strokesOf(phone)).map(({id}) => id)).toEqual(kept);

    await editor.radio('Marker').tap();
    await editor.radio('Blue').tap();
    await editor.press('Mirror');
    await editor.radio('Mirror').tap();
    await editor.press('Close');
    await phone.touch.drag(await editor.onScreen([1, 1.45, 0]), await editor.onScreen([1.2, 1.45, 0]));
    await expectCount(phone, '101 strokes');
    await editor.press('Done');
    for (const x of [1.1, 1.62]) {
        const spot = await editor.onScreen([x, 1.45, 0]);
        await expect.poll(() => blueAround(phone, spot)).toBeGreaterThan(0);
    }

    await editor.press('Save');
    await expect.poll(async () => (await user.must.get(`/scenes/${sceneId}`)).strokes.length).toBe(101);
});
