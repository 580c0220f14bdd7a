import {randomUUID} from 'node:crypto';
import {join} from 'node:path';
import {makeGlb, makeJpeg, makePng} from '../../../test/support/fixtures.js';
import {visit} from '../../../test/support/liveClients.js';
import {listFolder} from '../../../test/support/listFolder.js';
import {startTestServer} from '../../../test/support/server.js';
import {waitFor} from '../../../test/support/waitFor.js';

// Their rows belong to no account and expire by themselves, so they are searched for traces but not counted.
const HOUSEKEEPING = /^(pgboss\..*|public\.(rate_limits|collect_changes))$/;

let server, bob, bobsWork;
beforeAll(async () => {
    server = await startTestServer();
    bob = await server.signUp();
    bobsWork = await createAndPublish(bob, 'harbour');
});
afterAll(() => server?.stop());

async function createAndPublish(user, word) {
    const sceneId = randomUUID();
    const objects = [];
    for (const [kind, bytes] of Object.entries({image: await makePng(), model: await makeGlb()})) {
        const asset = await user.must.upload(bytes, {fields: {sourceUrl: `https://example.test/${word}`}});
        await waitFor(async () => (await user.get(`/assets/${asset.id}/display`)).status === 200);
        objects.push({id: randomUUID(), kind, name: word, assetId: asset.id, position: [0, 0, 0], rotation: [0, 0, 0, 1], scale: [1, 1, 1]});
    }
    await user.must.put(`/scenes/${sceneId}`, {baseVersion: 0, saveId: randomUUID(), title: `Draft of ${word}`, objects});
    await user.must.put(`/scenes/${sceneId}`, {baseVersion: 1, saveId: randomUUID(), title: word});
    await user.must.put(`/scenes/${sceneId}/thumbnail`, await makeJpeg(), {headers: {'content-type': 'image/jpeg'}});
    const publication = await user.must.post('/publications', {sceneId, title: word, description: word, tags: [word], visibility: 'public'});
    return {sceneId, publicationId: publication.id};
}

/** Every row of every table as text, and every path under MEDIA_DIR. */
async function everything() {
    const tables = await server.sql(
        "SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')",
    );
    const rows = await server.sql(tables.map(({name}) => `SELECT '${name}' AS place, t::text AS text FROM ${name} t`).join(' UNION ALL '));
    const entries = listFolder(server.mediaDir);
    return [...rows, ...entries.map((entry) => ({place: entry.isFile() ? 'files' : 'folders', text: join(entry.parentPath, entry.name)}))];
}

async function counts() {
    const counted = (await everything()).filter(({place}) => place !== 'folders' && !HOUSEKEEPING.test(place));
    return counted.reduce((totals, {place}) => ({...totals, [place]: (totals[place] ?? 0) + 1}), {});
}

const tracesOf = async (...marks) => (await everything()).filter(({text}) => marks.some((mark) => text.includes(mark)));
const purged = ({id}) => waitFor(async () => (await server.sql('SELECT FROM users WHERE id = $1', [id])).length === 0);

test('no row or file of a deleted account is left', async () => {
    const bobsSession = await bob.must.post('/sessions', {sceneId: bobsWork.sceneId});
    const before = await counts();
    const ann = await server.signUp({displayName: 'quokka', device: {kind: 'phone', name: 'quokka'}});
    const {sceneId, publicationId} = await createAndPublish(ann, 'quokka');
    const discarded = await createAndPublish(ann, 'quokkas');
    await ann.must.delete(`/scenes/${discarded.sceneId}?baseVersion=2`);
    await ann.must.post(`/collect/${bobsWork.publicationId}`);
    await ann.must.post(`/publications/${bobsWork.publicationId}/remix`, {sceneId: randomUUID()});
    await ann.must.post('/reports', {publicationId: bobsWork.publicationId, reason: 'spam'});
    await ann.must.put(`/blocks/${bob.id}`);
    for (const {code} of [bobsSession, await ann.must.post('/sessions', {sceneId})]) {
        await visit(server.url, code, ann).next('welcome');
    }
    await ann.must.post('/auth/reset/request', {email: ann.email});
    await server.mail.next(ann.email);
    expect((await counts()).files).toBeGreaterThan(before.files);

    await ann.must.delete('/account', {password: ann.password});
    await purged(ann);

    expect(await tracesOf(ann.id, ann.email, 'quokka', sceneId, publicationId)).toEqual([]);
    expect(await counts()).toEqual(before);
    expect((await bob.must.get(`/publications/${bobsWork.publicationId}`)).collectCount).toBe(0);
});

test('tokens and publications end at once, and a purge that fails is tried again', async () => {
    const ann = await server.signUp({displayName: 'numbat'});
    const headset = await server.signIn(ann);
    const {publicationId} = await createAndPublish(ann, 'numbat');
    await bob.must.post(`/collect/${publicationId}`);
    await server.sql(`CREATE TABLE obstacle (user_id uuid REFERENCES users); INSERT INTO obstacle VALUES ('${ann.id}')`);

    await ann.must.delete('/account', {password: ann.password});
    expect((await headset.get('/scenes')).status).toBe(401);
    expect((await server.anonymous.post('/auth/refresh', {refreshToken: headset.refreshToken})).status).toBe(401);
    await expect(server.signIn(ann)).rejects.toThrow('401');
    expect((await server.anonymous.get(`/publications/${publicationId}/snapshot`)).status).toBe(404);
    expect((await bob.must.get('/discovery')).items.map(({id}) => id)).not.toContain(publicationId);

    const afresh = await server.signUp({email: ann.email});
    expect((await afresh.must.get('/scenes')).scenes).toEqual([]);

    await waitFor(() => server.log().includes('A job failed'));
    await server.sql('DELETE FROM obstacle');
    await purged(ann);
    expect(await tracesOf(ann.id, 'numbat')).toEqual([]);
    expect((await afresh.get('/account')).status).toBe(200);
});
