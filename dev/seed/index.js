import {readdirSync} from 'node:fs';
import {seedAccounts} from './accounts.js';

/**
 * Fills a new dev database through the API: first the sample accounts, then each `<name>.seed.js` of this folder in
 * order of name. Those export `seed({url, env, accounts})`, where `accounts` are signed-in API clients.
 */
export async function seedDatabase({url, env}) {
    const accounts = await seedAccounts(url);
    const files = readdirSync(import.meta.dirname).filter((name) => name.endsWith('.seed.js'));
    for (const file of files.sort()) {
        const {seed} = await import(`./${file}`);
        await seed({url, env, accounts});
    }
    // Otherwise Settings would list the seeder among the account's devices.
    await Promise.all(accounts.map((account) => account.must.post('/auth/logout')));
}
