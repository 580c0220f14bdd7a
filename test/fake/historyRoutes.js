import {notFound} from '../../server/http/errors.js';
import {createScene, entriesToWire} from '../../src/core/scene/index.js';
import {byId, changesBetween} from '../../src/core/sync/changes.js';
import {outlineChanges} from '../../src/core/sync/describe.js';
import {SAVE_BODY_BYTES, editsFromWire, setAsideBody} from '../../src/core/sync/wire.js';
import {missingAssetsOf} from './assetRoutes.js';
import {findScene, isRestorable, summaryOf} from './fakeScenes.js';

function keptOf({versions, oldestVersion, sides}) {
    const numbered = versions.map((kept, index) => ({...kept, id: String(index + 1), version: index + 1, base: versions[index - 1]?.entries}));
    return [...sides.values(), ...numbered.slice(oldestVersion - 1)].sort((a, b) => b.version - a.version);
}

function itemOf({id, version, cause, device, createdAt, entries, base = []}) {
    const present = byId(entries);
    const changes = outlineChanges(changesBetween(byId(base), present), (holder) => present.get(holder)?.record);
    return {id, version, cause, device, createdAt, changes, objectCount: entries.filter(({collection}) => collection === 'objects').length};
}

export function addRoutes({route, state}) {
    const find = ({user, params}) => findScene(state, user.id, params.id, {includeDeleted: true});

    route({
        method: 'get',
        path: '/scenes/:id/history',
        handler(call) {
            const scene = find(call);
            const listed = keptOf(scene).filter(({deleted}) => !deleted);
            return {scene: summaryOf(scene), items: listed.map(itemOf), cursor: null};
        },
    });

    route({
        method: 'get',
        path: '/scenes/:id/history/:entry',
        handler(call) {
            const scene = find(call);
            const kept = keptOf(scene).find(({id}) => id === call.params.entry);
            if (!kept) {
                throw notFound('Version');
            }
            return {...summaryOf(scene), ...entriesToWire(kept.entries, {whole: true}), version: kept.version, full: true};
        },
    });

    route({
        method: 'post',
        path: '/scenes/:id/history',
        body: setAsideBody,
        bodyLimit: SAVE_BODY_BYTES,
        status: 201,
        handler(call) {
            const {versions, sides} = find(call);
            const {saveId: id, baseVersion} = call.body;
            const side = createScene([]);
            side.apply(editsFromWire(call.body), {mend: true});
            const about = {id, version: versions.length, cause: 'notChosen', device: call.device, createdAt: new Date()};
            sides.set(id, sides.get(id) ?? {...about, entries: side.entries(), base: versions[baseVersion - 1]?.entries});
            return {id, missingAssets: missingAssetsOf(state, call.user.id, side.entries())};
        },
    });

    route({
        method: 'get',
        path: '/deleted-scenes',
        handler: ({user}) => ({scenes: [...state.scenes.values()].filter((scene) => scene.ownerId === user.id && isRestorable(scene)).map(summaryOf)}),
    });
}
