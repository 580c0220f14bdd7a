import {randomInt} from 'node:crypto';
import {addHours} from 'date-fns/addHours';
import {CODE_ALPHABET} from '../../src/core/live/codes.js';
import {LIMITS} from '../../src/core/limits.js';

export const randomCode = () => Array.from({length: LIMITS.sessionCodeLength}, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

/** Why a session can no longer be joined, or null. */
export const endingOf = ({ending, expiresAt}) => ending ?? (expiresAt <= new Date() ? 'expired' : null);

export function createSessions({sequelize, sql, scenes}, {models: {Session, Member}, journal}) {
    async function freeCode(transaction) {
        const code = randomCode();
        return (await Session.count({where: {code}, transaction})) ? freeCode(transaction) : code;
    }

    const end = (id, outer) =>
        journal.withSession(
            id,
            async (session, transaction) => {
                if (!session.ending) {
                    await session.update({ending: endingOf(session) ?? 'ended'}, {transaction});
                    await journal.append(session, [{type: 'end', reason: session.ending}], {transaction});
                }
            },
            outer,
        );

    return {
        end,

        async endAll(where, transaction) {
            for (const {id} of await Session.findAll({where: {...where, ending: null}, order: ['id'], transaction})) {
                await end(id, transaction);
            }
        },

        /** A scene has one open session, so a second start gives the first again. */
        start: (hostId, sceneId) =>
            sequelize.transaction(async (transaction) => {
                const {id, version} = await scenes.find(hostId, sceneId, {transaction, lock: true});
                const earlier = await Session.findOne({where: {sceneId, ending: null}, transaction});
                if (earlier && !endingOf(earlier)) {
                    return earlier;
                }
                await (earlier && end(earlier.id, transaction));
                const createdAt = new Date();
                const times = {createdAt, expiresAt: addHours(createdAt, LIMITS.sessionHours)};
                const session = await Session.create(
                    {code: await freeCode(transaction), hostId, sceneId: id, version, firstVersion: version, ...times},
                    {transaction},
                );
                await Member.create({sessionId: session.id, userId: hostId, role: 'host', color: 0}, {transaction});
                return session;
            }),

        /** The session with that code, if any, and the role of a user who has joined it before. */
        async find(code, userId) {
            const session = await Session.findOne({where: {code}});
            const member = session && (await Member.findOne({where: {sessionId: session.id, userId}}));
            return {session, role: member?.role};
        },

        /** Those of the host's assets that the scene has held since the session began. */
        async sharedAssets({sceneId, firstVersion}, assetIds) {
            const rows = await sql(
                'SELECT DISTINCT asset_id FROM scene_records WHERE scene_id = $1 AND asset_id = ANY($2::uuid[]) AND (until_version IS NULL OR until_version > $3)',
                [sceneId, assetIds, firstVersion],
            );
            return rows.map((row) => row.asset_id);
        },

        // A client that comes back catches up from the scene, so events are needed only until every process has read them.
        // A session stays for a week, so that its code is answered as expired and isn't given out again.
        async sweep() {
            await sql("DELETE FROM session_events WHERE created_at < now() - interval '5 minutes'");
            await sql("DELETE FROM sessions WHERE expires_at < now() - interval '7 days'");
        },
    };
}
