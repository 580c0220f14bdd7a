import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import express from 'express';
import {httpError, notFound} from '../../server/http/errors.js';
import {AppError} from '../../src/core/errors.js';
import {LIMITS} from '../../src/core/limits.js';
import {SCENE, assetIdsOf, createScene, entriesToWire} from '../../src/core/scene/index.js';
import {byId} from '../../src/core/sync/changes.js';
import {SAVE_BODY_BYTES, deleteQuery, editsFromWire, listQuery, readQuery, saveBody, saveQuery} from '../../src/core/sync/wire.js';
import {inspectBytes} from '../../src/core/media/inspect/index.js';
import {assetKey, missingAssetsOf} from './assetRoutes.js';
import {addVersion, findScene, latestOf, markChanged, newFakeScene, summaryOf} from './fakeScenes.js';

function checkBase(scene, baseVersion) {
    if (baseVersion !== scene.versions.length) {
        throw httpError(409, 'conflict', 'This scene was changed on another device', {
            body: {version: scene.versions.length, deleted: latestOf(scene).deleted},
        });
    }
}

function deltaBetween(earlier, entries) {
    const [before, after] = [byId(earlier), byId(entries)];
    const changed = entries.filter(({record}) => record.id === SCENE || record !== before.get(record.id)?.record);
    return {...entriesToWire(changed, {whole: true}), removed: [...before.keys()].filter((id) => !after.has(id))};
}

export function addRoutes({route, state}) {
    const find = ({user, params}, options) => findScene(state, user.id, params.id, options);
    const assetOf = (user, id) => state.assets.get(assetKey(user.id, id));

    route({
        method: 'get',
        path: '/scenes',
        query: listQuery,
        handler({user, device, query}) {
            state.deviceTimes.get(device).lastSyncAt = new Date();
            const since = Number(query.since ?? 0);
            const changed = [...state.scenes.values()].filter(({ownerId, tick}) => ownerId === user.id && tick > since).sort((a, b) => a.tick - b.tick);
            return {scenes: changed.map(summaryOf), cursor: String(changed.at(-1)?.tick ?? since), hasMore: false};
        },
    });

    route({
        method: 'get',
        path: '/scenes/:id',
        query: readQuery,
        handler(call) {
            const scene = find(call, call.query);
            const {entries} = latestOf(scene);
            const earlier = call.query.sinceVersion >= scene.oldestVersion && scene.versions[call.query.sinceVersion - 1];
            const assets = assetIdsOf(entries).map((id) => ({id, type: assetOf(call.user, id).type, bytes: assetOf(call.user, id).bytes}));
            return {
                ...summaryOf(scene),
                ...(earlier ? deltaBetween(earlier.entries, entries) : {...entriesToWire(entries, {whole: true}), full: true}),
                assets,
            };
        },
    });

    route({
        method: 'put',
        path: '/scenes/:id',
        query: saveQuery,
        body: saveBody,
        bodyLimit: SAVE_BODY_BYTES,
        handler(call) {
            const {user, device, params, query, body} = call;
            const scene = body.baseVersion === 0 && !state.scenes.has(params.id) ? newFakeScene(user.id, params.id) : find(call, {includeDeleted: true});
            const repeated = scene.versions.findIndex(({saveId}) => saveId === body.saveId);
            if (repeated >= 0 && !isDeepStrictEqual(scene.versions[repeated].body, body)) {
                throw new AppError('invalid', 'That saveId was already used for another save', {field: 'saveId'});
            }
            if (repeated >= 0) {
                return {version: repeated + 1};
            }
            checkBase(scene, body.baseVersion);
            const next = createScene(latestOf(scene)?.entries ?? []);
            next.apply(editsFromWire(body, next.stored(SCENE)));
            const missingAssets = missingAssetsOf(state, user.id, next.entries());
            if (missingAssets.length > 0) {
                throw httpError(422, 'missing_assets', 'Upload the scene’s assets first', {body: {missingAssets}});
            }
            state.scenes.set(scene.id, scene);
            return addVersion(scene, {entries: next.entries(), device, cause: query.cause ?? null, saveId: body.saveId, body});
        },
    });

    route({
        method: 'delete',
        path: '/scenes/:id',
        query: deleteQuery,
        handler(call) {
            const scene = find(call, {includeDeleted: true});
            const {entries, deleted} = latestOf(scene);
            if (deleted) {
                return {version: scene.versions.length};
            }
            checkBase(scene, call.query.baseVersion);
            return addVersion(scene, {entries, deleted: true, device: call.device});
        },
    });

    route({
        method: 'put',
        path: '/scenes/:id/thumbnail',
        use: [express.raw({type: () => true, limit: LIMITS.imageBytes})],
        async handler(call) {
            const scene = find(call);
            await inspectBytes(call.body);
            markChanged(Object.assign(scene, {thumbnail: call.body, thumbnailKey: randomUUID()}));
            return {thumbnailKey: scene.thumbnailKey};
        },
    });

    route({
        method: 'get',
        path: '/scenes/:id/thumbnail',
        handler(call) {
            const {thumbnail} = find(call);
            if (!thumbnail) {
                throw notFound('Thumbnail');
            }
            call.res.type('jpeg').send(thumbnail);
        },
    });
}
