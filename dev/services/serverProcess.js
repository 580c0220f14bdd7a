import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {setTimeout as sleep} from 'node:timers/promises';
import {fromRoot} from '../root.js';
import {LOOPBACK} from './tcpPorts.js';

const KEPT_LINES = 2000;

const isHealthy = (url) =>
    fetch(`${url}/health`, {method: 'HEAD'}).then(
        ({ok}) => ok,
        () => false,
    );

/** Runs the production server on loopback, and resolves once it answers. `env.PORT` is required. */
export async function startServerProcess({env, nodeOptions = [], onLine}) {
    const url = `http://${LOOPBACK}:${env.PORT}`;
    const child = spawn(process.execPath, [...nodeOptions, 'server/main.js'], {
        cwd: fromRoot(),
        env: {...process.env, HOST: LOOPBACK, TRUST_PROXY: '0', ...env},
        stdio: ['ignore', 'pipe', 'pipe'],
    });
    const lines = [];
    for (const input of [child.stdout, child.stderr]) {
        createInterface({input}).on('line', (line) => {
            if (lines.push(line) > KEPT_LINES) {
                lines.shift();
            }
            onLine?.(line);
        });
    }

    let running = true;
    const kill = () => child.kill('SIGKILL');
    process.once('exit', kill);
    const exited = once(child, 'close').then(([code]) => {
        running = false;
        process.off('exit', kill);
        return code;
    });

    while (!(await isHealthy(url))) {
        if (!running) {
            throw new Error(`The server stopped while starting:\n${lines.join('\n')}`);
        }
        await sleep(50);
    }
    return {
        url,
        pid: child.pid,
        exited,
        log: () => lines.join('\n'),
        /** Resolves with the exit code. */
        stop(signal = 'SIGTERM') {
            child.kill(signal);
            return exited;
        },
    };
}
