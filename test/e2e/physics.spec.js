import {randomUUID} from 'node:crypto';
import {makeGlb} from '../support/fixtures.js';
import {editorOf, shape, storeScene} from './support/editor.js';
import {expect, test} from './support/index.js';

const PIN = [0.12, 0.4, 0.12];
const entriesOf = (page) => page.evaluate(() => window.scenelark.stage.scene.entries());

async function openScene({server, openPhone}, body) {
    const user = await server.signUp();
    const sceneId = await storeScene(user, {title: 'Game', ...(await body(user))});
    const phone = await openPhone({user});
    const editor = editorOf(phone);
    await editor.open('Game');
    return {...phone, editor, sceneId};
}

test('a bowling game is built without code, scores, and leaves the scene as it was', async ({server, openPhone}) => {
    const {page, touch, editor, user, sceneId} = await openScene({server, openPhone}, () => ({
        viewpoint: {position: [0, 2.2, 4.5], target: [0, 0, 0]},
        objects: [
            shape('Pin', 'cylinder', {position: [0, 0.2, -1.5], scale: PIN}),
            shape('Pin 2', 'cylinder', {position: [-0.15, 0.2, -1.75], scale: PIN}),
            shape('Pin 3', 'cylinder', {position: [0.15, 0.2, -1.75], scale: PIN}),
        ],
    }));

    await test.step('add a ball that the player can flick', async () => {
        await editor.press('Add', 'Shapes', 'Sphere', 'Edit Sphere');
        await editor.type('Position X', '0');
        await editor.type('Position Z', '1');
        await editor.press('Close', 'Physics');
        await expect(page.getByText('Static bodies ignore mass')).toBeVisible();
        await editor.radio('Dynamic').tap();
        await editor.radio('Metal').tap();
        await expect(editor.field('Friction')).toHaveValue('0.35');
        await editor.type('Mass', '2000');
        await expect(page.getByText('Mass must be from 0.01 to 1000 kg')).toBeVisible();
        await editor.type('Mass', '7');
        await editor.radio('Flick').tap();
        await editor.press('Close');
    });

    await test.step('make all the pins dynamic at once', async () => {
        await editor.press('Select');
        for (const name of ['Sphere', 'Pin', 'Pin 2', 'Pin 3']) {
            await page.getByRole('checkbox', {name, exact: true}).tap();
        }
        await editor.press('Close', 'Physics');
        await editor.radio('Dynamic').tap();
    });

    await test.step('score each fallen pin, and end at three', async () => {
        await editor.press('Game rules', 'Add rule', 'Something falls over', 'Add action', 'Add to a counter', 'Done');
        await editor.press('Add rule', 'A counter reaches a value');
        await editor.type('Reaches', '3');
        await editor.press('Add action', 'End the game', 'Message');
        await editor.type('Message', 'Strike!');
        await editor.press('Done');
        await expect(editor.button('When Score reaches 3, end the game with “Strike!”')).toBeVisible();
        await editor.press('Close', 'Save');
        await expect(page.getByText('Synced').last()).toBeVisible();
    });

    const before = {entries: await entriesOf(page), pin: await editor.bounds('Pin'), stored: await user.must.get(`/scenes/${sceneId}`)};
    const score = (value) => page.getByRole('status', {name: `Score ${value}`});

    await test.step('bowl a strike, and go again', async () => {
        await editor.press('Play');
        await expect(score(0)).toBeVisible();
        await expect(page.getByText('Flick Sphere to send it off')).toBeVisible();
        await touch.drag(await editor.onScreen('Sphere'), await editor.onScreen([0, 0.25, -4]));
        await expect(score(3)).toBeVisible();
        await expect(page.getByRole('heading', {name: 'Strike!'})).toBeVisible();
        await editor.press('Play again');
        await expect(score(0)).toBeVisible();
        await touch.drag(await editor.onScreen('Sphere'), await editor.onScreen([0, 0.25, -4]));
        await expect(score(3)).toBeVisible();
    });

    await test.step('Stop puts everything back', async () => {
        await editor.press('Stop');
        await expect(page.getByText('Synced').last()).toBeVisible();
        expect({entries: await entriesOf(page), pin: await editor.bounds('Pin'), stored: await user.must.get(`/scenes/${sceneId}`)}).toEqual(before);
    });

    await test.step('a rule says when its object is deleted', async () => {
        await editor.select('Pin');
        await editor.press('Delete', 'More', 'Rules');
        await expect(page.getByText('An object in this rule was deleted')).toBeVisible();
    });
});

test('a cube falls onto an imported model, can be carried off it, and answers a tap', async ({server, openPhone}) => {
    const cube = shape('Cube', 'cube', {position: [0, 1.6, 0], scale: [0.3, 0.3, 0.3], physics: {body: 'dynamic', touch: 'grab'}});
    const {page, touch, editor} = await openScene({server, openPhone}, async (user) => {
        const {body: asset} = await user.upload(await makeGlb({size: [0.6, 0.6, 0.6]}));
        return {
            viewpoint: {position: [0, 1, 6], target: [0, 1, 0]},
            objects: [cube, {id: randomUUID(), kind: 'model', name: 'Crate', assetId: asset.id, position: [0, 0, 0], rotation: [0, 0, 0, 1], scale: [1, 1, 1]}],
            rules: [{id: randomUUID(), when: {type: 'tap', objectIds: [cube.id]}, actions: [{type: 'message', text: 'That tickles'}]}],
        };
    });
    const height = async () => (await editor.bounds('Cube')).min[1];

    await editor.press('Play');
    await expect.poll(height).toBeCloseTo((await editor.bounds('Crate')).max[1], 2);

    await touch.drag(await editor.onScreen('Cube'), await editor.onScreen([-0.8, 1.65, 0]), {hold: true});
    await expect.poll(height).toBeCloseTo(1.5, 1);
    await touch.up();
    await expect.poll(height).toBeCloseTo(0, 2);

    await touch.tap(await editor.onScreen('Cube'));
    await expect(page.getByText('That tickles')).toBeVisible();
    await editor.press('Pause');
    await expect(page.getByText('Paused')).toBeVisible();
    await editor.press('Resume', 'Stop');
    await expect.poll(height).toBeCloseTo(1.45, 6);
});
