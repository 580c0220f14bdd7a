import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {buildPreview, serveBuiltPreview} from '../../dev/services/previewServer.js';
import {LOOPBACK, freePort} from '../../dev/services/tcpPorts.js';
import {buildWeb} from '../../web/buildWeb.js';

/** Builds the preview and the server's pages, and serves the preview in front of `server`. In 'development' mode React's warnings show. */
export async function startTestPreview(server, mode) {
    const outDir = await mkdtemp(join(tmpdir(), 'scenelark-preview-'));
    const removeBuild = () => rm(outDir, {recursive: true, force: true});
    try {
        await Promise.all([buildPreview({outDir, mode}), buildWeb()]);
        const port = await freePort();
        const serving = await serveBuiltPreview({outDir, port, serverUrl: server.url});
        return {url: `http://${LOOPBACK}:${port}`, stop: () => serving.close().then(removeBuild)};
    } catch (error) {
        await removeBuild();
        throw error;
    }
}
