import * as z from 'zod';
import {idField, parseInput} from '../../src/core/fields.js';
import {KB} from '../../src/core/limits.js';
import {isPlainObject} from '../../src/core/scene/records.js';
import {notFound, unauthorized} from './errors.js';
import {jsonReader} from './readJson.js';
import {LARGE_BYTES, inWritingTurn, unlessHungUp} from './turns.js';

/**
 * One definition checks a route's requests and describes it in the OpenAPI file.
 * @typedef {object} Route
 * @property {'get'|'post'|'put'|'patch'|'delete'} method
 * @property {string} path as Express writes it
 * @property {string} summary
 * @property {string} [description]
 * @property {'required'|'optional'|'none'} [auth] required unless it says otherwise
 * @property {string} [role] anyone without it gets 404
 * @property {z.ZodObject} [params] by default `id` and `…Id` must be uuids; a mismatch is 404
 * @property {z.ZodObject} [query]
 * @property {z.ZodType} [body]
 * @property {number} [bodyLimit] in bytes
 * @property {boolean} [costly] it waits its turn whatever its body's size, as a request with a large body does
 * @property {{consume: Function}} [limit] counted for each user, or each address when signed out
 * @property {Function[]} [use] middleware that runs after the caller is known and before the body is checked
 * @property {string} [consumes] the request's type, when it isn't JSON
 * @property {string[]} [files] the file parts of a multipart request
 * @property {string} [produces] the answer's type, when the handler sends it itself
 * @property {z.ZodType} [response]
 * @property {number} [status]
 * @property {Object<number, string>} [errors] what its other statuses mean
 * @property {(call: {params, query, body, user, device, req, res}) => any} handler returns the JSON answer, or nothing for 204
 */

const lowerCaseId = idField.toLowerCase();

function paramsOf(path) {
    const names = Array.from(path.matchAll(/:(\w+)/g), ([, name]) => name);
    return z.looseObject(Object.fromEntries(names.map((name) => [name, /^id$|Id$/.test(name) ? lowerCaseId : z.string()])));
}

/** @param {Route} route */
export const withDefaults = (route) => ({auth: 'required', bodyLimit: 64 * KB, params: paramsOf(route.path), use: [], ...route});

function identify({auth, role}, authenticate) {
    return async (req, res, next) => {
        const header = req.get('Authorization');
        if (auth === 'required' || (auth === 'optional' && header)) {
            const [, token] = /^Bearer +(\S+)$/i.exec(header ?? '') ?? [];
            const caller = await authenticate(token);
            if (!caller) {
                throw unauthorized();
            }
            Object.assign(req, caller);
        }
        if (role && req.user?.role !== role) {
            throw notFound();
        }
        next();
    };
}

const callerOf = (req) => req.user?.id ?? req.ip;

function admit(route) {
    return async (req, res, next) => {
        const params = route.params.safeParse(req.params);
        if (!params.success) {
            throw notFound();
        }
        res.locals.input = {params: params.data, query: route.query ? parseInput(route.query, req.query) : {}};
        await route.limit?.consume(callerOf(req));
        next();
    };
}

/** Many clients write null for a field that they leave out. */
function withoutNulls(body, {shape = {}}) {
    return isPlainObject(body) ? Object.fromEntries(Object.entries(body).filter(([name, value]) => value !== null || !Object.hasOwn(shape, name))) : body;
}

function answer(route) {
    return async (req, res) => {
        const body = route.body ? parseInput(route.body, withoutNulls(req.body ?? {}, route.body)) : req.body;
        res.status(route.status ?? 200);
        const result = await route.handler({...res.locals.input, body, user: req.user, device: req.device, req, res});
        if (res.headersSent) {
            return;
        }
        if (result !== undefined) {
            res.set('Cache-Control', res.get('Cache-Control') ?? 'no-store').json(result);
        } else if (!route.produces) {
            res.status(route.status ?? 204).end();
        }
    };
}

// A body in chunks, or a packed one, may come to any size.
const mayBeLarge = ({headers}) => headers['content-length'] > LARGE_BYTES || 'transfer-encoding' in headers || 'content-encoding' in headers;

function readAndAnswer(route) {
    const [read, respond] = [jsonReader(route.bodyLimit), answer(route)];
    return async (req, res) => {
        if (route.costly || (route.bodyLimit > LARGE_BYTES && mayBeLarge(req))) {
            const receive = () => unlessHungUp(res, read(req, res));
            return inWritingTurn(callerOf(req), () => respond(req, res), receive);
        }
        await read(req, res);
        return respond(req, res);
    };
}

/** A route's Express middleware. No body is read until the caller has been let in. */
export function middlewareOf(route, authenticate) {
    return [identify(route, authenticate), admit(route), ...route.use, route.body && !route.consumes ? readAndAnswer(route) : answer(route)];
}
