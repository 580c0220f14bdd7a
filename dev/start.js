import {mkdirSync} from 'node:fs';
import {buildWeb} from '../web/buildWeb.js';
import {fromRoot} from './root.js';
import {startSampleSite} from './sampleSite/index.js';
import {SAMPLE_ACCOUNTS} from './seed/accounts.js';
import {seedDatabase} from './seed/index.js';
import {SetupError, exitWith} from './services/SetupError.js';
import {startMailCatcher} from './services/mailCatcher.js';
import {devDatabaseUrl, ensureDatabase, query} from './services/postgres.js';
import {servePreview} from './services/previewServer.js';
import {startServerProcess} from './services/serverProcess.js';
import {LOOPBACK, isPortFree} from './services/tcpPorts.js';

async function portFrom(setting, usual) {
    const port = Number(process.env[setting] || usual);
    if (!Number.isInteger(port) || port < 1 || port > 65535) {
        throw new SetupError(`${setting} is not a port: set it to a number from 1 to 65535.`);
    }
    if (!(await isPortFree(port))) {
        throw new SetupError(`Port ${port} is taken: stop the program that uses it, or set ${setting} to a free one.`);
    }
    return port;
}

const printMail = ({to, subject, text}) => console.log(`\nMail to ${to}: ${subject}\n${text.trim().replace(/^/gm, '    ')}\n`);

async function start() {
    const serverPort = await portFrom('PORT', 3000);
    const previewPort = await portFrom('PREVIEW_PORT', 5173);
    const databaseUrl = devDatabaseUrl();
    await ensureDatabase(databaseUrl);
    await buildWeb();

    const mail = await startMailCatcher(printMail);
    const env = {
        DATABASE_URL: databaseUrl,
        MEDIA_DIR: process.env.MEDIA_DIR || fromRoot('.data/media'),
        PORT: serverPort,
        PUBLIC_URL: `http://localhost:${serverPort}`,
        SMTP_URL: mail.url,
        MAIL_FROM: 'scenelark@example.test',
        LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
    };
    mkdirSync(env.MEDIA_DIR, {recursive: true});
    const server = await startServerProcess({env, onLine: console.log});
    server.exited.then((code) => process.exit(code ?? 1));
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, () => server.stop()));

    if ((await query(databaseUrl, 'SELECT 1 FROM users LIMIT 1')).length === 0) {
        await seedDatabase({url: server.url, env});
    }
    await servePreview({port: previewPort, serverUrl: server.url});
    const site = await startSampleSite();

    console.log(`\nPreview: http://localhost:${previewPort}`);
    console.log(`Second device: http://${LOOPBACK}:${previewPort}`);
    console.log(`Server: ${server.url}`);
    console.log(`Sample site, for the app's Browser: ${site.url}`);
    SAMPLE_ACCOUNTS.forEach(({email, password}) => console.log(`Sample account: ${email} / ${password}`));
    console.log('Mail that the server sends is printed here. Ctrl+C stops everything.\n');
}

start().catch(exitWith);
