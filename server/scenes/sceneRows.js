import {Op} from 'sequelize';
import {httpError, notFound} from '../http/errors.js';

const LIST_PAGE = 200;

export function summaryOf({id, ownerId, title, thumbnailKey, version, deleted, createdAt, updatedAt, updatedBy}) {
    return {id, ownerId, title, thumbnailKey, version, deleted, createdAt, updatedAt, updatedBy};
}

export const conflictWith = ({version, deleted}) => httpError(409, 'conflict', 'This scene was changed on another device', {body: {version, deleted}});

export function createSceneRows({sql, sequelize}, {Scene}) {
    return {
        /** Runs `work` in the caller's transaction, or in one of its own. */
        within: (transaction, work) => (transaction ? work(transaction) : sequelize.transaction(work)),

        /** The owner's scene, or a 404. */
        async find(ownerId, id, {transaction, lock = false, includeDeleted = false} = {}) {
            const scene = await Scene.findOne({where: {id, ownerId}, transaction, lock});
            if (!scene || (scene.deleted && !includeDeleted)) {
                throw notFound('Scene');
            }
            return scene;
        },

        /**
         * Changes a row and moves it to the end of its owner's list. The owner's clock stays locked until the commit,
         * so ticks become visible in order and a cursor can't pass a slow transaction. Call it last.
         */
        async announce(scene, values, transaction) {
            const [{tick}] = await sql(
                'INSERT INTO scene_clocks VALUES ($1, 1) ON CONFLICT (owner_id) DO UPDATE SET tick = scene_clocks.tick + 1 RETURNING tick',
                [scene.ownerId],
                transaction,
            );
            await scene.update({...values, tick}, {transaction});
        },

        /** A cursor that this database can't have given lists everything again, with `restored`. */
        async changedSince(ownerId, cursor) {
            const [clock = {first: '0', tick: '0'}] = await sql('SELECT first_tick AS first, tick FROM scene_clocks WHERE owner_id = $1', [ownerId]);
            const restored = Boolean(cursor) && (BigInt(cursor) < BigInt(clock.first) || BigInt(cursor) > BigInt(clock.tick));
            const since = cursor && !restored ? cursor : clock.first;
            const rows = await Scene.findAll({where: {ownerId, tick: {[Op.gt]: since}}, order: ['tick'], limit: LIST_PAGE + 1, raw: true});
            const page = rows.slice(0, LIST_PAGE);
            return {scenes: page.map(summaryOf), cursor: page.at(-1)?.tick ?? since, hasMore: rows.length > LIST_PAGE, ...(restored && {restored})};
        },
    };
}
