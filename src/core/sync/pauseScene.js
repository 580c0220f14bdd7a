import equal from 'fast-deep-equal';
import {titleIn} from './changes.js';

/** Stops a scene's saves and pulls while the server is its one writer. Autosave goes on, so an edit without an echo stays unsent. */
export function pauseScene({store, openScenes, activity, now}, id, onResume) {
    activity.set(id, {paused: true});
    return {
        /**
         * Moves the base to `version`. `changes` are the server's records since the last call, and the open scene
         * must have had their edits already. Where it still differs from them, the difference stays unsent.
         */
        advance: ({version, changes}) =>
            openScenes.exclusive(id, (scene) => {
                const present = changes.map((change) => ({...change, after: scene ? scene.stored(change.id) : change.after}));
                return store.transaction(async (tx) => {
                    await tx.writeSynced(id, changes);
                    await tx.writeEdits(
                        id,
                        present.filter(({after}, index) => !equal(after, changes[index].after)),
                    );
                    await tx.update(id, {
                        ...titleIn(present),
                        ...(changes.some(({after}) => after?.assetId) && {filesReady: false}),
                        unsent: await tx.dropEmptyEdits(id),
                        editedAt: now(),
                        baseVersion: version,
                        serverVersion: Math.max(version, (await tx.get(id)).serverVersion),
                    });
                });
            }),

        resume() {
            activity.set(id, {paused: false});
            return onResume();
        },
    };
}
