import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {createApiClient} from '../../../test/support/api.js';
import {startTestServer} from '../../../test/support/server.js';

let server;
beforeAll(async () => {
    server = await startTestServer({env: {TRUST_PROXY: '1'}});
});
afterAll(() => server?.stop());

const post = (...call) => server.anonymous.post(...call);
const from = (address) => ({headers: {'x-forwarded-for': address}});
const refresh = ({refreshToken}) => post('/auth/refresh', {refreshToken});
const isSignedIn = async ({accessToken}) => (await createApiClient(server.url, accessToken).get('/account')).ok;
const times = (count, call) => Promise.all(Array.from({length: count}, (_, index) => call(index)));
const statusesOf = (answers) => answers.map(({status}) => status).sort();

describe('signing up and in', () => {
    test('an e-mail ignores case and outer spaces, and a password how its accents are composed', async () => {
        const ann = await server.signUp({email: '  Ann@Example.test ', password: 'caf\u00e9 au lait'});
        const again = await post('/auth/login', {email: 'ANN@example.TEST', password: 'cafe\u0301 au lait'});
        expect(again.body.user).toEqual({...ann.user, email: 'ann@example.test'});

        const taken = await post('/auth/signup', {email: 'ann@example.test', password: 'another one', displayName: 'Other'});
        expect(taken).toMatchObject({status: 409, body: {error: {code: 'email_taken', field: 'email'}}});
    });

    test.each([
        ['email', 'ann@example'],
        ['email', 'a@example.test, b@example.test'],
        ['email', 'a\0@example.test'],
        ['password', '🌸'.repeat(7)],
        ['displayName', '   '],
        ['displayName', '🌸'.repeat(31)],
    ])('refuses the %s %j by name', async (field, value) => {
        const answer = await post('/auth/signup', {email: 'new@example.test', password: 'long enough', displayName: '🌸'.repeat(30), [field]: value});
        expect(answer).toMatchObject({status: 400, body: {error: {field}}});
    });

    test('a wrong password and an unknown e-mail get the same answer', async () => {
        const {email} = await server.signUp();
        const wrong = await post('/auth/login', {email, password: 'not this'});
        expect(wrong).toMatchObject({status: 401, body: {error: {message: 'Wrong password'}}});
        expect(await post('/auth/login', {email: 'nobody@example.test', password: 'not this'})).toMatchObject({status: 401, body: wrong.body});
    });

    test('no password or token is stored or logged', async () => {
        const ann = await server.signUp();
        await ann.must.get('/account');
        const rows = await server.sql('SELECT u::text AS row FROM users u UNION ALL SELECT p::text FROM token_pairs p');
        for (const secret of [ann.password, ann.accessToken, ann.refreshToken]) {
            expect(JSON.stringify(rows) + server.log()).not.toContain(secret);
        }
        expect(server.log()).not.toContain(ann.email);
    });

    test('guessing stops after ten tries, even all at once, and locks out no one else', async () => {
        const [ann, bob] = await times(2, () => server.signUp());
        const guesses = await times(14, (index) => post('/auth/login', {email: ann.email, password: `guess ${index}`}, from('192.0.2.1')));
        expect(statusesOf(guesses)).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);

        const logIn = ({email, password}, address) => post('/auth/login', {email, password}, from(address));
        expect(await logIn(ann, '192.0.2.1')).toMatchObject({status: 429, headers: {'retry-after': expect.stringMatching(/^\d+$/)}});
        expect(statusesOf([await logIn(ann, '192.0.2.2'), await logIn(bob, '192.0.2.1')])).toEqual([200, 200]);
    });

    test('the addresses of one IPv6 subscriber share their guesses', async () => {
        const {email, password} = await server.signUp();
        await times(10, (index) => post('/auth/login', {email, password: 'a guess'}, from(`2001:db8:0:1::${index}`)));
        expect((await post('/auth/login', {email, password}, from('2001:db8:0:1:f::'))).status).toBe(429);
        expect((await post('/auth/login', {email, password}, from('2001:db8:0:2::'))).status).toBe(200);
    });

    test('a class of 40 behind one address can sign up, mistype and sign in', async () => {
        const answers = await times(40, async (index) => {
            const pupil = {email: `pupil${index}@example.test`, password: 'first lesson', displayName: 'Pupil'};
            await post('/auth/signup', pupil, from('192.0.2.40'));
            await post('/auth/login', {...pupil, password: 'frist lesson'}, from('192.0.2.40'));
            return post('/auth/login', pupil, from('192.0.2.40'));
        });
        expect(statusesOf(answers)).toEqual(Array(40).fill(200));
    });
});

