import {setTimeout as sleep} from 'node:timers/promises';
import PgBoss from 'pg-boss';
import {toRefusal} from '../http/errors.js';

const STOP_TIMEOUT_MS = 10000;
const RETRIES = {retryLimit: 5, retryDelay: 2, retryBackoff: true};
const RECONNECT_PAUSES_MS = [50, 250, 1000];

/** A job whose outcome can't be recorded waits minutes to expire, so the queue's statements outlast a cut connection. */
async function persistently(statement, [pause, ...later] = RECONNECT_PAUSES_MS) {
    try {
        return await statement();
    } catch (error) {
        if (!pause || toRefusal(error).code !== 'unavailable') {
            throw error;
        }
        await sleep(pause);
        return persistently(statement, later);
    }
}

/** Background work, queued in PostgreSQL. Any server process may run a job, and may run it twice after a crash. */
export function createJobs({sidePool, sql}, log) {
    const boss = new PgBoss({db: {executeSql: (text, values) => persistently(() => sidePool.query(text, values))}});
    boss.on('error', (err) => log.warn({err}, 'The job queue failed and will try again'));
    const queues = new Map();

    const wake = (name) => queues.get(name).workerIds.forEach((id) => boss.notifyWorker(id));

    async function run(name, job) {
        try {
            await queues.get(name).handler(job.data);
        } catch (err) {
            log.error({err, job: name}, 'A job failed');
            // pg-boss stores what is thrown, and a database error carries its query's values.
            throw new Error(err.message);
        } finally {
            // Without this a worker rests for its polling interval between two waiting jobs.
            wake(name);
        }
    }

    return {
        /** Declares a job. With `cron` it also runs on that schedule, in UTC. Other options are pg-boss's for a queue. */
        define(name, handler, {cron, workers = 1, ...options} = {}) {
            queues.set(name, {handler, cron, workers, options: {...RETRIES, ...options}, workerIds: []});
        },

        /** Queues a job. With a `transaction`, the job exists only if that commits. */
        async send(name, data = {}, {transaction, ...options} = {}) {
            const db = {executeSql: async (text, values) => ({rows: await sql(text, values, transaction)})};
            await boss.send(name, data, {...options, db});
            if (transaction) {
                transaction.afterCommit(() => wake(name));
            } else {
                wake(name);
            }
        },

        /** Drops every job, waiting or finished, whose data mentions an id. */
        async forget(id, transaction) {
            await sql('DELETE FROM pgboss.job WHERE strpos(data::text, $1) > 0', [id], transaction);
            await sql('DELETE FROM pgboss.archive WHERE strpos(data::text, $1) > 0', [id], transaction);
        },

        async open() {
            await boss.start();
            for (const [name, {options, cron}] of queues) {
                await boss.createQueue(name, options);
                await boss.updateQueue(name, options);
                if (cron) {
                    await boss.schedule(name, cron);
                }
            }
        },

        async work() {
            for (const [name, queue] of queues) {
                while (queue.workerIds.length < queue.workers) {
                    queue.workerIds.push(await boss.work(name, ([job]) => run(name, job)));
                }
            }
        },

        close: () => boss.stop({timeout: STOP_TIMEOUT_MS}),
    };
}
