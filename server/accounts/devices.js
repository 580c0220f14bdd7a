import {Op} from 'sequelize';
import {presentUser} from './models.js';

const UNNAMED = {kind: 'other', name: 'Unnamed device'};

/** A device is one sign-in. Its tokens end with it. */
export function createDevices({models: {Device}, sql, events}, tokens) {
    async function signOutWhere(userId, where, transaction) {
        const deviceIds = (await Device.findAll({where: {userId, ...where}, transaction})).map(({id}) => id);
        if (deviceIds.length > 0) {
            await Device.destroy({where: {id: deviceIds}, transaction});
            await events.emit('devices.signedOut', {userId, deviceIds}, transaction);
        }
        return deviceIds.length;
    }

    return {
        async signIn(user, description, transaction) {
            const device = await Device.create({...(description ?? UNNAMED), userId: user.id}, {transaction});
            return {user: presentUser(user), ...(await tokens.issueFirst(device.id, transaction))};
        },

        signOut: (userId, id, transaction) => signOutWhere(userId, {id}, transaction),
        signOutOthers: (userId, keptId, transaction) => signOutWhere(userId, {id: {[Op.ne]: keptId}}, transaction),
        signOutAll: (userId, transaction) => signOutWhere(userId, {}, transaction),

        list: (userId) =>
            Device.findAll({
                attributes: {exclude: ['userId']},
                where: {userId},
                order: [
                    ['lastSyncAt', 'DESC NULLS LAST'],
                    ['createdAt', 'DESC'],
                ],
                raw: true,
            }),

        recordSync: (id, transaction) => sql('UPDATE devices SET last_sync_at = now() WHERE id = $1', [id], transaction),

        removeExpired: () => sql('DELETE FROM devices d WHERE NOT EXISTS (SELECT FROM token_pairs WHERE device_id = d.id AND refresh_expires_at > now())'),
    };
}
