import {execFile} from 'node:child_process';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {fromRoot} from '../../dev/root.js';
import {bundleForHermes} from './bundle.js';

const FOLDERS = {'linux-x64': 'linux64-bin', 'darwin-x64': 'osx-bin', 'darwin-arm64': 'osx-bin'};
const binaries = FOLDERS[`${process.platform}-${process.arch}`];
const ANSWER = 'answer:';

/** False on Arm Linux, for which no Hermes VM is published. */
export const hasHermes = Boolean(binaries);

export const hermesTool = (packageFolder, name) => fromRoot('node_modules', packageFolder, binaries, name);

const caller = (entry) => `
    import './runtime.js';
    import {run} from ${JSON.stringify(entry)};
    const answer = (outcome) => print('${ANSWER}' + JSON.stringify(outcome));
    Promise.resolve(globalThis.input.args).then(run).then((result) => answer({result})).catch((error) => answer({error: String(error.stack || error)}));
`;

/**
 * Calls a module's exported `run(args)` on a real Hermes VM, and gives its result. Both travel as JSON.
 * @param {string|URL} entryFile absolute, or from the project's root
 */
export async function runOnHermes(entryFile, args) {
    const entry = String(entryFile).startsWith('file:') ? fileURLToPath(entryFile) : resolve(fromRoot(), entryFile);
    const code = await bundleForHermes(caller(entry));
    const folder = await mkdtemp(join(tmpdir(), 'scenelark-hermes-'));
    try {
        const script = join(folder, 'script.js');
        await writeFile(script, `globalThis.input = JSON.parse(${JSON.stringify(JSON.stringify({args}))}); (function () {'use strict'; ${code}\n})();`);
        const {stdout} = await promisify(execFile)(hermesTool('hermes-engine-cli', 'hermes'), ['-O', '-w', script], {maxBuffer: 2 ** 29});
        const lines = stdout.trimEnd().split('\n');
        lines.filter((line) => line && !line.startsWith(ANSWER)).forEach((line) => process.stderr.write(`${line}\n`));
        const answer = lines.find((line) => line.startsWith(ANSWER));
        const {result, error} = answer ? JSON.parse(answer.slice(ANSWER.length)) : {error: 'run() never settled'};
        if (error) {
            throw new Error(`On Hermes: ${error}`);
        }
        return result;
    } finally {
        await rm(folder, {recursive: true});
    }
}
