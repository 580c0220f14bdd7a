import {createServer} from './createServer.js';
import {readSettings} from './settings.js';

/** Migrates and serves with the settings in `environment`. A failed start leaves nothing open. */
export async function startServer(environment) {
    const server = createServer(readSettings(environment));
    let stopping;
    const stop = () => (stopping ??= server.stop());
    try {
        await server.open();
        return {url: await server.serve(), context: server.context, stop};
    } catch (error) {
        await stop();
        throw error;
    }
}
