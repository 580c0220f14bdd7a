import {userInfo} from 'node:os';
import pg from 'pg';
import {parseIntoClientConfig} from 'pg-connection-string';
import {QueryTypes, Sequelize} from 'sequelize';
import {AppError} from '../../src/core/errors.js';

const CONNECT_TIMEOUT_MS = 20000;

// Compiling a query takes longer than running any of ours. And a process whose machine has vanished must not hold its locks for hours.
const SESSION_SETTINGS = 'SET jit = off; SET tcp_keepalives_idle = 30; SET tcp_keepalives_interval = 5';

// Sequelize listens for a new connection's errors only a moment after it opens, and a cut before then would end the process.
class Client extends pg.Client {
    constructor(config) {
        super(config);
        this.on('error', () => {});
    }
}

/** Options for a pg client. As with psql, the role defaults to the system user; pg would read USER, which may be unset. */
export function connectionOptions(databaseUrl) {
    let options;
    try {
        options = parseIntoClientConfig(databaseUrl);
    } catch {
        throw new AppError('settings', "DATABASE_URL can't be read: percent-encode any special characters in its password.");
    }
    const {PGUSER, PGHOST, PGPORT} = process.env;
    return {
        ...options,
        user: options.user || PGUSER || userInfo().username,
        host: options.host || PGHOST || 'localhost',
        port: options.port || Number(PGPORT) || 5432,
        connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
        keepAlive: true,
    };
}

/** One sentence on what to do about a failed first connection. */
export function explainConnectionError(error, {user, host, port, database}) {
    if (error.code === '3D000') {
        return new AppError('database', `The database "${database}" doesn't exist: create it with createdb, or correct DATABASE_URL.`);
    }
    if (error.code?.startsWith('28') || error.code === '42501' || /password/i.test(error.message)) {
        return new AppError('database', `PostgreSQL refused the login of "${user}": create that role, or put a valid role and password in DATABASE_URL.`);
    }
    return new AppError('database', `PostgreSQL doesn't answer at ${host}:${port} (${error.code ?? error.message}): start it, or correct DATABASE_URL.`);
}

/** Connects on first use. Both pools replace connections that were cut. */
export function createDatabase(databaseUrl, log) {
    const options = connectionOptions(databaseUrl);
    const {user, password, database, host, port, ...dialectOptions} = options;
    const sequelize = new Sequelize(database, user, password, {
        dialect: 'postgres',
        dialectModule: {...pg, Client},
        dialectOptions,
        host,
        port,
        logging: false,
        pool: {max: 10},
        define: {underscored: true, timestamps: false},
        hooks: {afterConnect: (connection) => connection.query(SESSION_SETTINGS)},
    });

    // Jobs and rate limits have their own connections, so neither waits behind the requests that it serves.
    const sidePool = new pg.Pool({...options, max: 4});
    sidePool.on('error', (err) => log.warn({err}, 'An idle database connection was cut'));

    return {
        options,
        sequelize,
        sidePool,
        sql: (text, params, transaction) => sequelize.query(text, {bind: params?.map((value) => value ?? null), transaction, type: QueryTypes.SELECT}),
        async check() {
            try {
                await sidePool.query('SELECT 1');
            } catch (error) {
                throw explainConnectionError(error, options);
            }
        },
        close: () => Promise.all([sequelize.close(), sidePool.end()]),
    };
}
