import {fromByteArray} from 'base64-js';
import {build} from 'esbuild';
import sharp from 'sharp';
import {BROWSER_BUILD} from '../../web/buildWeb.js';

/** Turns a blank Playwright page into one that holds only the stage, for taking pictures of scenes. */
export async function openStudio(page) {
    const loader = {'.ttf': 'dataurl'};
    const {outputFiles} = await build({...BROWSER_BUILD, loader, entryPoints: ['dev/templates/studioPage.js'], write: false});
    await page.addScriptTag({content: outputFiles[0].text});
    return {
        /** `assets` is a Map from id to bytes. */
        show({entries, assets, scheme}) {
            const encoded = Object.fromEntries([...assets].map(([id, bytes]) => [id, fromByteArray(bytes)]));
            return page.evaluate((json) => window.studio.show(JSON.parse(json)), JSON.stringify({entries, assets: encoded, scheme}));
        },
        /** Gives a sharp image. With `seeThrough` it has no backdrop, only shadows. */
        async shoot(shot) {
            const png = await page.evaluate((options) => window.studio.shoot(options), {fov: 32, oversampling: 2, ...shot});
            return sharp(Buffer.from(png, 'base64')).resize(shot.width, shot.height);
        },
    };
}
