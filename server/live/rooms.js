import {createRoom} from './room.js';
import {IS_DEAD} from './seats.js';

/** The sessions that have sockets on this process. */
export function createRooms({sql}, parts) {
    const {bus, journal, sessions, seats} = parts;
    const rooms = new Map();

    bus.onRelay((relay) => rooms.get(relay.sessionId)?.relayed(relay));
    bus.onNotice((notice) => {
        const room = rooms.get(notice.sessionId);
        return notice.seats ? room?.checkSeats() : room?.stored(notice);
    });
    bus.onOpen(() => rooms.forEach((room) => room.recover()));

    async function tend({id, ending, isExpired, hasDeadSeats, hasOutsideSaves}) {
        if (!ending) {
            await (hasDeadSeats && seats.freeDead(id));
            await (hasOutsideSaves && journal.withSession(id, (session, transaction) => session.ending || journal.addOutsideSaves(session, transaction)));
            await (isExpired && sessions.end(id));
        }
    }

    return {
        enter(peer, taken) {
            const {id} = peer.session;
            rooms.set(id, rooms.get(id) ?? createRoom(peer.session, parts));
            rooms.get(id).enter(peer, taken);
            return rooms.get(id);
        },

        leave(peer) {
            const {peers} = rooms.get(peer.session.id);
            peers.delete(peer);
            return peers.size === 0 && rooms.delete(peer.session.id);
        },

        /** Keeps this process's seats, and sees to what no notice tells of: time passing, a dead process, a save from outside. */
        async beat() {
            if (rooms.size === 0) {
                return;
            }
            await seats.vouchFor([...rooms.values()].flatMap(({peers}) => [...peers].map(({socketId}) => socketId)));
            const rows = await sql(
                `SELECT s.id, s.ending, s.expires_at <= $2 AS "isExpired", scenes.version <> s.version AS "hasOutsideSaves",
                        EXISTS (SELECT FROM session_seats WHERE session_id = s.id AND ${IS_DEAD}) AS "hasDeadSeats"
                 FROM sessions s JOIN scenes ON scenes.id = s.scene_id WHERE s.id = ANY($1::uuid[])`,
                [[...rooms.keys()], new Date()],
            );
            for (const row of rows) {
                await tend(row);
            }
        },
    };
}
