import http from 'node:http';
import {createDatabase} from './db/connect.js';
import {migrate, withSchemaLock} from './db/migrate.js';
import {createEvents} from './events.js';
import {createApp} from './http/createApp.js';
import {notFound, sendError} from './http/errors.js';
import {createLimits} from './http/limits.js';
import {drain, listen} from './http/listen.js';
import {middlewareOf, withDefaults} from './http/route.js';
import {addServiceRoutes} from './http/serviceRoutes.js';
import {createJobs} from './jobs/createJobs.js';
import {createLog} from './log.js';
import {createMail} from './mail/createMail.js';
import {createMediaFolder} from './mediaFolder.js';
import {subjects} from './subjects.js';

// A 200 MB video on a slow connection needs more than Node's five minutes, and idle connections must outlast a proxy's.
const HTTP_TIMEOUTS = {requestTimeout: 60 * 60 * 1000, keepAliveTimeout: 75 * 1000};

/** Puts the server together without touching the database, the disk or the network. */
export function createServer(settings) {
    const log = createLog(settings.logLevel);
    const database = createDatabase(settings.databaseUrl, log);
    const app = createApp(settings, log);
    const starters = [];
    const stoppers = [];

    const context = {
        settings,
        log,
        app,
        httpServer: http.createServer(HTTP_TIMEOUTS, app),
        sequelize: database.sequelize,
        models: database.sequelize.models,
        sql: database.sql,
        databaseOptions: database.options,
        jobs: createJobs(database, log),
        limits: createLimits(database),
        mail: createMail(settings),
        media: createMediaFolder(settings.mediaDir),
        events: createEvents(),
        routes: [],
        commands: [],
        route(definition) {
            const route = withDefaults(definition);
            context.routes.push(route);
            app[route.method](route.path, ...middlewareOf(route, (token) => context.accounts.authenticate(token)));
        },
        command: (command) => context.commands.push(command),
        onStart: (starter) => starters.push(starter),
        onStop: (stopper) => stoppers.unshift(stopper),
    };

    addServiceRoutes(context);
    context.jobs.define('limits-sweep', context.limits.sweep, {cron: '7 * * * *'});
    subjects.forEach((setUp) => Object.assign(context, setUp(context)));
    app.use((req, res, next) => next(notFound()), sendError);

    return {
        context,

        /** Brings the database up to date. Enough for an operator's command. */
        async open() {
            await database.check();
            await context.media.open();
            await migrate(database, log);
            await withSchemaLock(database, context.jobs.open);
            for (const start of starters) {
                await start();
            }
        },

        /** Takes requests and runs jobs. Resolves with the server's own address. */
        async serve() {
            const url = await listen(context.httpServer, settings);
            await context.jobs.work();
            log.info({url}, 'Listening');
            return url;
        },

        async stop() {
            const drained = drain(context.httpServer);
            for (const stop of stoppers) {
                await stop();
            }
            await Promise.all([drained, context.jobs.close()]);
            await database.close();
        },
    };
}
