import {randomUUID} from 'node:crypto';
import {readFile, rename, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {build} from 'esbuild';
import {BROWSER_BUILD} from '../buildWeb.js';

const FOLDER = join(BROWSER_BUILD.absWorkingDir, 'src/infra/camera');
const MODULE = join(FOLDER, 'encoderPage.generated.js');
const STYLE = 'html,body{margin:0;height:100%;overflow:hidden;background:#000}canvas{display:block;width:100%;height:100%}';

// The page is handed to a web view as one string, so its fonts are inside it.
const {outputFiles} = await build({
    ...BROWSER_BUILD,
    entryPoints: ['web/recorder/main.js'],
    loader: {...BROWSER_BUILD.loader, '.ttf': 'dataurl'},
    write: false,
});
const [{text: script}] = outputFiles;
const page = `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width"><style>${STYLE}</style><canvas></canvas><script>${script}</script>`;
const source = `export const encoderPage = ${JSON.stringify(page)};\n`;

// A bundler that is running must neither read half a module nor reload for an unchanged one.
if (source !== (await readFile(MODULE, 'utf8').catch(() => null))) {
    const temporary = join(FOLDER, `${randomUUID()}.generated.js`);
    await writeFile(temporary, source);
    await rename(temporary, MODULE);
}
