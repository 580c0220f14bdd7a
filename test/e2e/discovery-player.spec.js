import {makeGlb} from '../support/fixtures.js';
import {publishScene} from '../support/publication.js';
import {cube} from '../support/sceneParts.js';
import {expect, test} from './support/index.js';
import {expectModelDrawn} from './support/model.js';

test('a link plays in a signed-out browser, from the production server', async ({openPhone, server}) => {
    const [title, displayName] = [`</title><script>alert("1")</script> & 'co' $&`, '<img src=x>"Ann"'];
    const ann = await server.signUp({displayName});
    const model = await ann.must.upload(await makeGlb());
    // The model starts far above the view, so it is seen only if physics runs.
    const falling = cube(1, {kind: 'model', assetId: model.id, position: [0, 6, 0], physics: {body: 'dynamic'}});
    const sign = cube(2, {kind: 'text', position: [0, 1.5, -1], textProps: {content: 'Hello'}});
    const viewpoint = {position: [0, 2, 5], target: [0, 0.5, 0]};
    const {id, url, path} = await publishScene(ann, {title, viewpoint, visibility: 'link'}, {objects: [falling, sign]});

    const browser = await openPhone({user: null, path: url});
    const {page} = browser;
    await expectModelDrawn(browser);
    await expect(page).toHaveTitle(`${title} · Scenelark`);
    await expect(page.getByRole('banner')).toContainText(`by ${displayName}`);
    await expect(page.getByRole('link', {name: 'Open in Scenelark'})).toHaveAttribute('href', `scenelark://p/${id}`);
    await expect(page.locator('meta[property="og:title"]')).toHaveAttribute('content', title);
    await expect(await page.request.get(await page.locator('meta[property="og:image"]').getAttribute('content'))).toBeOK();

    await page.getByRole('button', {name: 'Stop'}).tap();
    await expect(page.getByRole('heading', {name: title})).toBeVisible();
    await page.getByRole('button', {name: 'Play'}).tap();
    await expectModelDrawn(browser);

    await ann.must.delete(path);
    expect((await page.reload()).status()).toBe(404);
    await expect(page.getByRole('heading', {name: 'No longer available'})).toBeVisible();
    await page.goto(server.url);
    await expect(page.getByRole('heading', {name: 'Nothing to play here'})).toBeVisible();
});
