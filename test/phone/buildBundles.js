import {mkdirSync, writeFileSync} from 'node:fs';
import {relative} from 'node:path';
import Metro from 'metro';
import {fromRoot} from '../../dev/root.js';

// Builds the release bundle of each platform named, into .cache/phone/. Jest cannot host Metro, so this is a command.
async function buildBundles(platforms) {
    const config = await Metro.loadConfig({cwd: fromRoot()});
    const checked = Metro.mergeConfig(config, {
        maxWorkers: 1,
        transformerPath: fromRoot('test/phone/transformOnce.cjs'),
        reporter: {update() {}},
        // Paths instead of numbers for ids let the checks tell the modules apart.
        serializer: {createModuleIdFactory: () => (path) => relative(fromRoot(), path)},
    });
    mkdirSync(fromRoot('.cache/phone'), {recursive: true});
    for (const platform of platforms) {
        // Gradle and Xcode don't minify either, when Hermes compiles the bundle.
        const {code} = await Metro.runBuild(checked, {entry: 'index.js', platform, dev: false, minify: false});
        writeFileSync(fromRoot('.cache/phone', `${platform}.bundle`), code);
    }
}

buildBundles(process.argv.slice(2));
