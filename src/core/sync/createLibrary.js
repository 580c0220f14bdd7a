import {AppError} from '../errors.js';
import {parseInput} from '../fields.js';
import {createScene} from '../scene/createScene.js';
import {blankEntries} from '../scene/objects.js';
import {SCENE, titleField} from '../scene/schema.js';
import {asAdded, byId, editsFor, retitled} from './changes.js';
import {downloadRecords} from './pullScene.js';
import {downloadedWith, missingScene} from './rows.js';
import {summarize} from './summary.js';
import {copyTitle} from './titles.js';

const parseTitle = (title) => parseInput(titleField, title, ['title']);

/** The user's own scenes. Every action is stored on the device first, and none waits for the server but opening a scene that isn't here. */
export function createLibrary(parts, sync) {
    const {store, openScenes, activity, thumbnails, newId, now} = parts;
    const summaryOf = (row) => summarize(row, activity.get(row.id));

    async function rowOf(id) {
        const row = await store.get(id);
        if (!row || row.gone || row.deleting) {
            throw missingScene();
        }
        return row;
    }

    async function add({title, entries, copyOf, thumbnail}) {
        const id = newId();
        const content = entries ? {...downloadedWith(entries), usedAt: now()} : {copyOf};
        await store.transaction(async (tx) => {
            await tx.put([{id, title, createdAt: now(), editedAt: now(), unsent: true, ...content}]);
            await tx.writeEdits(id, asAdded(retitled(entries ?? [], title)));
        });
        await thumbnails.offer(id, thumbnail);
        if (entries) {
            sync.fetchFiles(id);
        }
        sync.push(id);
        return id;
    }

    async function download(row) {
        try {
            await downloadRecords(parts, row);
        } catch (error) {
            throw error.code === 'offline' ? new AppError('offline', 'This scene isn’t on this device yet. Connect to download it.') : error;
        }
    }

    return {
        /** `entries` pass the checks of an edit, so that whatever is stored can sync. */
        async create({title, entries = [], thumbnail}) {
            const name = parseTitle(title);
            const scene = createScene([]);
            scene.apply(editsFor(asAdded(retitled([...byId([...blankEntries(name), ...entries]).values()], name))), {mend: true});
            return add({title: name, entries: scene.entries(), thumbnail});
        },

        async open(id) {
            const row = await rowOf(id);
            if (!row.downloaded) {
                await download(row);
            }
            const {scene, onError, release} = await openScenes.acquire(id);
            // A full disk mustn't stop anyone looking at a scene.
            await store.update(id, {usedAt: now()}).catch(() => {});
            sync.wake();
            sync.fetchFiles(id);
            const startSync = () => {
                sync.push(id);
            };
            let closing;
            return {
                scene,
                onError,
                setThumbnail: (bytes) => thumbnails.set(id, bytes).then(startSync),
                /** Resolves once everything is stored, and starts a sync. */
                async save({thumbnail} = {}) {
                    await openScenes.exclusive(id);
                    if (thumbnail) {
                        await thumbnails.set(id, thumbnail);
                    }
                    startSync();
                },
                close: () => (closing ??= release().then(startSync)),
            };
        },

        async rename(id, wanted) {
            const title = parseTitle(wanted);
            await openScenes.change(id, async () => {
                if ((await rowOf(id)).title === title) {
                    return null;
                }
                // A scene that isn't downloaded has no record yet; its row's title is applied when it comes.
                const changesIn = async (from) => {
                    const record = await from.record(id, SCENE);
                    return record ? [{id: SCENE, collection: SCENE, after: {...record, title}}] : [];
                };
                return {
                    changes: await changesIn(store),
                    async write(tx) {
                        await tx.writeEdits(id, await changesIn(tx));
                        await tx.update(id, {title, unsent: true, editedAt: now()});
                    },
                };
            });
            sync.push(id);
        },

        duplicate: (id) =>
            openScenes.exclusive(id, async () => {
                const row = await rowOf(id);
                const content = row.downloaded ? {entries: await store.entries(id)} : {copyOf: row.copyOf ?? id};
                return add({title: copyTitle(row.title), thumbnail: await thumbnails.read(row), ...content});
            }),

        async remove(id) {
            await store.update(id, {deleting: true, editedAt: now()});
            sync.push(id);
        },

        async keepOffline(id, keep) {
            await store.update(id, {keepOffline: keep});
            if (keep) {
                sync.fetchFiles(id);
            }
        },

        /** @param {{search?: string, sort?: 'edited' | 'created' | 'title', limit?: number}} options */
        async list(options = {}) {
            const rows = await store.list(options);
            sync.fetchThumbnails(rows);
            return rows.map(summaryOf);
        },

        everPulled: async () => (await store.cursor()) !== undefined,

        async summary(id) {
            const row = await store.get(id);
            return row ? summaryOf(row) : null;
        },

        /** The scenes with work that exists only on this device. */
        async unsent() {
            const unstored = (await store.where('downloaded')).filter((row) => !row.waiting && activity.get(row.id).storeError);
            return [...(await store.where('waiting')), ...unstored].map(summaryOf);
        },

        /** Hears the ids of scenes whose summaries may have changed. */
        subscribe(listener) {
            const stops = [store.subscribe(listener), activity.subscribe(listener)];
            return () => stops.forEach((stop) => stop());
        },
    };
}
