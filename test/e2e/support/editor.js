import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import {newObject} from '../../../src/core/scene/index.js';

/** A shape for `storeScene`, half a metre wide unless `fields` say otherwise. */
export const shape = (name, type, {color, ...fields} = {}) =>
    newObject({id: randomUUID(), kind: 'shape', name, position: [0, 0.25, 0], scale: [0.5, 0.5, 0.5], shapeProps: {type, color}, ...fields});

/** Stores a scene through the API and gives its id. */
export async function storeScene(user, body) {
    const id = randomUUID();
    await user.must.put(`/scenes/${id}`, {baseVersion: 0, saveId: randomUUID(), ...body});
    return id;
}

/** Works a phone's editor as a user does, and reads the open scene for checking. Objects go by their names. */
export function editorOf({page, touch}) {
    const named = (role) => (name) => page.getByRole(role, {name, exact: typeof name === 'string'});
    const button = named('button');

    const editor = {
        button,
        radio: named('radio'),
        field: named('textbox'),
        toggle: named('switch'),
        /** Taps these buttons in turn. */
        async press(...names) {
            for (const name of names) {
                await button(name).last().tap();
            }
        },
        async type(label, text) {
            await editor.field(label).fill(text);
            await editor.field(label).press('Enter');
            // A number is committed on blur, which the preview's field does in a timer. This one queues behind it.
            await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
        },
        /** Waits until the scene has loaded, the layout and camera have come to rest, and that is drawn. */
        async settled() {
            await page.waitForFunction(() => window.scenelark.stage?.surface());
            await page.evaluate(async () => {
                const {stage} = window.scenelark;
                await stage.whenReady();
                for (let still = 0; still < 3; still = stage.view.isGliding() ? 0 : still + 1) {
                    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
                }
            });
        },
        async create(title) {
            await button('New Scene').first().tap();
            await editor.field('Title').fill(title);
            await editor.press('Create');
            await expect(button('Add')).toBeVisible();
            await editor.settled();
        },
        async open(title) {
            await editor.press(title);
            await expect(button('Add')).toBeVisible();
            await editor.settled();
        },
        objects: () => page.evaluate(() => window.scenelark.stage.scene.all('objects')),
        object: async (name) => (await editor.objects()).find((object) => object.name === name),
        /** The box in the world that an object is drawn in now: `{min, max, size, centre}`, each `[x, y, z]`. */
        bounds: (name) =>
            page.evaluate((wanted) => {
                const {stage} = window.scenelark;
                const {min, max} = stage.boundsOf([stage.scene.all('objects').find((object) => object.name === wanted).id]);
                return {min: [...min], max: [...max], size: [...max.clone().sub(min)], centre: [...min.clone().lerp(max, 0.5)]};
            }, name),
        /** Where on screen the middle of an object is, or a point `[x, y, z]`. */
        async onScreen(what) {
            await editor.settled();
            const point = Array.isArray(what) ? what : (await editor.bounds(what)).centre;
            return page.evaluate((at) => window.scenelark.stage.project(window.scenelark.stage.view.target().fromArray(at)), point);
        },
        viewpoint: () => page.evaluate(() => window.scenelark.stage.view.viewpoint()),
        async select(name) {
            await touch.tap(await editor.onScreen(name));
            await expect(button(`Edit ${name}`)).toBeVisible();
        },
        /** Drags the selected object's Y handle up by that many points. */
        async lift(name, points, options) {
            const {x, y} = await editor.onScreen(name);
            await touch.drag({x, y: y - 60}, {x, y: y - 60 - points}, options);
        },
    };
    return editor;
}
