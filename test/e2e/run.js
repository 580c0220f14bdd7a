import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {appendFileSync, existsSync, mkdirSync, readdirSync, writeFileSync} from 'node:fs';
import {dirname, join, resolve} from 'node:path';
import {fromRoot} from '../../dev/root.js';
import {SetupError, exitWith} from '../../dev/services/SetupError.js';
import {chromiumOptions} from '../support/chromium.js';
import {startTestPreview} from '../support/preview.js';
import {startTestServer} from '../support/server.js';

// An area is the start of a spec's name in this folder, or the path of one spec anywhere in the project.
function findSpecs(area) {
    if (area.endsWith('.js') && existsSync(area)) {
        return [resolve(area)];
    }
    const names = readdirSync(import.meta.dirname).filter((name) => name.startsWith(area) && name.endsWith('.spec.js'));
    if (names.length === 0) {
        throw new SetupError(`There is no test/e2e/${area}*.spec.js.`);
    }
    return names.map((name) => join(import.meta.dirname, name));
}

function startLog(name) {
    const path = fromRoot('test-results', name);
    mkdirSync(dirname(path), {recursive: true});
    writeFileSync(path, '');
    return {path, add: (line) => appendFileSync(path, `${line}\n`)};
}

async function run(args) {
    const specs = findSpecs(args[0]?.startsWith('-') ? '' : (args.shift() ?? ''));
    chromiumOptions();
    const interrupted = new AbortController();
    ['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, () => interrupted.abort()));

    const mailLog = startLog('mail.log');
    const server = await startTestServer({onLine: startLog('server.log').add, onMail: (message) => mailLog.add(JSON.stringify(message))});
    let preview;
    try {
        preview = await startTestPreview(server, 'development');
        const E2E_STACK = JSON.stringify({previewUrl: preview.url, serverUrl: server.url, env: server.env, mailLog: mailLog.path});
        const playwright = spawn(
            process.execPath,
            [fromRoot('node_modules/@playwright/test/cli.js'), 'test', '--config', import.meta.dirname, ...specs, ...args],
            {
                env: {...process.env, E2E_STACK, E2E_DIR: dirname(specs[0])},
                stdio: 'inherit',
                signal: interrupted.signal,
                killSignal: 'SIGINT',
            },
        );
        const [code] = await once(playwright, 'exit');
        return code ?? 1;
    } finally {
        await Promise.all([preview?.stop(), server.stop()]);
    }
}

run(process.argv.slice(2)).then(process.exit, exitWith);
