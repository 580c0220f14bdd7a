import {unescape} from 'node:querystring';
import proxyAddress from 'proxy-addr';
import {WebSocketServer} from 'ws';
import {ENDINGS} from '../../src/core/live/endings.js';
import {FRAME_BYTES, clientEvent, helloEvent} from '../../src/core/live/wire.js';
import {createFrames} from './frames.js';
import {createLine} from './line.js';
import {createPeer} from './peer.js';

const PATH = /^\/sessions\/([^/?]+)\/live\/?(\?|$)/;
const BEAT_MS = 5000;
const HELLO_MS = 10000;
const GOODBYE_MS = 1000;

/** Serves `/sessions/:code/live`. */
export function serveSockets(context, parts) {
    const {log, app, httpServer} = context;
    const {entrance, seats, rooms} = parts;
    const server = new WebSocketServer({noServer: true, maxPayload: FRAME_BYTES});
    const frames = createFrames();
    const visits = new Map();
    let beat;
    let tending = null;

    /** One socket's whole stay, from its hello until its seat is free again. */
    function receive(socket, connection, whence) {
        const closed = new Promise((resolve) => socket.once('close', () => resolve()));
        const early = [];
        let hear;
        const line = createLine({socket, connection, frames}, (event) => hear(event));
        const patience = setTimeout(() => line.close('unauthorized'), HELLO_MS);
        const greeted = new Promise((resolve) => {
            hear = (first) => {
                resolve(helloEvent.parse(first));
                hear = (event) => early.push(clientEvent.parse(event));
            };
        });

        function onFailure(err) {
            if (line.isOpen() && !ENDINGS.has(err.code)) {
                log.error({err}, 'A live socket failed');
            }
            line.close(ENDINGS.has(err.code) ? err.code : 'unavailable');
        }

        async function stay(hello) {
            const admitted = await entrance.admit(hello, whence);
            let peer;
            try {
                line.send(await entrance.welcome(admitted, hello.sinceVersion));
                peer = createPeer(line, admitted, {...parts, onFailure});
                hear = (event) => peer.hear(clientEvent.parse(event));
                early.splice(0).forEach(peer.hear);
                await closed;
            } finally {
                await peer?.leave();
                await seats.free(admitted.session.id, {socketId: admitted.socketId});
            }
        }

        const visit = Promise.race([greeted, closed])
            .finally(() => clearTimeout(patience))
            .then((hello) => hello && stay(hello))
            .catch(onFailure)
            .then(() => closed)
            .then(() => visits.delete(line));
        visits.set(line, visit);
    }

    httpServer.on('upgrade', (req, connection, head) => {
        const [, code] = PATH.exec(req.url) ?? [];
        if (code) {
            const whence = {code: unescape(code), address: proxyAddress(req, app.get('trust proxy fn'))};
            server.handleUpgrade(req, connection, head, (socket) => receive(socket, connection, whence));
        } else {
            connection.on('error', () => {}).end('HTTP/1.1 404 Not Found\r\nConnection: close\r\n\r\n', () => connection.destroy());
        }
    });

    context.onStart(async () => {
        beat = setInterval(() => {
            visits.forEach((_, line) => line.beat());
            tending ??= rooms
                .beat()
                .catch((err) => log.warn({err}, 'Couldn’t look after the live sessions'))
                .finally(() => (tending = null));
        }, BEAT_MS);
    });

    context.onStop(async () => {
        clearInterval(beat);
        server.close();
        visits.forEach((_, line) => line.close('unavailable'));
        const impatience = setTimeout(() => server.clients.forEach((socket) => socket.terminate()), GOODBYE_MS);
        await Promise.all([tending, ...visits.values()]);
        clearTimeout(impatience);
    });
}