describe('tokens', () => {
    test('a refresh replaces an expired access token, and using the new pair ends the old', async () => {
        const ann = await server.signUp();
        await server.sql('UPDATE token_pairs SET access_expires_at = now() WHERE device_id IN (SELECT id FROM devices WHERE user_id = $1)', [ann.id]);
        expect(await isSignedIn(ann)).toBe(false);
        expect(await isSignedIn((await refresh(ann)).body)).toBe(true);
        expect((await refresh(ann)).status).toBe(401);
    });

    test('a refresh whose reply is lost can be repeated, and its late copy does no harm', async () => {
        const ann = await server.signUp();
        const [lost, received, late] = [await refresh(ann), await refresh(ann), await refresh(ann)];
        expect(await isSignedIn(received.body)).toBe(true);
        expect([await isSignedIn(lost.body), await isSignedIn(late.body), await isSignedIn(received.body)]).toEqual([false, false, true]);
    });

    test('signing out ends both tokens of that device only', async () => {
        const phone = await server.signUp();
        const tablet = await server.signIn(phone);
        await phone.must.post('/auth/logout');
        expect([await isSignedIn(phone), (await refresh(phone)).ok, await isSignedIn(tablet)]).toEqual([false, false, true]);
    });
});

describe('the account', () => {
    test('lists its devices with their last sync, and only its owner can sign one out', async () => {
        const phone = await server.signUp({device: {kind: 'phone', name: 'Pixel'}});
        const headset = await server.signIn(phone, {kind: 'headset', name: 'Studio'});
        await headset.must.get('/scenes');
        const {devices} = await phone.must.get('/account/devices');
        expect(devices).toMatchObject([
            {kind: 'headset', name: 'Studio', current: false, lastSyncAt: expect.any(String)},
            {kind: 'phone', name: 'Pixel', current: true, lastSyncAt: null},
        ]);

        const path = `/account/devices/${devices[0].id}`;
        expect((await (await server.signUp()).delete(path)).status).toBe(404);
        await phone.must.delete(path);
        expect([await isSignedIn(headset), (await refresh(headset)).ok]).toEqual([false, false]);
    });

    test('changing the password needs the present one, and signs the other devices out', async () => {
        const phone = await server.signUp();
        const tablet = await server.signIn(phone);
        const change = (currentPassword) => phone.put('/account/password', {currentPassword, newPassword: 'a new password'});
        expect(await change('not this')).toMatchObject({status: 403, body: {error: {field: 'currentPassword'}}});
        expect((await change(phone.password)).status).toBe(204);
        expect([await isSignedIn(phone), await isSignedIn(tablet)]).toEqual([true, false]);
        await expect(server.signIn(phone)).rejects.toThrow('401');
        expect((await server.signIn({email: phone.email, password: 'a new password'})).id).toBe(phone.id);
    });

    test('only an operator can give a role', async () => {
        const ann = await server.signUp({role: 'moderator'});
        await ann.must.patch('/account', {displayName: ' Ann ', role: 'moderator'});
        expect(await ann.must.get('/account')).toMatchObject({displayName: 'Ann', role: 'member'});

        await promisify(execFile)(process.execPath, ['server/admin.js', 'grant', ann.email.toUpperCase(), 'moderator'], {env: {...process.env, ...server.env}});
        expect((await ann.must.get('/account')).role).toBe('moderator');
    });
});

describe('resetting a password', () => {
    async function codeFor({email}) {
        await server.anonymous.must.post('/auth/reset/request', {email});
        return (await server.mail.next(email)).text.match(/\d{6}/)[0];
    }
    const reset = ({email}, code, options) => post('/auth/reset', {email, code, password: 'a new password'}, options);
    const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

    test('a code works once, however it is spaced, and signs every device out', async () => {
        const ann = await server.signUp();
        const code = await codeFor(ann);
        expect(statusesOf(await times(2, () => reset(ann, ` ${code.slice(0, 3)} ${code.slice(3)}\n`)))).toEqual([200, 400]);
        expect(await isSignedIn(ann)).toBe(false);
        expect((await server.signIn({email: ann.email, password: 'a new password'})).id).toBe(ann.id);
    });

    test("a code expires, and doesn't open another account", async () => {
        const [ann, bob] = await times(2, () => server.signUp());
        const code = await codeFor(ann);
        expect((await reset(bob, code)).body.error.code).toBe('wrong_code');
        await server.sql("UPDATE reset_codes SET expires_at = now() - interval '1 minute' WHERE user_id = $1", [ann.id]);
        expect((await reset(ann, code)).body.error.code).toBe('wrong_code');
    });

    test('guesses are counted for the account, from whatever address', async () => {
        const ann = await server.signUp();
        const code = await codeFor(ann);
        expect(statusesOf(await times(6, (index) => reset(ann, otherThan(code), from(`192.0.2.${index}`))))).toEqual(Array(6).fill(400));
        expect((await reset(ann, code)).status).toBe(429);
    });

    test('an unknown e-mail gets the usual answer and no mail', async () => {
        expect((await post('/auth/reset/request', {email: 'nobody@example.test'})).status).toBe(204);
        await codeFor(await server.signUp());
        expect(server.mail.all().map(({to}) => to)).not.toContain('nobody@example.test');
    });
});
