import {SCENE} from '../scene/schema.js';
import {entriesFromWire} from '../scene/wire.js';
import {asAdded, byId, changesBetween, retitled} from './changes.js';
import {downloadedWith, hasOwnChanges, inStepWith, markGone, newestVersion} from './rows.js';
import {changesFromDelta} from './wire.js';

const fetchScene = ({api}, id, sinceVersion) => api.get(`/scenes/${id}`, {query: {includeDeleted: true, sinceVersion}});

// A scene that was renamed or deleted without being downloaded needs the version that the user saw, to compare with.
async function fetchBase(parts, row) {
    const answer = await parts.api.get(`/scenes/${row.id}/history/${row.baseVersion}`).catch((error) => {
        if (error.code !== 'not_found') {
            throw error;
        }
        return fetchScene(parts, row.id);
    });
    return {...answer, version: row.baseVersion, deleted: false};
}

/** Fetches the records of a scene that has only its row here. With `revive`, a deleted scene is brought back. */
export async function downloadRecords(parts, row, {revive = false} = {}) {
    const answer = await (hasOwnChanges(row) && !row.copyOf ? fetchBase(parts, row) : fetchScene(parts, row.copyOf ?? row.id));
    const entries = entriesFromWire(answer);
    const here = downloadedWith(entries);
    await parts.store.transaction(async (tx) => {
        const fresh = await tx.get(row.id);
        if (!fresh || fresh.downloaded || (fresh.gone && !row.gone)) {
            return;
        }
        const renamed = asAdded(retitled(entries, fresh.title));
        if (fresh.copyOf) {
            await tx.writeEdits(row.id, renamed);
            await tx.update(row.id, {...here, copyOf: null});
        } else if (answer.deleted && !revive && !fresh.unsent) {
            await markGone(tx, fresh, answer.version);
        } else {
            await tx.writeSynced(row.id, asAdded(entries));
            await tx.writeEdits(row.id, fresh.unsent ? renamed.filter(({id}) => id === SCENE) : []);
            await tx.update(row.id, {
                ...(hasOwnChanges(fresh) ? {baseVersion: answer.version} : inStepWith(answer)),
                ...(answer.deleted && {unsent: true, cause: 'restore'}),
                serverVersion: newestVersion(row, fresh, answer),
                ...here,
                gone: false,
            });
        }
    });
}

/** Takes the server's changes into a scene that has none of its own. If the user edits meanwhile, or the server has gone back, it does nothing. */
export async function pullChanges(parts, row) {
    const {store, openScenes} = parts;
    const answer = await fetchScene(parts, row.id, row.baseVersion);
    await openScenes.change(row.id, async () => {
        const fresh = await store.get(row.id);
        if (hasOwnChanges(fresh) || !fresh.downloaded || fresh.baseVersion !== row.baseVersion || answer.version < row.baseVersion) {
            return null;
        }
        if (answer.deleted) {
            // An open scene stays until it is closed; an edit before then makes it a conflict.
            return openScenes.isOpen(row.id) ? null : {changes: [], write: async (tx) => markGone(tx, await tx.get(row.id), answer.version)};
        }
        const changes = answer.full ? changesBetween(byId(await store.syncedEntries(row.id)), byId(entriesFromWire(answer))) : changesFromDelta(answer);
        return {
            changes,
            async write(tx) {
                await tx.writeSynced(row.id, changes);
                await tx.update(row.id, {
                    ...inStepWith(answer),
                    ...(changes.some(({after}) => after?.assetId) && {filesReady: false}),
                    serverVersion: newestVersion(row, await tx.get(row.id), answer),
                });
            },
        };
    });
}

/** A scene that has started over needs no choice when the server has the very same. */
async function adoptIfAlike(tx, row, answer) {
    const entries = row.baseVersion === 0 && !row.deleting && !answer.deleted && entriesFromWire(answer);
    if (!entries || changesBetween(byId(await tx.entries(row.id)), byId(entries)).length > 0) {
        return false;
    }
    await tx.dropRecords(row.id);
    await tx.writeSynced(row.id, asAdded(entries));
    await tx.setOtherSide(row.id, null);
    await tx.update(row.id, {
        ...inStepWith(answer),
        serverVersion: Math.max(row.serverVersion, answer.version),
        conflictVersion: 0,
        unsent: false,
        cause: null,
    });
    return true;
}

/** Marks a conflict, and stores the other side so that the user can choose without a connection. */
export async function pullOtherSide(parts, {id}) {
    const known = await parts.store.get(id);
    if (!known.downloaded) {
        await downloadRecords(parts, known);
    }
    const row = await parts.store.get(id);
    const answer = await fetchScene(parts, id, row.baseVersion);
    await parts.store.transaction(async (tx) => {
        const fresh = await tx.get(id);
        if (fresh.baseVersion !== row.baseVersion || (await adoptIfAlike(tx, fresh, answer))) {
            return;
        }
        // Deleted on both sides, there is nothing left to choose.
        const agreed = answer.deleted && fresh.deleting;
        await tx.setOtherSide(id, agreed ? null : answer);
        await tx.update(id, {conflictVersion: agreed ? 0 : answer.version, serverVersion: newestVersion(row, fresh, answer)});
    });
}
