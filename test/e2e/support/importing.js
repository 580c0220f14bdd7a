import {expect} from '@playwright/test';
import {editorOf} from './editor.js';

/** Taps Add, then Files or Photos, and chooses `files`, given as `{name: bytes}`. */
export async function chooseFiles(phone, files, tile = 'Files') {
    const chooser = phone.page.waitForEvent('filechooser');
    await editorOf(phone).press('Add', new RegExp(`^${tile}`));
    await (await chooser).setFiles(Object.entries(files).map(([name, buffer]) => ({name, buffer, mimeType: 'application/octet-stream'})));
}

/** Imports files, and waits until the scene has `added` more objects and the import is over. */
export async function importFiles(phone, files, {tile, added = Object.keys(files).length} = {}) {
    const editor = editorOf(phone);
    const before = (await editor.objects()).length;
    await chooseFiles(phone, files, tile);
    for (let count = 1; count <= added; count++) {
        await expect.poll(async () => (await editor.objects()).length).toBeGreaterThanOrEqual(before + count);
    }
    await expect(phone.page.getByRole('progressbar', {name: 'Import'})).toBeHidden();
    await editor.settled();
}
