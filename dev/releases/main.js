import {existsSync} from 'node:fs';
import {register} from 'node:module';
import {fromRoot} from '../root.js';
import {SetupError, exitWith} from '../services/SetupError.js';

async function main(release) {
    if (!/^\d+\.\d+\.\d+$/.test(release)) {
        throw new SetupError('Name the release, such as 1.2.0.');
    }
    const folder = `test/releases/${release}`;
    if (existsSync(fromRoot(folder))) {
        throw new SetupError(`${folder} exists. A released set never changes; delete it only if ${release} isn’t out yet.`);
    }
    register('../../bench/support/resolveLayers.js', import.meta.url);
    const {makeSet} = await import('./makeSet.js');
    await makeSet(fromRoot(folder));
    console.log(`Made ${folder}. Read its expected.json, then commit the folder.`);
}

main(process.argv[2]).then(() => process.exit(), exitWith);
