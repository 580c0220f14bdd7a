import {randomInt} from 'node:crypto';
import {createServer} from 'node:net';

export const LOOPBACK = '127.0.0.1';

export const isPortFree = (port) =>
    new Promise((resolve) => {
        const probe = createServer();
        probe.once('error', () => resolve(false));
        probe.listen(port, LOOPBACK, () => probe.close(() => resolve(true)));
    });

/** A free port below the range that the OS gives to outgoing sockets, so that it stays free across a restart. */
export async function freePort() {
    const port = randomInt(12000, 32000);
    return (await isPortFree(port)) ? port : freePort();
}
