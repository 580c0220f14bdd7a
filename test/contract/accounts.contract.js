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

        test('deleting the account takes its password and ends its tokens', async () => {
            const ann = await server.signUp();
            expect((await ann.delete('/account', {password: 'not the password'})).body.error.message).toBe('Wrong password');
            await ann.must.delete('/account', {password: ann.password});
            expect((await ann.get('/scenes')).status).toBe(401);
        });
    });
