const {existsSync, readdirSync} = require('node:fs');
const {join} = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const babelConfig = require('./babel.config');
const {generateModules} = require('./web/generateModules.cjs');

// Xcode passes on none of the shell's variables, so the address may also stand in .env.
const envFile = join(__dirname, '.env');
if (existsSync(envFile)) {
    process.loadEnvFile(envFile);
}

const serverUrl = (process.env.SCENELARK_SERVER_URL || 'http://localhost:3000').trim().replace(/\/+$/, '');
if (!/^https?:\/\//.test(serverUrl) || !URL.canParse(serverUrl)) {
    throw new Error('SCENELARK_SERVER_URL must be an address such as https://scenes.example.com.');
}
// Babel writes this into the bundle.
process.env.SCENELARK_SERVER_URL = serverUrl;

generateModules();

const defaults = getDefaultConfig(__dirname);

// Metro takes the CommonJS build for a `require`, and for some imports too, so each of these would be bundled twice.
const WITH_TWO_BUILDS = ['three', '@gltf-transform/core', 'react-hook-form'];

// Metro turns each use of an import into a call of `require`. That delays loading, but on Hermes it costs these loops about a third of their time.
const WITH_HOT_LOOPS = ['physics', 'play', 'script'].flatMap((name) => {
    const folder = join(__dirname, 'src/core', name);
    return readdirSync(folder, {recursive: true}).map((file) => [join(folder, file), true]);
});

module.exports = mergeConfig(defaults, {
    // Metro's cache notices neither of these by itself.
    cacheVersion: JSON.stringify([serverUrl, babelConfig]),
    resolver: {
        // The parts of an interpreter call each other.
        requireCycleIgnorePatterns: [...defaults.resolver.requireCycleIgnorePatterns, /core[/\\]script/],
        resolveRequest: (context, name, platform) =>
            context.resolveRequest(WITH_TWO_BUILDS.includes(name) ? {...context, isESMImport: true} : context, name, platform),
    },
    transformer: {
        async getTransformOptions(entryFiles, options, ...rest) {
            if (!options.dev && !serverUrl.startsWith('https://')) {
                throw new Error('A release build needs SCENELARK_SERVER_URL set to the https address of your server.');
            }
            const usual = await defaults.transformer.getTransformOptions(entryFiles, options, ...rest);
            return {...usual, transform: {...usual.transform, inlineRequires: {blockList: Object.fromEntries(WITH_HOT_LOOPS)}}};
        },
    },
});
