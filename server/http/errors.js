import {ConnectionError} from 'sequelize';
import {AppError} from '../../src/core/errors.js';

/** A refusal. `details` may hold `field`, `reason`, `headers`, and a `body` to send beside `error`. */
export const httpError = (status, code, message, details) => new AppError(code, message, {...details, status});

/** Also the answer for what exists but isn't the caller's to see. */
export const notFound = (what = 'That address') => httpError(404, 'not_found', `${what} wasn't found`);

export const unauthorized = () => httpError(401, 'unauthorized', 'Sign in to continue', {headers: {'WWW-Authenticate': 'Bearer'}});

export const unstorable = () => httpError(400, 'invalid', "The request has a value that can't be stored");

export const unavailable = () => httpError(503, 'unavailable', 'The server is busy. Try again in a moment.', {headers: {'Retry-After': '2'}});

// SQLSTATE classes: 22 bad data, 54 too big or too deep; 08 connection, 40 deadlock, 53 out of resources, 57 shut down.
const BAD_DATA = /^(22|54)...$/;
const PASSING_FAULT = /^((08|40|53|57)...|ECONNRESET|ECONNREFUSED|EPIPE|ETIMEDOUT)$/;
// What a new row belongs to was deleted while the request ran.
const PARENT_GONE = '23503';
const LOST_CONNECTION = /^Connection terminated|is not queryable|timeout exceeded when trying to connect/;

/** Any failure as the AppError that the caller is told. */
export function toRefusal(error) {
    if (error instanceof AppError) {
        return error;
    }
    if (error.status === 404) {
        return notFound();
    }
    if (error.status === 413) {
        return httpError(413, 'too_large', 'The request is too large');
    }
    if (error.status >= 400 && error.status < 500) {
        const message = error.type === 'entity.parse.failed' ? "The request isn't valid JSON" : "The request can't be read";
        return httpError(error.status, 'invalid', message, {headers: error.headers});
    }
    const code = String(error.parent?.code ?? error.code);
    if (code === PARENT_GONE) {
        return notFound();
    }
    if (BAD_DATA.test(code)) {
        return unstorable();
    }
    if (error instanceof ConnectionError || error.syscall === 'connect' || PASSING_FAULT.test(code) || LOST_CONNECTION.test(error.message)) {
        return unavailable();
    }
    return httpError(500, 'server_error', 'Something went wrong on the server. Try again.');
}

/** Express's last handler: every failure leaves as `{error: {code, message}}`. */
export function sendError(error, req, res, _next) {
    const {status = 400, code, message, field, reason, headers, body} = toRefusal(error);
    if (status >= 500) {
        res.err = error;
    }
    if (res.headersSent) {
        res.destroy();
        return;
    }
    // A handler may have described a file before it failed.
    ['Content-Type', 'Content-Length', 'Content-Encoding', 'Content-Disposition', 'ETag'].forEach((name) => res.removeHeader(name));
    res.status(status)
        .set({...headers, 'Cache-Control': 'no-store'})
        .json({...body, error: {code, message, field, reason}});
}
