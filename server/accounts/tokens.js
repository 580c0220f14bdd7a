import {createHash, randomBytes} from 'node:crypto';
import {add} from 'date-fns/add';
import {Op} from 'sequelize';
import {presentUser} from './models.js';

const ACCESS_LIFE = {hours: 1};
const REFRESH_LIFE = {days: 180};
const UNRECEIVED_PAIRS_KEPT = 20;

const newToken = () => randomBytes(32).toString('base64url');
const hashOf = (token) => createHash('sha256').update(token).digest();

const FIND_CALLER = `
    SELECT p.id AS "pairId", p.received, d.id AS "deviceId", d.kind, d.name,
           u.id, u.email, u.display_name AS "displayName", u.role, u.created_at AS "createdAt", u.recovery_key AS "recoveryKey"
    FROM token_pairs p JOIN devices d ON d.id = p.device_id JOIN users u ON u.id = d.user_id
    WHERE p.access_hash = $1 AND p.access_expires_at > now() AND u.closed_at IS NULL`;

/**
 * Random tokens, stored as hashes. A refresh hands out a new pair, and the old one ends when the new one is first used:
 * until then the reply may have been lost, and the device must be able to ask again.
 */
export function createTokens({sequelize, models: {Device, TokenPair}, sql}) {
    async function issue(deviceId, {received, transaction}) {
        const tokens = {accessToken: newToken(), refreshToken: newToken()};
        const hashes = {accessHash: hashOf(tokens.accessToken), refreshHash: hashOf(tokens.refreshToken)};
        const expiry = {accessExpiresAt: add(Date.now(), ACCESS_LIFE), refreshExpiresAt: add(Date.now(), REFRESH_LIFE)};
        await TokenPair.create({deviceId, received, ...hashes, ...expiry}, {transaction});
        return tokens;
    }

    /** Notes that a pair reached its device, which ends the device's others. False if it has itself ended meanwhile. */
    async function receive(id, deviceId, transaction) {
        await Device.findByPk(deviceId, {lock: transaction.LOCK.NO_KEY_UPDATE, transaction});
        const pair = await TokenPair.findByPk(id, {transaction});
        if (pair && !pair.received) {
            await TokenPair.destroy({where: {deviceId, id: {[Op.ne]: id}}, transaction});
            await pair.update({received: true}, {transaction});
        }
        return pair !== null;
    }

    return {
        issueFirst: (deviceId, transaction) => issue(deviceId, {received: true, transaction}),

        /** The `{user, device}` that an access token stands for, or null. */
        async authenticate(token) {
            const [row] = typeof token === 'string' ? await sql(FIND_CALLER, [hashOf(token)]) : [];
            const valid = row && (row.received || (await sequelize.transaction((transaction) => receive(row.pairId, row.deviceId, transaction))));
            return valid ? {user: presentUser(row), device: {id: row.deviceId, kind: row.kind, name: row.name}} : null;
        },

        /** A new pair, or null if the refresh token has ended. */
        refresh: (token) =>
            sequelize.transaction(async (transaction) => {
                const pair = await TokenPair.findOne({where: {refreshHash: hashOf(token), refreshExpiresAt: {[Op.gt]: new Date()}}, transaction});
                if (!pair || !(await receive(pair.id, pair.deviceId, transaction))) {
                    return null;
                }
                await sql(
                    'DELETE FROM token_pairs WHERE id IN (SELECT id FROM token_pairs WHERE device_id = $1 AND NOT received ORDER BY id DESC OFFSET $2)',
                    [pair.deviceId, UNRECEIVED_PAIRS_KEPT],
                    transaction,
                );
                return issue(pair.deviceId, {received: false, transaction});
            }),
    };
}
