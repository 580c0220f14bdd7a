import {catalogItemSchema, catalogPage, catalogQuery} from '../../src/core/catalog/wire.js';
import {pageSchema} from '../discovery/paging.js';
import {notFound} from '../http/errors.js';
import {fileOf, previewOf} from './packs.js';

export function addCatalogRoutes({route, media, settings: {publicUrl}}, {CatalogItem, search}) {
    const find = async ({id}) => (await CatalogItem.findByPk(id)) ?? Promise.reject(notFound('That catalog item'));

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
        async handler({params, res}) {
            const item = await find(params);
            await media.send(res, fileOf(item), {type: item.fileType});
        },
    });

    // An id comes from the item's bytes, so what it names never changes.
    route({
        method: 'get',
        path: '/catalog/:id/preview',
        summary: "A catalog item's picture",
        auth: 'none',
        produces: 'image/webp',
        handler: async ({params, res}) => media.send(res, previewOf(await find(params)), {type: 'webp', cache: 'public, max-age=31536000, immutable'}),
    });
}
