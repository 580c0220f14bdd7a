import {randomUUID} from 'node:crypto';
import {mkdir, readdir, rename, rm, stat, writeFile} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, constants} from 'node:zlib';
import {build} from 'esbuild';
import layers from '../layers.js';

const ROOT = join(import.meta.dirname, '..');
const DIST = join(ROOT, 'web/dist');
const KEEP_OLD_MS = 24 * 60 * 60 * 1000;
const ENTRIES = {script: 'web/player/main.js', style: 'web/player/page.css', logo: 'web/player/logo.svg'};

/** How esbuild bundles our source for a browser page. */
export const BROWSER_BUILD = {
    absWorkingDir: ROOT,
    bundle: true,
    minify: true,
    target: ['chrome94', 'safari16.4', 'firefox115'],
    jsx: 'automatic',
    loader: {'.js': 'jsx'},
    alias: {'react-native': 'react-native-web', ...layers.aliases},
    // Libraries ship their browser builds as `.web.js` files.
    resolveExtensions: ['.web.js', '.mjs', '.js', '.json'],
    define: {global: 'globalThis', __DEV__: 'false', 'process.env.NODE_ENV': '"production"'},
};

// A running server never reads half a file.
async function writeWhole(path, contents) {
    const temporary = join(DIST, randomUUID());
    await writeFile(temporary, contents);
    await rename(temporary, path);
}

// A page that is still open may ask for an earlier build's files, so they go only later.
async function removeOldFiles(folder) {
    for (const path of (await readdir(folder)).map((name) => join(folder, name))) {
        const file = await stat(path).catch(() => null);
        if (file && Date.now() - file.mtimeMs > KEEP_OLD_MS) {
            await rm(path, {force: true});
        }
    }
}

const addressOf = (output) => `/web/${basename(output)}`;

/**
 * Builds the link player into web/dist. Names carry a hash, and player.json tells the server which are the latest.
 * A `release` build takes some seconds more to make its Brotli copies as small as they can be.
 */
export async function buildWeb({release = false} = {}) {
    const {outputFiles, metafile} = await build({
        ...BROWSER_BUILD,
        entryPoints: Object.values(ENTRIES),
        loader: {...BROWSER_BUILD.loader, '.ttf': 'file', '.svg': 'copy'},
        entryNames: '[name]-[hash]',
        outdir: join(DIST, 'web'),
        // Right both from a module in /web/ and from the page in /p/.
        publicPath: '../web',
        format: 'esm',
        splitting: true,
        metafile: true,
        write: false,
    });
    const outputs = Object.keys(metafile.outputs);
    const outputOf = (entry) => addressOf(outputs.find((output) => entry in metafile.outputs[output].inputs));
    const named = Object.fromEntries(Object.entries(ENTRIES).map(([name, entry]) => [name, outputOf(entry)]));
    const modules = outputs.map(addressOf).filter((address) => address.endsWith('.js') && address !== named.script);

    await mkdir(join(DIST, 'web'), {recursive: true});
    const pack = (contents) => promisify(brotliCompress)(contents, {params: {[constants.BROTLI_PARAM_QUALITY]: release ? 11 : 1}});
    await Promise.all(outputFiles.map(async ({path, contents}) => Promise.all([writeWhole(`${path}.br`, await pack(contents)), writeWhole(path, contents)])));
    await writeWhole(join(DIST, 'player.json'), JSON.stringify({...named, modules}));
    await removeOldFiles(join(DIST, 'web'));
}
