import * as z from 'zod';
import {noLongerAvailable} from '../../src/core/discovery/availability.js';
import {displayQuery} from '../../src/core/media/wire.js';
import {detailSchema} from './listings.js';

/** Caches may keep a snapshot's parts but must ask each time, so that unpublishing takes effect at once. */
const cacheAs = (res, row) => res.set({'Cache-Control': 'private, no-cache', ETag: `W/"${row.snapshot_key}"`});

/** What playing a link needs. None of it needs an account. */
export function addPlayingRoutes({route, assets}, {listings, snapshots, covers}) {
    route({
        method: 'get',
        path: '/publications/:id',
        summary: 'Read a publication',
        description: 'One that is under review answers only its author and the moderators.',
        auth: 'optional',
        response: detailSchema,
        handler: async ({user, params}) => listings.toDetail(await listings.seenBy(user, params.id)),
    });

    route({
        method: 'get',
        path: '/publications/:id/snapshot',
        summary: 'Get the frozen scene, shaped like GET /scenes/{id}',
        auth: 'optional',
        response: z.looseObject({id: z.uuid(), version: z.int(), title: z.string(), objects: z.array(z.looseObject({id: z.uuid()}))}),
        async handler({user, params: {id}, req, res}) {
            cacheAs(res, await listings.seenBy(user, id));
            res.type('json').vary('Accept-Encoding');
            if (req.fresh) {
                res.sendStatus(304);
            } else if (req.acceptsEncodings('gzip')) {
                res.set('Content-Encoding', 'gzip').send(await snapshots.readGzipped(id));
            } else {
                res.send(await snapshots.readJson(id));
            }
        },
    });

    route({
        method: 'get',
        path: '/publications/:id/cover',
        summary: "Get a publication's cover",
        auth: 'optional',
        produces: 'image/jpeg',
        async handler({user, params, res}) {
            const row = await listings.seenBy(user, params.id);
            const picture = await covers.read(row);
            cacheAs(res, row).type('jpeg').send(picture);
        },
    });

    route({
        method: 'get',
        path: '/publications/:id/assets/:assetId',
        summary: 'Get the display copy of an asset that the snapshot uses',
        auth: 'optional',
        query: displayQuery,
        produces: 'application/octet-stream',
        errors: {202: 'It is still being made', 422: "It can't be made"},
        async handler({user, params: {id, assetId}, req, res}) {
            const row = await listings.seenBy(user, id);
            if (!(await snapshots.uses(id, assetId))) {
                throw noLongerAvailable();
            }
            await assets.sendDisplay(req, res, row.owner_id, assetId);
        },
    });
}
