import {once} from 'node:events';
import {createServer, request} from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';
import pg from 'pg';
import {makePng} from '../../test/support/fixtures.js';
import {createRemoteScene} from '../../test/support/remoteScene.js';
import {waitFor} from '../../test/support/waitFor.js';
import {connectionOptions} from '../db/connect.js';
import {LARGE_BYTES, unlessHungUp} from '../http/turns.js';

const notes = 'x'.repeat(LARGE_BYTES);

export function describeCrowding(server) {
    test('take turns, and leave database connections for the others', async () => {
        const ann = await server.signUp();
        const [stuck, other] = [await createRemoteScene(ann), await createRemoteScene(ann)];
        const waiting = async () =>
            (await server.sql(`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%FROM scenes%'`))
                .length;
        const blocker = new pg.Client(connectionOptions(server.databaseUrl));
        await blocker.connect();
        await blocker.query(`BEGIN; SELECT FROM scenes WHERE id = '${stuck.id}' FOR UPDATE`);

        const saves = Array.from({length: 12}, () => stuck.put({baseVersion: 1, notes}));
        await waitFor(async () => (await waiting()) >= 2);
        expect([await other.save({title: 'Quick'}), await waiting()]).toEqual([{version: 2}, 2]);
        await blocker.end();
        expect((await Promise.all(saves)).map(({status}) => status).sort()).toEqual([200, ...Array(11).fill(409)]);
    });

    test('give their turn back when the caller hangs up', async () => {
        const ann = await server.signUp();
        const scene = await createRemoteScene(ann);
        const headers = {authorization: `Bearer ${ann.accessToken}`, 'content-type': 'application/json', 'content-encoding': 'gzip', expect: '100-continue'};
        for (const part of ['', '', '/thumbnail', '/thumbnail']) {
            const unfinished = request(server.url + scene.path + part, {method: 'PUT', headers}).on('error', () => {});
            await once(unfinished, 'continue');
            await ann.get('/account');
            unfinished.destroy();
        }
        expect(await scene.save({notes})).toEqual({version: 2});
        expect((await ann.put(`${scene.path}/thumbnail`, await makePng())).status).toBe(200);
    });

    test('give their turn back when the caller falls silent, but may then take their time', async () => {
        const SILENCE_MS = 50;
        const own = createServer((req, res) =>
            unlessHungUp(res, req.method === 'GET' || new Promise(() => {}), SILENCE_MS).then(
                () => sleep(3 * SILENCE_MS).then(() => res.end()),
                (error) => own.emit('gaveUp', error.message),
            ),
        );
        await once(own.listen(0, '127.0.0.1'), 'listening');
        const url = `http://127.0.0.1:${own.address().port}`;
        const silent = request(url, {method: 'PUT'}).on('error', () => {});
        silent.write('{');
        expect([await once(own, 'gaveUp'), (await fetch(url)).status]).toEqual([['The request was cut off'], 200]);
        own.close();
    });
}
