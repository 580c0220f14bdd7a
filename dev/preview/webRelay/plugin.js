import {randomUUID} from 'node:crypto';
import {pipeline} from 'node:stream/promises';
import {parseAddress} from '../../../src/core/browser/address.js';
import {withBridge} from './bridge.js';
import {FILE_PATH, MIRROR_PATH} from './paths.js';

const SENT_ON = ['accept', 'accept-language', 'content-type', 'range', 'user-agent'];
const PICTURE_PAGE = '<img style="max-width: 100%"><script>document.images[0].src = location.href</script>';

function ask(url, req, res, redirect) {
    const hungUp = new AbortController();
    res.on('close', () => hungUp.abort());
    const headers = Object.entries(req.headers).filter(([name]) => SENT_ON.includes(name));
    const body = ['GET', 'HEAD'].includes(req.method) ? undefined : req;
    return fetch(url, {method: req.method, headers, body, duplex: 'half', redirect, signal: hungUp.signal});
}

function passOn({status, headers, body}, res) {
    // fetch has unpacked a compressed body, so its length no longer holds.
    const names = ['content-type', 'content-range', !headers.has('content-encoding') && 'content-length'];
    res.writeHead(status, {...Object.fromEntries([...headers].filter(([name]) => names.includes(name))), 'cache-control': 'no-store'});
    return pipeline(body ?? [], res);
}

function createRelay() {
    const sites = new Map();

    function mirrorOf({origin, href}, req) {
        const host = [...sites].find(([, site]) => site === origin)?.[0] ?? `${randomUUID()}.localhost:${req.socket.localPort}`;
        sites.set(host, origin);
        return `http://${host}${href.slice(origin.length)}`;
    }

    async function serveMirror(site, req, res) {
        const isPage = req.headers['sec-fetch-dest'] === 'iframe';
        // As Latin-1, a page's bytes pass through unchanged, whatever its encoding.
        const sendPage = (html, {status = 200, type = 'text/html', failed} = {}) =>
            res.writeHead(status, {'content-type': type}).end(withBridge(html, {site, failed}), 'latin1');

        const url = `${site}/${req.url.slice(1)}`;
        const answer = await ask(url, req, res, 'manual').catch((error) => (isPage ? null : Promise.reject(error)));
        if (!answer) {
            return sendPage('', {failed: true});
        }
        const {status, headers} = answer;
        const type = headers.get('content-type') ?? 'text/html';
        if (headers.has('location')) {
            return res.writeHead(status, {location: mirrorOf(parseAddress(new URL(headers.get('location'), url)), req)}).end();
        }
        if (isPage && type.startsWith('text/html')) {
            return sendPage(Buffer.from(await answer.arrayBuffer()).toString('latin1'), {status, type});
        }
        return isPage && type.startsWith('image/') ? sendPage(PICTURE_PAGE) : passOn(answer, res);
    }

    async function serveApp(path, req, res) {
        const url = parseAddress(new URLSearchParams(req.url.slice(path.length)).get('url'));
        // Only the app's own code may ask: not another site, and not a link or frame, which would run the answer as the app.
        if (!url || req.headers['sec-fetch-site'] !== 'same-origin' || req.headers['sec-fetch-dest'] !== 'empty') {
            return res.writeHead(403).end();
        }
        return path === MIRROR_PATH ? res.end(mirrorOf(url, req)) : passOn(await ask(url, req, res, 'follow'), res);
    }

    return (req, res, next) => {
        const {host = ''} = req.headers;
        const [path] = req.url.split('?');
        if (sites.has(host)) {
            serveMirror(sites.get(host), req, res).catch(() => res.destroy());
        } else if (host.includes('.localhost')) {
            res.writeHead(404).end();
        } else if ([FILE_PATH, MIRROR_PATH].includes(path)) {
            serveApp(path, req, res).catch(() => res.destroy());
        } else {
            next();
        }
    };
}

function addRelay({middlewares}) {
    middlewares.use(createRelay());
}

/**
 * A browser lets the preview neither run a script in another site's page nor read its files, as a phone does. So the
 * preview's server mirrors each site under a random `.localhost` name, which keeps it apart from the app's own storage.
 */
export const webRelay = {
    name: 'web-relay',
    // Vite would let any `.localhost` page read the app's source.
    config: () => ({server: {cors: false}, preview: {cors: false}}),
    configureServer: addRelay,
    configurePreviewServer: addRelay,
};
