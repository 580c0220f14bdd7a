import {asAdded, editsFor} from '../../src/core/sync/changes.js';
import {createRecords} from '../scenes/records.js';
import {NOTICES} from './bus.js';
import {PAYLOAD_BYTES} from './relayPacking.js';

// A batch that fits goes along, and spares the other processes a read.
function noticeOf({body, ...place}) {
    const whole = body.length < PAYLOAD_BYTES && JSON.stringify({...place, body});
    return whole && Buffer.byteLength(whole) <= PAYLOAD_BYTES ? whole : JSON.stringify(place);
}

/** Puts a session's events in order. Whoever adds to it holds the lock on the session's row. */
export function createJournal({sequelize, sql, scenes}, {models: {Session}, bus}) {
    /**
     * Numbers and stores events, and gives their batch. With `saved`, they are the edits of that version of the scene.
     * Any others change who takes part, so each process looks at the seats again.
     * `isDeliveredHere` says that the caller hands the batch to this process's sockets itself.
     */
    async function append(session, events, {saved, isDeliveredHere, transaction}) {
        const afterSeq = session.seq;
        const numbered = events.map((event, index) => ({...event, seq: afterSeq + index + 1}));
        const body = JSON.stringify(saved ? [...numbered, {type: 'saved', ...saved}] : numbered).slice(1, -1);
        const batch = {sessionId: session.id, afterSeq, seq: afterSeq + events.length, body};
        Object.assign(session, {seq: batch.seq, version: saved?.version ?? session.version});
        const notice = saved ? noticeOf(batch) : JSON.stringify({sessionId: session.id, seats: true});
        // PostgreSQL commits transactions with a NOTIFY one at a time, so edits have one only if another process needs it.
        await sql(
            `WITH moved AS (UPDATE sessions SET seq = $2, version = $5 WHERE id = $1),
                  added AS (INSERT INTO session_events (session_id, seq, after_seq, body) VALUES ($1, $2, $3, $4))
             SELECT pg_notify($6, $7) WHERE $8 OR EXISTS (SELECT FROM session_seats WHERE session_id = $1 AND socket_id IS NOT NULL AND process_id <> $9)`,
            [session.id, batch.seq, afterSeq, body, session.version, NOTICES, notice, !isDeliveredHere, bus.processId],
            transaction,
        );
        return batch;
    }

    return {
        append,

        /** Runs `work(session, transaction)` with the session locked, unless it is gone. */
        withSession(id, work, outer) {
            async function run(transaction) {
                const session = await Session.findByPk(id, {transaction, lock: true});
                return session && work(session, transaction);
            }
            return outer ? run(outer) : sequelize.transaction(run);
        },

        /** The host's other devices can still save the scene. What they changed reaches the participants as edits. */
        async addOutsideSaves(session, transaction, scene) {
            const {version} = scene ?? (await scenes.find(session.hostId, session.sceneId, {transaction}));
            if (version !== session.version) {
                const records = createRecords({sql: (text, params) => sql(text, params, transaction)});
                const {entries, removed} = await records.between(session.sceneId, session.version, version);
                const edits = editsFor([...asAdded(entries), ...removed.map((id) => ({id}))]).map((edit) => ({...edit, by: session.hostId, ts: Date.now()}));
                await append(session, edits, {saved: {version, changes: {}}, transaction});
            }
        },
    };
}
