import {join} from 'node:path';
import {promisify} from 'node:util';
import {catalogItemSchema, catalogPage, catalogQuery} from '../../src/core/catalog/wire.js';
import {ASSET_TYPES} from '../../src/core/media/limits.js';
import {pageSchema} from '../discovery/paging.js';
import {notFound} from '../http/errors.js';
import {previewNameOf} from './packs.js';

export function addCatalogRoutes({route, settings: {mediaDir, publicUrl}}, {CatalogItem, search}) {
    async function send({params: {id}, res}, partOf) {
        const item = await CatalogItem.findByPk(id);
        if (!item) {
            throw notFound('That catalog item');
        }
        const {name, type, cache} = partOf(item);
        const headers = {'Content-Type': ASSET_TYPES[type].mime, 'Cache-Control': `${cache}, no-transform`};
        await promisify(res.sendFile)
            .call(res, name, {root: join(mediaDir, item.storageKey), headers})
            .catch((error) => (res.headersSent || error.code === 'ECONNABORTED' ? res.destroy() : Promise.reject(error)));
    }

    route({
        method: 'get',
        path: '/catalog/search',
        summary: 'Search or browse the catalog',
        query: catalogQuery,
        response: pageSchema(catalogItemSchema),
        handler: async ({query}) => catalogPage(await search(query), {cursor: query.cursor, publicUrl}),
    });

    route({
        method: 'get',
        path: '/catalog/:id/file',
        summary: 'Download a catalog item',
        produces: 'application/octet-stream',
        handler: (request) => send(request, ({id, fileType}) => ({name: id, type: fileType, cache: 'private, no-cache'})),
    });

    // An id comes from the item's bytes, so what it names never changes.
    route({
        method: 'get',
        path: '/catalog/:id/preview',
        summary: "A catalog item's picture",
        auth: 'none',
        produces: 'image/webp',
        handler: (request) => send(request, ({id}) => ({name: previewNameOf(id), type: 'webp', cache: 'public, max-age=31536000, immutable'})),
    });
}
