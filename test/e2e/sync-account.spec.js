import {randomUUID} from 'node:crypto';
import {storeScene} from './support/editor.js';
import {expect, test} from './support/index.js';
import {libraryOf} from './support/library.js';

const SETTINGS = 'Profile and settings';

function screensOf({page}) {
    const button = (name) => page.getByRole('button', {name, exact: true}).last();
    const field = (label) => page.getByRole('textbox', {name: label, exact: true});
    async function press(...names) {
        for (const name of names) {
            await button(name).tap();
        }
    }
    return {
        button,
        field,
        press,
        sees: (text) => expect(page.getByText(text).filter({visible: true}).first()).toBeVisible(),
        async submit(name, values) {
            for (const [label, value] of Object.entries(values)) {
                await field(label).fill(value);
            }
            await press(name);
        },
    };
}

test('creating an account, changing it, and getting back in with a mailed code', async ({openPhone, server}) => {
    const phone = await openPhone({user: null});
    const {press, sees, submit, field} = screensOf(phone);
    const email = `${randomUUID()}@example.test`;

    await press('Create account');
    await submit('Create account', {'Display name': 'Kite 🪁', 'E-mail': 'kite@example', Password: 'short'});
    await sees('Enter an e-mail like name@example.com');
    await sees('Use at least 8 characters');
    await submit('Create account', {'E-mail': (await server.signUp()).email, Password: 'first password'});
    await sees('This e-mail already has an account');
    await submit('Create account', {'E-mail': ` ${email.toUpperCase()} `});
    await sees('No scenes yet');

    await press(SETTINGS, 'Display name');
    await submit('Save', {'Display name': 'Paper Kite'});
    await press('Change password');
    await submit('Change password', {'Current password': 'not this one', 'New password': 'second password'});
    await sees('Wrong password');
    await submit('Change password', {'Current password': 'first password'});
    await sees('Password changed');
    expect((await server.signIn({email, password: 'second password'})).displayName).toBe('Paper Kite');

    await phone.page.getByRole('radio', {name: 'Dark'}).tap();
    await press('Sign out');
    await sees('All your scenes are synced.');
    await press('Sign out');
    await sees('Forgot password?');
    await phone.page.reload();

    await submit('Sign in', {'E-mail': email, Password: 'first password'});
    await sees('Wrong password');
    expect(Math.max(...(await phone.pixels()).at({x: 4, y: 400}).slice(0, 3))).toBeLessThan(40);
    await phone.goOffline();
    await press('Sign in');
    await sees('No connection');
    await phone.goOnline();

    await press('Forgot password?', 'Send code');
    const [code] = (await server.mail.next(email)).text.match(/\d{6}/);
    await submit('Set password and sign in', {Code: code.replace(/^\d/, (digit) => 9 - digit), 'New password': 'third password'});
    await sees('That code is wrong or has expired');
    await expect(field('New password')).toHaveValue('third password');
    await submit('Set password and sign in', {Code: code});
    await sees('No scenes yet');
});

test('a remote sign-out keeps unsent work for its account and shows none of it to another', async ({openPhone, server}) => {
    const ann = await server.signUp({device: {kind: 'tablet', name: 'Kitchen tablet'}});
    const sceneId = await storeScene(ann, {title: 'Desk'});
    const phone = await openPhone({user: ann});
    const {press, sees, field} = screensOf(phone);
    const library = libraryOf(phone);
    await expect(library.card('Desk')).toContainText('Synced');

    const headset = await server.signIn(ann, {kind: 'headset', name: 'Studio'});
    await headset.must.get('/scenes');
    await press(SETTINGS);
    await sees('Headset · Synced');
    await press('Sign out Studio');
    await sees('Sign out Studio?');
    await press('Sign out');
    await sees('No headset is signed in');
    expect((await headset.get('/scenes')).status).toBe(401);

    await phone.goOffline();
    const {devices} = await ann.must.get('/account/devices');
    await ann.must.delete(`/account/devices/${devices.find(({kind}) => kind === 'phone').id}`);
    await phone.page.reload();
    await library.choose('Desk', 'Rename');
    await field('Title').fill('Night desk');
    await press('Rename');
    await expect(library.card('Night desk')).toContainText('Pending');
    await press(SETTINGS, 'Sign out');
    await sees('Your changes to “Night desk” are only on this device');
    await press('Cancel');

    await phone.goOnline();
    await sees('You were signed out');
    await expect(field('E-mail')).toHaveValue(ann.email);

    const bob = await server.signUp();
    await phone.signIn(bob);
    await sees('No scenes yet');
    await press(SETTINGS, 'Sign out');
    await sees('Sign out?');
    await press('Sign out');
    await sees('Forgot password?');
    await expect.poll(async () => (await bob.must.get('/account/devices')).devices).toHaveLength(1);

    await phone.signIn(ann);
    await expect(library.card('Night desk')).toContainText('Synced');
    expect((await ann.must.get(`/scenes/${sceneId}`)).title).toBe('Night desk');
    expect((await bob.must.get('/scenes')).scenes).toEqual([]);
});

test('deleting the account takes its password, and clears the server and the device', async ({openPhone, server}) => {
    const ann = await server.signUp();
    await storeScene(ann, {title: 'Desk'});
    const phone = await openPhone({user: ann});
    const {press, sees, submit} = screensOf(phone);
    await expect(libraryOf(phone).card('Desk')).toContainText('Synced');
    await phone.page.evaluate((id) => window.scenelark.ports.files.writeBytes(`${id}/photo.png`, new Uint8Array(8)), ann.id);
    await server.sql('UPDATE token_pairs SET access_expires_at = now() WHERE device_id IN (SELECT id FROM devices WHERE user_id = $1)', [ann.id]);

    await press(SETTINGS, 'Delete account');
    await submit('Delete my account', {Password: 'not this one'});
    await press('Delete');
    await sees('Wrong password');
    await submit('Delete my account', {Password: ann.password});
    await press('Delete');
    await sees('Your account was deleted');

    await expect.poll(() => server.sql('SELECT FROM users WHERE id = $1', [ann.id])).toEqual([]);
    await expect.poll(() => phone.page.evaluate((id) => window.scenelark.ports.files.list(id), ann.id)).toEqual([]);
});
