import {once} from 'node:events';
import {AppError} from '../../src/core/errors.js';

const DRAIN_MS = 10000;
const IDLE_CHECK_MS = 50;

/** Resolves with the address that the server listens on. */
export async function listen(httpServer, {host, port}) {
    try {
        await once(httpServer.listen(port, host), 'listening');
    } catch (error) {
        const taken = `Port ${port} is taken: stop the program that uses it, or set PORT to another.`;
        throw new AppError('listen', error.code === 'EADDRINUSE' ? taken : `The server can't listen on ${host}:${port} (${error.code}): correct HOST or PORT.`);
    }
    return `http://${host.includes(':') ? `[${host}]` : host}:${httpServer.address().port}`;
}

/** Takes no more connections, and gives the requests under way some time to finish. */
export async function drain(httpServer) {
    const idleCheck = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_MS);
    let deadline;
    await new Promise((resolve) => {
        deadline = setTimeout(resolve, DRAIN_MS);
        httpServer.close(resolve);
    });
    clearInterval(idleCheck);
    clearTimeout(deadline);
    httpServer.closeAllConnections();
}
