import {createScene} from '../scene/createScene.js';
import {createSignal} from '../signal.js';
import {editsFor, titleIn} from './changes.js';
import {createKeyedQueue} from './queue.js';
import {missingScene} from './rows.js';

const OWN_SOURCES = ['user', 'undo'];
const RETRY_MS = 3000;

/**
 * The scenes that are in memory, and their autosave. Everything that changes a scene's stored records takes its turn
 * here, so memory and storage never disagree about which came first.
 */
export function createOpenScenes({store, activity, now, timers}) {
    const opened = new Map();
    const inTurn = createKeyedQueue();
    const stored = createSignal();
    const closed = createSignal();

    // Edits that arrive during a write gather in `unstored`, and the next write takes only their latest values.
    async function storeEdits(id) {
        const open = opened.get(id);
        if (!open?.unstored.size) {
            return;
        }
        const taken = open.unstored;
        open.unstored = new Map();
        const changes = [...taken].map(([recordId, collection]) => ({id: recordId, collection, after: open.scene.stored(recordId)}));
        try {
            await store.transaction(async (tx) => {
                await tx.writeEdits(id, changes);
                await tx.update(id, {unsent: true, editedAt: now(), ...titleIn(changes)});
            });
        } catch (error) {
            open.unstored = new Map([...taken, ...open.unstored]);
            throw error;
        }
        activity.set(id, {storeError: undefined});
        stored.emit(id);
    }

    // A scene whose edits couldn't be stored stays in memory, even once closed, until they can.
    function autosave(id, open) {
        timers.clearTimeout(open.retry);
        return inTurn(id, async () => {
            await storeEdits(id);
            if (open.users === 0 && opened.get(id) === open) {
                opened.delete(id);
                closed.emit(id);
            }
        }).catch((error) => {
            if (!activity.get(id).storeError) {
                open.errors.emit(error);
            }
            activity.set(id, {storeError: error});
            timers.clearTimeout(open.retry);
            open.retry = timers.setTimeout(() => autosave(id, open), RETRY_MS);
        });
    }

    async function load(id) {
        const entries = await store.entries(id);
        if (entries.length === 0) {
            throw missingScene();
        }
        const open = {scene: createScene(entries), unstored: new Map(), assetIds: new Set(), errors: createSignal(), users: 0};
        // A script's lastError is no edit of the user's, so it waits to be stored with one.
        const riders = new Map();
        open.scene.subscribe(({source, changes}) => {
            changes.forEach(({before, after}) => open.assetIds.add(before?.assetId).add(after?.assetId));
            if (source === 'script') {
                changes.forEach((change) => riders.set(change.id, change));
            } else if (OWN_SOURCES.includes(source)) {
                const touched = [...riders.values(), ...changes];
                riders.clear();
                touched.forEach((change) => open.unstored.set(change.id, change.collection));
                autosave(id, open);
            }
        });
        opened.set(id, open);
        return open;
    }

    /** Runs `work(scene if open)` once the scene's edits are stored, while nothing else writes to it. */
    const exclusive = (id, work) =>
        inTurn(id, async () => {
            await storeEdits(id);
            return work?.(opened.get(id)?.scene);
        });

    return {
        exclusive,
        isOpen: (id) => opened.has(id),
        /** The assets that the open scenes' changes have named, which an undo may bring back. */
        touchedAssetIds: () => [...opened.values()].flatMap(({assetIds}) => [...assetIds].filter(Boolean)),
        /** Hears the id of each scene whose edits were stored. */
        onStored: stored.on,
        onClosed: closed.on,

        acquire: (id) =>
            inTurn(id, async () => {
                const open = opened.get(id) ?? (await load(id));
                open.users += 1;
                return {
                    scene: open.scene,
                    onError: open.errors.on,
                    release() {
                        open.users -= 1;
                        return autosave(id, open);
                    },
                };
            }),

        /**
         * Changes a scene from outside the editor. `plan` reads the store and returns `{changes, write(tx)}`, or
         * nothing. It runs again if the user edits meanwhile. The open scene gets the changes first, so that any
         * later edit is made on top of them.
         */
        change: (id, plan) =>
            inTurn(id, async () => {
                let planned;
                do {
                    await storeEdits(id);
                    planned = await plan();
                } while (planned && opened.get(id)?.unstored.size);
                if (!planned) {
                    return;
                }
                const show = (edits) => opened.get(id)?.scene.apply(edits, {source: 'remote', trusted: true});
                const shown = show(editsFor(planned.changes));
                try {
                    await store.transaction(planned.write);
                } catch (error) {
                    show(shown?.inverse);
                    throw error;
                }
            }),

        async close() {
            await Promise.all([...opened].map(([id, open]) => autosave(id, open)));
            opened.forEach((open) => timers.clearTimeout(open.retry));
        },
    };
}
