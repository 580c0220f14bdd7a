import {QUADRANTS, makePng} from '../support/fixtures.js';
import {startTestServer} from '../support/server.js';
import {createOperator} from './operator.js';
import {simulate} from './simulate.js';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 25);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const AT_ONCE = 3;

let server;
beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

test(
    `three devices on a bad network end alike and lose nothing, in ${RUNS} runs`,
    async () => {
        const seeds = Array.from({length: RUNS}, (_, run) => FIRST_SEED + run);
        const tally = {};
        const count = (name) => (tally[name] = (tally[name] ?? 0) + 1);
        const failures = [];
        const pictures = await Promise.all(QUADRANTS.map((color) => makePng({color, width: 4, height: 4})));

        // Hashing passwords would cost more than the runs, so each worker empties one account and uses it again.
        async function work() {
            const user = await server.signUp();
            const clients = [user, await server.signIn(user, {kind: 'tablet', name: 'Tablet'}), await server.signIn(user, {kind: 'headset', name: 'Headset'})];
            const operator = createOperator(server, user.id);
            while (seeds.length > 0) {
                await simulate(seeds.shift(), {clients, operator, pictures, count}).catch((error) =>
                    failures.push(`${error.message}\n${error.stack.split('\n    at').slice(1, 4)}`),
                );
                await operator.emptyAccount();
            }
        }
        await Promise.all(Array.from({length: AT_ONCE}, work));

        if (process.env.SIMULATION_RUNS) {
            process.stdout.write(`${JSON.stringify({runs: RUNS, failed: failures.length, ...tally}, null, 2)}\n`);
        }
        expect(failures).toEqual([]);
        const wanted =
            RUNS < 50
                ? []
                : [
                      'droppedRequests',
                      'droppedReplies',
                      'repeats',
                      'restarts',
                      'fullDisks',
                      'keepMine',
                      'keepOther',
                      'merge',
                      'restores',
                      'imports',
                      'refusals',
                      'serverRestores',
                  ];
        expect(Object.keys(tally)).toEqual(expect.arrayContaining(wanted));
    },
    120000 + RUNS * 10000,
);
