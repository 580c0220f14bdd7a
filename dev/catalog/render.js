import {existsSync} from 'node:fs';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {format, join, parse} from 'node:path';
import {chromium} from '@playwright/test';
import {build} from 'esbuild';
import sharp from 'sharp';
import {makeDisplayCopy} from '../../server/assets/display/index.js';
import {readFolderPack} from '../../server/catalog/folderPack.js';
import {previewPathOf, starterPack, videoPathOf} from '../../server/catalog/starter/index.js';
import {inspectBytes} from '../../src/core/media/inspect/index.js';
import {chromiumOptions} from '../../test/support/chromium.js';
import {BROWSER_BUILD} from '../../web/buildWeb.js';

// Makes the previews that a pack's folder lacks, or with no folder, the starter pack's missing previews and videos.

const PREVIEW_SIDE = 320;

async function openStudio(browser) {
    const page = await browser.newPage();
    const {outputFiles} = await build({...BROWSER_BUILD, entryPoints: ['dev/catalog/studio.js'], write: false});
    // Only a secure page has video codecs. Playwright answers for this address itself.
    await page.route('**', (route) => route.fulfill({contentType: 'text/html', body: ''}));
    await page.goto('http://studio.localhost/');
    await page.addScriptTag({content: outputFiles[0].text});
    return async (job, input) => Buffer.from(await page.evaluate(([name, text]) => window.studio[name](text), [job, input]), 'base64');
}

async function writePreview(studio, type, file, path) {
    const picture = sharp(await studio(type, file.toString('base64')));
    await picture.resize(PREVIEW_SIDE, PREVIEW_SIDE).webp({quality: 85, alphaQuality: 80}).toFile(path);
    console.log(path);
}

async function renderStarter(studio) {
    for (const {type, title, makeFile} of starterPack.items) {
        if (type === 'video' && !existsSync(videoPathOf(title))) {
            await writeFile(videoPathOf(title), await studio('film', title));
        }
        if (type !== 'gif' && !existsSync(previewPathOf(title))) {
            await writePreview(studio, type, await makeFile(), previewPathOf(title));
        }
    }
}

async function renderFolder(studio, folder) {
    const scratch = await mkdtemp(join(tmpdir(), 'scenelark-previews-'));
    try {
        for (const {path, previewPath} of (await readFolderPack(folder)).items) {
            const {type, kind} = previewPath ? {} : await inspectBytes(await readFile(path));
            if (['model', 'video'].includes(kind)) {
                await makeDisplayCopy(type, path, join(scratch, 'copy'));
                await writePreview(studio, kind, await readFile(join(scratch, 'copy')), format({...parse(path), base: '', ext: '.webp'}));
            }
        }
    } finally {
        await rm(scratch, {recursive: true});
    }
}

const [folder] = process.argv.slice(2);
const browser = await chromium.launch(chromiumOptions());
try {
    const studio = await openStudio(browser);
    await (folder ? renderFolder(studio, folder) : renderStarter(studio));
} finally {
    await browser.close();
}
