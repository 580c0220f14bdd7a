import {readdir} from 'node:fs/promises';
import {join} from 'node:path';
import {AppError} from '../../src/core/errors.js';

/** Runs `work(transaction)` while no other server process changes the schema. */
export function withSchemaLock({sequelize, sql}, work) {
    return sequelize.transaction(async (transaction) => {
        await sql("SELECT pg_advisory_xact_lock(hashtext('scenelark schema'))", undefined, transaction);
        return work(transaction);
    });
}

async function applyPending(names, applied, {sql, log}) {
    // It is slow to load, and most starts have nothing for it to do.
    const {Umzug} = await import('umzug');
    const umzug = new Umzug({
        migrations: names.map((name) => ({name, up: async () => (await import(`./migrations/${name}`)).up({sql})})),
        storage: {
            executed: async () => applied,
            logMigration: ({name}) => sql('INSERT INTO migrations (name) VALUES ($1)', [name]),
            unlogMigration: ({name}) => sql('DELETE FROM migrations WHERE name = $1', [name]),
        },
    });
    umzug.on('migrated', ({name}) => log.info({migration: name}, 'Applied a migration'));
    await umzug.up();
}

/** Applies the pending migrations in one transaction, so a failed or killed upgrade changes nothing. */
export async function migrate(database, log) {
    const names = (await readdir(join(import.meta.dirname, 'migrations'))).filter((name) => name.endsWith('.js')).sort();
    return withSchemaLock(database, async (transaction) => {
        const sql = (text, params) => database.sql(text, params, transaction);
        await sql('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY, applied_at timestamptz NOT NULL DEFAULT now())');
        const applied = (await sql('SELECT name FROM migrations')).map(({name}) => name);
        const unknown = applied.find((name) => !names.includes(name));
        if (unknown) {
            throw new AppError('database', `A later version has upgraded this database (${unknown}): run that version, or restore a backup from before it.`);
        }
        if (applied.length < names.length) {
            await applyPending(names, applied, {sql, log});
        }
    });
}
