import {open} from '@op-engineering/op-sqlite';
import {createDatabase} from '../../src/infra/database/createDatabase.js';
import {openRepositories} from '../../src/infra/database/openRepositories.js';

/** A real SQLite database behind the app's own adapter: in memory, or in the folder `location`. */
export const openTestDatabase = (name = 'test.sqlite', location = ':memory:') => createDatabase(open({name, location}));

/** An account's migrated repositories, with their `db`. */
export async function openTestRepositories({userId = 'user', location} = {}) {
    let db;
    const openDatabase = async (name) => (db = await openTestDatabase(name, location));
    return {...(await openRepositories({openDatabase}, userId)), db};
}
