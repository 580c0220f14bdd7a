import {expect, test} from './support/index.js';

const DESKTOP = {user: null, hasTouch: false, viewport: {width: 1500, height: 900}};

test('a wide window frames the app as a phone or a tablet, and a second tab waits for the first', async ({openPhone}) => {
    const {page, context} = await openPhone(DESKTOP);
    const frameSize = () => page.locator('.device').boundingBox();
    const email = (tab) => tab.getByLabel(/^E-?mail/);

    await email(page).fill('kept@example.test');
    expect(await frameSize()).toMatchObject({width: 390, height: 844});
    await page.getByRole('button', {name: 'Tablet'}).click();
    await expect.poll(frameSize).toMatchObject({width: 1180, height: 820});
    await expect(email(page)).toHaveValue('kept@example.test');

    const second = await context.newPage();
    await second.goto('/');
    await expect(second.getByRole('alert')).toContainText('already open in another tab');
    await page.close();
    await expect(email(second)).toBeVisible();
});

test('WebGL refuses what would fail on a phone, and nothing else', async ({openPhone}) => {
    const {page} = await openPhone({user: null});
    await page.waitForFunction(() => window.scenelark);

    const refused = await page.evaluate(() => {
        const gl = document.createElement('canvas').getContext('webgl2');
        gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
        gl.bufferData(gl.ARRAY_BUFFER, 16, gl.DYNAMIC_DRAW);
        const calls = {
            multisampling: () => gl.renderbufferStorageMultisample(gl.RENDERBUFFER, 4, gl.RGBA8, 1, 1),
            partOfArray: () => gl.bufferSubData(gl.ARRAY_BUFFER, 4, new Float32Array(4), 1, 2),
            wholeArray: () => gl.bufferSubData(gl.ARRAY_BUFFER, 0, new Float32Array(4)),
            framebufferBinding: () => gl.getParameter(gl.FRAMEBUFFER_BINDING),
            arrayBinding: () => gl.getParameter(gl.ARRAY_BUFFER_BINDING),
            premultiplying: () => gl.pixelStorei(gl.UNPACK_PREMULTIPLY_ALPHA_WEBGL, true),
            flipping: () => gl.pixelStorei(gl.UNPACK_FLIP_Y_WEBGL, true),
        };
        return Object.keys(calls).filter((name) => {
            try {
                calls[name]();
                return false;
            } catch (error) {
                return error.message.includes('would fail on a phone');
            }
        });
    });
    expect(refused).toEqual(['multisampling', 'partOfArray', 'framebufferBinding', 'premultiplying']);
});
