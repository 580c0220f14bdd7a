import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import pg from 'pg';
import {connectionOptions, explainConnectionError} from '../../server/db/connect.js';
import {SetupError} from './SetupError.js';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';
const NOT_ALLOWED = '42501';

/**
 * `DATABASE_URL`, or else `scenelark_dev` on the local PostgreSQL as the OS user.
 * .env is not read: it may name a production database, which must never get the sample accounts.
 */
export function devDatabaseUrl() {
    const given = process.env.DATABASE_URL;
    if (given) {
        if (!/^postgres(ql)?:\/\//.test(given) || !URL.canParse(given)) {
            throw new SetupError('DATABASE_URL is not a PostgreSQL address: write it as postgres://user:password@host:5432/database.');
        }
        return given;
    }
    // Stock Debian trusts the OS user on the socket, but wants a password over TCP.
    const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.5432`));
    return `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/scenelark_dev${socket ? `?host=${socket}` : ''}`;
}

/** The address of another database on the same server. */
export const siblingDatabase = (databaseUrl, name) => Object.assign(new URL(databaseUrl), {pathname: `/${name}`}).href;

const quotedName = (databaseUrl) => pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));

/** Runs SQL on a connection of its own, and gives the rows. */
export async function query(databaseUrl, sql, values) {
    const client = new pg.Client(connectionOptions(databaseUrl));
    try {
        await client.connect();
        return (await client.query(sql, values)).rows;
    } finally {
        await client.end();
    }
}

function explain(error, databaseUrl) {
    const options = connectionOptions(databaseUrl);
    return error.code === NOT_ALLOWED
        ? `The PostgreSQL role "${options.user}" may not create databases: run ALTER ROLE "${options.user}" CREATEDB as a superuser.`
        : explainConnectionError(error, options).message;
}

/** Creates the database unless it exists. */
export async function ensureDatabase(databaseUrl) {
    try {
        await query(databaseUrl, 'SELECT 1').catch((error) =>
            error.code === NO_SUCH_DATABASE
                ? query(siblingDatabase(databaseUrl, 'postgres'), `CREATE DATABASE ${quotedName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`)
                : Promise.reject(error),
        );
    } catch (error) {
        throw new SetupError(explain(error, databaseUrl));
    }
}

export const dropDatabase = (databaseUrl) => query(siblingDatabase(databaseUrl, 'postgres'), `DROP DATABASE IF EXISTS ${quotedName(databaseUrl)} WITH (FORCE)`);
