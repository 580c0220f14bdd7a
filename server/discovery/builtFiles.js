import {extname} from 'node:path';
import express from 'express';

const FOR_GOOD = {immutable: true, maxAge: '1y', index: false};

/** Middleware that serves a build's files, whose names carry their hashes. The build leaves a Brotli copy beside each. */
export function serveBuiltFiles(folder) {
    const plain = express.static(folder, FOR_GOOD);
    return (req, res, next) => {
        res.vary('Accept-Encoding');
        if (req.method !== 'GET' || !req.acceptsEncodings('br')) {
            return plain(req, res, next);
        }
        return res.type(extname(req.path)).sendFile(`${req.path}.br`, {...FOR_GOOD, root: folder, headers: {'Content-Encoding': 'br'}});
    };
}
