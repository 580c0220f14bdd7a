import {createHash} from 'node:crypto';
import multer from 'multer';
import {notFound} from '../../server/http/errors.js';
import {AppError} from '../../src/core/errors.js';
import {assetIdOf} from '../../src/core/media/assetId.js';
import {inspectAsset} from '../../src/core/media/inspect/index.js';
import {ASSET_TYPES} from '../../src/core/media/limits.js';
import {displayQuery, uploadFields} from '../../src/core/media/wire.js';

export const assetKey = (ownerId, id) => `${ownerId}/${id}`;

export const inspectBytes = (bytes) =>
    inspectAsset({size: bytes.length, read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length))});

/** `state.assets` holds the spec's Asset with its `file` and `info`, by `assetKey`. An original is its own display copy here. */
export function addRoutes({route, state: {assets}}) {
    function send({user, params, query, res}) {
        const {type, bytes, file, info} = assets.get(assetKey(user.id, params.id)) ?? {};
        if (!file) {
            throw notFound('Asset');
        }
        return query.part === 'info' ? {...info, bytes, original: {type, bytes}} : res.type(ASSET_TYPES[type].mime).send(file);
    }

    route({
        method: 'post',
        path: '/assets',
        consumes: 'multipart/form-data',
        use: [multer().single('file')],
        body: uploadFields,
        async handler({user, body: {sha256, sourceUrl = null}, req}) {
            const {buffer} = req.file;
            if (createHash('sha256').update(buffer).digest('hex') !== sha256) {
                throw new AppError('invalid', 'The file doesn’t match its sha256', {field: 'sha256'});
            }
            const id = assetIdOf(sha256);
            const storageKey = assetKey(user.id, id);
            if (!assets.has(storageKey)) {
                const found = await inspectBytes(buffer);
                assets.set(storageKey, {
                    id,
                    ownerId: user.id,
                    type: found.type,
                    storageKey,
                    bytes: buffer.length,
                    sourceUrl,
                    sha256,
                    file: buffer,
                    info: found,
                });
            }
            const {file, info, ...asset} = assets.get(storageKey);
            return asset;
        },
    });

    route({method: 'get', path: '/assets/:id', handler: send});
    route({method: 'get', path: '/assets/:id/display', query: displayQuery, handler: send});
}
