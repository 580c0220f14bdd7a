import {randomUUID} from 'node:crypto';
import {QUADRANTS, makeGlb, makeJpeg} from '../support/fixtures.js';
import {readPixels} from '../support/pixels.js';
import {editorOf} from './support/editor.js';
import {expect, test} from './support/index.js';

const isModel = ([red, green, blue]) => red > green + 60 && blue > green + 60;
const strongestChannel = (colour) => colour.indexOf(Math.max(...colour));

test('acceptance 1, acceptance 4, acceptance 9: a scene is made, synced and published, and someone else collects and plays it', async ({server, openPhone}) => {
    const maker = await openPhone({user: null});
    const account = {email: `${randomUUID()}@example.com`, password: randomUUID()};
    const editor = editorOf(maker);
    const cubeHeight = async (where) => (await where.bounds('Cube')).centre[1];
    let lifted;

    await test.step('a new account makes a scene', async () => {
        await editor.press('Create account');
        await editor.field('Display name').fill('Desk Maker');
        await maker.signIn(account);
        await expect(maker.page.getByText('No scenes yet')).toBeVisible();
        await editor.create('Desk');
        await editor.press('Dismiss');
    });

    await test.step('a model and a photo stand lit, upright and sensibly sized', async () => {
        const chooser = maker.page.waitForEvent('filechooser');
        await editor.press('Add', 'Shapes', 'Cube', 'Add', 'Files');
        await (
            await chooser
        ).setFiles([
            {name: 'Crate.glb', mimeType: 'model/gltf-binary', buffer: await makeGlb()},
            {name: 'Photo.jpg', mimeType: 'image/jpeg', buffer: await makeJpeg({orientation: 8})},
        ]);
        await expect.poll(editor.objects).toHaveLength(3);
        await editor.settled();
        await editor.press('View', 'Frame all');
        for (const name of ['Crate', 'Photo']) {
            const {min, size} = await editor.bounds(name);
            expect(min[1]).toBeCloseTo(0, 1);
            expect(Math.abs(Math.log10(Math.max(...size)))).toBeLessThan(0.5);
        }
        const [crate, photo] = [await editor.onScreen('Crate'), await editor.onScreen('Photo')];
        const picture = await maker.pixels();
        expect(isModel(picture.at(crate))).toBe(true);
        expect([-18, 18].map((dx) => strongestChannel(picture.at({x: photo.x + dx, y: photo.y - 14})))).toEqual(QUADRANTS.slice(0, 2).map(strongestChannel));
    });

    await test.step('the maker orbits, selects, moves and undoes', async () => {
        const before = await editor.viewpoint();
        await maker.touch.drag({x: 100, y: 640}, {x: 130, y: 640});
        await expect.poll(editor.viewpoint).not.toEqual(before);
        await editor.select('Cube');
        await editor.lift('Cube', 90);
        await expect.poll(() => cubeHeight(editor)).toBeGreaterThan(0.6);
        await editor.press('Undo');
        expect(await cubeHeight(editor)).toBeCloseTo(0.25);
    });

    await test.step('a lifted, dynamic cube falls in Play, and Stop puts it back', async () => {
        await editor.press('Redo', 'Physics');
        lifted = await cubeHeight(editor);
        await editor.radio('Dynamic').tap();
        await editor.press('Play');
        await expect.poll(() => cubeHeight(editor)).toBeCloseTo(0.25, 1);
        await editor.press('Stop');
        await expect.poll(() => cubeHeight(editor)).toBe(lifted);
    });

    await test.step('it is synced with its picture, and is there after a reload and on a second device', async () => {
        async function expectDesk({page}) {
            const card = page.getByRole('listitem').filter({hasText: 'Desk'});
            await expect(card).toContainText('Synced');
            await expect.poll(async () => (await readPixels(await card.screenshot())).find(isModel).count).toBeGreaterThan(200);
        }
        await editor.press('Save');
        await expect(maker.page.getByText('Saved', {exact: true})).toBeVisible();
        await editor.press('Back');
        await expectDesk(maker);
        const {must} = await server.signIn(account);
        const [{id}] = (await must.get('/scenes')).scenes;
        const corner = (await readPixels(await must.get(`/scenes/${id}/thumbnail`))).at({x: 2, y: 2});
        expect(corner, 'the backdrop has its colour from the screen').toEqual([217, 234, 234].map((level) => expect.closeTo(level, -1)));
        await maker.page.reload();
        await expectDesk(maker);

        const tablet = await openPhone({user: account});
        await expectDesk(tablet);
        await editorOf(tablet).open('Desk');
        expect(await cubeHeight(editorOf(tablet))).toBe(lifted);
        await expect.poll(async () => (await tablet.pixels()).find(isModel).count).toBeGreaterThan(500);
        await tablet.close();
    });

    await test.step('the maker publishes', async () => {
        await editor.open('Desk');
        await editor.press('More', 'Share', 'Publish to Discovery', 'Publish');
        await expect(maker.page.getByRole('dialog', {name: 'Published'})).toBeVisible();
    });

    await test.step('someone else signs up, finds it, collects it and plays it', async () => {
        const player = await openPhone();
        const screen = editorOf(player);
        await screen.press('Browse Discovery');
        await player.page.getByLabel('Search titles and tags').fill('Desk');
        // Another test publishes a Desk too.
        await player.page.getByText('Desk Maker').tap();
        await screen.press('Collect');
        await expect(player.page.getByRole('group', {name: '1 Collected'})).toBeVisible();
        await screen.press('Back', 'Back');
        await player.page.getByRole('tab', {name: 'Collected'}).tap();
        await screen.press('Desk');
        await screen.settled();
        await expect.poll(() => cubeHeight(screen)).toBeCloseTo(0.25, 1);
        await expect.poll(async () => (await player.pixels()).find(isModel).count).toBeGreaterThan(500);
    });
});
