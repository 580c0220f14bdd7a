import {randomUUID} from 'node:crypto';
import {publishScene} from '../support/publication.js';
import {editorOf, shape, storeScene} from './support/editor.js';
import {expect, test} from './support/index.js';

const viewpoint = {position: [0, 2, 5], target: [0, 0.3, 0]};

test('acceptance 11: a script is written, checked and run, and its errors name their line', async ({server, openPhone}) => {
    const user = await server.signUp();
    const sceneId = await storeScene(user, {title: 'Desk', viewpoint, objects: [shape('Cube', 'cube')]});
    const phone = await openPhone({user});
    const {page, touch} = phone;
    const editor = editorOf(phone);
    const code = editor.field('Code');
    const stored = () => user.must.get(`/scenes/${sceneId}`);
    const source = `on('tap', () => {\n  self.color = 'gold';\n  console.log(self.name, [1, 2]);\n  self.explode();\n});`;
    const failure = 'Line 4: self.explode is not a function';
    await editor.open('Desk');
    await editor.select('Cube');
    await editor.press('More', 'Script');

    await test.step('Run shows a syntax error with its line, and the scene lives', async () => {
        await code.pressSequentially('if (1) {\nsay');
        await editor.press('Round brackets');
        await page.keyboard.type('‘a’');
        await editor.press('Cursor right', '.', ';');
        await expect(code).toHaveValue(`if (1) {\n  say('a').;`);
        await editor.press('Run');
        await expect(page.getByRole('alert')).toHaveText('Line 2: Unexpected ";"');
    });

    await test.step('over 64 KB is refused, and the text is kept', async () => {
        const long = '// padding\n'.repeat(6000);
        await code.evaluate((field, text) => {
            field.setRangeText(text, 0, field.value.length);
            field.dispatchEvent(new InputEvent('input', {bubbles: true}));
        }, long);
        await expect(page.getByRole('alert')).toContainText('A script can be at most 64 KB');
        await editor.press('Close script', 'Keep editing');
        expect(await code.inputValue()).toBe(long);
        await editor.press('Undo');
        await expect(code).toHaveValue(/say/);
    });

    await test.step('an example runs, and Stop returns to the code', async () => {
        await editor.press('Remove script', 'Remove', 'Examples', 'Change colour', 'Run');
        await expect(page.getByRole('log')).toContainText('No errors');
        await touch.tap(await editor.onScreen('Cube'));
        await expect(page.getByRole('log')).toContainText('Taps: 1');
        expect((await editor.object('Cube')).shapeProps.color).toBe('#ffd700');
        await editor.press('Stop');
        await code.fill(source);
        await editor.press('Close script', 'Save');
        await expect.poll(async () => (await stored()).scripts.map((script) => script.source)).toEqual([source]);
        await expect(page.getByText('Synced').last()).toBeVisible();
    });

    await test.step('an error in Play sets lastError, which alone leaves the scene synced', async () => {
        await phone.goOffline();
        await editor.press('Play');
        await expect(page.getByRole('log')).toContainText('No errors');
        await touch.tap(await editor.onScreen('Cube'));
        await expect(page.getByText(`The script on Cube stopped. ${failure}`)).toBeVisible();
        await editor.press('Stop', 'More', 'Script');
        await expect(page.getByRole('alert')).toContainText(failure);
        await expect(page.getByRole('log')).toContainText('Cube [1, 2]');
        await editor.press('Close script');
        await expect(page.getByText('Synced').last()).toBeVisible();
        expect((await editor.object('Cube')).shapeProps.color).not.toBe('#ffd700');
    });

    await test.step('lastError is stored with the next edit', async () => {
        await phone.goOnline();
        await editor.press('Physics');
        await editor.radio('Dynamic').tap();
        await editor.press('Save');
        await expect.poll(async () => (await stored()).scripts[0].lastError).toBe(failure);
    });
});

test('a scripted game plays from its link, beside a script that never ends', async ({server, openPhone}) => {
    const sources = {
        Dispenser: `on('tap', () => scene.find('Coin').spawn({x: 0.5, y: 0.8}));
            on('message', (name, {worth}) => {
                scene.addToCounter('Score', worth);
                if (scene.counter('Score') >= 10) scene.end(\`Banked \${scene.counter('Score')}\`);
            });`,
        Coin: `on('hit', () => { scene.send('landed', {worth: 5}); self.remove(); });`,
        Hog: `on('frame', () => {\n  for (;;) try { JSON.stringify([self.position]); } catch {}\n});`,
    };
    const objects = [
        shape('Dispenser', 'cube', {position: [-0.4, 0.25, 0], color: '#FF00FF'}),
        shape('Coin', 'sphere', {position: [0, 3, 0], hidden: true, physics: {body: 'dynamic'}}),
        shape('Hog', 'cone', {position: [0, 0.25, -2]}),
    ];
    const scripts = objects.map(({id, name}) => ({id: randomUUID(), objectId: id, source: sources[name]}));
    const {url} = await publishScene(await server.signUp(), {viewpoint}, {objects, scripts, counters: [{id: 'score', name: 'Score'}]});

    const phone = await openPhone({user: null, path: url});
    const {page, touch} = phone;
    await expect(page.getByText(/The script on Hog stopped\. Line 2: .* in one frame, 3 times/)).toBeVisible();
    await page.getByRole('button', {name: 'Dismiss'}).tap();
    const dispenser = (await phone.pixels()).find(([red, green, blue]) => Math.min(red, blue) > green + 80);
    await touch.tap(dispenser);
    await expect(page.getByRole('status', {name: 'Score 5'})).toBeVisible();
    await touch.tap(dispenser);
    await expect(page.getByText('Banked 10')).toBeVisible();
    await page.getByRole('button', {name: 'Stop'}).tap();
    await expect(page.getByRole('button', {name: 'Play'})).toBeVisible();
});
