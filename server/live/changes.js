import {AppError} from '../../src/core/errors.js';
import {LIMITS} from '../../src/core/limits.js';
import {assetsNamedBy} from '../../src/core/live/wire.js';
import {PAST_ASSET_LIMIT} from '../../src/core/sync/wire.js';
import {notFound} from '../http/errors.js';
import {respellEdits} from '../scenes/readSave.js';
import {endingOf} from './sessions.js';

export const viewOnly = () => new AppError('view_only', 'You can view this scene, but not change it');

function blameHostsStorage(error) {
    throw error.code === 'storage_full' ? new AppError('storage_full', 'The host’s storage has no room for that') : error;
}

/**
 * Folds participants' changes into the host's scene, through the writer that saves use.
 * A change is `{peer, edits, id?}`, and its edits are applied all or none.
 */
export function createChanges({scenes, assets}, {journal, sessions, seats, records}) {
    async function write(known, changes, mend) {
        let session, seated, sent, batch;

        async function edits(transaction, scene) {
            // The scene is locked before the session, as when it is deleted.
            session = await seats.lockFor(known, changes, transaction);
            // A client whose seat has gone to its next socket sends these again there.
            seated = changes.filter(({peer}) => session.roles[peer.socketId]);
            if (seated.length === 0 || endingOf(session)) {
                throw notFound('Session');
            }
            if (seated.some(({peer}) => session.roles[peer.socketId] === 'view')) {
                throw viewOnly();
            }
            await journal.addOutsideSaves(session, transaction, scene);
            const signed = seated.flatMap((change) => change.edits.map((edit) => ({...edit, ts: edit.ts ?? Date.now(), by: change.peer.user.id})));
            sent = await respellEdits(records, session.sceneId, signed, transaction);
            return sent;
        }

        async function alongside(saved, transaction) {
            // An edit that changed nothing is still answered. After the edits come the repairs that they called for.
            const events = mend ? saved.edits : [...new Set([...sent, ...saved.edits])];
            if (events.length === 0) {
                throw new AppError('missing', 'That is no longer in the scene');
            }
            const lastChanges = Object.fromEntries(seated.filter(({id}) => id).map(({peer, id}) => [peer.seatId, id]));
            batch = await journal.append(session, events, {saved: {version: saved.version, changes: lastChanges}, isDeliveredHere: true, transaction});
        }

        await scenes.save({ownerId: known.hostId, sceneId: known.sceneId, cause: 'session', mend, edits, alongside});
        return batch;
    }

    return {
        /** Stores changes as one version and gives their batch of events, or null when none of them counts any more. */
        store: (session, changes, {mend}) => write(session, changes, mend).catch((error) => (error.code === 'not_found' ? null : blameHostsStorage(error))),

        /** Gives the host copies of a guest's own files. Of the host's files, a guest can name only those that the session has shown. */
        async bringAssets({peer: {session, user, role}, edits}) {
            if (role === 'view') {
                throw viewOnly();
            }
            const named = assetsNamedBy(edits);
            if (named.length === 0 || role === 'host') {
                return;
            }
            const shared = await sessions.sharedAssets(session, named);
            const brought = named.filter((id) => !shared.includes(id));
            const {missing, bytes} = await assets.check(user.id, brought);
            if (missing.length > 0) {
                throw new AppError('missing_assets', 'That file isn’t on the server. Import it again.');
            }
            if (bytes > LIMITS.sceneAssetBytes) {
                throw new AppError('limit', PAST_ASSET_LIMIT);
            }
            await assets.copyTo(user.id, session.hostId, brought).catch(blameHostsStorage);
        },
    };
}
