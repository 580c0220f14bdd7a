import {AppError} from '../errors.js';
import {KB} from '../limits.js';
import {ENDINGS, ending} from './endings.js';
import {eventsIn} from './wire.js';

const RETRY_GAPS_MS = [200, 500, 1000, 2000];
const BEAT_MS = 3000;
// Counted in beats, so that time spent suspended behind another app doesn't use it up.
const RETRY_BEATS = 30000 / BEAT_MS;
// A phone's socket can go quiet without closing, or never open. A welcome may carry a whole scene, so it gets longer.
const SILENT_BEATS = {usual: 3, beforeWelcome: 15};
// What a poor uplink carries. Pings wait behind a large change, so it earns more silent beats.
const BYTES_A_BEAT = 32 * KB;

const noConnection = () => new AppError('offline', 'No connection');

/**
 * Keeps a socket to a session open. `onDrop()` hears that it has begun to retry, and `onDown(error)` that it has
 * given up or was turned away. `hello()` gives the hello's fields besides the token.
 */
export function createLink({code, ports: {api, sockets, network}, hello, onEvent, onDrop, onDown}) {
    let socket = null;
    let isLive = false;
    let tokenRenewed = false;
    let stopWatching = null;
    let beat;
    let nextTry;
    let countdown = null;
    let tries = 0;
    let sendingBeats = 0;

    function hangUp() {
        clearInterval(beat);
        clearTimeout(nextTry);
        socket?.close();
        socket = null;
        isLive = false;
        sendingBeats = 0;
    }

    function stopRetrying() {
        clearInterval(countdown);
        countdown = null;
        tries = 0;
        tokenRenewed = false;
    }

    function close() {
        hangUp();
        stopRetrying();
        stopWatching?.();
        stopWatching = null;
    }

    function giveUp(error) {
        close();
        onDown(error);
    }

    // Any call renews an access token that has run out.
    async function renewToken() {
        tokenRenewed = true;
        await api.get(`/sessions/${code}`).catch(() => {});
        return stopWatching && !socket && connect();
    }

    function dropped(reason) {
        const known = ENDINGS.get(reason);
        const wasLive = isLive;
        hangUp();
        if (known && !known.passing) {
            return giveUp(ending(reason));
        }
        if (wasLive) {
            let beatsLeft = RETRY_BEATS;
            countdown = setInterval(() => --beatsLeft === 0 && giveUp(noConnection()), BEAT_MS);
            onDrop();
        }
        if (reason === 'unauthorized' && !tokenRenewed) {
            return renewToken();
        }
        if (countdown === null) {
            return giveUp(known ? ending(reason) : noConnection());
        }
        tokenRenewed = false;
        nextTry = setTimeout(connect, RETRY_GAPS_MS[Math.min(tries++, RETRY_GAPS_MS.length - 1)]);
    }

    // A relayed value may be nested more deeply than a phone can parse. The next welcome makes up for its frame.
    function read(text) {
        try {
            return eventsIn(text);
        } catch {
            dropped();
            return [];
        }
    }

    function connect() {
        let silentBeats = 0;
        let patience = SILENT_BEATS.usual;
        hangUp();
        const own = sockets.open(`/sessions/${code}/live`, {
            onOpen() {
                patience = SILENT_BEATS.beforeWelcome;
                own.send(JSON.stringify({type: 'hello', token: api.session.accessToken(), ...hello()}));
            },
            onClose: dropped,
            onText(text) {
                silentBeats = 0;
                for (const event of read(text)) {
                    if (event.type === 'welcome') {
                        isLive = true;
                        patience = SILENT_BEATS.usual;
                        stopRetrying();
                    }
                    if (socket === own) {
                        onEvent(event);
                    }
                }
            },
        });
        socket = own;
        beat = setInterval(() => {
            silentBeats += sendingBeats > 0 ? 0 : 1;
            sendingBeats = Math.max(0, sendingBeats - 1);
            return silentBeats > patience ? dropped() : own.send('{"type":"ping"}');
        }, BEAT_MS);
    }

    return {
        open() {
            stopWatching ??= network.subscribe((online) => (online ? isLive || connect() : dropped()));
            connect();
        },
        close,
        isLive: () => isLive,
        /** Sends an event if the link is live and it is no longer than `most`. Gives its length. */
        send(event, most = Infinity) {
            const text = isLive ? JSON.stringify(event) : '';
            if (text && text.length <= most) {
                socket.send(text);
                sendingBeats += Math.floor(text.length / BYTES_A_BEAT);
            }
            return text.length;
        },
    };
}
