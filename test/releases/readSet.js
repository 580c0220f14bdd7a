import {createHash} from 'node:crypto';
import {loadSettings, useSettings} from '../../src/app/store/settings.js';
import {originOf} from '../../src/core/discovery/snapshotFiles.js';
import {importArchive} from '../../src/core/export/archive/importArchive.js';
import {assetIdsOf, createScene, entriesFromWire} from '../../src/core/scene/index.js';
import {pathOf} from '../../src/core/sketch/index.js';
import {joinAs} from '../support/liveClients.js';
import {accountOf} from './accounts.js';

const pick = (source, names) => Object.fromEntries(names.split(' ').map((name) => [name, source[name]]));
const byTitle = {sort: 'title'};

async function keyed(items, keyOf, read) {
    const result = {};
    for (const item of items) {
        result[keyOf(item)] = await read(item);
    }
    return result;
}

const titled = (items, read) => keyed(items, ({title}) => title, read);

/** Each record as it is drawn and played: with its defaults, and a stroke with its points decoded. */
function shown(entries) {
    const scene = createScene(entries);
    const decoded = ({packed, points, ...stroke}) => ({...stroke, path: pathOf({packed, points})});
    const ids = entries.map(({record}) => record.id).sort();
    return ids.map((id) => [scene.collectionOf(id), scene.collectionOf(id) === 'strokes' ? decoded(scene.get(id)) : scene.get(id)]);
}

/** A scene's records, and the hashes of its files: the `originals`, or else those that are drawn. */
async function contentOf({assets, ports: {files}}, entries, {originals, origin} = {}) {
    async function describeFile(id) {
        const {path, info} = originals ? {path: await assets.originalPath(id)} : await assets.loaderFor(origin).file(id);
        return {sha256: await files.sha256(path), info};
    }
    return {records: shown(entries), files: await keyed(assetIdsOf(entries), String, describeFile)};
}

async function openScene(app, id, options) {
    const {scene, close} = await app.library.open(id);
    return contentOf(app, scene.entries(), options).finally(close);
}

const cardsOf = async ({library}, names) => (await library.list(byTitle)).map((summary) => pick(summary, `id title version syncState ${names}`));

async function readPhone(app) {
    const {library, conflicts, collection, ports} = app;
    const listed = await library.list(byTitle);
    const onDevice = listed.filter(({downloaded}) => downloaded);
    const inConflict = listed.filter(({syncState}) => syncState === 'conflict');
    const collected = collection.list().map(({publication, keepOffline}) => ({...publication, keepOffline}));
    await loadSettings(ports);
    return {
        settings: pick(useSettings.getState(), 'colorScheme cacheLimit'),
        library: await cardsOf(app, 'downloaded keepOffline'),
        unsent: (await library.unsent()).map(({title}) => title).sort(),
        scenes: await titled(onDevice, async ({id, thumbnail}) => ({...(await openScene(app, id)), thumbnail: await ports.files.sha256(thumbnail)})),
        conflicts: await titled(inConflict, async ({id}) => {
            const {mine, other} = await conflicts.read(id);
            return {mine: shown(mine.entries), other: shown(other.entries), otherDevice: other.device.name};
        }),
        collected: await titled(collected, async ({id, status, keepOffline}) => ({
            status,
            keepOffline,
            ...(status === 'live' && (await contentOf(app, await collection.open(id), {origin: originOf(id)}))),
        })),
    };
}

async function readHistory({history}, sceneId) {
    const {items} = await history.list(sceneId);
    return Promise.all(
        items.map(async ({id, version, cause, device}) => ({version, cause, device: device?.name, records: shown(await history.read(sceneId, id))})),
    );
}

/** What a phone finds on the server, of the scenes that are `wanted`. */
async function readAccount(app, wanted = () => true) {
    await app.sync.pull();
    const ids = (await app.library.list()).map(({id}) => id);
    await Promise.all(ids.map((id) => app.sync.push(id)));
    const readScene = async ({id, version}) => ({...(await openScene(app, id, {originals: true})), history: version > 1 ? await readHistory(app, id) : []});
    return {
        library: await cardsOf(app, 'deleted'),
        scenes: await titled((await app.library.list(byTitle)).filter(wanted), readScene),
        recentlyDeleted: await titled(await app.history.deletedScenes(), ({id}) => readHistory(app, id)),
    };
}

