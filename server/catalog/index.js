import {addCatalogCommands} from './commands.js';
import {defineCatalogItem} from './models.js';
import {createPacks} from './packs.js';
import {addCatalogRoutes} from './routes.js';
import {createSearch} from './search.js';

export function setUpCatalog(context) {
    const CatalogItem = defineCatalogItem(context.sequelize);
    addCatalogRoutes(context, {CatalogItem, search: createSearch(context)});
    addCatalogCommands(context, createPacks(context, CatalogItem));
}
