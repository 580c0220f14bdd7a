const {createHash} = require('node:crypto');
const {dirname} = require('node:path');
const {pathToFileURL} = require('node:url');
const esbuild = require('esbuild');

const MODULE_SYNTAX = /(^|[;}])\s*(import\s*[\w{*'"]|export\s*[{*]|export\s+\w)/m;

// Turns ES modules into CommonJS for Jest, and leaves everything else as it is.
module.exports = {
    getCacheKey: (source, file) => createHash('sha1').update(`${esbuild.version}${file}${source}`).digest('hex'),
    process(source, file) {
        if (!MODULE_SYNTAX.test(source)) {
            return {code: source};
        }
        const ours = !file.includes('node_modules');
        const {code, map} = esbuild.transformSync(source, {
            format: 'cjs',
            loader: ours ? 'jsx' : 'js',
            jsx: 'automatic',
            sourcefile: file,
            sourcemap: ours,
            supported: {'dynamic-import': false},
            define: {'import.meta.url': JSON.stringify(pathToFileURL(file).href), 'import.meta.dirname': JSON.stringify(dirname(file))},
        });
        return {code, map: map || null};
    },
};
