import {randomUUID} from 'node:crypto';
import {open} from '@op-engineering/op-sqlite';
import {AppError} from '../../src/core/errors.js';
import {openAssetLibrary} from '../../src/core/media/library/index.js';
import {createSignal} from '../../src/core/signal.js';
import {createSceneKeeping} from '../../src/core/sync/index.js';
import {createDatabase} from '../../src/infra/database/createDatabase.js';
import {openRepositories} from '../../src/infra/database/openRepositories.js';
import {createMemoryFiles} from './memoryFiles.js';

export const noConnection = () => new AppError('offline', 'No connection');

const never = () => new Promise(() => {});

/** The Api port on a test client. `carry({method, path, body, send})` stands for the network: it calls `send`, or doesn't. */
function apiOn(client, files, carry) {
    async function call(method, path, body, send) {
        const answer = await carry({method, path, body, send: () => send().catch(() => Promise.reject(noConnection()))});
        if (!answer.ok) {
            const {code, message, reason} = answer.body.error;
            throw new AppError(code, message, {reason, status: answer.status, body: answer.body});
        }
        return answer.body;
    }
    const withBody = (method) => (path, body, options) => call(method, path, body, () => client.request(method, path, body, options));
    const get = (path, options) => withBody('GET')(path, undefined, options);
    return {
        get,
        post: withBody('POST'),
        put: withBody('PUT'),
        delete: withBody('DELETE'),
        download: async (path, {to}) => files.writeBytes(to, await get(path)),
        async upload(path, {method, file, fields}) {
            const bytes = await files.readBytes(file);
            return call(method, path, undefined, () => (fields ? client.upload(bytes, {path, method, fields}) : client.request(method, path, bytes)));
        },
    };
}

/** Timers that go off only when a test says so. */
function createManualTimers() {
    const pending = new Set();
    return {
        setTimeout(work, delay) {
            const timer = {work, delay};
            pending.add(timer);
            return timer;
        },
        clearTimeout: (timer) => pending.delete(timer),
        delays: () => [...pending].map(({delay}) => delay),
        fire: () => Promise.all([...pending].map((timer) => pending.delete(timer) && timer.work())),
    };
}

/**
 * The app's storage, assets and sync, without screens, on real SQLite, for the account of an API `client`.
 * A test may set its `carry`, `cacheLimit` and `beforeWrite()`. `restart` is a kill: whatever was running never goes on.
 */
export async function startSyncDevice(client, {newId = randomUUID, now} = {}) {
    const connection = open({name: 'device', location: ':memory:'});
    const files = createMemoryFiles();
    let life;

    const device = {
        client,
        files,
        connection,
        online: true,
        cacheLimit: Infinity,
        carry: ({send}) => send(),
        setOnline(online) {
            device.online = online;
            life.network.emit(online);
        },
        isAlive: () => life.alive,
        kill() {
            life.alive = false;
        },
        async restart() {
            device.kill();
            await connection.execute('ROLLBACK').catch(() => {});
            await boot();
        },
        stop() {
            device.kill();
            connection.close();
        },
    };

    async function boot() {
        const own = (life = {alive: true, network: createSignal()});
        const whileAlive =
            (work, isWrite = () => true) =>
            async (...args) => {
                if (own.alive && isWrite(...args)) {
                    device.beforeWrite?.();
                }
                return own.alive ? work(...args) : never();
            };
        const execute = whileAlive(
            (sql, params) => connection.execute(sql, params),
            (sql) => !/^(SELECT|ROLLBACK)/.test(sql),
        );
        const ownFiles = {...files, writeBytes: whileAlive(files.writeBytes), move: whileAlive(files.move), remove: whileAlive(files.remove)};
        const carry = (request) => (own.alive ? (device.online ? device.carry(request) : Promise.reject(noConnection())) : never());
        const ports = {
            newId,
            files: ownFiles,
            pictures: {makeStill: async (from, to) => ownFiles.writeBytes(to, await files.readBytes(from))},
            api: apiOn(client, ownFiles, carry),
            network: {isOnline: () => device.online, subscribe: own.network.on},
            openDatabase: () => createDatabase({execute}),
        };
        const userId = client.id;
        const {scenes: store, assets: repository} = await openRepositories(ports, userId);
        const assets = await openAssetLibrary({userId, ports, repository});
        const timers = createManualTimers();
        const collected = {cached: async () => []};
        Object.assign(
            device,
            {store, assets, timers},
            createSceneKeeping({userId, store, assets, collected, cacheLimit: () => device.cacheLimit, ports, now, timers}),
        );
    }

    await boot();
    return device;
}
