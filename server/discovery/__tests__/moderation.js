import {publishScene, readAllPages, reportAsEach, signUpMany} from '../../../test/support/publication.js';

export function describeModeration(server) {
    test('a moderator restores a hidden publication, and removes it for good when it is reported again', async () => {
        const [author, moderator, ...reporters] = await signUpMany(server, 7);
        await server.sql(`UPDATE users SET role = 'moderator' WHERE id = $1`, [moderator.id]);
        const [mild, publication] = [await publishScene(author), await publishScene(author)];
        const queue = async () => (await readAllPages(moderator, '/moderation')).filter((item) => item.author.id === author.id);
        const publicStatus = async () => (await server.anonymous.get(`${publication.path}/snapshot`)).status;
        expect((await author.post('/reports', {publicationId: publication.id, reason: 'spam'})).status).toBe(400);

        await reportAsEach(reporters.slice(0, 1), mild, 'other');
        await reportAsEach(reporters, publication, 'copyright');
        expect(await queue()).toMatchObject([
            {id: publication.id, status: 'hidden', reports: {copyright: 5}},
            {id: mild.id, status: 'live', reports: {other: 1}},
        ]);
        expect([await publicStatus(), (await moderator.get(`${publication.path}/snapshot`)).status]).toEqual([404, 200]);

        await moderator.must.post(`/moderation/${publication.id}`, {decision: 'restore'});
        await reportAsEach(reporters, publication);
        expect([await publicStatus(), await queue()]).toMatchObject([200, [{id: mild.id}]]);

        await publication.again();
        await reportAsEach(reporters, publication);
        expect(await publicStatus()).toBe(404);

        await moderator.must.post(`/moderation/${publication.id}`, {decision: 'remove'});
        await author.must.delete(publication.path);
        expect([(await publication.again()).status, await publicStatus()]).toEqual([403, 404]);
        expect(await author.must.get(`${publication.scene.path}/publication`)).toMatchObject({status: 'removed', review: 'removed'});
    });
}
