import {randomUUID} from 'node:crypto';
import {codeField} from '../../src/core/live/codes.js';
import {ending} from '../../src/core/live/endings.js';
import {entriesToWire} from '../../src/core/scene/wire.js';
import {participantsIn} from './seats.js';

const TEN_MINUTES = 600;

/** What answers a hello. */
export function createEntrance({accounts, limits}, {sessions, seats, records}) {
    const byUser = limits.define('session-codes', {points: 15, seconds: TEN_MINUTES});
    const byAddress = limits.define('session-codes-address', {points: 400, seconds: TEN_MINUTES});
    const joins = limits.define('session-joins', {points: 30, seconds: 60});

    // Past the limit a right code is refused too, or guessing could go on. Those who have joined before aren't guessing.
    async function findSession(typed, user, address) {
        const {session, role} = await sessions.find(codeField.safeParse(typed).data ?? '', user.id);
        if (!role) {
            await byUser.consume(user.id);
            await byAddress.consume(address);
            if (!session) {
                throw ending('wrong_code');
            }
            await Promise.all([byUser.refund(user.id), byAddress.refund(address)]);
        }
        return session;
    }

    async function sceneOf({sceneId, firstVersion, version}, since) {
        const {entries, ...extent} =
            since >= firstVersion && since <= version
                ? await records.between(sceneId, since, version)
                : {entries: await records.at(sceneId, version), full: true};
        return {...entriesToWire(entries, {whole: true}), ...extent, id: sceneId, version};
    }

    return {
        /** Gives a seat, or throws the ending that says why not. */
        async admit({token, clientId}, {code, address}) {
            const caller = await accounts.authenticate(token);
            if (!caller) {
                throw ending('unauthorized');
            }
            const {id} = await findSession(code, caller.user, address);
            await joins.consume(caller.user.id, id).catch((error) => {
                throw error.code === 'rate_limited' ? ending('too_often') : error;
            });
            const socketId = randomUUID();
            return {...caller, socketId, ...(await seats.admit(id, {...caller, socketId, clientId}))};
        },

        welcome: async ({session, seat, seats: taken}, sinceVersion) => ({
            type: 'welcome',
            seq: session.seq,
            scene: await sceneOf(session, sinceVersion),
            participants: participantsIn(taken),
            you: {userId: seat.userId, seatId: seat.id, lastChange: seat.lastChange, lastRefusal: JSON.parse(seat.lastRefusal ?? null)},
            expiresAt: session.expiresAt,
        }),
    };
}
