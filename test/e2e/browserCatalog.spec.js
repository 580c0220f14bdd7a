import {runAdmin} from '../support/admin.js';
import {scrollUntil} from './support/browser.js';
import {editorOf} from './support/editor.js';
import {expect, test} from './support/index.js';

test('Search & Import browses the catalog, and imports a model, a GIF and a video', async ({phone, server}) => {
    const {page} = phone;
    const editor = editorOf(phone);
    const cards = page.getByLabel('Results').getByRole('button', {name: /^Add /});
    const search = page.getByRole('searchbox');
    await Promise.all([runAdmin(server, 'catalog-starter'), editor.create('Room')]);
    await editor.press('Add', /^Search/);

    await test.step('it browses, with previews, past the first page', async () => {
        await expect(cards.first()).toHaveAccessibleName('Add Lighthouse, 3D model');
        await expect(cards.first().locator('img')).toHaveJSProperty('naturalWidth', 320);
        await scrollUntil(page.getByLabel('Results'), editor.button('Add Cactus, 3D model'));
    });

    await test.step('offline, and with no result', async () => {
        await phone.goOffline();
        await search.fill('qwxzv');
        await expect(page.getByText('Search needs a connection')).toBeVisible();
        await phone.goOnline();
        await editor.press('Show everything');
    });

    for (const [filter, query, first] of [
        ['Models', 'chair', 'Wooden Chair, 3D model'],
        ['GIFs', 'star', 'Twinkling Star, GIF'],
        ['Videos', 'fish', 'Aquarium, Video'],
    ]) {
        await editor.radio(filter).tap();
        await search.fill(query);
        await expect(cards.first()).toHaveAccessibleName(`Add ${first}`);
        await editor.press(`Add ${first}`);
        await expect(cards.first()).toContainText('Added');
    }

    await editor.press('About Aquarium');
    await expect(page.getByRole('dialog')).toContainText(/Made by\s*Scenelark\s*Licence\s*Free/);
    await editor.press('Close', 'See 3 new objects');
    expect(await editor.objects()).toMatchObject([
        {kind: 'model', name: 'Wooden Chair', scale: [1, 1, 1]},
        {kind: 'gif', name: 'Twinkling Star'},
        {kind: 'video', name: 'Aquarium'},
    ]);
    await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0);
});
