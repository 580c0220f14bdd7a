import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {promisify} from 'node:util';
import {fromRoot} from '../root.js';
import {devDatabaseUrl} from '../services/postgres.js';
import {LOOPBACK, freePort} from '../services/tcpPorts.js';

async function expectOneSentence(env, sentence) {
    const settings = {...process.env, PORT: await freePort(), PREVIEW_PORT: await freePort(), ...env};
    const {code, stderr} = await promisify(execFile)(process.execPath, [fromRoot('dev/start.js')], {env: settings}).catch((failure) => failure);
    expect(stderr.trim().split('\n')).toEqual([expect.stringMatching(sentence)]);
    expect(code).toBe(1);
}

describe('npm run dev says what to do, in one sentence', () => {
    test('with no PostgreSQL', () => expectOneSentence({DATABASE_URL: `postgres:///scenelark?host=${import.meta.dirname}`}, /PostgreSQL.*start/i));

    test('when the database refuses the login', () => {
        const DATABASE_URL = Object.assign(new URL(devDatabaseUrl()), {username: 'scenelark_nobody'}).href;
        return expectOneSentence({DATABASE_URL}, /refused.*scenelark_nobody/);
    });

    test('when DATABASE_URL is no address', () => expectOneSentence({DATABASE_URL: 'scenelark'}, /DATABASE_URL.*postgres:\/\//));

    test.each(['PORT', 'PREVIEW_PORT'])('when %s is taken', async (setting) => {
        const squatter = createServer().listen(0, LOOPBACK);
        await once(squatter, 'listening');
        const {port} = squatter.address();
        await expectOneSentence({[setting]: port}, new RegExp(`^Port ${port} is taken.* ${setting} `)).finally(() => squatter.close());
    });
});
