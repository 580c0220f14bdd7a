import {makePng} from '../support/fixtures.js';
import {editorOf, shape, storeScene} from './support/editor.js';
import {expect, test} from './support/index.js';
import {libraryOf} from './support/library.js';

test('the Library searches, sorts, renames, duplicates and deletes offline, and keeps what it is told to', async ({server, openPhone}) => {
    const user = await server.signUp();
    const {id: assetId} = await user.must.upload(await makePng());
    for (const title of ['Café 🌙', 'Attic', 'Boats']) {
        await storeScene(user, {title, objects: [shape('Poster', 'cube', {assetId})]});
    }
    const phone = await openPhone({user});
    const {page} = phone;
    const [editor, library] = [editorOf(phone), libraryOf(phone)];
    const titlesOnServer = async () => (await user.must.get('/scenes')).scenes.flatMap(({title, deleted}) => (deleted ? [] : title)).sort();

    await expect.poll(library.titles).toEqual(['Boats', 'Attic', 'Café 🌙']);
    await library.choose('Attic', 'Keep offline');
    await expect(library.card('Attic').getByLabel('Kept offline')).toBeVisible();

    await phone.goOffline();
    await page.getByRole('searchbox').fill('CAFE');
    await expect.poll(library.titles).toEqual(['Café 🌙']);
    await editor.press('Clear', 'Sort', 'Title', 'Boats');
    await expect(page.getByText('isn’t on this device yet')).toBeVisible();
    await editor.press('Back to Library');

    await library.choose('Boats', 'Rename');
    await editor.type('Title', '⛵'.repeat(61));
    await expect(page.getByText('at most 60 characters')).toBeVisible();
    await editor.type('Title', 'Yachts');
    await library.choose('Attic', 'Duplicate');
    await library.choose('Café 🌙', 'Delete', 'Delete');
    await expect.poll(library.titles).toEqual(['Attic', 'Attic copy', 'Yachts']);
    await expect(library.card('Yachts')).toContainText('Pending');

    await phone.goOnline();
    await expect.poll(titlesOnServer).toEqual(['Attic', 'Attic copy', 'Yachts']);
    await editor.press('Recently deleted', 'Restore Café 🌙');
    await expect(library.card('Café 🌙')).toContainText('Synced');

    await storeScene(user, {title: 'Barn'});
    await library.revisit();
    await expect(library.card('Barn')).toContainText('Synced');

    await editor.press('Profile and settings', /^Storage/);
    await editor.radio('100 MB').tap();
    await expect(page.getByText('of 100 MB', {exact: true})).toBeVisible();
    await editor.press(/^Free up \d/, 'Free up');
    await expect(page.getByText('1 scene', {exact: true})).toBeVisible();
    await editor.press('Back', 'Back');
    await expect(library.card('Attic copy').getByLabel('Not on this device')).toBeVisible();
    await expect(library.card('Attic').getByLabel('Kept offline')).toBeVisible();
});
