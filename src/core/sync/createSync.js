import {AppError} from '../errors.js';
import {createSignal} from '../signal.js';
import {isRefusal, worthTelling} from './failures.js';
import {createLane} from './lane.js';
import {pauseScene} from './pauseScene.js';
import {pullList} from './pullList.js';
import {missingScene} from './rows.js';
import {downloadFiles, syncScene} from './syncScene.js';

const AFTER_EDIT_MS = 2000;

/** Decides when scenes are sent and pulled. Lists, scenes, assets and pictures have a lane each, so none waits for another. */
export function createSync(parts) {
    const {store, openScenes, activity, thumbnails, network, timers} = parts;
    const downloaded = createSignal();

    const lane = (width, run) => createLane({width, run, timers, shouldRetry: (error) => network.isOnline() && !isRefusal(error)});

    const reporting = (name, run) => async (id) => {
        try {
            await run(id);
            activity.set(id, {[name]: undefined});
        } catch (error) {
            activity.set(id, {[name]: worthTelling(error, network.isOnline())});
            throw error;
        }
    };

    const nudgeAll = (target, filter) =>
        store.where(filter).then(
            (rows) => Promise.all(rows.map(({id}) => target.nudge(id))),
            () => {},
        );

    const pictures = createLane({width: 3, run: thumbnails.refresh, timers, shouldRetry: () => false});
    const files = lane(
        2,
        reporting('fileError', (id) => downloadFiles(parts, id).then(downloaded.emit)),
    );
    const fetchWanted = () => network.isOnline() && Promise.all([nudgeAll(files, 'lackingFiles'), nudgeAll(pictures, 'staleThumbnail')]);
    const scenes = lane(
        4,
        reporting('syncError', async (id) => {
            await syncScene(parts, id);
            fetchWanted();
        }),
    );
    const list = lane(1, async () => {
        try {
            await pullList(parts);
        } finally {
            nudgeAll(scenes, 'outOfStep');
        }
        fetchWanted();
    });

    const stops = [
        openScenes.onStored((id) => network.isOnline() && scenes.later(id, AFTER_EDIT_MS)),
        network.subscribe(() => network.isOnline() && list.nudge()),
    ];

    /** Resolves once what was stored before the call is on the server, assets included. */
    async function flush(id, {onProgress} = {}) {
        const stop = activity.subscribe(() => activity.get(id).uploaded !== undefined && onProgress?.(activity.get(id).uploaded));
        try {
            await openScenes.exclusive(id);
            await scenes.now(id);
        } finally {
            stop();
        }
        const row = await store.get(id);
        if (row?.conflictVersion) {
            throw new AppError('conflict', 'This scene also changed on another device. Choose what to keep first.');
        }
        if (!row || row.gone || row.deleting) {
            throw missingScene();
        }
        return {version: row.baseVersion};
    }

    return {
        flush,
        /** Syncs everything. Resolves once the list is fresh; the scenes carry on behind it. */
        pull: () => list.now(),
        /** The same, for triggers that have no one to tell of a failure. */
        wake: () => list.nudge(),
        /** Syncs one scene now. It never rejects: a failure shows in the scene's summary. */
        push: scenes.nudge,
        fetchFiles: files.nudge,
        onDownloaded: downloaded.on,

        /** Syncs a scene, then hands it to a live session. */
        async pause(id) {
            await flush(id);
            const paused = pauseScene(parts, id, () => scenes.nudge(id));
            // Lets a pass that had already begun come to its end.
            await scenes.nudge(id);
            return paused;
        },

        close() {
            stops.forEach((stop) => stop());
            [list, scenes, files, pictures].forEach((each) => each.close());
        },
    };
}
