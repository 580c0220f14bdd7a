import {runAdmin} from '../support/admin.js';
import {makeGlb} from '../support/fixtures.js';
import {readPixels} from '../support/pixels.js';
import {publishScene, reportAsEach, signUpMany} from '../support/publication.js';
import {cube} from '../support/sceneParts.js';
import {editorOf, shape, storeScene} from './support/editor.js';
import {expect, test} from './support/index.js';
import {expectModelDrawn, isModelColor} from './support/model.js';

test('a scene is published, found, collected, played offline, remixed and withdrawn', async ({openPhone, server}) => {
    const ann = await server.signUp({displayName: 'Ann'});
    const model = await ann.must.upload(await makeGlb());
    const sceneId = await storeScene(ann, {title: 'Harbour', objects: [cube(1, {kind: 'model', name: 'Crate', assetId: model.id})]});
    const publication = () => ann.must.get(`/scenes/${sceneId}/publication`);
    const a = await openPhone({user: ann});
    const author = editorOf(a);

    await test.step('A publishes, with a cover and opening view from the editor', async () => {
        await author.open('Harbour');
        await author.press('More', 'Share', 'Publish to Discovery');
        await expect(a.page.getByText(/Anyone with the link can play it in a browser/)).toBeVisible();
        await author.field('Title').fill('Crème Harbour');
        await author.field('Tags').fill('a, b, c, d, e, f');
        await expect(a.page.getByText('Use at most 5 tags')).toBeVisible();
        await author.field('Tags').fill('#Quay, quay,  QUAY , sea');
        await author.press('Back', 'Keep editing', 'Publish');
        await expect(a.page.getByRole('dialog', {name: 'Published'}).getByRole('img', {name: 'QR code of the link'})).toBeVisible();

        const {id, url, tags} = await publication();
        await author.press('Share link');
        await expect(a.page.getByRole('dialog', {name: 'System share sheet'}).getByRole('link')).toHaveText(url);
        await author.press('Done', 'Close');
        expect(tags).toEqual(['quay', 'sea']);
        expect((await ann.must.get(`/publications/${id}/snapshot`)).viewpoint).toEqual(JSON.parse(JSON.stringify(await author.viewpoint())));
        expect((await readPixels(await ann.must.get(`/publications/${id}/cover`))).find(isModelColor).share).toBeGreaterThan(0.02);
    });

    const b = await openPhone({user: await server.signUp()});
    const collector = editorOf(b);
    const search = b.page.getByRole('searchbox', {name: 'Search titles and tags'});
    const openTab = (name) => b.page.getByRole('tab', {name}).tap();

    await test.step('B finds it despite a typo, and collects it', async () => {
        await collector.press('Browse Discovery');
        await search.fill('zzzzzz');
        await expect(b.page.getByText('No matches')).toBeVisible();
        await search.fill('creme habrour');
        await collector.press('Crème Harbour', 'Collect');
        await expect(b.page.getByRole('group', {name: '1 Collected'})).toBeVisible();
        await expect(b.page.getByText('Plays offline')).toBeVisible();
        expect((await publication()).collectCount).toBe(1);
    });

    await test.step('B plays it from Collected without a connection, after a restart', async () => {
        await b.goOffline();
        await b.page.reload();
        await openTab('Collected');
        await collector.press('Crème Harbour');
        await expect(collector.button('Pause')).toBeVisible();
        await expectModelDrawn(b);
        await collector.press('Stop', 'Discovery');
        await expect(b.page.getByText('Discovery needs a connection')).toBeVisible();
        await b.goOnline();
    });

    await test.step('B remixes it', async () => {
        await search.fill('quay');
        await collector.press('Crème Harbour', 'Remix');
        await expect(collector.button('Add')).toBeVisible();
    });

    await test.step('A is told of her change and of being offline, and unpublishes', async () => {
        await author.press('Back', 'Close');
        await author.select('Crate');
        await author.lift('Crate', 40);
        await author.press('More', 'Share');
        await expect(a.page.getByText('This scene has changed since you published it')).toBeVisible();
        await a.goOffline();
        await expect(a.page.getByText('Publishing needs a connection')).toBeVisible();
        await a.goOnline();
        await author.press('Update or unpublish', 'Unpublish');
        await a.page.getByRole('dialog').getByRole('button', {name: 'Unpublish'}).tap();
        await expect(author.button('Publish')).toBeVisible();
    });

    await test.step('B loses the collected scene and keeps the remix', async () => {
        await b.page.reload();
        await openTab('Collected');
        await expect(b.page.getByText('No longer available')).toBeVisible();
        await openTab('My Scenes');
        await collector.open('Crème Harbour');
        await expectModelDrawn(b);
    });
});

test('Share offers a link, which opens the scene through sign-in', async ({phone, openPhone, server}) => {
    const sceneId = await storeScene(phone.user, {title: 'Unlisted nook', objects: [shape('Ball', 'sphere')]});
    const author = editorOf(phone);
    await phone.context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await phone.page.reload();
    await author.open('Unlisted nook');
    await author.press('More', 'Share', 'Publish link-only', 'Copy link');
    const {url, visibility} = await phone.user.must.get(`/scenes/${sceneId}/publication`);
    expect(visibility).toBe('link');
    await expect.poll(() => phone.page.evaluate(() => navigator.clipboard.readText())).toBe(url);

    const {page} = await openPhone({user: null, path: new URL(url).pathname});
    const friend = await server.signUp();
    await page.getByLabel('E-mail').fill(friend.email);
    await page.getByLabel('Password', {exact: true}).fill(friend.password);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', {name: 'Unlisted nook'})).toBeVisible();
});

test('a long feed scrolls to its end, the fifth report hides a scene, a moderator restores it, and an author is blocked', async ({openPhone, server}) => {
    const [moderator, ...reporters] = await signUpMany(server, 5);
    const author = await server.signUp({displayName: 'Noisy'});
    const publication = await publishScene(author, {title: 'Loud banner', tags: ['banners']});
    await Promise.all(Array.from({length: 26}, (_, index) => publishScene(author, {title: `Filler ${index}`})));
    await reportAsEach(reporters, publication);
    await runAdmin(server, 'grant', moderator.email, 'moderator');
    const phone = await openPhone({user: moderator});
    const {page} = phone;
    const {press, button} = editorOf(phone);

    await press('Discovery');
    await expect(async () => {
        await button(/^Filler/)
            .last()
            .scrollIntoViewIfNeeded();
        expect(await button('Loud banner').count()).toBe(1);
    }).toPass();
    await press('Loud banner', 'Report', 'Offensive');
    await expect(page.getByText('Report sent')).toBeVisible();
    expect((await server.anonymous.get(publication.path)).status).toBe(404);

    await press('Back', 'Back', 'Profile and settings', 'Moderation');
    await expect(page.getByRole('group', {name: 'Reports'})).toHaveText(/Spam 4.*Offensive 1/);
    await press('Loud banner');
    await expect(page.getByText('Under review')).toBeVisible();
    await page.getByRole('link', {name: 'Noisy'}).tap();
    await expect(page.getByText(/^26 scenes/)).toBeVisible();
    await press('Block');
    await page.getByRole('dialog').getByRole('button', {name: 'Block'}).tap();
    await expect(page.getByText('You blocked this author')).toBeVisible();

    await press('Back', 'Back', 'Restore');
    await expect(page.getByText('Nothing to review')).toBeVisible();
    expect((await server.anonymous.get(publication.path)).status).toBe(200);
    await press('Back', 'Blocked authors', 'Unblock Noisy');
    await expect(page.getByText('No one is blocked')).toBeVisible();
});
