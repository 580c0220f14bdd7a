import {once} from 'node:events';
import {join} from 'node:path';
import {Readable} from 'node:stream';
import {setTimeout as sleep} from 'node:timers/promises';
import express from 'express';
import sharp from 'sharp';
import {starterPack} from '../../server/catalog/starter/index.js';
import {MB} from '../../src/core/limits.js';
import {LOOPBACK} from '../services/tcpPorts.js';

const PAGES = join(import.meta.dirname, 'pages');

/** A starter item by its title's last word: its own file, or its preview in any picture format. */
async function fileOf(name, type) {
    const item = starterPack.items.find(({title, type: kind}) => title.toLowerCase().split(' ').pop() === name && (kind === 'gif') === (type === 'gif'));
    if (!item || !['png', 'jpg', 'webp', 'gif', 'glb'].includes(type)) {
        return null;
    }
    const {file, preview} = await item.read();
    if (type === 'webp') {
        return preview;
    }
    const picture = () => (type === 'jpg' ? sharp(preview).flatten({background: '#D9EAEA'}) : sharp(preview)).toFormat(type).toBuffer();
    return ['gif', 'glb'].includes(type) ? file : picture();
}

// At a network's pace, so that there is time to hang up.
async function* paddedTo200MB(start) {
    yield start;
    for (let megabytes = 0; megabytes < 200; megabytes++) {
        yield sleep(40, Buffer.alloc(MB));
    }
}

/** A small site to try the Browser on. Like most, it allows neither framing nor cross-origin reads, except for its web app. */
export async function startSampleSite({onRequest} = {}) {
    const app = express();
    const made = new Map();

    async function send(res, name, type, contentType = type) {
        const key = `${name}.${type}`;
        const file = await (made.get(key) ?? made.set(key, fileOf(name, type)).get(key));
        return file ? res.type(contentType).send(file) : res.sendStatus(404);
    }

    app.use((req, res, next) => {
        onRequest?.(req, res);
        res.set(req.path === '/scoreboard' ? {} : {'X-Frame-Options': 'DENY'});
        next();
    });
    app.get('/files/:name.:type', ({params}, res) => send(res, params.name, params.type));
    app.get('/photo/7', (req, res) => send(res, 'saturn', 'jpg'));
    app.get('/download/8', (req, res) => send(res, 'dice', 'glb', 'bin'));
    app.get(['/logo', '/faulty/drawing.png'], (req, res) => res.sendFile('logo.svg', {root: PAGES}));
    app.get('/faulty/page.png', (req, res) => res.type('png').send('<!doctype html><title>Sign in</title>'));
    app.get('/faulty/huge.png', async (req, res) => Readable.from(paddedTo200MB(await fileOf('gem', 'png'))).pipe(res.type('png')));
    app.get('/faulty/hang-up', (req) => req.socket.destroy());
    app.get('/moved', (req, res) => res.redirect('/embedding'));
    app.use(express.static(PAGES, {extensions: ['html']}));

    const server = app.listen(0, LOOPBACK);
    await once(server, 'listening');
    return {url: `http://${LOOPBACK}:${server.address().port}`, stop: () => server.close().closeAllConnections()};
}
