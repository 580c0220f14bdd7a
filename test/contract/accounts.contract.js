import {createApiClient} from '../support/api.js';

export const describeContract = (server) =>
    describe('accounts', () => {
        test('sign-in ignores the case of an e-mail, and refuses a wrong password or a second account', async () => {
            const {email, password, id} = await server.signUp();
            expect((await server.signIn({email: ` ${email.toUpperCase()} `, password})).id).toBe(id);
            const wrong = await server.anonymous.post('/auth/login', {email, password: 'not the password'});
            expect([wrong.status, wrong.body.error.message]).toEqual([401, 'Wrong password']);
            expect((await server.anonymous.post('/auth/signup', {email, password, displayName: 'Twin'})).status).toBe(409);
        });

        test('a refresh gives a working pair, and sign-out ends it', async () => {
            const {refreshToken} = await server.signUp();
            const pair = await server.anonymous.must.post('/auth/refresh', {refreshToken});
            const client = createApiClient(server.url, pair.accessToken);
            expect((await client.get('/scenes')).status).toBe(200);
            await client.must.post('/auth/logout');
            expect((await client.get('/scenes')).status).toBe(401);
            expect((await server.anonymous.post('/auth/refresh', pair)).status).toBe(401);
        });

        test('a user renames the account, and signs devices out one by one or by changing the password', async () => {
            const ann = await server.signUp();
            const [headset, tablet] = [await server.signIn(ann, {kind: 'headset', name: 'Headset'}), await server.signIn(ann)];
            await ann.must.patch('/account', {displayName: 'Renamed'});
            expect(await headset.must.get('/account')).toEqual({...ann.user, displayName: 'Renamed'});

            await headset.must.get('/scenes');
            const listed = (await ann.must.get('/account/devices')).devices.find(({kind}) => kind === 'headset');
            expect(listed).toMatchObject({name: 'Headset', current: false, lastSyncAt: expect.any(String)});
            const statuses = () => Promise.all([ann, headset, tablet].map(async (client) => (await client.get('/account')).status));
            await ann.must.delete(`/account/devices/${listed.id}`);
            expect(await statuses()).toEqual([200, 401, 200]);
            await ann.must.put('/account/password', {currentPassword: ann.password, newPassword: 'another password'});
            expect(await statuses()).toEqual([200, 401, 401]);
        });

        test('a mailed code sets a new password once', async () => {
            const ann = await server.signUp();
            await server.anonymous.must.post('/auth/reset/request', {email: ann.email});
            const [code] = /\d{6}/.exec((await server.mail.next(ann.email)).text);
            const reset = async () => (await server.anonymous.post('/auth/reset', {email: ann.email, code, password: 'another password'})).status;
            expect([await reset(), await reset(), (await ann.get('/account')).status]).toEqual([200, 400, 401]);
        });

        test('deleting the account takes its password and ends its tokens', async () => {
            const ann = await server.signUp();
            expect((await ann.delete('/account', {password: 'not the password'})).body.error.message).toBe('Wrong password');
            await ann.must.delete('/account', {password: ann.password});
            expect((await ann.get('/scenes')).status).toBe(401);
        });
    });
