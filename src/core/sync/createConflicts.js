import {AppError} from '../errors.js';
import {LIMITS} from '../limits.js';
import {assetIdsOf} from '../scene/objects.js';
import {SCENE} from '../scene/schema.js';
import {entriesToWire} from '../scene/wire.js';
import {byId, changesBetween, withChanges} from './changes.js';
import {describeChanges} from './describe.js';
import {describeMerge} from './describeMerge.js';
import {mergeScenes} from './merge.js';
import {PAST_ASSET_LIMIT, withAnswer} from './wire.js';

const DELETED = {kind: 'removed', text: 'Deleted the scene'};

const changedAgain = () => new AppError('changedAgain', 'The scene has changed again. Look at both sides once more.');

function describeSide(base, side, {deleted, ...about}) {
    const lines = describeChanges(changesBetween(base, side), (id) => (side.get(id) ?? base.get(id))?.record);
    return {...about, deleted: Boolean(deleted), entries: [...side.values()], changes: deleted ? [DELETED] : lines};
}

/** Shows and settles conflicts. Both sides are on the device, so neither needs a connection. */
export function createConflicts({store, openScenes, thumbnails, assets, newId, now}, sync) {
    const readSides = (id) =>
        store.transaction(async (tx) => {
            const answer = await tx.otherSide(id);
            if (!answer) {
                return null;
            }
            // The sides share the records that they haven't changed, which makes comparing them quick.
            const base = byId(await tx.syncedEntries(id));
            return {row: await tx.get(id), answer, base, mine: withChanges(base, await tx.unsentChanges(id)), other: withAnswer(base, answer)};
        });

    async function tryMerge({answer, base, mine, other}) {
        const merge = mergeScenes(base, mine, other);
        const ids = assetIdsOf([...(merge.entries?.values() ?? [])]);
        const sizes = new Map(answer.assets.map((asset) => [asset.id, asset.bytes]));
        const onlyMine = await assets.totalBytes(ids.filter((assetId) => !sizes.has(assetId)));
        const bytes = ids.reduce((sum, assetId) => sum + (sizes.get(assetId) ?? 0), onlyMine);
        return bytes > LIMITS.sceneAssetBytes ? {refusal: PAST_ASSET_LIMIT} : merge;
    }

    async function outcomeOf(sides, choice) {
        const {row, answer, base, mine, other} = sides;
        const hasEdits = changesBetween(base, mine).length > 0;
        if (choice === 'keepOther') {
            const patch = {editedAt: Date.parse(answer.updatedAt), thumbnailUnsent: false, thumbnailKey: null, serverThumbnailKey: answer.thumbnailKey};
            return {entries: other, setsAside: hasEdits, patch: {...patch, deleting: answer.deleted, unsent: false, cause: null}};
        }
        const {entries, refusal} = choice === 'merge' ? await tryMerge(sides) : {entries: mine};
        if (refusal) {
            throw new AppError('limit', refusal);
        }
        return {
            entries,
            setsAside: hasEdits && choice === 'merge',
            patch: {editedAt: now(), thumbnailUnsent: Boolean(row.thumbnail), unsent: true, cause: choice},
        };
    }

    return {
        /** Both sides and what a merge would do, or null when there is no conflict. `merge` is null when a side is deleted. */
        async read(id) {
            const sides = await openScenes.exclusive(id, () => readSides(id));
            if (!sides) {
                return null;
            }
            const {row, answer, base, mine, other} = sides;
            const merge = row.deleting || answer.deleted ? null : await tryMerge(sides);
            return {
                title: row.title,
                version: answer.version,
                mine: describeSide(base, mine, {deleted: row.deleting, editedAt: row.editedAt}),
                other: describeSide(base, other, {deleted: answer.deleted, editedAt: Date.parse(answer.updatedAt), device: answer.updatedBy}),
                merge: merge && (merge.refusal ? {refusal: merge.refusal} : {...describeMerge(merge), entries: [...merge.entries.values()]}),
            };
        },

        /**
         * Moves the scene onto the other side's version, with the chosen records. Mine is set aside for History in the
         * same transaction that replaces it; the other side is there already.
         * @param {{choice: 'keepMine' | 'keepOther' | 'merge', version: number, thumbnail?: Uint8Array}} decision `version` is the one that was shown
         */
        async resolve(id, {choice, version, thumbnail}) {
            await openScenes.change(id, async () => {
                const sides = await readSides(id);
                if (sides?.answer.version !== version) {
                    throw changedAgain();
                }
                const {row, base, mine, other} = sides;
                const {entries, setsAside, patch} = await outcomeOf(sides, choice);
                return {
                    changes: changesBetween(mine, entries),
                    async write(tx) {
                        const fresh = await tx.get(id);
                        if (fresh.conflictVersion !== version || fresh.deleting !== row.deleting) {
                            throw changedAgain();
                        }
                        if (setsAside) {
                            await tx.addSetAside(id, {id: newId(), body: {...entriesToWire([...mine.values()]), baseVersion: row.baseVersion}});
                        }
                        await tx.setOtherSide(id, null);
                        await tx.dropEdits(id);
                        await tx.writeSynced(id, changesBetween(base, other));
                        await tx.writeEdits(id, changesBetween(other, entries));
                        await tx.update(id, {
                            ...patch,
                            title: entries.get(SCENE).record.title,
                            baseVersion: version,
                            conflictVersion: 0,
                            filesReady: false,
                            setAside: fresh.setAside + Number(setsAside),
                        });
                    },
                };
            });
            await thumbnails.offer(id, thumbnail);
            sync.push(id);
            sync.fetchFiles(id);
        },
    };
}
