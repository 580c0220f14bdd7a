import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import pg from 'pg';
import {SetupError} from './SetupError.js';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';
const NOT_ALLOWED = '42501';
const LOGIN_REFUSED = ['28000', '28P01'];

/** `DATABASE_URL`, or else `scenelark_dev` on the local PostgreSQL as the OS user. */
export function devDatabaseUrl(env = process.env) {
    if (env.DATABASE_URL) {
        if (!/^postgres(ql)?:\/\//.test(env.DATABASE_URL) || !URL.canParse(env.DATABASE_URL)) {
            throw new SetupError('DATABASE_URL is not a PostgreSQL address: write it as postgres://user:password@host:5432/database.');
        }
        return env.DATABASE_URL;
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
    const client = new pg.Client({connectionString: databaseUrl, connectionTimeoutMillis: 30000});
    try {
        await client.connect();
        return (await client.query(sql, values)).rows;
    } finally {
        await client.end();
    }
}

function explain(error, databaseUrl) {
    const {username, host, searchParams} = new URL(databaseUrl);
    const role = decodeURIComponent(username);
    if (error.code === NOT_ALLOWED) {
        return `The PostgreSQL role "${role}" may not create databases: run ALTER ROLE "${role}" CREATEDB as a superuser.`;
    }
    if (LOGIN_REFUSED.includes(error.code) || /SASL|password/.test(error.message)) {
        return `PostgreSQL refused the login of "${role}": create the role with "sudo -u postgres createuser --createdb ${role}", or set DATABASE_URL to a login that works.`;
    }
    if (error instanceof pg.DatabaseError) {
        return `PostgreSQL answered "${error.message}": fix that, or set DATABASE_URL to another server.`;
    }
    return `PostgreSQL is not answering at ${searchParams.get('host') ?? host}: install and start it, or set DATABASE_URL to one that is running.`;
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
