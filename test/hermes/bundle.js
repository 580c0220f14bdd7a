import {createHash} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, renameSync, writeFileSync} from 'node:fs';
import {transformAsync} from '@babel/core';
import {build} from 'esbuild';
import {fromRoot} from '../../dev/root.js';
import layers from '../../layers.js';

// The VM has no classes or named groups, and without the second it gets closures in loops silently wrong.
const plugins = ['classes', 'block-scoping', 'named-capturing-groups-regex'].map((name) => `@babel/plugin-transform-${name}`);

/** Bundles a module's source into one script that Hermes 0.12 runs. Babel is slow, so its output is kept in .cache/. */
export async function bundleForHermes(contents) {
    const {outputFiles} = await build({
        stdin: {contents, resolveDir: import.meta.dirname},
        absWorkingDir: fromRoot(),
        alias: layers.aliases,
        loader: {'.ttf': 'base64'},
        bundle: true,
        write: false,
        target: 'es2016',
        supported: {bigint: true},
        define: {__DEV__: 'false', 'process.env.NODE_ENV': '"production"'},
        logLevel: 'silent',
    });
    const [{text}] = outputFiles;
    const cached = fromRoot('.cache/hermes', `${createHash('sha1').update(`${plugins}${text}`).digest('hex')}.js`);
    if (!existsSync(cached)) {
        const {code} = await transformAsync(text, {
            plugins,
            cwd: fromRoot(),
            configFile: false,
            babelrc: false,
            sourceType: 'script',
            compact: false,
            comments: false,
        });
        mkdirSync(fromRoot('.cache/hermes'), {recursive: true});
        writeFileSync(`${cached}.${process.pid}`, code);
        renameSync(`${cached}.${process.pid}`, cached);
    }
    return readFileSync(cached, 'utf8');
}
