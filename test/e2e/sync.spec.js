import {readPixels} from '../support/pixels.js';
import {createRemoteScene} from '../support/remoteScene.js';
import {editorOf, shape} from './support/editor.js';
import {expect, test} from './support/index.js';
import {libraryOf} from './support/library.js';

const HEADSET = {kind: 'headset', name: 'Studio headset'};

const working = (phone) => ({...phone, editor: editorOf(phone), library: libraryOf(phone)});
const namesIn = ({objects}) => objects.map(({name}) => name).sort();

test('acceptance 7, acceptance 8: a new scene syncs, an offline edit waits and then syncs, and the second of two offline devices gets the choice', async ({
    openPhone,
}) => {
    const first = working(await openPhone());
    const {user} = first;
    const onServer = async () => user.must.get(`/scenes/${(await user.must.get('/scenes')).scenes[0].id}`);

    await test.step('a new scene is synced, with its picture', async () => {
        await expect(first.page.getByText('No scenes yet')).toBeVisible();
        await expect(first.editor.button('Browse Discovery')).toBeVisible();
        await first.editor.create('Desk');
        await first.editor.press('Add', 'Shapes', 'Cube', 'Save', 'Back');
        await expect(first.library.card('Desk')).toContainText('Synced');
        const picture = await readPixels(await user.must.get(`/scenes/${(await onServer()).id}/thumbnail`));
        expect(picture.find((colour) => Math.max(...colour) - Math.min(...colour) > 50).share).toBeGreaterThan(0.05);
    });

    await test.step('an offline move is pending, outlives a restart, and syncs on reconnecting', async () => {
        const [{position}] = (await onServer()).objects;
        await first.goOffline();
        await first.editor.open('Desk');
        await first.editor.select('Cube');
        await first.editor.lift('Cube', 60);
        await first.editor.press('Save');
        await expect(first.page.getByText('Saved', {exact: true})).toBeVisible();
        await first.page.reload();
        await expect(first.library.card('Desk')).toContainText('Pending');
        await first.goOnline();
        await expect(first.library.card('Desk')).toContainText('Synced');
        expect((await onServer()).objects[0].position[1]).toBeGreaterThan(position[1] + 0.05);
    });

    await test.step('both edit offline, and the second to sync merges', async () => {
        const second = working(await openPhone({user}));
        await expect(second.library.card('Desk').getByLabel('Not on this device')).toBeVisible();
        for (const [phone, added] of [
            [first, 'Sphere'],
            [second, 'Cone'],
        ]) {
            await phone.editor.open('Desk');
            await phone.goOffline();
            await phone.editor.press('Add', 'Shapes', added, 'Back');
            await expect(phone.library.card('Desk')).toContainText('Pending');
        }
        await first.goOnline();
        await expect(first.library.card('Desk')).toContainText('Synced');
        await second.goOnline();
        await expect(second.library.card('Desk')).toContainText('Conflict');

        await second.editor.press('Desk');
        await expect(second.page.getByRole('group', {name: 'Mine'})).toContainText('Added Cone');
        await expect(second.page.getByRole('group', {name: 'Other'})).toContainText('Added Sphere');
        await second.editor.press('Merge both');
        await expect(second.library.card('Desk')).toContainText('Synced');
        expect(namesIn(await onServer())).toEqual(['Cone', 'Cube', 'Sphere']);
    });
});

test('Keep mine and Keep other leave the other side in History, from where it is restored or copied', async ({server, openPhone}) => {
    const user = await server.signUp({device: HEADSET});
    const scene = await createRemoteScene(user, {title: 'Island', objects: [shape('Rock', 'cube')]});
    const {page, editor, library, goOffline, goOnline} = working(await openPhone({user}));

    async function conflictOver(title, renamed, onHeadset) {
        await expect(library.card(title)).toContainText('Synced');
        await goOffline();
        await library.choose(title, 'Rename');
        await editor.type('Title', renamed);
        await onHeadset();
        await goOnline();
        await expect(library.card(renamed)).toContainText('Conflict');
        await editor.press(renamed);
    }

    await conflictOver('Island', 'My island', () => scene.save({title: 'Headset island', objects: [shape('Beam', 'cone')]}));
    await expect(page.getByRole('group', {name: 'Other'})).toContainText('Studio headset');
    await expect(page.getByText('The title of the scene')).toBeVisible();
    await editor.press('Keep mine');
    await expect.poll(scene.read).toMatchObject({title: 'My island', objects: [{name: 'Rock'}]});

    await conflictOver('My island', 'Not chosen', () => scene.save({objects: [shape('Boat', 'sphere')]}));
    await editor.press('Keep other');
    await expect(library.card('My island')).toContainText('Synced');
    expect(namesIn(await scene.read())).toEqual(['Boat', 'Rock']);

    await library.choose('My island', 'History');
    await editor.press(/Added Beam/, 'Make a copy');
    await expect(library.card('Headset island copy')).toContainText('Synced');
    await library.choose('My island', 'History');
    await editor.press(/Set aside in a conflict/, 'Restore');
    await expect.poll(scene.read).toMatchObject({title: 'Not chosen', objects: [{name: 'Rock'}]});

    await conflictOver('Not chosen', 'Still wanted', scene.remove);
    await expect(page.getByText('Deleted there, edited here')).toBeVisible();
    await expect(editor.button('Merge both')).toBeHidden();
    await editor.press('Keep mine');
    await expect(library.card('Still wanted')).toContainText('Synced');
    expect(await scene.read()).toMatchObject({title: 'Still wanted', deleted: false});
});
