import {MB} from '../../src/core/limits.js';
import {scrollUntil, test, webPageOf} from './support/browser.js';
import {editorOf} from './support/editor.js';
import {expect} from './support/index.js';

const EMBEDDED = {
    'a link': 'sofa.glb, GLB',
    'a link and a relative address, once': 'cat.png, PNG',
    'a download with no ending': 'a download, GLB',
    'model-viewer': 'Rocket, GLB',
    'a poster': 'rocket.webp, WebP',
    srcset: 'Earth, PNG',
    "a picture's source": 'Sheep, WebP',
    "a picture's img": 'Sheep, JPG',
    'a lazy-load attribute': 'Penguin, PNG',
    'a query string': 'Flame, GIF',
    'an address with no ending': 'Saturn, JPG',
    'a style sheet': 'windmill.png, PNG',
    'a pseudo-element': 'cactus.png, PNG',
    'a style attribute': 'tent.png, PNG',
    'a shadow root': 'Trophy, PNG',
    'og:image': 'castle.jpg, JPG',
    'twitter:image': 'barn.jpg, JPG',
};

test('acceptance 2, acceptance 3: the Browser lists what a page holds, and imports it', async ({phone, server, site}) => {
    const {page} = phone;
    const editor = editorOf(phone);
    const web = webPageOf(phone);
    const cards = page.getByRole('region', {name: 'On this page'}).getByRole('button', {name: /^Add /});
    const listed = async () => (await cards.evaluateAll((all) => all.map((card) => card.ariaLabel.slice(4)))).sort();
    const visit = (path) => editor.type('Address', `${site.url}${path}`);
    const recorded = () => server.sql('SELECT type, source_url FROM assets WHERE owner_id = $1 ORDER BY source_url', [phone.user.id]);
    async function take(label) {
        await editor.press(`Add ${label}`);
        await expect(editor.button(`Add ${label}`)).toContainText('Added');
    }

    await editor.create('Shelf');
    await editor.press('Add', /^Browser/);

    await test.step('only web pages open', async () => {
        await editor.type('Address', 'data:text/html,Hello');
        await expect(page.getByText('Only http and https pages can be opened')).toBeVisible();
    });

    await test.step('a GLB and a PNG are added, and the SVG is not listed', async () => {
        await visit('/');
        await editor.press('5 files');
        expect(await listed()).toEqual(['Balloon, JPG', 'Butterfly, GIF', 'Lighthouse, PNG', 'Robot photo, WebP', 'Toy robot, GLB']);
        await take('Toy robot, GLB');
        await take('Lighthouse, PNG');
        expect(await editor.objects()).toMatchObject([
            {kind: 'model', name: 'Toy robot'},
            {kind: 'image', name: 'Lighthouse'},
        ]);
        await editor.press('Close');
    });

    await test.step('each way of embedding is found, also later', async () => {
        await visit('/moved');
        await expect(editor.field('Address')).toHaveValue(`${site.url}/embedding`);
        await expect(editor.button('17 files')).toBeVisible();
        await web.getByRole('button', {name: 'Load more'}).click();
        await web.getByRole('link', {name: 'A linked model'}).click();
        await expect(editor.radio('All 18')).toBeVisible();
        for (const type of ['GLB', 'JPG', 'GIF', 'WebP', 'PNG']) {
            await editor.radio(new RegExp(`^${type}`)).tap();
            await expect.poll(listed).toEqual([...Object.values(EMBEDDED), 'Snowman, PNG'].filter((label) => label.endsWith(type)).sort());
        }
        await take('Earth, PNG');
        await editor.radio('GLB 3').tap();
        await take('a download, GLB');
        await editor.press('Close');
    });

    await test.step('back and forward', async () => {
        await editor.press('Back');
        await expect(editor.button('5 files')).toBeVisible();
        await editor.press('Forward');
        await expect(editor.button('17 files')).toBeVisible();
    });

    await test.step('faulty files are refused with their reason', async () => {
        await visit('/faults');
        await editor.press('4 files');
        for (const [name, words] of [
            ['page', /Unsupported or too large.*another type/],
            ['missing', /File not found \(404\)/],
            ['drawing', /Unsupported or too large.*drawing.png/],
            ['huge', /Unsupported or too large.*limit of 20 MB/],
        ]) {
            await editor.press(`Add ${name}.png, PNG`);
            await expect(page.getByRole('alert')).toContainText(words);
        }
        const sockets = site.requests.filter(({path}) => path === '/faulty/huge.png').map(({socket}) => socket);
        await expect.poll(() => sockets.every(({destroyed}) => destroyed)).toBe(true);
        expect(Math.max(...sockets.map(({bytesWritten}) => bytesWritten))).toBeLessThan(200 * MB);
        await editor.press('Dismiss', 'Close');

        await web.getByRole('link', {name: 'A page that doesn’t answer'}).click();
        await expect(page.getByText('This page couldn’t be opened')).toBeVisible();
        await expect(editor.button('Make web app')).toBeDisabled();
    });

    await test.step('of 2,000 pictures only those in sight are drawn', async () => {
        await visit('/many');
        await editor.press('2,000 files');
        await scrollUntil(page.getByLabel('Files on this page'), editor.button('Add Prize 40, WebP'));
        expect(await cards.count()).toBeLessThan(100);
    });

    await test.step('offline', async () => {
        await phone.goOffline();
        await expect(page.getByText('Browser needs a connection')).toBeVisible();
        await phone.goOnline();
    });

    await test.step('the assets are recorded with their source, and the site got no token', async () => {
        await editor.press('Done', 'Save');
        await expect.poll(recorded).toEqual([
            {type: 'glb', source_url: `${site.url}/download/8`},
            {type: 'png', source_url: `${site.url}/files/earth.png?crop=1,2&w=800`},
            {type: 'png', source_url: `${site.url}/files/lighthouse.png`},
            {type: 'glb', source_url: `${site.url}/files/robot.glb`},
        ]);
        expect(await editor.objects()).toHaveLength(4);
        expect(site.requests.filter(({headers, path}) => headers.authorization || path === '/sign-out')).toHaveLength(0);
    });
});
