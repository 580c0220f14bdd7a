import {randomUUID} from 'node:crypto';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import {pinoHttp} from 'pino-http';
import {AppError} from '../../src/core/errors.js';
import {describeError} from '../log.js';
import {unstorable} from './errors.js';

// A path can hold a session code or a link-only id, so the log names the route instead.
function logRequests(logger) {
    const describe = (req, res, {responseTime}) => ({
        method: req.method,
        route: req.route?.path,
        status: res.statusCode,
        userId: req.user?.id,
        responseTime,
    });
    return pinoHttp({
        logger,
        quietReqLogger: true,
        quietResLogger: true,
        wrapSerializers: false,
        serializers: {err: describeError},
        genReqId(req, res) {
            const id = randomUUID();
            res.setHeader('X-Request-Id', id);
            return id;
        },
        customLogLevel: (req, res) => (res.statusCode >= 500 ? 'error' : req.route?.path === '/health' ? 'debug' : 'info'),
        customSuccessObject: describe,
        customErrorObject: (req, res, err, timing) => ({...describe(req, res, timing), err}),
    });
}

/** The Express app, with what every request passes through. */
export function createApp({publicUrl, trustProxy}, log) {
    const app = express();
    try {
        app.set('trust proxy', trustProxy);
    } catch {
        throw new AppError('settings', 'TRUST_PROXY must be the number of proxies in front of the server, or a list of their addresses.');
    }
    const secure = publicUrl.startsWith('https:');
    app.use(
        logRequests(log),
        helmet({
            contentSecurityPolicy: {directives: {upgradeInsecureRequests: secure ? [] : null}},
            crossOriginResourcePolicy: {policy: 'cross-origin'},
            strictTransportSecurity: secure,
        }),
        // Any origin may call: there are no cookies, so a page has only the token that it was given.
        cors({maxAge: 7200, exposedHeaders: '*'}),
        compression(),
        (req, res, next) => next(req.url.includes('%00') ? unstorable() : undefined),
    );
    return app;
}
