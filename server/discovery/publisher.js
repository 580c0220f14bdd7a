import {randomUUID} from 'node:crypto';
import {withoutUnshownColumns} from '../../src/core/chart/published.js';
import {creditSchema} from '../../src/core/discovery/schema.js';
import {wordsOf} from '../../src/core/discovery/search.js';
import {SCENE, assetIdsOf, nameOf} from '../../src/core/scene/index.js';
import {httpError} from '../http/errors.js';

/** The entries, with these fields on the scene's own record. */
export const withSceneFields = (entries, fields) =>
    entries.map((entry) => (entry.collection === SCENE ? {...entry, record: {...entry.record, ...fields}} : entry));

const objectsIn = (entries) => entries.flatMap(({collection, record}) => (collection === 'objects' ? record : []));

/** A scene has one publication for good, so its link, collectors and reports outlast publishing again and unpublishing. */
export function createPublisher({sequelize, scenes, assets}, {Publication, snapshots, covers, searchIndex}) {
    async function checkAssets(ownerId, entries, transaction) {
        const described = await assets.describe(ownerId, assetIdsOf(entries), {transaction});
        const usable = new Set(described.flatMap(({id, state}) => (state === 'failed' ? [] : id)));
        const blocker = objectsIn(entries).find(({assetId}) => assetId && !usable.has(assetId.toLowerCase()));
        if (blocker) {
            const details = {reason: 'Its file is missing or damaged. Delete it or import it again.', body: {objectId: blocker.id}};
            throw httpError(422, 'unpublishable', `“${nameOf(blocker)}” can't be published`, details);
        }
    }

    async function freeze({ownerId, snapshotKey, coverBytes}, {sceneId, viewpoint, cover, ...listing}, transaction) {
        const {version, entries} = await scenes.read(ownerId, sceneId, {transaction, lock: true});
        const earlier = await Publication.findOne({where: {ownerId, sceneId}, transaction, lock: true});
        if (earlier?.review === 'removed') {
            throw httpError(403, 'removed', "A moderator removed this scene, so it can't be published again");
        }
        await checkAssets(ownerId, entries, transaction);

        const own = entries.find(({collection}) => collection === SCENE).record;
        const words = wordsOf(listing);
        const fields = {
            ...listing,
            snapshotKey,
            sceneVersion: version,
            searchText: words.join(' '),
            objectCount: objectsIn(entries).length,
            remixedFrom: creditSchema.safeParse(own.remixedFrom).data ?? earlier?.remixedFrom,
            withdrawn: false,
            publishedAt: sequelize.fn('now'),
            // A scene that was shared by link is new to Discovery.
            ...(earlier?.visibility === 'link' && {position: sequelize.fn('nextval', 'publications_position_seq')}),
        };
        const dropped = earlier?.words;
        if (earlier) {
            await covers.removeAfter(transaction, earlier);
        }
        const publication = await (earlier?.update(fields, {transaction}) ?? Publication.create({ownerId, sceneId, ...fields}, {transaction}));
        const frozen = withSceneFields(withoutUnshownColumns(entries), {title: listing.title, viewpoint: viewpoint ?? own.viewpoint});
        const bytes = await snapshots.write(publication, {version, entries: frozen, coverBytes}, transaction);
        await searchIndex.update({added: listing.visibility === 'public' ? words : [], dropped}, transaction);
        await scenes.charge(ownerId, bytes, transaction);
    }

    return {
        async publish(ownerId, request) {
            const cover = {ownerId, snapshotKey: randomUUID()};
            const picture = await covers.choose(ownerId, request);
            await sequelize.transaction(async (transaction) => {
                await freeze({...cover, coverBytes: picture.length}, request, transaction);
                // Last, so that a refusal leaves no file. It is never taken back: a commit that seems to fail may have happened.
                await covers.write(cover, picture);
            });
        },

        /** Takes down one owner's publications that match, and gives their number. */
        async withdraw(where, transaction) {
            const withdrawn = await Publication.findAll({where, transaction, lock: true});
            const [count] = await Publication.update({withdrawn: true}, {where: {id: withdrawn.map(({id}) => id)}, transaction});
            let freed = 0;
            for (const publication of withdrawn) {
                freed += await snapshots.remove(publication.id, transaction);
                await covers.removeAfter(transaction, publication);
            }
            if (count > 0) {
                await searchIndex.update({dropped: withdrawn.flatMap(({words}) => words)}, transaction);
                await scenes.charge(withdrawn[0].ownerId, -freed, transaction);
            }
            return count;
        },
    };
}
