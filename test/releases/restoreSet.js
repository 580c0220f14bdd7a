import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {unzipSync} from 'fflate';
import {startHeadlessPhone} from '../support/headlessPhone.js';
import {startTestServer} from '../support/server.js';

// Old enough for the access tokens to have ended, and too young for anything else to.
const AGE = '2 hours';

/** Moves every time in the database, so that a set is the same age whenever it is opened. */
async function rejuvenate({sql}) {
    const [{shift}] = await sql('SELECT extract(epoch FROM now() - $1::interval - max(applied_at)) AS shift FROM migrations', [AGE]);
    const columns = await sql(
        `SELECT table_name, column_name FROM information_schema.columns
         WHERE table_schema = 'public' AND data_type = 'timestamp with time zone' AND is_generated = 'NEVER'`,
    );
    await sql(columns.map(({table_name: table, column_name: name}) => `UPDATE "${table}" SET "${name}" = "${name}" + interval '${shift} seconds'`).join(';'));
}

/** Today's server on a set's dump and media, and today's app, still offline, on its phone's storage. */
export async function restoreSet(folder) {
    const unzip = async (name) => unzipSync(await readFile(join(folder, name)));
    const {'dump.sql': dump, ...media} = await unzip('server.zip');
    const server = await startTestServer({
        async fill(empty) {
            await empty.sql(Buffer.from(dump).toString());
            await rejuvenate(empty);
            for (const [name, bytes] of Object.entries(media)) {
                const path = join(empty.mediaDir, name.replace(/^media\//, ''));
                await mkdir(dirname(path), {recursive: true});
                await writeFile(path, bytes);
            }
        },
    });
    const phone = await startHeadlessPhone(server.url, {stored: await unzip('device.zip'), online: false});
    const newPhone = await startHeadlessPhone(server.url);
    return {
        server,
        phone,
        newPhone,
        archive: await readFile(join(folder, 'archive.scenelark')),
        stop: () => Promise.all([phone.stop(), newPhone.stop()]).finally(server.stop),
    };
}
