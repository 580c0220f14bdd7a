import {Umzug} from 'umzug';

/** Runs `work(transaction)` while no other server process changes the schema. */
export function withSchemaLock({sequelize, sql}, work) {
    return sequelize.transaction(async (transaction) => {
        await sql("SELECT pg_advisory_xact_lock(hashtext('scenelark schema'))", undefined, transaction);
        return work(transaction);
    });
}

/** Applies the pending migrations in one transaction, so a failed or killed upgrade changes nothing. */
export function migrate(database, log) {
    return withSchemaLock(database, async (transaction) => {
        const sql = (text, params) => database.sql(text, params, transaction);
        await sql('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY, applied_at timestamptz NOT NULL DEFAULT now())');
        const umzug = new Umzug({
            context: {sql, transaction, queryInterface: database.sequelize.getQueryInterface()},
            migrations: {
                glob: ['migrations/*.js', {cwd: import.meta.dirname}],
                resolve: ({name, context}) => ({name, up: async () => (await import(`./migrations/${name}`)).up(context)}),
            },
            storage: {
                executed: async () => (await sql('SELECT name FROM migrations')).map(({name}) => name),
                logMigration: ({name}) => sql('INSERT INTO migrations (name) VALUES ($1)', [name]),
                unlogMigration: ({name}) => sql('DELETE FROM migrations WHERE name = $1', [name]),
            },
        });
        umzug.on('migrated', ({name}) => log.info({migration: name}, 'Applied a migration'));
        await umzug.up();
    });
}
