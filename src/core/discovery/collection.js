import {createQueue} from '../sync/queue.js';
import {isGone} from './availability.js';
import {createDownloads} from './downloads.js';
import {openShelf} from './shelf.js';
import {createSnapshotFiles} from './snapshotFiles.js';

// How long a downloaded scene waits to hear whether it has changed, before it plays as it is.
const CHECK_MS = 1500;

/** The user's collection. The server holds the list; the device mirrors it and downloads scenes for offline play. */
export async function openCollection({api, files, assets, repository, folder, onDownloaded}) {
    const snapshots = createSnapshotFiles({api, files, assets, folder});
    const shelf = await openShelf({repository, snapshots});
    // Changes take turns, so that a list which was asked for before a collect can't undo it.
    const inTurn = createQueue();
    const downloads = createDownloads({shelf, snapshots, inTurn, onDownloaded});
    const held = new Set();
    const lifetime = new AbortController();

    async function dropFiles(id) {
        downloads.stop(id);
        await shelf.setSaved(id, null);
    }

    async function forget(id) {
        downloads.stop(id);
        await shelf.remove(id);
    }

    /** A withdrawn publication keeps its title on the shelf, and loses its files. */
    async function mirror(publications) {
        await shelf.put(publications.map((publication) => ({publication: {...shelf.get(publication.id)?.publication, ...publication}})));
        for (const {id, status} of publications) {
            if (status !== 'live' && shelf.get(id).wanted) {
                await dropFiles(id);
            }
        }
        downloads.startWanted();
    }

    async function refresh() {
        const listed = new Map();
        let cursor;
        do {
            const page = await api.get('/collection', {query: {cursor}, signal: lifetime.signal});
            page.items.forEach((publication) => listed.set(publication.id, publication));
            cursor = page.cursor;
        } while (cursor);
        await Promise.all(shelf.list().map(({publication: {id}}) => listed.has(id) || forget(id)));
        await mirror([...listed.values()]);
    }

    /** Reads a publication from the server, and brings the shelf up to date with it. */
    async function look(id, {signal} = {}) {
        const note = (publication) => shelf.get(id) && inTurn(() => shelf.get(id) && mirror([publication]));
        try {
            const publication = await api.get(`/publications/${id}`, {signal});
            await note(publication);
            return publication;
        } catch (error) {
            if (isGone(error)) {
                await note({id, status: 'removed'});
            }
            throw error;
        }
    }

    async function readSaved(id, options) {
        let timer;
        const patience = new Promise((resolve) => (timer = setTimeout(resolve, CHECK_MS)));
        const latest = await Promise.race([look(id, options).catch(() => undefined), patience]).finally(() => clearTimeout(timer));
        const savedKey = shelf.get(id)?.savedKey;
        return savedKey && (!latest || latest.snapshotKey === savedKey) ? snapshots.read(id, savedKey) : undefined;
    }

    const describeSaved = async ({publication: {id, title}, savedKey, usedAt, keepOffline}) => ({
        id,
        title,
        usedAt,
        kept: keepOffline || held.has(id),
        bytes: await snapshots.size(id, savedKey),
        assetIds: await repository.assetIds(id),
    });

    return {
        list: shelf.list,
        subscribe: shelf.subscribe,
        look,
        refresh: () => inTurn(refresh),

        /** Resolves with the new count. The download follows in the background. */
        collect: (publication) =>
            inTurn(async () => {
                const {collectCount} = await api.post(`/collect/${publication.id}`);
                const collected = {...publication, collectCount, collected: true, addedAt: new Date().toISOString()};
                await shelf.put([{publication: collected, wanted: true, usedAt: Date.now()}]);
                downloads.startWanted();
                return collectCount;
            }),

        uncollect: (id) =>
            inTurn(async () => {
                const {collectCount} = await api.delete(`/collect/${id}`);
                await forget(id);
                return collectCount;
            }),

        keepOffline: (id, keepOffline) => inTurn(() => shelf.update(id, {keepOffline, wanted: true})).then(downloads.startWanted),

        /** The entries to play, collected or not: from the device when they are there and current, or else from the server. */
        open: async (id, options) => (shelf.get(id)?.savedKey && (await readSaved(id, options))) || snapshots.fetch(id, options),

        /** Shields a scene from the cache limit while it plays. Returns the function that ends that. */
        hold(id) {
            held.add(id);
            // If this isn't stored, the scene is only evicted a little sooner.
            inTurn(() => shelf.update(id, {usedAt: Date.now()})).catch(() => {});
            return () => {
                held.delete(id);
            };
        },

        /** The downloaded scenes, for the cache limit. */
        cached: () => Promise.all(shelf.list().flatMap((item) => (item.savedKey ? describeSaved(item) : []))),
        evict: (id) => inTurn(() => dropFiles(id)),

        async close() {
            lifetime.abort();
            await downloads.close();
            await inTurn(() => {});
        },
    };
}
