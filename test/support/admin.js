import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

/** Runs an operator's command against a test server. */
export const runAdmin = (server, ...args) => promisify(execFile)(process.execPath, ['server/admin.js', ...args], {env: server.env});
