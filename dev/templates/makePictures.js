import {chromium} from '@playwright/test';
import {TEMPLATES} from '../../src/core/templates/index.js';
import {chromiumOptions} from '../../test/support/chromium.js';
import {fromRoot} from '../root.js';
import {coverPath, readTemplate} from './files.js';
import {openStudio} from './openStudio.js';
import {paintTextures} from './paintTextures.js';
import {COVERS, HERO} from './shots.js';

// Run after changing a template. It rewrites the textures, the covers and the sign-in picture.
await paintTextures();
const browser = await chromium.launch(chromiumOptions());
try {
    const studio = await openStudio(await browser.newPage());
    for (const template of TEMPLATES) {
        await studio.show(await readTemplate(template));
        await (await studio.shoot(COVERS[template.key])).jpeg({quality: 84, mozjpeg: true}).toFile(coverPath(template));
        if (template.key === 'blossomTree') {
            await (await studio.shoot(HERO)).png({palette: true}).toFile(fromRoot('src/app/screens/signIn/hero.png'));
        }
    }
} finally {
    await browser.close();
}
