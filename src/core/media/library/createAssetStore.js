import {createSignal} from '../../signal.js';

export const POSTER = 'poster.jpg';

export const originalName = ({type}) => `original.${type}`;

/**
 * An account's assets on this device: a row and a folder each. A row is
 * `{id, type, bytes, sha256?, sourceUrl?, hasOriginal, pending, file?, info, isFinal}`. `file` names what is drawn and
 * `info` describes it; unless it `isFinal`, the server's display copy replaces it.
 */
export function createAssetStore({userId, files, repository}) {
    const changed = createSignal();
    const folderOf = (id) => `${userId}/assets/${id}`;
    const pathOf = (id, name) => `${folderOf(id)}/${name}`;

    async function bytesOnDevice(id) {
        const sizes = await Promise.all((await files.list(folderOf(id))).map((name) => files.size(pathOf(id, name))));
        return sizes.reduce((sum, size) => sum + size, 0);
    }

    return {
        pathOf,
        incoming: `${userId}/incoming`,
        get: repository.get,
        list: repository.list,
        markUsed: (id) => repository.markUsed(id, Date.now()),
        onChange: changed.on,
        announce: changed.emit,
        save: async (id, fields) => repository.merge(id, fields, {deviceBytes: await bytesOnDevice(id), usedAt: Date.now()}),
        async remove(id) {
            await repository.remove(id);
            await files.remove(folderOf(id));
        },
        /** Removes what an interrupted import or download left. */
        async tidy() {
            const known = new Set((await repository.list()).map(({id}) => id));
            const strays = (await files.list(`${userId}/assets`)).filter((id) => !known.has(id));
            await Promise.all([`${userId}/incoming`, ...strays.map(folderOf)].map((folder) => files.remove(folder)));
        },
    };
}
