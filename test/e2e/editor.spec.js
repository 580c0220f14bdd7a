import {editorOf, shape, storeScene} from './support/editor.js';
import {expect, test} from './support/index.js';

const isMagenta = ([red, green, blue]) => red > green + 60 && blue > green + 60;
const close = (values, digits = 2) => values.map((value) => expect.closeTo(value, digits));
const offset = ({x, y}, dx, dy) => ({x: x + dx, y: y + dy});
const distanceOf = ({position, target}) => Math.hypot(...position.map((value, axis) => value - target[axis]));
const EMPTY_SPOT = {x: 60, y: 640};

async function openWith({server, openPhone}, objects, options) {
    const user = await server.signUp();
    await storeScene(user, {title: 'Bench', objects});
    const phone = await openPhone({user, ...options});
    const editor = editorOf(phone);
    await editor.open('Bench');
    await editor.press('Dismiss');
    return {phone, editor, ...phone};
}

test('the view and the handles follow real touches', async ({server, openPhone}) => {
    const {phone, editor, touch, page} = await openWith({server, openPhone}, [shape('Cube', 'cube', {color: '#FF00FF'})]);
    const cube = () => editor.object('Cube');
    const drawnCube = async () => (await phone.pixels()).find(isMagenta);

    await test.step('orbit, pinch, pan, standard views and framing', async () => {
        const start = await editor.viewpoint();
        const before = await drawnCube();
        await touch.drag(EMPTY_SPOT, offset(EMPTY_SPOT, 120, 0));
        await expect.poll(async () => (await editor.viewpoint()).position[0]).toBeLessThan(start.position[0] - 1);
        await touch.pinch({x: 195, y: 600}, {scale: 2, to: {x: 235, y: 600}});
        await expect.poll(async () => distanceOf(await editor.viewpoint())).toBeCloseTo(distanceOf(start) / 2, 1);
        await editor.settled();
        const after = await drawnCube();
        expect(after.count).toBeGreaterThan(3 * before.count);
        expect(after.x).toBeGreaterThan(before.x + 25);

        await editor.press('View', 'Top');
        await editor.settled();
        expect((await editor.viewpoint()).position).toEqual([expect.closeTo(0, 1), expect.any(Number), expect.closeTo(0, 1)]);
        await editor.press('View', 'Angled');
        await editor.settled();
        await touch.pinch({x: 195, y: 600}, {scale: 0.3, gap: 200});
        const middle = await editor.onScreen('Cube');
        const far = distanceOf(await editor.viewpoint());
        // A busy machine can deliver the two taps too far apart.
        await expect(async () => {
            await Promise.all([touch.down(middle), touch.up(), touch.down(middle), touch.up()]);
            await editor.settled();
            expect(distanceOf(await editor.viewpoint())).toBeLessThan(far / 2);
        }).toPass({timeout: 60000});
        await touch.pinch({x: 195, y: 620}, {scale: 0.5, gap: 200});
    });

    await test.step('a handle lets go when the touch is cancelled or a second finger lands, and leaves no step', async () => {
        await editor.select('Cube');
        const grip = offset(await editor.onScreen('Cube'), 0, -60);
        for (const interrupt of [touch.cancel, () => touch.down(offset(grip, 0, -80), EMPTY_SPOT).then(touch.up)]) {
            await editor.lift('Cube', 80, {hold: true});
            await expect.poll(async () => (await cube()).position[1]).toBeGreaterThan(0.5);
            await interrupt();
            await expect.poll(async () => (await cube()).position).toEqual([0, 0.25, 0]);
        }
        await touch.trace([grip, offset(grip, 0, -40), offset(grip, 0, -80), grip]);
        await editor.settled();
        await expect(editor.button('Undo')).toBeDisabled();
    });

    await test.step('move by an axis, then undo, redo and drop', async () => {
        const before = await drawnCube();
        await editor.lift('Cube', 100);
        await expect(editor.button('Undo')).toBeEnabled();
        const {position} = await cube();
        expect(position).toEqual([0, expect.any(Number), 0]);
        await expect.poll(async () => before.y - (await drawnCube()).y).toBeGreaterThan(70);

        // The handle is no longer held.
        await touch.trace([EMPTY_SPOT, offset(EMPTY_SPOT, 10, 0), offset(EMPTY_SPOT, 20, 0)]);
        await editor.press('Undo');
        expect((await cube()).position).toEqual([0, 0.25, 0]);
        await expect(editor.button('Undo')).toBeDisabled();
        await editor.press('Redo');
        expect((await cube()).position).toEqual(position);
        await editor.press('Object actions', 'Drop to the surface below');
        expect((await cube()).position).toEqual(close([0, 0.25, 0], 5));
    });

    await test.step('with snap: slide over the floor, scale from it, and turn', async () => {
        await editor.toggle('Snap').tap();
        const body = offset(await editor.onScreen('Cube'), -28, -24);
        await touch.drag(body, offset(body, 70, 20));
        await expect.poll(async () => (await cube()).position[0]).toBeGreaterThan(0.2);
        const {position} = await cube();
        expect(position).toEqual([Number(position[0].toFixed(1)), expect.closeTo(0.25, 5), Number(position[2].toFixed(1))]);

        await editor.radio('Scale').tap();
        await editor.lift('Cube', 85);
        await expect.poll(async () => (await cube()).scale).toEqual([0.5, 1, 0.5]);
        expect((await editor.bounds('Cube')).min[1]).toBeCloseTo(0, 4);

        await editor.radio('Rotate').tap();
        const ring = offset(await editor.onScreen('Cube'), 16, 31);
        await touch.drag(ring, offset(ring, 55, 0));
        await expect.poll(async () => (await cube()).rotation).toEqual(close([0, Math.sin(Math.PI / 8), 0, Math.cos(Math.PI / 8)], 4));
    });

    await test.step('typed values', async () => {
        await editor.press('Edit Cube');
        await expect(editor.field('Rotation Y')).toHaveValue('45°');
        await editor.type('Position Y', '1,5');
        expect((await cube()).position[1]).toBe(1.5);
        for (const text of ['', '0', '5000']) {
            await editor.type('Size X', text);
            await expect(page.getByRole('alert')).toHaveText('Size must be from 0.001 to 1000 m');
            expect((await cube()).scale).toEqual([0.5, 1, 0.5]);
        }
        await editor.type('Size X', '1');
        expect((await cube()).scale).toEqual([1, 2, 1]);
    });
});

