import {Op, literal} from 'sequelize';
import {LIMITS} from '../../src/core/limits.js';
import {ending} from '../../src/core/live/endings.js';
import {notFound} from '../http/errors.js';
import {endingOf} from './sessions.js';

const DEVICES_A_PERSON = 3;
const FREE_SEATS_KEPT = 10;

/** Matches a seat whose process has stopped vouching for it. */
export const IS_DEAD = "socket_id IS NOT NULL AND seen_at < now() - interval '20 seconds'";

/** The people in some seats, each once. */
export const participantsIn = (seats) => [...new Map(seats.map(({userId, displayName, role, color}) => [userId, {userId, displayName, role, color}])).values()];

// The host has colour 0. A guest who comes back keeps theirs unless someone has taken it.
function colorFor(member, others) {
    const isFree = (color) => !others.some((other) => other.color === color);
    return [member?.color, ...Array.from({length: LIMITS.sessionSeats}, (_, index) => index + 1)].find((color) => color !== undefined && isFree(color));
}

/** Who takes part in a session, and on which sockets. */
export function createSeats({sql}, {models: {Member, Seat}, journal, bus}) {
    const taken = (sessionId, transaction) =>
        sql(
            `SELECT s.id, s.socket_id AS "socketId", s.process_id AS "processId", user_id AS "userId", u.display_name AS "displayName", m.role, m.color
             FROM session_seats s JOIN session_members m USING (session_id, user_id) JOIN users u ON u.id = user_id
             WHERE session_id = $1 AND s.socket_id IS NOT NULL ORDER BY m.color, s.seen_at`,
            [sessionId],
            transaction,
        );

    async function vacate(session, where, transaction) {
        const matching = {[Op.and]: [{sessionId: session.id, socketId: {[Op.ne]: null}}, where]};
        const [, freed] = await Seat.update({socketId: null}, {where: matching, returning: true, transaction});
        if (freed.length === 0 || session.ending) {
            return;
        }
        const staying = (await taken(session.id, transaction)).map(({userId}) => userId);
        const gone = [...new Set(freed.map(({userId}) => userId))].filter((userId) => !staying.includes(userId));
        const events = gone.map((userId) => ({type: 'leave', userId}));
        await (gone.length > 0 ? journal.append(session, events, {transaction}) : bus.announceSeats(session.id, transaction));
    }

    const free = (sessionId, where, outer) => journal.withSession(sessionId, (session, transaction) => vacate(session, where, transaction), outer);

    async function admitPerson(session, user, seats, transaction) {
        const key = {sessionId: session.id, userId: user.id};
        const member = await Member.findOne({where: key, transaction});
        const role = member?.role ?? 'edit';
        if (role === 'removed') {
            throw ending('removed');
        }
        // One place is always the host's.
        if (role !== 'host' && participantsIn(seats).filter((other) => other.role !== 'host').length >= LIMITS.sessionSeats - 1) {
            throw ending('full');
        }
        const color = colorFor(member, seats);
        await Member.upsert({...key, role, color}, {transaction});
        await journal.append(session, [{type: 'join', userId: user.id, displayName: user.displayName, role, color}], {transaction});
    }

    // A free seat serves only to tell its client, when that comes back, which of its changes are stored.
    const dropSpareSeats = (sessionId, userId, transaction) =>
        sql(
            `WITH free AS (SELECT * FROM session_seats WHERE session_id = $1 AND user_id = $2 AND socket_id IS NULL)
             DELETE FROM session_seats WHERE id IN (SELECT id FROM free EXCEPT (SELECT id FROM free WHERE last_change > 0 ORDER BY seen_at DESC LIMIT $3))`,
            [sessionId, userId, FREE_SEATS_KEPT],
            transaction,
        );

    return {
        taken,
        free,
        freeDead: (sessionId) => free(sessionId, literal(IS_DEAD)),

        /**
         * Locks a session and notes on its seats that `changes` are stored. Gives the session, with the `roles` of those
         * of their sockets that still have a seat. Every row is read under a lock, so none is stale after the wait for the first.
         */
        async lockFor({id, hostId, sceneId}, changes, transaction) {
            const lastIds = new Map();
            changes.forEach(({peer, id: changeId}) => lastIds.set(peer, changeId ?? lastIds.get(peer) ?? 0));
            const peers = [...lastIds.keys()];
            const [row] = await sql(
                `WITH locked AS (SELECT id, seq, version, ending, expires_at AS "expiresAt" FROM sessions WHERE id = $1 FOR NO KEY UPDATE),
                      seated AS (
                          UPDATE session_seats s SET last_change = greatest(last_change, change), last_refusal = coalesce(refusal, last_refusal), seen_at = now()
                          FROM unnest($2::uuid[], $3::integer[], $4::text[]) sent (socket, change, refusal)
                          WHERE session_id = (SELECT id FROM locked) AND socket_id = socket
                          RETURNING socket_id, (SELECT role FROM session_members WHERE session_id = s.session_id AND user_id = s.user_id FOR SHARE)
                      )
                 SELECT *, (SELECT coalesce(json_object_agg(socket_id, role), '{}') FROM seated) AS roles FROM locked`,
                [id, peers.map(({socketId}) => socketId), [...lastIds.values()], peers.map(({lastRefusal}) => lastRefusal)],
                transaction,
            );
            return {hostId, sceneId, ...(row ?? {ending: 'ended', roles: {}})};
        },

        // A seat that is being changed is passed over, so this never waits for a session's lock.
        vouchFor: (socketIds) =>
            sql(
                'UPDATE session_seats SET seen_at = now() WHERE id IN (SELECT id FROM session_seats WHERE socket_id = ANY($1::uuid[]) FOR UPDATE SKIP LOCKED)',
                [socketIds],
            ),

        async freeEverywhere(where, transaction) {
            const seats = await Seat.findAll({where: {...where, socketId: {[Op.ne]: null}}, order: ['sessionId'], transaction});
            for (const {sessionId} of seats) {
                await free(sessionId, where, transaction);
            }
        },

        /** Seats a socket, or throws the ending that says why not. A client that comes back takes its own seat over. */
        admit: (sessionId, {user, device, socketId, clientId = socketId}) =>
            journal.withSession(sessionId, async (session, transaction) => {
                if (endingOf(session)) {
                    throw ending(endingOf(session));
                }
                await vacate(session, literal(IS_DEAD), transaction);
                await journal.addOutsideSaves(session, transaction);
                const seats = await taken(sessionId, transaction);
                const own = seats.filter(({userId}) => userId === user.id);
                await (own.length === 0 ? admitPerson(session, user, seats, transaction) : bus.announceSeats(sessionId, transaction));

                const [seat] = await Seat.findOrBuild({where: {sessionId, userId: user.id, clientId}, defaults: {lastChange: 0}, transaction});
                await seat.set({socketId, deviceId: device.id, processId: bus.processId, seenAt: literal('clock_timestamp()')}).save({transaction});
                const others = own.filter(({id}) => id !== seat.id);
                if (others.length >= DEVICES_A_PERSON) {
                    await vacate(session, {id: others[0].id}, transaction);
                }
                await dropSpareSeats(sessionId, user.id, transaction);
                return {session, seat, seats: await taken(sessionId, transaction)};
            }),

        /** `role` is edit, view or removed. */
        setRole: (sessionId, userId, role) =>
            journal.withSession(sessionId, async (session, transaction) => {
                const [count] = await Member.update({role}, {where: {sessionId, userId, role: ['edit', 'view', role]}, transaction});
                if (count === 0 || endingOf(session)) {
                    throw notFound('Guest');
                }
                await (role === 'removed' ? vacate(session, {userId}, transaction) : journal.append(session, [{type: 'role', userId, role}], {transaction}));
            }),

        /** Why a socket that is still open no longer has its seat. */
        async reasonForLosing({session, user, device, socketId}, seats) {
            const [{role, signedIn}] = await sql(
                `SELECT (SELECT role FROM session_members WHERE session_id = $1 AND user_id = $2), EXISTS (SELECT FROM devices WHERE id = $3) AS "signedIn"`,
                [session.id, user.id, device.id],
            );
            const isElsewhere = seats.filter((seat) => seat.userId === user.id && seat.socketId !== socketId).length >= DEVICES_A_PERSON;
            return (role === 'removed' && 'removed') || (!signedIn && 'unauthorized') || (isElsewhere ? 'replaced' : 'unavailable');
        },
    };
}
