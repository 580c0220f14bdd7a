import {AppError} from '../../src/core/errors.js';
import {LIMITS} from '../../src/core/limits.js';
import {assetsNamedBy} from '../../src/core/live/wire.js';
import {PAST_ASSET_LIMIT} from '../../src/core/sync/wire.js';
import {respellEdits} from '../scenes/readSave.js';
import {endingOf} from './sessions.js';

export const viewOnly = () => new AppError('view_only', 'You can view this scene, but not change it');

/**
 * Folds participants' changes into the host's scene, through the writer that saves use.
 * A change is `{peer, edits, id?}`, and its edits are applied all or none.
 */
export function createChanges({sequelize, scenes, assets}, {models: {Seat}, journal, sessions, seats, records}) {
    async function write(session, scene, changes, {mend, transaction}) {
        const roles = new Map((await seats.taken(session.id, transaction)).map(({socketId, role}) => [socketId, role]));
        // A client whose seat has gone to its next socket sends these again there.
        const seated = changes.filter(({peer}) => roles.has(peer.socketId));
        if (seated.length === 0 || endingOf(session)) {
            return null;
        }
        if (seated.some(({peer}) => roles.get(peer.socketId) === 'view')) {
            throw viewOnly();
        }
        await journal.addOutsideSaves(session, transaction, scene);

        const signed = seated.flatMap(({peer, edits}) => edits.map((edit) => ({...edit, ts: edit.ts ?? Date.now(), by: peer.user.id})));
        const sent = await respellEdits(records, session.sceneId, signed, transaction);
        const saved = await scenes.save({ownerId: session.hostId, sceneId: session.sceneId, edits: sent, cause: 'session', mend}, {transaction});
        // An edit that changed nothing is still answered. After the edits come the repairs that they called for.
        const edits = mend ? saved.edits : [...new Set([...sent, ...saved.edits])];
        if (edits.length === 0) {
            throw new AppError('missing', 'That is no longer in the scene');
        }
        const lastChanges = Object.fromEntries(seated.filter(({id}) => id).map(({peer, id}) => [peer.seatId, id]));
        for (const [id, lastChange] of Object.entries(lastChanges)) {
            await Seat.update({lastChange}, {where: {id}, transaction});
        }
        return journal.append(session, edits, {saved: {version: saved.version, changes: lastChanges}, transaction});
    }

    return {
        /** Stores changes as one version and gives their batch of events, or null when none of them counts any more. */
        store: ({id, hostId, sceneId}, changes, {mend}) =>
            sequelize.transaction(async (transaction) => {
                // The scene is locked before the session, as when it is deleted. Its key stays free, because
                // whoever holds the session and changes that row twice has its reference to the scene checked again.
                const scene = await scenes.find(hostId, sceneId, {transaction, lock: transaction.LOCK.NO_KEY_UPDATE, includeDeleted: true});
                return journal.withSession(id, (session) => write(session, scene, changes, {mend, transaction}), transaction);
            }),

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
            await assets.copyTo(user.id, session.hostId, brought).catch((error) => {
                throw error.code === 'storage_full' ? new AppError('storage_full', 'The host’s storage has no room for that file') : error;
            });
        },
    };
}
