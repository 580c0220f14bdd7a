import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {validateBytes} from 'gltf-validator';
import {readTemplate} from '../../dev/templates/files.js';
import {openStudio} from '../../dev/templates/openStudio.js';
import {COVERS} from '../../dev/templates/shots.js';
import {entriesFromWire, newObject} from '../../src/core/scene/index.js';
import {byId} from '../../src/core/sync/changes.js';
import {lighthouse} from '../../src/core/templates/lighthouse/index.js';
import {readPixels} from '../support/pixels.js';
import {editorOf} from './support/editor.js';
import {expect, test} from './support/index.js';
import {libraryOf} from './support/library.js';

const TITLE = lighthouse.title;

/** The share of the template's picture that changes when its GLB stands in for all its objects. */
async function differenceFromTemplate(browser, glb) {
    const page = await browser.newPage();
    const studio = await openStudio(page);
    const template = await readTemplate(lighthouse);
    const record = newObject({id: randomUUID(), kind: 'model', assetId: randomUUID()});
    const pictures = [];
    for (const scene of [template, {entries: [template.entries[0], {collection: 'objects', record}], assets: new Map([[record.assetId, glb]])}]) {
        await studio.show(scene);
        pictures.push(await readPixels(await (await studio.shoot({...COVERS.lighthouse, width: 200, height: 140})).png().toBuffer()));
    }
    await page.close();
    return pictures[0].differenceFrom(pictures[1]);
}

test('offline, a template becomes a scene that exports as a GLB and as an archive, which imports again', async ({phone, browser}) => {
    const {page, user} = phone;
    const [editor, library] = [editorOf(phone), libraryOf(phone)];
    async function exportAs(label) {
        const [download] = await Promise.all([page.waitForEvent('download'), editor.press(label)]);
        return {name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer: await readFile(await download.path())};
    }
    async function importFile(file) {
        const [chooser] = await Promise.all([page.waitForEvent('filechooser'), editor.press('Import archive')]);
        await chooser.setFiles(file);
    }

    await expect(editor.button('New Scene').last()).toBeVisible();
    await phone.goOffline();
    await editor.press('New Scene');
    await expect(editor.radio('Blank')).toBeChecked();
    await editor.radio(TITLE).tap();
    await expect(editor.field('Title')).toHaveValue(TITLE);
    await editor.press('Create', 'More', 'Export');
    await expect(page.getByText(/It leaves out 7 story steps, \d+ rules/)).toBeVisible();
    const glb = await exportAs('3D model (GLB)');
    await editor.press('Close', 'Back');

    await expect(library.card(TITLE).locator('img')).toBeAttached();
    await library.choose(TITLE, 'Export');
    const archive = await exportAs('Scenelark archive');
    expect([glb.name, archive.name]).toEqual([`${TITLE}.glb`, `${TITLE}.scenelark`]);
    await editor.press('Close', 'New Scene');
    await importFile(glb);
    await expect(page.getByRole('alert')).toContainText('It isn’t a Scenelark archive');
    await importFile(archive);
    await editor.press('Back');

    await phone.goOnline();
    await expect(library.card(TITLE)).toContainText(['Synced', 'Synced']);
    const {scenes} = await user.must.get('/scenes');
    const [first, second] = await Promise.all(scenes.map(async ({id}) => byId(entriesFromWire(await user.must.get(`/scenes/${id}`)))));
    expect(second).toEqual(first);

    expect((await validateBytes(new Uint8Array(glb.buffer))).issues.numErrors).toBe(0);
    expect(await differenceFromTemplate(browser, glb.buffer)).toBeLessThan(0.04);
});
