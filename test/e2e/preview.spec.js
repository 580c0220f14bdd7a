import {editorOf, shape, storeScene} from './support/editor.js';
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

test('in the frame, a mouse does what fingers do', async ({server, openPhone}) => {
    const user = await server.signUp();
    for (let number = 1; number <= 12; number++) {
        await storeScene(user, {title: `Room ${number}`, objects: [shape('Crate', 'cube')]});
    }
    const phone = await openPhone({...DESKTOP, user});
    const {page} = phone;
    const editor = editorOf(phone);
    const frame = await page.locator('.device').boundingBox();

    async function drag([x, y], [dx, dy], button) {
        await page.mouse.move(frame.x + x, frame.y + y);
        await page.mouse.down({button});
        await page.mouse.move(frame.x + x + dx, frame.y + y + dy, {steps: 4});
        await page.mouse.up({button});
    }

    await test.step('dragging a list scrolls it, and opens nothing', async () => {
        const top = async () => (await editor.button('Room 12').boundingBox()).y;
        const before = await top();
        await drag([100, 500], [0, -80]);
        await expect.poll(top).toBe(before - 80);
        await editor.button('Room 12').click();
        await expect(editor.button('Add')).toBeVisible();
    });

    async function view() {
        await editor.settled();
        return page.evaluate(() => {
            const {camera, view: rig} = window.scenelark.stage;
            const offset = camera.position.clone().sub(rig.target());
            return {target: [...rig.target()], distance: offset.length(), heading: Math.atan2(offset.x, offset.z)};
        });
    }

    await test.step('the wheel zooms, a right drag pans and a plain drag orbits', async () => {
        const start = await view();
        await page.mouse.move(frame.x + 100, frame.y + 250);
        await page.mouse.wheel(0, 200);
        await expect.poll(async () => (await view()).distance).toBeGreaterThan(start.distance * 1.2);

        await drag([100, 250], [40, 0], 'right');
        const panned = await view();
        expect(panned.target).not.toEqual(start.target);
        expect(panned.heading).toBeCloseTo(start.heading);

        await drag([100, 250], [80, 0]);
        expect((await view()).heading).not.toBeCloseTo(start.heading, 1);
    });

    await test.step('a click selects', async () => {
        const {x, y} = await editor.onScreen('Crate');
        await page.mouse.click(frame.x + x, frame.y + y);
        await expect(editor.button('Edit Crate')).toBeVisible();
    });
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
