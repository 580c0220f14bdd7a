import * as z from 'zod';
import {entriesToWire} from '../../src/core/scene/wire.js';
import {SAVE_BODY_BYTES, deleteQuery, listQuery, readQuery, saveBody, saveQuery} from '../../src/core/sync/wire.js';
import {notFound} from '../http/errors.js';
import {FULL, listAnswer, sceneAnswer, versionAnswer} from './answers.js';
import {readSave} from './readSave.js';
import {summaryOf} from './sceneRows.js';

const THUMBNAIL_SIDE = 1024;
const CONFLICT = 'The scene isn’t at `baseVersion`. The body has its `version` and `deleted`.';

export function addSceneRoutes(context, {rows, records, history, writer, thumbnails, limit}) {
    context.route({
        method: 'get',
        path: '/scenes',
        summary: 'List the scenes that changed',
        description: 'Deleted scenes are included. Keep `cursor` for the next call.',
        query: listQuery,
        response: listAnswer,
        async handler({query, user, device}) {
            await context.accounts.recordSync(device.id);
            return rows.changedSince(user.id, query.since);
        },
    });

    context.route({
        method: 'get',
        path: '/scenes/:id',
        summary: 'Read a scene, or what changed in it',
        description: 'With a `sinceVersion` that History still holds, the answer is a delta with `removed`. The scene’s own fields are always whole.',
        query: readQuery,
        response: sceneAnswer,
        async handler({params, query: {sinceVersion, includeDeleted}, user}) {
            const scene = await rows.find(user.id, params.id, {includeDeleted});
            const {entries, ...extent} = await history.since(scene, sinceVersion);
            const where = {ownerId: user.id, id: await records.presentAssetIds(scene.id)};
            const assets = where.id.length > 0 ? await context.models.Asset.findAll({where, attributes: ['id', 'type', 'bytes'], raw: true}) : [];
            return {...summaryOf(scene), ...entriesToWire(entries, {whole: true}), ...extent, assets};
        },
    });

    context.route({
        method: 'put',
        path: '/scenes/:id',
        summary: 'Save the records that changed',
        description:
            'Each record is sent whole, and `baseVersion` is 0 for a new scene. The scene’s own fields stay as they are when left out; ' +
            '`scene.<name>` in `removed` drops one. Repeating a `saveId` gives its first answer again. A stroke without an `id` is given one.',
        limit,
        query: saveQuery,
        body: saveBody,
        bodyLimit: SAVE_BODY_BYTES,
        response: versionAnswer,
        errors: {409: CONFLICT, 413: FULL, 422: 'Upload the assets in `missingAssets` first.'},
        async handler({params: {id: sceneId}, query: {cause}, body, user, device}) {
            const {version} = await writer.save({
                ownerId: user.id,
                sceneId,
                device,
                cause,
                baseVersion: body.baseVersion,
                saveId: body.saveId,
                ...readSave(records, sceneId, body),
            });
            await context.accounts.recordSync(device.id);
            return {version};
        },
    });

    context.route({
        method: 'delete',
        path: '/scenes/:id',
        summary: 'Delete a scene and its publications',
        description: 'A save on the version that this answers brings the scene back.',
        query: deleteQuery,
        response: versionAnswer,
        errors: {409: CONFLICT},
        handler: ({params, query, user, device}) => writer.remove({ownerId: user.id, sceneId: params.id, baseVersion: query.baseVersion, device}),
    });

    context.route({
        method: 'put',
        path: '/scenes/:id/thumbnail',
        summary: 'Set a scene’s picture',
        limit,
        consumes: 'image/*',
        response: z.object({thumbnailKey: z.string()}),
        errors: {413: FULL, 415: 'It isn’t a picture.'},
        async handler({params, user, req}) {
            await rows.find(user.id, params.id);
            return thumbnails.set(user.id, params.id, await context.assets.takePicture(req, {maxSide: THUMBNAIL_SIDE}));
        },
    });

    context.route({
        method: 'get',
        path: '/scenes/:id/thumbnail',
        summary: 'Download a scene’s picture',
        produces: 'image/jpeg',
        async handler({params, user, res}) {
            const picture = await thumbnails.read(user.id, params.id);
            if (!picture) {
                throw notFound('Thumbnail');
            }
            res.type('jpeg').set('Cache-Control', 'private, no-cache').send(picture);
        },
    });
}
