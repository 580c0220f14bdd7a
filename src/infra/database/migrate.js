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
