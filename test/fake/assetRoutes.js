import {createHash} from 'node:crypto';
import express from 'express';
import multer from 'multer';
import {notFound} from '../../server/http/errors.js';
import {AppError} from '../../src/core/errors.js';
import {LIMITS} from '../../src/core/limits.js';
import {assetIdOf} from '../../src/core/media/assetId.js';
import {inspectBytes} from '../../src/core/media/inspect/index.js';
import {ASSET_TYPES} from '../../src/core/media/limits.js';
import {displayQuery, uploadFields} from '../../src/core/media/wire.js';
import {assetIdsOf} from '../../src/core/scene/index.js';

export const assetKey = (ownerId, id) => `${ownerId}/${id}`;

export const missingAssetsOf = ({assets}, ownerId, entries) => assetIdsOf(entries).filter((id) => !assets.has(assetKey(ownerId, id)));

export function sendAsset({assets}, ownerId, id, {query, req, res}) {
    const {type, bytes, file, info, poster} = assets.get(assetKey(ownerId, id)) ?? {};
    const [content, contentType] = query.part === 'poster' ? [poster, 'jpg'] : [file, type];
    if (!content) {
        throw notFound('Asset');
    }
    if (query.part === 'info') {
        return {...info, bytes, hasPoster: Boolean(poster), original: {type, bytes}};
    }
    const range = req.range(content.length)?.[0];
    if (range) {
        res.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${content.length}`);
    }
    return res.type(ASSET_TYPES[contentType].mime).send(range ? content.subarray(range.start, range.end + 1) : content);
}

/** `state.assets` holds the spec's Asset with its `file` and `info`, by `assetKey`. An original is its own display copy here. */
export function addRoutes({route, state: {assets}}) {
    const send = (call) => sendAsset({assets}, call.user.id, call.params.id, call);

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
            const {file, info, poster, ...asset} = assets.get(storageKey);
            return asset;
        },
    });

    route({
        method: 'put',
        path: '/assets/:id/poster',
        use: [express.raw({type: () => true, limit: LIMITS.imageBytes})],
        async handler({user, params, body}) {
            const asset = assets.get(assetKey(user.id, params.id));
            if (!asset) {
                throw notFound('Asset');
            }
            await inspectBytes(body);
            asset.poster = body;
        },
    });

    route({method: 'get', path: '/assets/:id', handler: send});
    route({method: 'get', path: '/assets/:id/display', query: displayQuery, handler: send});
}
