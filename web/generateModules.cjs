const {execFileSync} = require('node:child_process');
const {existsSync, readdirSync} = require('node:fs');
const {join} = require('node:path');

/** Runs each page's generate.js, which writes a `*.generated.js` module for the app to import. Bundlers call this first. */
function generateModules() {
    readdirSync(__dirname)
        .map((page) => join(__dirname, page, 'generate.js'))
        .filter(existsSync)
        .forEach((script) => execFileSync(process.execPath, [script], {stdio: 'inherit'}));
}

module.exports = {generateModules};
