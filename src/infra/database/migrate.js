import {AppError} from 'core/errors';

/** Runs the migrations that the database hasn't had, each whole or not at all. */
export async function migrate(db, migrations) {
    const [{done}] = await db.query('SELECT user_version AS done FROM pragma_user_version');
    if (done > migrations.length) {
        throw new AppError('newerFormat', 'A newer Scenelark saved the scenes on this device. Update the app to open them.');
    }
    for (let number = done + 1; number <= migrations.length; number++) {
        await db.transaction(async (tx) => {
            for (const statement of migrations[number - 1]) {
                await tx.query(statement);
            }
            await tx.query(`PRAGMA user_version = ${number}`);
        });
    }
}

/** Empties a database, free pages included. op-sqlite's web build can't delete the file. */
export async function dropEverything(db) {
    await db.query('PRAGMA foreign_keys = OFF');
    await db.transaction(async (tx) => {
        for (const {name} of await tx.query("SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'")) {
            await tx.query(`DROP TABLE "${name}"`);
        }
        await tx.query('PRAGMA user_version = 0');
    });
    await db.query('VACUUM');
}
