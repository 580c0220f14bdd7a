import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import helmet from 'helmet';
import * as z from 'zod';
import {isGone} from '../../src/core/discovery/availability.js';
import {idField} from '../../src/core/fields.js';
import {httpError, toRefusal} from '../http/errors.js';
import {serveBuiltFiles} from './builtFiles.js';
import {messagePage, playerPage} from './playerPage.js';

const BUILD_FOLDER = join(import.meta.dirname, '../../web/dist');

// Only the page's own scripts run. Textures come as blobs, and a Web Panel is a frame.
const playerPolicy = helmet.contentSecurityPolicy({
    directives: {
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        frameSrc: ['https:', 'http:'],
        upgradeInsecureRequests: null,
    },
});

export function addPlayerRoutes({route, app, settings: {publicUrl}}, {listings, snapshots}) {
    async function readSite() {
        const manifest = await readFile(join(BUILD_FOLDER, 'player.json')).catch(() => {
            throw httpError(503, 'not_built', 'The link player isn’t built on this server. Its operator can build it with "npm run build".');
        });
        return {publicUrl, base: new URL(publicUrl).pathname.replace(/\/$/, ''), files: JSON.parse(manifest)};
    }

    const find = (id) => idField.safeParse(id).success && listings.seenBy(null, id).catch((error) => (isGone(error) ? null : Promise.reject(error)));

    async function showScene(site, publicationId, res) {
        const row = await find(publicationId);
        res.set('Cache-Control', 'no-cache');
        if (row) {
            const downloads = (await snapshots.assetsOf(row)).flatMap(({id, type, displayBytes}) => (type === 'mp4' ? [] : {id, bytes: displayBytes}));
            res.send(playerPage(site, listings.toJson(row), downloads));
        } else {
            res.status(404).send(messagePage(site, 'No longer available', 'This scene was taken down, or the link is wrong.'));
        }
    }

    app.use('/web', serveBuiltFiles(join(BUILD_FOLDER, 'web')));
    app.get('/', async (req, res) =>
        res.send(messagePage(await readSite(), 'Nothing to play here', 'Open a link that someone shared, or use the Scenelark app.')),
    );

    route({
        method: 'get',
        path: '/p/:id',
        summary: 'Play a publication in a browser',
        auth: 'none',
        // A link that was cut short gets the page too.
        params: z.object({id: z.string()}),
        produces: 'text/html',
        use: [playerPolicy],
        async handler({params, res}) {
            const site = await readSite();
            await showScene(site, params.id, res).catch((error) => {
                const {status = 500, message, headers} = toRefusal(error);
                res.err = error;
                res.status(status)
                    .set({...headers, 'Cache-Control': 'no-store'})
                    .send(messagePage(site, 'The scene didn’t load', message));
            });
        },
    });
}
