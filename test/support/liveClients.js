import {randomUUID} from 'node:crypto';
import {WebSocket} from 'ws';
import {createLiveSession} from '../../src/core/live/createLiveSession.js';
import {createSignal} from '../../src/core/signal.js';
import {createSockets} from '../../src/infra/live/createSockets.js';
import {waitFor} from './waitFor.js';

/** A client that knows only the documented socket, as a headset would. It shares no code with the app. */
export function visit(url, code, {accessToken}, hello) {
    const socket = new WebSocket(`${url.replace('http', 'ws')}/sessions/${encodeURIComponent(code)}/live`);
    const events = [];
    const read = new Set();
    const send = (event) => socket.send(JSON.stringify(event));
    const closed = new Promise((resolve) => socket.on('close', (closeCode, reason) => resolve({code: closeCode, reason: String(reason)})));
    socket.on('error', () => {});
    socket.on('open', () => send({type: 'hello', token: accessToken, ...hello}));
    socket.on('message', (data) => events.push(...[].concat(JSON.parse(data))));
    return {
        socket,
        events,
        send,
        closed,
        /** Waits for the first event of a type that no earlier call has given, and that `matches`. */
        async next(type, matches = () => true) {
            const event = await waitFor(() => events.find((each) => each.type === type && !read.has(each) && matches(each)), {interval: 5});
            read.add(event);
            return event;
        },
        close() {
            socket.close();
            return closed;
        },
    };
}

/** The ports that a live session needs. `urlOf()` chooses the server for each socket, and `cut()` drops the present one. */
export function livePorts(user, urlOf) {
    const network = createSignal();
    let isOnline = true;
    const made = [];
    class Socket extends WebSocket {
        constructor(address) {
            super(address);
            made.push(this);
            queueMicrotask(() => isOnline || this.terminate());
        }
    }
    return {
        newId: randomUUID,
        api: {get: user.must.get, session: {accessToken: () => user.accessToken}},
        network: {subscribe: network.on},
        sockets: {open: (path, listeners) => createSockets(urlOf(), Socket).open(path, listeners)},
        cut: () => made.at(-1).terminate(),
        setOnline(online) {
            isOnline = online;
            network.emit(online);
        },
    };
}

/** The app's own session, without screens, joined as a guest. */
export async function joinAs(user, code, urlOf, assets) {
    const ports = livePorts(user, urlOf);
    const session = createLiveSession({code, ports, assets});
    await session.join();
    return {...session, ports};
}
