import * as z from 'zod';
import {remixSchema} from '../../src/core/discovery/schema.js';
import {assetIdsOf, entriesFromWire} from '../../src/core/scene/index.js';
import {httpError} from '../http/errors.js';
import {inWritingTurn} from '../http/turns.js';
import {withSceneFields} from './publisher.js';

export function addRemixRoutes({route, sequelize, limits, scenes, assets}, {listings, snapshots, covers}) {
    async function remix({user, device}, id, sceneId, transaction) {
        // The lock keeps the snapshot, and so its assets, until they are copied. It holds up no collect or other remix.
        const source = await listings.seenBy(null, id, {transaction, lock: 'KEY SHARE'});
        if (!source.allow_remix) {
            throw httpError(403, 'remix_off', 'Remixing is turned off for this scene');
        }
        if (!(await scenes.exists(user.id, sceneId, transaction))) {
            const remixedFrom = {sceneId: source.scene_id, title: source.title, authorName: source.author_name};
            const entries = withSceneFields(entriesFromWire(JSON.parse(await snapshots.readJson(id, transaction))), {remixedFrom});
            const putToUse = async () => {
                await scenes.create(user.id, sceneId, entries, {transaction, device});
                await scenes.setThumbnail(user.id, sceneId, await covers.read(source), {transaction});
            };
            await assets.copyTo(source.owner_id, user.id, assetIdsOf(entries), {transaction, putToUse});
        }
        return {sceneId};
    }

    route({
        method: 'post',
        path: '/publications/:id/remix',
        summary: "Copy a publication into a scene of the caller's own",
        description: 'The scene gets its own copies of the assets, and credits its source in `remixedFrom`.',
        limit: limits.define('remix', {points: 60, seconds: 600, message: 'You are remixing very fast'}),
        body: remixSchema,
        status: 201,
        response: z.object({sceneId: z.uuid()}),
        errors: {403: 'The author turned remixing off', 413: "The caller's storage is full"},
        async handler({params, body, ...caller}) {
            const source = await listings.seenBy(null, params.id);
            const assetIds = (await snapshots.assetsOf(source)).map(({id}) => id);
            await assets.waitUntilPrepared(source.owner_id, assetIds);
            return inWritingTurn(caller.user.id, () =>
                sequelize.transaction((transaction) => remix(caller, params.id, body.sceneId.toLowerCase(), transaction)),
            );
        },
    });
}