test('a labelled, lit solar system is built on a phone', async ({server, openPhone}) => {
    const {phone, editor, page} = await openWith({server, openPhone}, [
        shape('Sun', 'sphere', {position: [0, 0.5, 0]}),
        shape('Earth', 'sphere', {position: [0.8, 0.5, 0], scale: [0.3, 0.3, 0.3], color: '#808080'}),
    ]);
    const colourOf = async (name) => {
        const {x, y} = await editor.onScreen(name);
        return (await phone.pixels()).mean({x: x - 14, y: y - 10, width: 4, height: 4});
    };

    await test.step('shapes, finishes and attachment', async () => {
        await editor.select('Sun');
        await editor.press('Edit Sun');
        await editor.radio('Amber').tap();
        await editor.radio('Glow').tap();
        const [red, , blue] = await colourOf('Sun');
        expect(red - blue).toBeGreaterThan(100);

        await editor.press('Close', 'Add', 'Shapes', 'Sphere', 'Object actions', 'Rename');
        await editor.type('Name', 'Moon');
        await editor.press('Edit Moon');
        await editor.type('Size X', '0.1');
        const moon = await editor.bounds('Moon');
        await editor.press('Object actions', 'Attach to…', 'Earth', 'Close');
        expect((await editor.bounds('Moon')).centre).toEqual(close(moon.centre, 4));

        await editor.press('Select', 'Earth', 'Edit Earth');
        await editor.type('Position Y', '0.7');
        expect((await editor.bounds('Moon')).centre[1]).toBeCloseTo(moon.centre[1] + 0.2, 4);
    });

    await test.step('a label is written live, and edited again', async () => {
        await editor.press('Object actions', 'Add a label');
        await expect(editor.field('Content')).toHaveValue('Earth');
        await editor.field('Content').fill('Γη 月');
        await expect(page.getByText('No font here has 月')).toBeVisible();
        await editor.field('Content').fill('Земля\nTérre');
        await editor.radio('Serif').tap();
        await editor.toggle('More colours').tap();
        await editor.type('Colour code', 'f0f');
        await editor.press('Done');
        const place = await editor.onScreen('Земля label');
        const ink = (await phone.pixels()).find(isMagenta);
        expect(ink.count).toBeGreaterThan(100);
        expect(Math.hypot(ink.x - place.x, ink.y - place.y)).toBeLessThan(12);

        await editor.press('Object actions', 'Edit text');
        await editor.field('Content').fill('Home');
        await editor.press('Done');
        const {id: parentId} = await editor.object('Earth');
        expect(await editor.object('Земля label')).toMatchObject({parentId, textProps: {content: 'Home', font: 'literata', faceViewer: true}});
    });

    await test.step('several objects change at once, and a locked one stays put', async () => {
        await editor.press('Select', 'Sun');
        await page.getByRole('checkbox', {name: 'Moon'}).tap();
        await editor.press('Object actions', 'Hide', 'Object actions', 'Lock', 'Delete');
        const flags = async () => (await editor.objects()).filter(({hidden, locked}) => hidden && locked).map(({name}) => name);
        expect((await flags()).sort()).toEqual(['Moon', 'Sun']);
        await editor.press('Undo', 'Undo', 'Close');
        expect(await flags()).toEqual([]);
    });

    await test.step('backdrop, ambient light and a coloured lamp', async () => {
        await editor.press('Lighting');
        await editor.radio('Space').tap();
        await editor.toggle('Floor').tap();
        await editor.type('Ambient', '0');
        expect(Math.max(...(await colourOf('Earth')))).toBeLessThan(70);
        expect(Math.max(...(await phone.pixels()).at({x: 10, y: 120}))).toBeLessThan(60);
        await editor.press('Directional');
        await editor.radio('Green').tap();
        await editor.type('Intensity', '10');
        const [red, green] = await colourOf('Earth');
        expect(green - red).toBeGreaterThan(30);
    });
});

