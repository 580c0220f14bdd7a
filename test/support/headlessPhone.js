import {randomUUID} from 'node:crypto';
import {mkdtemp, readFile, readdir, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import sharp from 'sharp';
import {WebSocket} from 'ws';
import {openServices} from '../../src/app/services/openServices.js';
import {createSignal} from '../../src/core/signal.js';
import {createPorts} from '../../src/infra/createPorts.js';
import {createTransfers} from '../../src/infra/files/createTransfers.js';
import {createSockets} from '../../src/infra/live/createSockets.js';
import {openTestDatabase} from './deviceDatabase.js';
import {makePng} from './fixtures.js';
import {createMemoryFiles} from './memoryFiles.js';
import {noConnection} from './syncDevice.js';

function createNodeTransfers(files) {
    function start(request) {
        const controller = new AbortController();
        return {answer: request(controller.signal), cancel: () => controller.abort()};
    }
    async function bodyOf(file, fields) {
        const content = new Blob([await files.readBytes(file)]);
        const form = new FormData();
        Object.entries({...fields, file: content}).forEach((field) => form.set(...field));
        return fields ? form : content;
    }
    return createTransfers(files, {
        send: ({url, method, headers, file, fields}) =>
            start(async (signal) => {
                const response = await fetch(url, {method, headers, signal, body: await bodyOf(file, fields)});
                return {status: response.status, text: await response.text()};
            }),
        receive: ({url, headers, to}) =>
            start(async (signal) => {
                const response = await fetch(url, {headers, signal});
                await files.writeBytes(to, new Uint8Array(await response.arrayBuffer()));
                return {status: response.status, headers: Object.fromEntries(response.headers)};
            }),
    });
}

const createNodePictures = (files) => ({
    async makeStill(from, to, {type}) {
        const {data, info} = await sharp(await files.readBytes(from))
            .rotate()
            .toFormat(type)
            .toBuffer({resolveWithObject: true});
        await files.writeBytes(to, data);
        return {width: info.width, height: info.height};
    },
    // Node decodes no video.
    makePoster: async (_from, to) =>
        files.writeBytes(
            to,
            await sharp(await makePng())
                .jpeg()
                .toBuffer(),
        ),
});

/** The Secrets or Settings port, as a JSON file for each key. */
function keptIn(files, folder) {
    const pathOf = (key) => `${folder}/${key}.json`;
    return {
        get: async (key) => ((await files.exists(pathOf(key))) ? JSON.parse(Buffer.from(await files.readBytes(pathOf(key)))) : null),
        set: (key, value) => files.writeBytes(pathOf(key), Buffer.from(JSON.stringify(value))),
        remove: (key) => files.remove(pathOf(key)),
    };
}

/**
 * The app without its screens: its own services, API client and SQLite, on Node. `stored` is what an earlier phone's
 * `stop` gave: its databases, files, keychain and settings, as bytes by path.
 */
export async function startHeadlessPhone(serverUrl, {stored = {}, online = true} = {}) {
    const databases = await mkdtemp(join(tmpdir(), 'scenelark-phone-'));
    const files = createMemoryFiles();
    for (const [path, bytes] of Object.entries(stored)) {
        await (path.includes('/') ? files.writeBytes(path, bytes) : writeFile(join(databases, path), bytes));
    }
    const changed = createSignal();
    const platform = {
        files,
        newId: randomUUID,
        secrets: keptIn(files, 'keychain'),
        settings: keptIn(files, 'settings'),
        transfers: createNodeTransfers(files),
        pictures: createNodePictures(files),
        network: {isOnline: () => online, subscribe: changed.on},
        openDatabase: (name) => openTestDatabase(name, databases),
    };
    const ports = {...createPorts(serverUrl, [() => platform]), sockets: createSockets(serverUrl, WebSocket)};
    let services;

    const phone = {
        ports,
        /** Stands for the network: it calls `send`, or doesn't. */
        carry: ({send}) => send(),
        setOnline(value) {
            online = value;
            changed.emit(online);
        },
        /** Opens the account that the keychain holds, and gives its services. */
        resume: async () => (services = await openServices(ports, (await ports.api.session.restore()).id)),
        async signIn({email, password}, device = {kind: 'phone', name: 'Phone'}) {
            await ports.api.session.begin(await ports.api.post('/auth/login', {email, password, device}));
            return phone.resume();
        },
        async signOut() {
            await ports.api.session.end();
            await services.close();
            services = null;
        },
        async stop() {
            await services?.close();
            const contents = await Promise.all([
                ...(await readdir(databases)).map(async (name) => [name, await readFile(join(databases, name))]),
                ...files.paths().map(async (path) => [path, await files.readBytes(path)]),
            ]);
            await rm(databases, {recursive: true});
            return Object.fromEntries(contents);
        },
    };

    const {session, ...calls} = ports.api;
    for (const [method, call] of Object.entries(calls)) {
        ports.api[method] = async (path, ...rest) => (online ? phone.carry({method, path, send: () => call(path, ...rest)}) : Promise.reject(noConnection()));
    }
    return phone;
}
