import {readFolderPack} from '../../server/catalog/folderPack.js';
import {prepareItem} from '../../server/catalog/prepareItem.js';
import {notFound} from '../../server/http/errors.js';
import {catalogPage, catalogQuery} from '../../src/core/catalog/wire.js';
import {searchListings} from '../../src/core/discovery/search.js';
import {ASSET_TYPES} from '../../src/core/media/limits.js';

/** `state.addCatalogFolder(folder)` stands for the operator's command. Results aren't ranked here. */
export function addRoutes({route, state}) {
    const items = new Map();

    state.addCatalogFolder = async (folder) => {
        const pack = await readFolderPack(folder);
        const prepared = await Promise.all(pack.items.map((item) => prepareItem(pack.name, item)));
        prepared.forEach(({row, ...files}) => items.set(row.id, {...row, ...files}));
    };

    function find({id}) {
        if (!items.has(id)) {
            throw notFound('That catalog item');
        }
        return items.get(id);
    }

    route({
        method: 'get',
        path: '/catalog/search',
        query: catalogQuery,
        handler({query: {q, type, cursor}, req}) {
            const ofType = [...items.values()].filter((item) => !type || item.type === type);
            return catalogPage(searchListings(ofType, q).slice(cursor), {cursor, publicUrl: `http://${req.host}`});
        },
    });
    route({method: 'get', path: '/catalog/:id/file', handler: ({params, res}) => res.type(ASSET_TYPES[find(params).fileType].mime).send(find(params).file)});
    route({method: 'get', path: '/catalog/:id/preview', auth: 'none', handler: ({params, res}) => res.type('webp').send(find(params).preview)});
}
