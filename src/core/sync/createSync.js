import {AppError} from '../errors.js';
import {createSignal} from '../signal.js';
import {isRefusal, worthTelling} from './failures.js';
import {createLane} from './lane.js';
import {pauseScene} from './pauseScene.js';
import {pullList} from './pullList.js';
import {createRefusals} from './refusals.js';
import {missingScene} from './rows.js';
import {downloadFiles, syncScene} from './syncScene.js';
import {createThumbnailLane} from './thumbnailLane.js';

const AFTER_EDIT_MS = 2000;

/** Decides when scenes are sent and pulled. Lists, scenes, assets and pictures have a lane each, so none waits for another. */
export function createSync(parts) {
    const {store, openScenes, activity, network, timers} = parts;
    const downloaded = createSignal();
    const refusals = createRefusals(parts);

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

    const rowsWhere = (filter) => store.where(filter).catch(() => []);

    const pictures = createThumbnailLane(parts);
    const files = lane(
        2,
        reporting('fileError', async (id) => (await downloadFiles(parts, id)) && downloaded.emit()),
    );
    const fetchLacking = (rows) => network.isOnline() && rows.forEach(({id, lackingFiles}) => lackingFiles && files.nudge(id));

    async function passOver(id) {
        const row = await refusals.watch(id, syncScene(parts, id));
        if (row) {
            fetchLacking([row]);
            pictures.fetch([row]);
        }
    }
    const scenes = lane(4, reporting('syncError', passOver));

    const list = lane(1, async () => {
        try {
            await pictures.fetchAfter(pullList(parts));
        } finally {
            const isDue = (row) => !refusals.isRecent(row.id) || row.serverVersion > row.baseVersion;
            (await rowsWhere('outOfStep')).filter(isDue).forEach(({id}) => scenes.nudge(id));
        }
        fetchLacking(await rowsWhere('lackingFiles'));
    });

    async function sendSoon(id) {
        if (network.isOnline() && !(await refusals.stillNamesRefusedFile(id))) {
            scenes.later(id, AFTER_EDIT_MS);
        }
    }

    const stops = [openScenes.onStored(sendSoon), network.subscribe(() => network.isOnline() && list.nudge())];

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
        /** The same, and sends again what was refused, for when the user may have made room. */
        retryAll() {
            refusals.clear();
            return list.now();
        },
        /** Like `pull`, for triggers that have no one to tell of a failure. */
        wake: () => list.nudge(),
        /** Syncs one scene now. It never rejects: a failure shows in the scene's summary. */
        push: scenes.nudge,
        fetchFiles: files.nudge,
        /** Fetches the pictures of the rows that the Library shows. */
        fetchThumbnails: pictures.show,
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
