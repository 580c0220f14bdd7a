import {resolve} from 'node:path';
import {AppError} from '../../src/core/errors.js';
import {countOf} from '../../src/core/numbers.js';
import {readFolderPack} from './folderPack.js';

export function addCatalogCommands({command}, packs) {
    async function put(pack) {
        const {count, isReplacement} = await packs.put(pack);
        return `${isReplacement ? 'Replaced' : 'Added'} the pack "${pack.name}": ${countOf(count, 'item')}.`;
    }

    command({
        name: 'catalog-add',
        usage: '<folder>',
        summary: "Add the files that a folder's catalog.json lists, in place of any pack with its name",
        async run([folder]) {
            if (!folder) {
                throw new AppError('usage', 'Name a folder: catalog-add <folder>');
            }
            // npm runs a script in the project's folder, wherever it was typed.
            return put(await readFolderPack(resolve(process.env.INIT_CWD ?? '', folder)));
        },
    });

    command({
        name: 'catalog-starter',
        summary: 'Add the starter pack of models, GIFs and videos',
        run: async () => put((await import('./starter/index.js')).starterPack),
    });

    command({
        name: 'catalog-list',
        summary: "List the catalog's packs",
        run: async () => (await packs.list()).map(({name, count}) => `${name}: ${countOf(count, 'item')}`).join('\n') || 'The catalog is empty.',
    });

    command({
        name: 'catalog-remove',
        usage: '<pack>',
        summary: 'Take a pack out of the catalog. Scenes keep what they imported',
        async run(words) {
            const name = words.join(' ');
            if (!(await packs.remove(name))) {
                throw new AppError('not_found', `There is no pack "${name}". catalog-list names them.`);
            }
            return `Removed the pack "${name}".`;
        },
    });
}
