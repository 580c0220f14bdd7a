import {randomUUID} from 'node:crypto';
import pg from 'pg';
import {createSignal} from '../../src/core/signal.js';

const NOTICES = 'live';
// NOTIFY carries under 8,000 bytes. Each part begins with the number of those that follow.
const PART = 7900;
const RECONNECT_MS = 1000;

const channelOf = (processId) => `live_${processId}`;

function partsOf(text) {
    const encoded = Buffer.from(text).toString('base64');
    const count = Math.ceil(encoded.length / PART);
    // The number also keeps PostgreSQL from dropping a part that equals another.
    return Array.from({length: count}, (_, index) => `${count - index - 1} ${encoded.slice(index * PART, (index + 1) * PART)}`);
}

/** How server processes on one database tell each other of their sessions, over LISTEN and NOTIFY. */
export function createBus({databaseOptions, sql, log}) {
    const processId = randomUUID();
    const signals = {open: createSignal(), notice: createSignal(), relay: createSignal()};
    const outgoing = new Map();
    let client = null;
    let parts = [];
    let isSending = false;
    let isClosed = false;
    let retry;

    function hear({channel, payload}) {
        if (channel === NOTICES) {
            signals.notice.emit(JSON.parse(payload));
            return;
        }
        // The parts of one text are sent in one transaction, so nothing comes between them.
        const [left, part] = payload.split(' ');
        parts.push(part);
        if (left === '0') {
            JSON.parse(Buffer.from(parts.splice(0).join(''), 'base64')).forEach(([sessionId, frame]) => signals.relay.emit({sessionId, frame}));
        }
    }

    async function open() {
        const next = new pg.Client({...databaseOptions, keepAlive: true, application_name: 'scenelark-live'});
        next.on('notification', hear);
        next.on('error', (err) => log.warn({err}, 'Lost the connection that live sessions listen on'));
        next.once('end', () => {
            client = null;
            parts = [];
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
            const rows = [...outgoing].flatMap(([to, relays]) => partsOf(JSON.stringify(relays)).map((part) => [channelOf(to), part]));
            outgoing.clear();
            await client
                ?.query('SELECT pg_notify(channel, part) FROM unnest($1::text[], $2::text[]) sent (channel, part)', [
                    rows.map(([channel]) => channel),
                    rows.map(([, part]) => part),
                ])
                .catch((err) => log.warn({err}, 'Couldn’t relay to another process'));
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
        /** Tells every process, this one too, when the transaction commits. */
        announce: (notice, transaction) => sql('SELECT pg_notify($1, $2)', [NOTICES, JSON.stringify({...notice, from: processId})], transaction),
        /** Passes on a frame that isn't stored. It is lost while the database is out of reach. */
        relay(to, sessionId, frame) {
            if (!outgoing.has(to)) {
                outgoing.set(to, []);
            }
            outgoing.get(to).push([sessionId, frame]);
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
