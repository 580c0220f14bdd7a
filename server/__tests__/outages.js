import {randomUUID} from 'node:crypto';
import {makePng} from '../../test/support/fixtures.js';
import {cube} from '../../test/support/sceneParts.js';
import {waitFor} from '../../test/support/waitFor.js';

const CUT_CONNECTIONS = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`;

export function describeOutages(server) {
    test('jobs run after the connections are cut, and one is recorded though its connection is cut as it ends', async () => {
        const {email} = await server.signUp();
        await server.sql(`
            CREATE SEQUENCE cuts;
            CREATE FUNCTION cut_once() RETURNS trigger LANGUAGE plpgsql AS
                $$ BEGIN IF nextval('cuts') = 1 THEN PERFORM pg_terminate_backend(pg_backend_pid()); END IF; RETURN NULL; END $$;
            CREATE TRIGGER cut AFTER UPDATE ON pgboss.job FOR EACH ROW
                WHEN (NEW.name = 'accounts-send-reset-code' AND NEW.state = 'completed') EXECUTE FUNCTION cut_once()`);
        await server.sql(CUT_CONNECTIONS);
        await waitFor(async () => (await server.anonymous.post('/auth/reset/request', {email})).ok);
        expect((await server.mail.next(email)).subject).toBe('Your Scenelark code');
        await waitFor(async () => (await server.sql(`SELECT FROM pgboss.job WHERE name = 'accounts-send-reset-code' AND state = 'completed'`)).length);
    });

    test('when its database connections are cut and it is killed under load, nothing acknowledged is lost', async () => {
        const ann = await server.signUp();
        const statuses = new Set();
        let saves = 0;
        let busy = true;

        /** Repeats a call as a device does, and gives the body of its answer. */
        const persist = (call) =>
            waitFor(async () => {
                const answer = await call().catch(() => null);
                statuses.add(answer?.status);
                return answer && answer.status < 500 && answer.body;
            });

        async function work(width) {
            const path = `/scenes/${randomUUID()}`;
            const done = [];
            while (busy) {
                const file = await makePng({width, height: 2 * done.length + 2});
                const object = cube(done.length + 1, {assetId: (await persist(() => ann.upload(file))).id});
                const save = {baseVersion: done.length, saveId: randomUUID(), title: 'Busy', objects: [object]};
                await persist(() => ann.put(path, save));
                done.push({file, object});
                saves += 1;
            }
            return {path, done};
        }

        const cut = () => server.sql(CUT_CONNECTIONS);
        const working = Promise.all([2, 4, 6, 8].map(work));
        for (const strike of [cut, cut, cut, () => server.restart({signal: 'SIGKILL'}), () => (busy = false)]) {
            const due = saves + 3;
            await waitFor(() => saves >= due);
            await strike();
        }

        for (const {path, done} of await working) {
            expect(await persist(() => ann.get(path))).toMatchObject({version: done.length, objects: expect.arrayContaining(done.map(({object}) => object))});
            for (const {file, object} of done) {
                expect(await persist(() => ann.get(`/assets/${object.assetId}`))).toEqual(file);
                await waitFor(async () => (await ann.get(`/assets/${object.assetId}/display`)).status === 200);
            }
        }
        expect([undefined, 200, 503]).toEqual(expect.arrayContaining([...statuses]));
    });
}
