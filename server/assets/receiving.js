import {rm} from 'node:fs/promises';
import {promisify} from 'node:util';
import express from 'express';
import multer from 'multer';
import sharp from 'sharp';
import {AppError} from '../../src/core/errors.js';
import {KB, LIMITS, MB} from '../../src/core/limits.js';
import {inspectBytes} from '../../src/core/media/inspect/index.js';
import {ASSET_TYPES, DISPLAY, WHAT_IS_ACCEPTED} from '../../src/core/media/limits.js';
import {damaged, tooLarge, unsupported} from '../../src/core/media/refusals.js';
import {uploadFields} from '../../src/core/media/wire.js';
import {formatBytes} from '../../src/core/numbers.js';
import {inPictureTurn, unlessHungUp} from '../http/turns.js';
import {INCOMING} from '../mediaFolder.js';

const FORM_LIMITS = {files: 1, fields: 8, fieldSize: 8 * KB};

// Busboy calls a file too large once it reaches the limit, and ours allow exactly that size.
const formWith = (storage, maxBytes) => multer({storage, limits: {...FORM_LIMITS, fileSize: maxBytes + 1}}).single('file');

async function readWith(parser, req, {maxBytes, reason}) {
    if (Number(req.get('Content-Length')) > maxBytes + MB) {
        throw tooLarge(reason);
    }
    try {
        await unlessHungUp(req.res, promisify(parser)(req, req.res));
    } catch (error) {
        if (error.code === 'LIMIT_FILE_SIZE' || error.status === 413) {
            throw tooLarge(reason);
        }
        throw error.syscall ? error : new AppError('invalid', `The upload couldn't be read: ${error.message}`, {field: 'file'});
    }
}

/** Middleware that streams an upload's file to disk, as `req.file`. */
export function receiveAsset(media) {
    const form = formWith(multer.diskStorage({destination: (_req, _file, done) => done(null, media.pathOf(INCOMING))}), LIMITS.videoBytes);
    return async (req, _res, next) => {
        await readWith(form, req, {maxBytes: LIMITS.videoBytes, reason: `This file is too large. ${WHAT_IS_ACCEPTED}`});
        if (!req.file) {
            throw new AppError('invalid', 'Send the file as the multipart field "file"', {field: 'file'});
        }
        // The route is about to refuse these fields, and its handler will never see the file.
        if (!uploadFields.safeParse(req.body).success) {
            await rm(req.file.path);
        }
        next();
    };
}

/** Any accepted picture as a small, upright JPEG without metadata. */
export async function cleanPicture(bytes, {maxSide = DISPLAY.posterSide} = {}) {
    const {type} = await inspectBytes(bytes);
    if (ASSET_TYPES[type].noun !== 'picture') {
        throw unsupported('Send a PNG, JPG, GIF or WebP picture.');
    }
    return sharp(bytes, {autoOrient: true, failOn: 'error'})
        .resize(maxSide, maxSide, {fit: 'inside', withoutEnlargement: true})
        .flatten({background: 'white'})
        .jpeg({quality: 86})
        .toBuffer()
        .catch(() => Promise.reject(damaged('picture')));
}

const pictureForm = formWith(multer.memoryStorage(), LIMITS.imageBytes);
const pictureBody = express.raw({type: () => true, limit: LIMITS.imageBytes});

/** Reads the picture that is a request's body, or its multipart `file`, and cleans it. */
export async function takePicture(req, options) {
    const limit = {maxBytes: LIMITS.imageBytes, reason: `This picture is too large. The limit is ${formatBytes(LIMITS.imageBytes)}.`};
    const receive = () => readWith(req.is('multipart') ? pictureForm : pictureBody, req, limit);
    return inPictureTurn(req.user.id, () => cleanPicture([req.file?.buffer, req.body].find(Buffer.isBuffer) ?? Buffer.alloc(0), options), receive);
}
