import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {startMailCatcher} from '../../dev/services/mailCatcher.js';
import {devDatabaseUrl, dropDatabase, ensureDatabase, query, siblingDatabase} from '../../dev/services/postgres.js';
import {startServerProcess} from '../../dev/services/serverProcess.js';
import {LOOPBACK, freePort} from '../../dev/services/tcpPorts.js';
import {createApiClient, signIn, signUp} from './api.js';
import {waitFor} from './waitFor.js';

/** What a test can do with a running server, given its address and settings. */
export const serverHandle = (url, env) => ({
    url,
    env,
    databaseUrl: env.DATABASE_URL,
    mediaDir: env.MEDIA_DIR,
    /** A client with no account. */
    anonymous: createApiClient(url),
    signUp: (details) => signUp(url, details),
    signIn: (user, device) => signIn(url, user, device),
    sql: (text, values) => query(env.DATABASE_URL, text, values),
});

/** `next(address)` waits for the oldest message to that address that it has not given yet. */
export function createMailbox(all) {
    const given = new Map();
    async function next(address) {
        const index = given.get(address) ?? 0;
        given.set(address, index + 1);
        return waitFor(() => all().filter(({to}) => to.toLowerCase() === address.toLowerCase())[index]);
    }
    return {all, next};
}

/**
 * The production server in a process of its own, with a throwaway database, media folder and mail catcher.
 * `fill(server)` runs before it starts, while the database and the folder are empty.
 */
export async function startTestServer({env: overrides, nodeOptions, onMail, onLine, fill} = {}) {
    const databaseUrl = siblingDatabase(devDatabaseUrl(), `scenelark_test_${randomBytes(6).toString('hex')}`);
    await ensureDatabase(databaseUrl);
    const mediaDir = await mkdtemp(join(tmpdir(), 'scenelark-media-'));
    const messages = [];
    const catcher = await startMailCatcher((message) => {
        messages.push(message);
        onMail?.(message);
    });
    const port = await freePort();
    const url = `http://${LOOPBACK}:${port}`;
    const env = {
        DATABASE_URL: databaseUrl,
        MEDIA_DIR: mediaDir,
        PORT: port,
        PUBLIC_URL: url,
        SMTP_URL: catcher.url,
        MAIL_FROM: 'scenelark@example.test',
        ...overrides,
    };
    const processes = [];

    async function launch(changes) {
        const started = await startServerProcess({env: {...env, ...changes}, nodeOptions, onLine});
        processes.push(started);
        return started;
    }

    const server = {
        ...serverHandle(url, env),
        mail: createMailbox(() => messages),
        log: () => server.process.log(),
        /** Stops the process, by `signal` if given, and starts another at the same address. */
        async restart({signal, env: changes} = {}) {
            await server.process.stop(signal);
            server.process = await launch(changes);
        },
        /** Another process on the same database and media folder. `as(user)` is that user's client for it. */
        async startSibling({env: changes} = {}) {
            const sibling = await launch({PORT: await freePort(), ...changes});
            return {...sibling, as: (user) => createApiClient(sibling.url, user.accessToken)};
        },
        async stop() {
            await Promise.all(processes.map((started) => started.stop('SIGKILL')));
            await Promise.all([catcher.stop(), dropDatabase(databaseUrl), rm(mediaDir, {recursive: true, force: true})]);
        },
    };
    try {
        await fill?.(server);
        server.process = await launch();
    } catch (error) {
        await server.stop();
        throw error;
    }
    return server;
}