test('acceptance 5: a recorded drag repeats in Play, and loops when loop is on', async ({server, openPhone}) => {
    const {phone, editor, touch, page} = await openWith({server, openPhone}, [shape('Boat', 'cone', {color: '#FF00FF'})]);
    const across = async () => (await editor.bounds('Boat')).centre[0];
    await editor.select('Boat');
    await editor.press('Motion', 'Record');

    const start = await editor.onScreen('Boat');
    const recorded = async () => Number(await page.getByRole('progressbar', {name: 'Recorded time'}).getAttribute('aria-valuenow')) * 0.6;
    await touch.down(start);
    for (let second = 1; second <= 5; second++) {
        await touch.move(offset(start, 22 * second, 0));
        await expect.poll(recorded, {intervals: [100]}).toBeGreaterThan(second + 0.3);
    }
    await touch.up();
    await expect(editor.button('Clear path')).toBeVisible();
    const [{samples}] = await page.evaluate(() => window.scenelark.stage.scene.all('tracks'));
    const [end] = samples.at(-1).position;
    expect([samples[150].t, await across()]).toEqual([5000, expect.closeTo(0, 4)]);
    expect(end).toBeGreaterThan(0.3);

    await editor.type('Speed', '4');
    await editor.press('Play');
    for (const passes of [(x) => x > 0.7 * end, (x) => x < 0.5 * end, (x) => x > 0.7 * end]) {
        await expect.poll(async () => passes(await across()), {intervals: [50]}).toBe(true);
    }
    await editor.press('Stop', 'Motion');
    await editor.toggle('Loop').tap();
    await editor.press('Play');
    const clock = () => page.evaluate(() => window.scenelark.stage.seconds);
    await expect.poll(across).toBeCloseTo(end, 3);
    await expect.poll(async () => (await clock()) === (await editor.settled().then(clock)), 'nothing moves any more').toBe(true);
    expect(await across()).toBeCloseTo(end, 3);
    expect(Math.abs((await phone.pixels()).find(isMagenta).x - (await editor.onScreen('Boat')).x)).toBeLessThan(12);

    await editor.press('Stop', 'Motion', 'Clear path');
    expect((await editor.object('Boat')).motion).toBeUndefined();
});

test('a tablet docks its panels, and the limits on objects and lights are shown', async ({server, openPhone}) => {
    const lamps = Array.from({length: 9}, (_, index) => ({...shape(`Lamp ${index}`), kind: 'light', order: `a${index}`, position: [index / 4, 1, 0]}));
    const crates = Array.from({length: 291}, (_, index) => shape(`Crate ${index}`, 'cube', {hidden: true, order: 'b00'}));
    const {editor, page} = await openWith({server, openPhone}, [...lamps, ...crates], {device: 'tablet'});
    const limit = page.getByText('Limit reached: a scene holds 300 objects');

    await editor.press('Add');
    await expect(limit).toBeVisible();
    await editor.press('Lighting');
    expect(await page.getByRole('region', {name: 'Lighting'}).boundingBox()).toMatchObject({x: 860, width: 320});
    await expect(page.getByText('Dark. A phone shades 8 lights at once.')).toHaveCount(1);

    await page.getByLabel('Find an object').fill('crate 290');
    await editor.press('Crate 290', 'Duplicate');
    await expect(limit).toBeVisible();
    expect(await editor.objects()).toHaveLength(300);
});
