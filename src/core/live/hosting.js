import {createQueue} from '../sync/queue.js';
import {createLiveSession} from './createLiveSession.js';

/**
 * Hands an account's own scenes to live sessions, and takes them back. The device remembers each session that it
 * hosted until that has ended and the scene is in step again, so that it can rejoin, and never conflicts with it.
 */
export async function openHosting({userId, ports, store, assets, sync, library, conflicts, history}) {
    const {api, settings} = ports;
    const key = `hosted.${userId}`;
    const inTurn = createQueue();
    const hosted = new Map(await settings.get(key));
    const running = new Set();

    const remember = () => (hosted.size > 0 ? settings.set(key, [...hosted]) : settings.remove(key));

    async function isOnlyBySessions(sceneId, sinceVersion, cursor) {
        const page = await history.list(sceneId, cursor);
        const later = page.items.filter(({version}) => version > sinceVersion);
        const goesOn = page.cursor && later.length === page.items.length;
        return later.every(({cause}) => cause === 'session') && (!goesOn || isOnlyBySessions(sceneId, sinceVersion, page.cursor));
    }

    async function isOpen(code) {
        const session = await api.get(`/sessions/${code}`).catch((error) => (error.status === 404 ? null : Promise.reject(error)));
        return session?.state === 'open';
    }

    // What the host changed while cut off from the session goes on top of it, as it would have in the session.
    const settle = (sceneId) =>
        inTurn(async () => {
            const summary = hosted.has(sceneId) && !running.has(sceneId) && (await library.summary(sceneId));
            if (summary?.syncState === 'conflict' && (await isOnlyBySessions(sceneId, summary.version))) {
                await conflicts.resolve(sceneId, {choice: 'merge', version: summary.conflictVersion});
            }
        }).catch(() => {
            // The conflict then stands, and the user chooses.
        });

    // Guests may save again between a merge and its sending.
    async function pause(sceneId, tries = 3) {
        try {
            return await sync.pause(sceneId);
        } catch (error) {
            if (error.code !== 'conflict' || !hosted.has(sceneId) || tries === 0) {
                throw error;
            }
            await settle(sceneId);
            return pause(sceneId, tries - 1);
        }
    }

    /** Starts a session on an open scene, or joins the one that it has. `onError` hears when the device can't store what comes. */
    async function start(sceneId, scene, onError) {
        const paused = await pause(sceneId);
        let stored = Promise.resolve();
        let session;
        // What the device failed to store goes along with the next version, or the base would move past it.
        const unstored = new Map();
        function onSaved({version, changes: latest}) {
            latest.forEach((change) => unstored.set(change.id, change));
            const changes = [...unstored.values()];
            const tickOff = (change) => unstored.get(change.id) === change && unstored.delete(change.id);
            stored = paused.advance({version, changes}).then(() => changes.forEach(tickOff), onError);
        }
        async function takeBack() {
            await stored;
            running.delete(sceneId);
            await paused.resume();
            sync.wake();
        }
        running.add(sceneId);
        try {
            const {code} = await api.post('/sessions', {sceneId});
            hosted.set(sceneId, code);
            await remember();
            const synced = {version: (await store.get(sceneId)).baseVersion, entries: await store.syncedEntries(sceneId)};
            session = createLiveSession({code, ports, assets, scene, synced, onSaved});
            await session.join();
        } catch (error) {
            session?.close();
            takeBack();
            throw error;
        }
        session.subscribe(({status}) => status === 'over' && takeBack());
        return session;
    }

    // The app may have stopped between finding a conflict and settling it.
    hosted.forEach((_, sceneId) => settle(sceneId));

    return {
        start,
        /** Whether a session that this device hosted on the scene is still going. Offline, it rejects. */
        async isLeftOpen(sceneId) {
            if (!hosted.has(sceneId) || (await isOpen(hosted.get(sceneId)))) {
                return hosted.has(sceneId);
            }
            await sync.pull();
            await sync.flush(sceneId);
            if (!running.has(sceneId)) {
                hosted.delete(sceneId);
                await remember();
            }
            return false;
        },
        setRole: ({code}, guestId, role) => api.put(`/sessions/${code}/participants/${guestId}`, {role}),
        remove: ({code}, guestId) => api.delete(`/sessions/${code}/participants/${guestId}`),
        /** A live session is left to close by itself, after the last of what was saved has come. */
        async end(session) {
            await api.delete(`/sessions/${session.code}`);
            return session.getState().status === 'live' || session.close();
        },
        close: library.subscribe((ids) => ids.forEach((id) => hosted.has(id) && !running.has(id) && settle(id))),
    };
}
