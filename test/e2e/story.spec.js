import {randomUUID} from 'node:crypto';
import {editorOf, shape, storeScene} from './support/editor.js';
import {expect, test} from './support/index.js';

// As a European spreadsheet saves it.
const SHEET = [
    '\uFEFFAutumn rainfall;;;;',
    '',
    'Month;Bergen;Porto;Málaga;Pupil',
    'Jul;44;28;12;Ingrid',
    'Aug;60;38;;',
    'Sep;54;42,5;14;',
    'Oct;78;52;27;',
    'Nov;69;66;35;',
].join('\r\n');

const isAmber = ([red, green, blue]) => red > 200 && green > 130 && green < 190 && blue < 70;

const cardOf = (page) => page.getByRole('region', {name: 'Story'});

/** Where on screen a point of the only chart's own space is. */
const onChart = (page, point) =>
    page.evaluate((at) => {
        const {stage} = window.scenelark;
        const {id} = stage.scene.all('objects').find(({kind}) => kind === 'chart');
        return stage.project(stage.viewOf(id).object3d.localToWorld(stage.view.target().fromArray(at)));
    }, point);

test('a teacher makes a lesson from her spreadsheet, and her class steps through its link', async ({phone, openPhone}) => {
    const {page, touch} = phone;
    const editor = editorOf(phone);
    await editor.create('Rain in Europe');

    await test.step('she charts the sheet and mends a slip in it', async () => {
        await editor.press('Add', 'Chart');
        const chooser = page.waitForEvent('filechooser');
        await editor.press('Choose file');
        await (await chooser).setFiles({name: 'rain.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET)});
        await expect(page.getByText('5 rows, 5 columns')).toBeVisible();
        await editor.press('Make chart');
        await expect(page.getByRole('checkbox', {name: 'Málaga'})).toBeChecked();
        await editor.press('Edit data', 'Bergen, row 5: 69');
        await editor.type('Bergen', '96,5');
        await expect(editor.button('Bergen, row 5: 96.5')).toBeVisible();
        await editor.press('Close', 'Close');
    });

    await test.step('she writes two steps, and puts the question first', async () => {
        await editor.settled();
        await editor.press('More', 'Story');
        await editor.press('Add step from this view');
        await editor.field('Heading').fill('Bergen is wettest');
        await editor.field('Caption').fill('It gets nearly three times the rain of Málaga. Tap a bar to see its value.');
        await editor.press('Done');
        await touch.drag({x: 120, y: 200}, {x: 220, y: 200});
        await editor.press('Add step from this view');
        await editor.field('Heading').fill('Where does it rain most?');
        await page.getByRole('tab', {name: 'Objects'}).tap();
        await editor.toggle('Autumn rainfall').tap();
        expect((await editor.object('Autumn rainfall')).hidden).toBe(true);
        await editor.press('Done', 'Move earlier');
        await editor.press('Preview');
    });

    await test.step('she previews it', async () => {
        await expect(cardOf(page)).toContainText('Where does it rain most?');
        await editor.press('Next');
        await expect(cardOf(page)).toContainText('Step 2 of 2');
        await editor.settled();
        await touch.tap(await onChart(page, [0.56, 0.85, -0.28]));
        await expect(page.getByRole('status', {name: 'Nov: Bergen 96.5'})).toBeVisible();
        await editor.press('Stop');
        expect((await editor.object('Autumn rainfall')).hidden).toBe(false);
    });

    await editor.press('More', 'Share', 'Publish link-only');
    const link = await page.getByText(/^http.*\/p\//).textContent();
    const {tables} = await phone.user.must.get(`/publications/${link.split('/').pop()}/snapshot`);
    expect(tables[0].rows[0], 'only the charted columns are published').toEqual(['Jul', 44, 28, 12]);

    await test.step('a pupil with no account opens the link', async () => {
        const pupil = await openPhone({user: null, path: link, device: 'small', colorScheme: 'dark'});
        const {press, toggle} = editorOf(pupil);
        const amberBars = async () => (await pupil.pixels()).find(isAmber, {x: 0, y: 130, width: 360, height: 280}).count;
        await expect(cardOf(pupil.page)).toContainText('Where does it rain most?');
        await expect.poll(amberBars).toBe(0);

        // A headless browser has no voice, so note what it is asked to say.
        await pupil.page.evaluate(() => {
            window.said = [];
            window.speechSynthesis.speak = ({text}) => window.said.push(text);
        });
        await toggle('Read aloud').tap();
        await press('Next');
        await expect(cardOf(pupil.page)).toContainText('Bergen is wettest');
        await expect.poll(amberBars).toBeGreaterThan(100);
        expect(await pupil.page.evaluate(() => window.said)).toEqual(['Where does it rain most?', expect.stringMatching(/^Bergen is wettest\. It gets/)]);
        await press('Back');
        await expect.poll(amberBars).toBe(0);
    });
});

test('unclear cells are asked about, and typed ones aren’t lost', async ({openPhone}) => {
    const phone = await openPhone({device: 'small', colorScheme: 'dark', permissions: ['clipboard-read', 'clipboard-write']});
    const {page} = phone;
    const editor = editorOf(phone);
    await editor.create('Towns');
    await editor.press('Add', 'Chart');
    await editor.field('Cells').fill('Town,People\nAlta,980\nBodø,1,250');
    await expect(page.getByRole('alert')).toContainText('Row 3 has 3 cells');
    await expect(editor.button('Make chart')).toBeDisabled();
    await editor.press('Close', 'Keep editing');
    await editor.field('Cells').fill('Town;People\nAlta;980\nBodø;1,250');
    await editor.press('Thousands: it is 1250', 'Make chart', 'Edit data');
    await expect(editor.button('People, row 2: 1250')).toBeVisible();

    const rows = Array.from({length: 5000}, (_, row) => `${row % 97}\t${row % 89}\t${row % 83}`);
    await page.evaluate((cells) => navigator.clipboard.writeText(cells), ['Area\tPeople\tSchools', ...rows].join('\n'));
    await editor.press('Replace data', 'Paste cells', 'Replace');
    await expect(page.getByRole('region', {name: 'Chart'})).toContainText('5,000 rows');
    await editor.radio('Scatter').tap();
    await editor.press('Depth', 'Flat');
    expect((await editor.object('Chart')).chartProps).toMatchObject({type: 'scatter', across: 0, values: [1], depth: null});
});

test('a story branches on a tap, moves on by itself, and cuts under reduce-motion', async ({openPhone, server}) => {
    const user = await server.signUp();
    const boat = shape('Boat', 'cube');
    const [shore, tower, sea, home] = ['Shore', 'Tower', 'Sea', 'Home'].map((title, index) => ({
        id: randomUUID(),
        order: `a${index}`,
        title,
        viewpoint: {position: [index, 2, 4], target: [0, 0.25, 0]},
    }));
    const rules = [
        {id: randomUUID(), when: {type: 'tap', objectIds: [boat.id]}, actions: [{type: 'goToStep', stepId: sea.id}]},
        {id: randomUUID(), when: {type: 'stepBegins', stepId: home.id}, actions: [{type: 'hide', objectIds: [boat.id]}]},
    ];
    await storeScene(user, {title: 'Island', objects: [boat], steps: [shore, tower, {...sea, seconds: 1}, home], rules});
    const phone = await openPhone({user, reducedMotion: 'reduce'});
    const {page, touch} = phone;
    const editor = editorOf(phone);
    await editor.open('Island');
    await editor.press('More', 'Story', 'Edit Shore');
    await page.getByRole('tab', {name: 'Flow'}).tap();
    await editor.press('Next leads to', 'Wait for a rule');
    await editor.press('Play');
    await expect(editor.button('Next')).toBeDisabled();

    const onBoat = await editor.onScreen('Boat');
    await page.evaluate(() => {
        const {view} = window.scenelark.stage;
        window.places = new Set([0]);
        view.onMove(() => window.places.add(view.viewpoint().position[0]));
    });
    await touch.tap(onBoat);
    await expect(cardOf(page)).toContainText('Home');
    expect(await page.evaluate(() => [...window.places])).toEqual([0, 2, 3]);
    expect((await editor.object('Boat')).hidden).toBe(true);
    await editor.press('Replay');
    await expect(cardOf(page)).toContainText('Shore');
});
