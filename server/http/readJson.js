import {promisify} from 'node:util';
import express from 'express';
import {MAX_DEPTH, MAX_FIELDS} from '../../src/core/scene/records.js';
import {httpError} from './errors.js';

// The most that a valid scene can have, with room for the request around it: 300 motion tracks of a minute each.
const MOST_PARTS = 4000000;
const MOST_FIELDS = MAX_FIELDS + 100;
const DEEPEST = MAX_DEPTH + 8;

const [QUOTE, BACKSLASH, COLON, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\:[]{}');

// Express attaches the request's body to what `verify` throws, so the refusal travels inside another error.
const refuse = (...details) => Object.assign(new Error('Refused'), {refusal: httpError(...details)});

function endOfText(bytes, start) {
    let at = start + 1;
    while (at < bytes.length && bytes[at] !== QUOTE) {
        at += bytes[at] === BACKSLASH ? 2 : 1;
    }
    return at;
}

/**
 * A size limit alone doesn't bound the work: a few megabytes of `{}` or of field names
 * take seconds and a gigabyte to parse. So fields, lists and objects are counted first.
 */
function checkShape(_req, _res, bytes, encoding) {
    if (encoding !== 'utf-8') {
        throw refuse(415, 'invalid', 'JSON must be in UTF-8');
    }
    const outerFields = [];
    let fields = 0;
    let parts = 0;
    for (let at = 0; at < bytes.length; at++) {
        const byte = bytes[at];
        if (byte === QUOTE) {
            at = endOfText(bytes, at);
        } else if (byte === COLON) {
            parts += 1;
            fields += 1;
        } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
            parts += 1;
            outerFields.push(fields);
            fields = 0;
        } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
            fields = outerFields.pop() ?? 0;
        }
        if (parts > MOST_PARTS || fields > MOST_FIELDS || outerFields.length > DEEPEST) {
            throw refuse(413, 'too_large', 'The request has too many parts, or is nested too deeply');
        }
    }
}

/** Gives the function that reads a JSON body of at most `limit` bytes into `req.body`. */
export function jsonReader(limit) {
    const parse = promisify(express.json({limit, verify: checkShape}));
    return async (req, res) => {
        if (req.is('json') === false && req.get('Content-Length') !== '0') {
            throw httpError(415, 'invalid', 'Send the body with Content-Type: application/json');
        }
        await parse(req, res).catch((error) => Promise.reject(error.refusal ?? error));
    };
}