async function readShared(server) {
    const [maker, moderator] = await Promise.all(['Maker', 'Moderator'].map(async (role) => (await server.signIn(accountOf(role))).must));
    const hashAt = async (path) =>
        createHash('sha256')
            .update(await maker.get(path))
            .digest('hex');
    const titlesAt = async (path) => (await maker.get(path)).items.map(({title}) => title);

    async function readPublication({id}) {
        const path = `/publications/${id}`;
        const entries = entriesFromWire(await server.anonymous.must.get(`${path}/snapshot`));
        return {
            ...pick(await maker.get(path), 'id description tags visibility status allowRemix author collectCount collected remixedFrom'),
            records: shown(entries),
            files: await keyed(assetIdsOf(entries), String, (assetId) => hashAt(`${path}/assets/${assetId}`)),
            cover: await hashAt(`${path}/cover`),
        };
    }

    const pictured = (await maker.get('/scenes')).scenes.filter(({thumbnailKey, deleted}) => thumbnailKey && !deleted);
    return {
        devices: (await maker.get('/account/devices')).devices.map(({kind}) => kind).sort(),
        thumbnails: await titled(pictured, ({id}) => hashAt(`/scenes/${id}/thumbnail`)),
        publications: await titled((await maker.get('/discovery')).items, readPublication),
        found: await titlesAt('/discovery?q=everythng'),
        collection: await titlesAt('/collection'),
        reported: (await moderator.get('/moderation')).items.map((item) => pick(item, 'title status reports')),
        blocked: (await moderator.get('/blocks')).authors,
        catalog: await titled((await maker.get('/catalog/search?q=sample&type=gif')).items, ({id}) => hashAt(`/catalog/${id}/file`)),
    };
}

async function rejoinSession(server, {library, hosting}) {
    const [{id}] = await library.list({search: 'In a session'});
    const wasLeftOpen = await hosting.isLeftOpen(id);
    const {scene, close} = await library.open(id);
    const host = await hosting.start(id, scene);
    const guest = await joinAs(await server.signIn(accountOf('Author')), host.code, () => server.url);
    const seen = {wasLeftOpen, code: host.code, records: shown(guest.scene.entries())};
    [guest, host].forEach((session) => session.close());
    await close();
    return seen;
}

async function sendUnsentWork(phone, app) {
    const unsent = await app.library.unsent();
    phone.setOnline(true);
    await app.sync.pull();
    for (const {id, conflictVersion: version} of unsent) {
        await (version > 0 && app.conflicts.resolve(id, {choice: 'merge', version}));
        await app.sync.push(id);
    }
    return unsent.map(({id}) => id);
}

async function readArchive(app, bytes) {
    const {files} = app.ports;
    const picked = {size: bytes.length, copyTo: (path) => files.writeBytes(path, bytes)};
    return openScene(app, await importArchive(picked, {...app, files, scratchPath: 'picked/archive'}), {originals: true});
}

/**
 * Goes through a restored set as its users would, and gives all that they find, as plain data without times.
 * An older set's expected values are compared with this, so add to it and rename nothing.
 */
export async function readSet({server, phone, newPhone, archive}) {
    const app = await phone.resume();
    const newApp = await newPhone.signIn(accountOf('Maker'), {kind: 'tablet', name: 'Tablet'});
    const found = {phone: await readPhone(app), account: await readAccount(newApp), shared: await readShared(server)};
    const sentIds = await sendUnsentWork(phone, app);
    found.sent = {stillUnsent: await app.library.unsent(), ...(await readAccount(newApp, ({id}) => sentIds.includes(id)))};
    found.session = await rejoinSession(server, app);
    found.archive = await readArchive(newApp, archive);
    return JSON.parse(JSON.stringify(found));
}
