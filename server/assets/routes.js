import {AppError} from '../../src/core/errors.js';
import {assetSchema, displayQuery, uploadFields} from '../../src/core/media/wire.js';
import {POSTER, fileOf} from './fileKeys.js';
import {assetToWire} from './models.js';
import {receiveAsset, takePicture} from './receiving.js';

const REFUSALS = {413: 'The file, or what it decodes to, is past a limit', 415: 'The file is of another type, empty or damaged'};

export function addAssetRoutes({route, limits, media}, {sending, takeIn}) {
    const limit = limits.define('asset-uploads', {points: 1500, seconds: 600});

    route({
        method: 'post',
        path: '/assets',
        summary: 'Upload a model, picture or video',
        description: 'The type comes from the content. A hash that the account already has answers with that asset. A full account gets 413 `storage_full`.',
        consumes: 'multipart/form-data',
        files: ['file'],
        limit,
        use: [receiveAsset(media)],
        body: uploadFields,
        response: assetSchema,
        errors: REFUSALS,
        handler: async ({user, body, req}) => assetToWire(await takeIn(user.id, req.file.path, body)),
    });

    route({
        method: 'get',
        path: '/assets/:id',
        summary: 'Download an original',
        description: 'Only to its owner. Ranges work.',
        produces: 'application/octet-stream',
        handler: ({user, params, res}) => sending.sendOriginal(res, user.id, params.id),
    });

    route({
        method: 'get',
        path: '/assets/:id/display',
        summary: 'Download a display copy',
        description: 'Only to its owner. Ranges work. docs/media.md describes each kind of copy and its `info`.',
        query: displayQuery,
        produces: 'application/octet-stream',
        errors: {202: 'It is still being made', 422: "The file couldn't be decoded"},
        handler: ({user, params, req, res}) => sending.sendDisplay(req, res, user.id, params.id),
    });

    route({
        method: 'put',
        path: '/assets/:id/poster',
        summary: "Set a video's poster",
        consumes: 'image/*',
        limit,
        errors: REFUSALS,
        async handler({user, params, req}) {
            const asset = await sending.find(user.id, params.id);
            if (asset.type !== 'mp4') {
                throw new AppError('invalid', 'Only a video has a poster');
            }
            await media.write(fileOf(asset, POSTER), await takePicture(req));
            await asset.update({hasPoster: true});
        },
    });
}
