import {build, createServer, preview} from 'vite';
import {generateModules} from '../../web/generateModules.cjs';
import {fromRoot} from '../root.js';
import {LOOPBACK} from './tcpPorts.js';

const common = {configFile: fromRoot('dev/preview/vite.config.js'), configLoader: 'native', logLevel: 'error', clearScreen: false};

// A phone knows no cross-origin rules, so the preview's origin passes on to the server everything but its own files.
const listening = ({port, serverUrl}) => ({
    host: LOOPBACK,
    port,
    strictPort: true,
    proxy: {
        '^/(?!preview/)': {
            target: serverUrl,
            ws: true,
            // Any address typed into the browser opens the app, which takes it as an incoming link.
            bypass: ({headers, url}) => (url === '/' || headers.accept?.includes('text/html') ? '/preview/index.html' : undefined),
            // A server that is down must look like no connection, not like an answer from the proxy.
            configure: (proxy) => proxy.on('error', (_error, request) => request.socket.destroy()),
        },
    },
});

/** Serves the preview from source, reloading it on each change. */
export async function servePreview(address) {
    generateModules();
    const server = await createServer({...common, server: listening(address)});
    return server.listen();
}

export async function buildPreview({outDir, mode}) {
    generateModules();
    await build({...common, mode, build: {outDir}});
}

// Vite would gzip the whole bundle again for each phone.
const uncompressed = {
    name: 'uncompressed',
    configurePreviewServer({middlewares}) {
        middlewares.use('/preview/assets', (request, _response, next) => {
            delete request.headers['accept-encoding'];
            next();
        });
    },
};

export const serveBuiltPreview = ({outDir, ...address}) =>
    preview({...common, logLevel: 'silent', plugins: [uncompressed], build: {outDir}, preview: listening(address)});
