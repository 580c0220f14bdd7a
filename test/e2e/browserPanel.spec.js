import {publishScene} from '../support/publication.js';
import {test, webPageOf} from './support/browser.js';
import {editorOf} from './support/editor.js';
import {expect} from './support/index.js';

const HOME_BLUE = [0x1f, 0x66, 0xc1];
const CORNERS = [
    [-0.5, 0.5],
    [0.5, 0.5],
    [0.5, -0.5],
    [-0.5, -0.5],
];

const bluePixels = async (phone) => (await phone.pixels()).find(HOME_BLUE).count;

/** For each corner, where the browser has put the live page's, and where the stage draws its plane's. */
const measureCorners = (frame) =>
    frame.evaluate((element, corners) => {
        const {stage} = window.scenelark;
        const plane = stage.viewOf(stage.scene.all('objects')[0].id).plane();
        return corners.map(([x, y]) => {
            const pin = element.parentElement.appendChild(document.createElement('div'));
            pin.style.cssText = `position: absolute; left: ${(x + 0.5) * element.offsetWidth}px; top: ${(0.5 - y) * element.offsetHeight}px`;
            const live = pin.getBoundingClientRect().toJSON();
            pin.remove();
            return {live, drawn: stage.project(plane.localToWorld(stage.view.target().set(x, y, 0)))};
        });
    }, CORNERS);

test('a Web Panel shows its live page in perspective and opens flat, and others load it by a tap', async ({phone, openPhone, site}) => {
    const editor = editorOf(phone);
    const inScene = ({page}) => page.locator(`iframe[title="${new URL(site.url).host}"]`);
    const visits = () => site.requests.filter(({path}) => path === '/scoreboard').length;
    await editor.create('Arena');

    await test.step('"Make web app" adds the page, live', async () => {
        await editor.press('Add', /^Browser/);
        await editor.type('Address', `${site.url}/scoreboard`);
        const body = webPageOf(phone).locator('body');
        await expect(body).toContainText('Home 0');
        const reach = () => ({app: frameElement, devices: ['camera', 'microphone'].filter((name) => document.featurePolicy.allowsFeature(name))});
        expect(await body.evaluate(reach)).toEqual({app: null, devices: []});

        await editor.press('Make web app');
        expect(await editor.objects()).toMatchObject([{kind: 'webPanel', name: 'Scoreboard', url: `${site.url}/scoreboard`}]);
        await expect.poll(() => bluePixels(phone)).toBeGreaterThan(2000);
    });

    await test.step("its corners are the 3D projection's, from any side", async () => {
        const {centre} = await editor.bounds('Scoreboard');
        for (const offset of [
            [3, 0.5, 0.6],
            [0.6, 3, 2],
            [-1, 0.6, 3.6],
        ]) {
            const viewpoint = {target: centre, position: centre.map((value, axis) => value + offset[axis])};
            await phone.page.evaluate((to) => window.scenelark.stage.view.goTo(to, {seconds: 0}), viewpoint);
            const worstGap = async () =>
                Math.max(...(await measureCorners(inScene(phone))).map(({live, drawn}) => Math.hypot(live.x - drawn.x, live.y - drawn.y)));
            await editor.settled();
            await expect.poll(worstGap).toBeLessThan(0.5);
        }
    });

    await test.step('it is used flat and goes back to the scene, without loading again', async () => {
        const before = visits();
        await editor.press('Open page');
        await webPageOf(phone).getByRole('button', {name: 'Home 0'}).click();
        await expect(webPageOf(phone).getByRole('button', {name: 'Home 1'})).toBeVisible();
        await editor.press('Back to the scene');
        await expect(inScene(phone).contentFrame().locator('#home')).toHaveText('Home 1');
        expect(visits()).toBe(before);

        await editor.press('Edit Scoreboard');
        await editor.radio('Tall').tap();
        await expect(inScene(phone)).toHaveJSProperty('offsetWidth', 390);
        expect((await editor.bounds('Scoreboard')).min[1]).toBeCloseTo(0);
    });

    await test.step('the link player loads nothing until the panel is tapped', async () => {
        const publication = await publishScene(phone.user, {title: 'Arena'}, {objects: await editor.objects()});
        await phone.close();
        const before = visits();
        const visitor = await openPhone({user: null, path: publication.url});
        await expect(editorOf(visitor).button('Restart')).toBeEnabled();
        await expect(visitor.page.locator('iframe')).toHaveCount(0);
        expect(visits()).toBe(before);

        const view = visitor.page.getByRole('img', {name: '3D view'});
        await view.tap();
        await expect.poll(() => bluePixels(visitor)).toBeGreaterThan(2000);
        await view.tap();
        await expect(webPageOf(visitor).getByRole('button', {name: 'Away 0'})).toBeVisible();
    });
});
