import * as z from 'zod';

const storageAnswer = z.object({
    usedBytes: z.int().describe('By imported files'),
    quotaBytes: z.int(),
    sceneBytes: z.int().describe('By scenes, their History, thumbnails and publications'),
    sceneQuotaBytes: z.int(),
});

export function addStorageRoutes({route, limits, settings, assets}, {quota, pruning}) {
    const storageOf = async (ownerId) => ({
        usedBytes: await assets.usedBytes(ownerId),
        quotaBytes: settings.storageQuotaBytes,
        sceneBytes: await quota.usedBytes(ownerId),
        sceneQuotaBytes: settings.sceneQuotaBytes,
    });

    route({
        method: 'get',
        path: '/account/storage',
        summary: "How much of the account's storage is used",
        response: storageAnswer,
        handler: ({user}) => storageOf(user.id),
    });

    route({
        method: 'delete',
        path: '/account/history',
        summary: 'Make room by dropping every earlier version and deleted scene',
        description: 'The files that only those used go too. Versions of the last minute stay, and so does the History of a scene in a live session.',
        limit: limits.define('clear-history', {points: 30, seconds: 3600}),
        response: storageAnswer,
        async handler({user}) {
            await pruning.dropAllOf(user.id);
            await assets.dropUnused(user.id);
            return storageOf(user.id);
        },
    });
}
