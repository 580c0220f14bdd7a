import {cancelled} from 'core/cancel';
import {diskFull} from 'core/errors';
import {createQueue} from 'core/sync/queue';

// Set before the first table exists, auto_vacuum makes the file shrink when scenes are evicted.
const SETTINGS = ['PRAGMA auto_vacuum = FULL', 'PRAGMA journal_mode = WAL', 'PRAGMA synchronous = NORMAL', 'PRAGMA foreign_keys = ON'];

const bindable = (value) => (typeof value === 'boolean' ? Number(value) : (value ?? null));

const explain = (error) => (/disk is full|SQLITE_FULL|no space left/i.test(error.message) ? diskFull(error) : error);

/**
 * Wraps an op-sqlite connection from its phone, web or Node build. Its own transactions aren't used, because a plain
 * `execute` joins whichever of them is open.
 * @returns {Promise<import('core/ports/database').Database>}
 */
export async function createDatabase(connection) {
    const queue = createQueue();
    let closed = false;
    // Work that outlives a sign-out must never reach the closed native connection.
    const inTurn = (work) => queue(() => (closed ? Promise.reject(cancelled()) : work()));

    async function query(sql, params = []) {
        try {
            return (await connection.execute(sql, params.map(bindable))).rows;
        } catch (error) {
            throw explain(error);
        }
    }

    async function transact(work) {
        await query('BEGIN IMMEDIATE');
        try {
            const result = await work({query});
            await query('COMMIT');
            return result;
        } catch (error) {
            // After some errors SQLite has rolled back by itself.
            await query('ROLLBACK').catch(() => {});
            throw error;
        }
    }

    for (const setting of SETTINGS) {
        await query(setting);
    }

    return {
        query: (sql, params) => inTurn(() => query(sql, params)),
        transaction: (work) => inTurn(() => transact(work)),
        close: () =>
            inTurn(() => {
                closed = true;
                return connection.closeAsync ? connection.closeAsync() : connection.close();
            }),
    };
}
