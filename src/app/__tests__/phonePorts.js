import {View} from 'react-native';
import {DataTexture} from 'three';
import {createSignal} from 'core/signal';
import {createPorts} from 'infra/createPorts';
import {createTransfers} from 'infra/files/createTransfers';
import {paceFrames} from 'infra/frames/paceFrames';
import {glSnapshots} from 'infra/snapshots/glSnapshots';
import {createApiClient} from '../../../test/support/api.js';
import {openTestDatabase} from '../../../test/support/deviceDatabase.js';
import {createMemoryFiles} from '../../../test/support/memoryFiles.js';
import {nodeFonts} from '../../../test/support/nodeFonts.js';

/** The one has a listener while the screen is kept on, and the other stands for an error in a handler. */
export const [awake, uncaught] = [createSignal(), createSignal()];

function memoryStore() {
    const values = new Map();
    return {get: async (key) => values.get(key) ?? null, set: async (key, value) => values.set(key, value), remove: async (key) => values.delete(key)};
}

function nodeTransfers(files) {
    async function send({url, method, headers, file, fields}) {
        const [client, bytes] = [createApiClient(url), await files.readBytes(file)];
        const {status, body} = await (fields ? client.upload(bytes, {path: url, method, fields, headers}) : client.request(method, url, bytes, {headers}));
        return {status, text: JSON.stringify(body)};
    }
    async function receive({url, headers, to}) {
        const response = await fetch(url, {headers});
        await files.writeBytes(to, new Uint8Array(await response.arrayBuffer()));
        return {status: response.status, headers: Object.fromEntries(response.headers)};
    }
    const asTask = (run) => (request) => ({answer: run(request), cancel() {}});
    return createTransfers(files, {send: asTask(send), receive: asTask(receive)});
}

function standIns() {
    const files = createMemoryFiles();
    return {
        files,
        transfers: nodeTransfers(files),
        secrets: memoryStore(),
        settings: memoryStore(),
        network: {isOnline: () => true, subscribe: () => () => {}},
        deviceInfo: {kind: 'phone', name: 'Test phone'},
        openDatabase: openTestDatabase,
        fonts: nodeFonts,
        bundledPictures: nodeFonts,
        pictures: {
            makeStill: async (from, to) => (await files.writeBytes(to, await files.readBytes(from))) ?? {width: 64, height: 64},
            textureFromFile: async (path, {width, height}) => Object.assign(new DataTexture({localUri: path}, width, height), {needsUpdate: true}),
        },
        paceFrames,
        keepAwake: () => awake.on(() => {}),
        onUncaughtError: uncaught.on,
        snapshots: glSnapshots,
        speech: {speak: async () => {}, stop() {}},
        camera: {access: async () => 'denied'},
        motion: {isAvailable: async () => true},
        gallery: {isDenied: async () => false},
        WebView: () => <View />,
    };
}

/** A new phone's ports: real SQLite and HTTP, and memory for the rest. */
export const createPhonePorts = (serverUrl) => createPorts(serverUrl, [standIns]);
