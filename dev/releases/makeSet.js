import {execFile} from 'node:child_process';
import {mkdir, readFile, readdir, writeFile} from 'node:fs/promises';
import {join, relative} from 'node:path';
import {promisify} from 'node:util';
import {zipSync} from 'fflate';
import {keepSettings, useSettings} from '../../src/app/store/settings.js';
import {writeArchive} from '../../src/core/export/archive/writeArchive.js';
import {MB} from '../../src/core/limits.js';
import {COLLECTIONS, KINDS} from '../../src/core/scene/schema.js';
import {hashMigrations} from '../../test/releases/migrations.js';
import {readSet} from '../../test/releases/readSet.js';
import {restoreSet} from '../../test/releases/restoreSet.js';
import {startHeadlessPhone} from '../../test/support/headlessPhone.js';
import {startTestServer} from '../../test/support/server.js';
import {SetupError} from '../services/SetupError.js';
import {fillStorage} from './fillStorage.js';

function checkComplete(entries) {
    const held = new Set(entries.flatMap(({collection, record}) => [collection, record.kind]));
    const lacking = [...COLLECTIONS.keys(), ...KINDS.keys()].filter((name) => !held.has(name));
    if (lacking.length > 0) {
        throw new SetupError(`Add ${lacking.join(' and ')} to dev/releases/everything.js first.`);
    }
}

async function backUp({databaseUrl, mediaDir}) {
    const {stdout} = await promisify(execFile)('pg_dump', ['--no-owner', '--no-privileges', '--rows-per-insert=500', databaseUrl], {maxBuffer: 64 * MB});
    // Without psql's own commands and a newer PostgreSQL's settings, any client can run it on any supported server.
    const backup = {'dump.sql': Buffer.from(stdout.replace(/^(\\(un)?restrict |SET transaction_timeout ).*\n/gm, ''))};
    for (const entry of await readdir(mediaDir, {recursive: true, withFileTypes: true})) {
        if (entry.isFile()) {
            const path = join(entry.parentPath, entry.name);
            backup[`media/${relative(mediaDir, path)}`] = await readFile(path);
        }
    }
    return backup;
}

async function makeFiles(server) {
    const phone = await startHeadlessPhone(server.url);
    const {files} = phone.ports;
    const defaults = useSettings.getState();
    const stopKeeping = keepSettings(phone.ports);
    defaults.update({colorScheme: 'dark', cacheLimit: 1024 * MB});
    stopKeeping();
    useSettings.setState(defaults, true);

    const {app, everything} = await fillStorage(server, phone);
    checkComplete(everything.entries);
    await writeArchive({...everything, to: 'exports/archive'}, {...app, files});
    const {'exports/archive': archive, ...stored} = await phone.stop();
    await server.process.stop();
    return {'archive.scenelark': archive, 'device.zip': zipSync(stored), 'server.zip': zipSync(await backUp(server))};
}

/** JSON with each record on a line of its own. */
function layOut(value, indent = '') {
    const text = JSON.stringify(value);
    if (text.length <= 160 || typeof value !== 'object' || typeof value[0] === 'string') {
        return text;
    }
    const lines = Object.entries(value).map(
        ([key, inner]) => `${indent} ${Array.isArray(value) ? '' : `${JSON.stringify(key)}: `}${layOut(inner, `${indent} `)}`,
    );
    return `${text[0]}\n${lines.join(',\n')}\n${indent}${text.at(-1)}`;
}

/** Writes to `folder` what this version of the app and server stores, and what it finds on opening that again. */
export async function makeSet(folder) {
    const server = await startTestServer();
    const files = await makeFiles(server).finally(server.stop);
    await mkdir(folder);
    await Promise.all(Object.entries(files).map(([name, bytes]) => writeFile(join(folder, name), bytes)));

    const set = await restoreSet(folder);
    const found = await readSet(set).finally(set.stop);
    await writeFile(join(folder, 'expected.json'), `${layOut({migrations: hashMigrations(), ...found})}\n`);
}
