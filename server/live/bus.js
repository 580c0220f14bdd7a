import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import pg from 'pg';
import {createSignal} from '../../src/core/signal.js';
import {createUnpacker, packRelays} from './relayPacking.js';

export const NOTICES = 'live';
const RECONNECT_MS = 1000;
// A NOTIFY for every frame would cost more of the processor than the frames do.
const BATCH_GAP_MS = 3;
const NOTIFY_ALL = {name: 'relay', text: 'SELECT pg_notify(channel, payload) FROM unnest($1::text[], $2::text[]) sent (channel, payload)'};

const channelOf = (processId) => `live_${processId}`;

/** How server processes on one database tell each other of their sessions, over LISTEN and NOTIFY. */
export function createBus({databaseOptions, sql, log}) {
    const processId = randomUUID();
    const signals = {open: createSignal(), notice: createSignal(), relay: createSignal()};
    const outgoing = new Map();
    let client = null;
    let isSending = false;
    let isClosed = false;
    let retry;

    async function open() {
        const next = new pg.Client({...databaseOptions, application_name: 'scenelark-live'});
        // The payloads of one batch are sent in one transaction, so nothing comes between them.
        const unpack = createUnpacker();
        next.on('notification', ({channel, payload}) =>
            channel === NOTICES ? signals.notice.emit(JSON.parse(payload)) : unpack(payload).forEach((relay) => signals.relay.emit(relay)),
        );
        next.on('error', (err) => log.warn({err}, 'Lost the connection that live sessions listen on'));
        next.once('end', () => {
            client = null;
            retry = isClosed || setTimeout(() => open().catch(() => {}), RECONNECT_MS);
        });
        await next.connect();
        await next.query(`LISTEN ${NOTICES}; LISTEN "${channelOf(processId)}"`);
        client = next;
        return isClosed ? next.end() : signals.open.emit();
    }

    // What gathers while one batch is on its way goes as the next.
    async function send() {
        while (outgoing.size > 0) {
            const rows = [...outgoing].flatMap(([to, relays]) => packRelays(relays).map((payload) => ({channel: channelOf(to), payload})));
            outgoing.clear();
            const values = [rows.map(({channel}) => channel), rows.map(({payload}) => payload)];
            const sent = client?.query({...NOTIFY_ALL, values}).catch((err) => log.warn({err}, 'Couldn’t relay to another process'));
            await Promise.all([sent, sleep(BATCH_GAP_MS)]);
        }
        isSending = false;
    }

    return {
        processId,
        open,
        /** Hears each time that it has begun to listen. */
        onOpen: signals.open.on,
        onNotice: signals.notice.on,
        onRelay: signals.relay.on,
        /** Has every process, this one too, look at a session's seats when the transaction commits. */
        announceSeats: (sessionId, transaction) => sql('SELECT pg_notify($1, $2)', [NOTICES, JSON.stringify({sessionId, seats: true})], transaction),
        /** Passes on `{sessionId, text, skippable}`, which isn't stored. It is lost while the database is out of reach. */
        relay(to, relay) {
            if (!outgoing.has(to)) {
                outgoing.set(to, []);
            }
            outgoing.get(to).push(relay);
            if (!isSending) {
                isSending = true;
                setImmediate(send);
            }
        },
        async close() {
            isClosed = true;
            clearTimeout(retry);
            await client?.end();
        },
    };
}
