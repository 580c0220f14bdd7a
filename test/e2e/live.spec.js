import {randomUUID} from 'node:crypto';
import {editorOf, shape, storeScene} from './support/editor.js';
import {expect, test} from './support/index.js';

const pin = (name, x, z) => shape(name, 'cylinder', {position: [x, 0.2, z], scale: [0.12, 0.4, 0.12], physics: {body: 'dynamic'}});

function alley() {
    const pins = [pin('Pin', 0, -1.5), pin('Pin 2', -0.15, -1.75), pin('Pin 3', 0.15, -1.75)];
    return {
        title: 'Alley',
        viewpoint: {position: [0, 2.2, 4.5], target: [0, 0, 0]},
        counters: [{id: 'score', name: 'Score'}],
        objects: [shape('Ball', 'sphere', {color: '#E8623D', position: [0, 0.25, 1], physics: {body: 'dynamic', mass: 7, touch: 'flick'}}), ...pins],
        rules: [{id: randomUUID(), when: {type: 'fall', objectIds: pins.map(({id}) => id)}, actions: [{type: 'addToCounter', counterId: 'score', value: 1}]}],
    };
}

function personOn(phone) {
    const {page} = phone;
    const editor = editorOf(phone);
    return {
        ...phone,
        ...editor,
        sees: (text) => expect(page.getByText(text).last()).toBeVisible(),
        heightOf: async (name) => (await editor.object(name)).position[1],
        strokeCount: () => page.evaluate(() => window.scenelark.stage.scene.count('strokes')),
    };
}

test('acceptance 10: a host and a guest build, draw and play together, through a lost connection', async ({server, openPhone}) => {
    const [owner, visitor] = await Promise.all([server.signUp({displayName: 'paperkite'}), server.signUp({displayName: 'clackfox'})]);
    const sceneId = await storeScene(owner, alley());
    const host = personOn(await openPhone({user: owner}));
    const guest = personOn(await openPhone({user: visitor, beforeOpen: ({page}) => page.clock.install()}));
    const storedBall = async () => (await owner.must.get(`/scenes/${sceneId}`)).objects.find(({name}) => name === 'Ball');
    let code;

    await test.step('the host starts a session, and the guest joins with its code', async () => {
        await host.open('Alley');
        await host.press('More', 'Multiplayer', 'Start Session');
        code = (await host.page.getByRole('img', {name: /^Session code/}).getAttribute('aria-label')).replace('Session code', '');

        await guest.press('Join a session');
        await guest.goOffline();
        await guest.sees('Multiplayer needs a connection');
        await guest.goOnline();
        await guest.type('Session code', 'OOOOOO');
        await guest.sees('No session has that code');
        await guest.type('Session code', code.toLowerCase());
        await guest.sees('Live · 1 guest');
        await host.sees('2 of 8');
    });

    await test.step('the host sees the guest’s drag as it happens, and the server has its end', async () => {
        await guest.select('Ball');
        await guest.lift('Ball', 30, {hold: true, steps: 3});
        await host.sees('Moving Ball');
        await expect.poll(() => host.heightOf('Ball')).toBeGreaterThan(0.3);
        expect((await storedBall()).position[1]).toBe(0.25);
        await guest.touch.up();
        await expect.poll(async () => (await storedBall()).position[1]).toBe(await guest.heightOf('Ball'));
        await expect(host.button('Undo')).toBeDisabled();
    });

    await test.step('the guest bowls in the host’s Play, and both see the score', async () => {
        const seeScore = (value) => Promise.all([host, guest].map(({page}) => expect(page.getByRole('status', {name: `Score ${value}`})).toBeVisible()));
        await host.press('Play');
        await seeScore(0);
        await guest.touch.drag(await guest.onScreen('Ball'), await guest.onScreen([0, 0.25, -4]), {steps: 3});
        await seeScore(3);
        await host.press('Restart');
        await seeScore(0);
        await host.press('Stop');
        await expect(guest.button('Add')).toBeVisible();
    });

    await test.step('both draw, and a line shows before it is finished', async () => {
        for (const person of [host, guest]) {
            await person.press('Add', /^Sketch/);
            await person.settled();
        }
        const across = {x: 100, y: 150, width: 180, height: 130};
        const blank = await host.pixels();
        await guest.touch.drag({x: 100, y: 210}, {x: 280, y: 220}, {hold: true, steps: 4});
        await expect.poll(async () => (await host.pixels()).differenceFrom(blank, across)).toBeGreaterThan(0);
        expect(await host.strokeCount()).toBe(0);
        await guest.touch.up();
        await host.touch.drag({x: 100, y: 300}, {x: 280, y: 310}, {steps: 3});
        await expect.poll(() => Promise.all([host.strokeCount(), guest.strokeCount()])).toEqual([2, 2]);
        await host.press('Undo', 'Done');
        await guest.press('Done');
        await expect.poll(guest.strokeCount).toBe(1);
    });

    await test.step('the host reconnects, catches up and sends what it held', async () => {
        await host.goOffline();
        await host.sees('Reconnecting…');
        await host.select('Ball');
        await host.lift('Ball', 30, {steps: 2});
        await guest.press('Undo');
        await host.goOnline();
        await expect.poll(host.strokeCount).toBe(0);
        await expect.poll(() => guest.heightOf('Ball')).toBe(await host.heightOf('Ball'));
    });

    await test.step('after 30 s the guest is told what wasn’t sent, and is back when the network is', async () => {
        await guest.goOffline();
        await guest.sees('Reconnecting…');
        await guest.press('Redo');
        await guest.page.clock.runFor(30000);
        await guest.sees(/^Not sent: Added Sketch/);
        await guest.press('Rejoin');
        await guest.sees('No connection');
        await guest.goOnline();
        await expect.poll(host.strokeCount).toBe(1);
    });

    await test.step('the host makes the guest a viewer, then ends the session', async () => {
        await host.press('2 participants', 'clackfox: Can edit');
        await host.page.getByText('Can view').tap();
        await guest.sees('View only');
        await expect(guest.button('Add')).toBeHidden();
        await host.press('End session');
        await host.page.getByRole('dialog').getByRole('button', {name: 'End session'}).tap();
        await guest.sees('This session has ended');
        await host.sees('Synced');
        await host.press('Undo', 'Save');
        await expect.poll(async () => (await storedBall()).position[1]).toBe(await host.heightOf('Ball'));
    });
});
