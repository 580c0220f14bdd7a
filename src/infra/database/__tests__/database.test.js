import {mkdtempSync, readFileSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {openTestDatabase} from '../../../../test/support/deviceDatabase';
import {createMemoryFiles} from '../../../../test/support/memoryFiles';
import {migrate} from '../migrate';
import {openRepositories} from '../openRepositories';

const FIRST = ['CREATE TABLE notes (text TEXT)'];

let db;
beforeEach(async () => {
    db = await openTestDatabase();
    await migrate(db, [FIRST]);
});
afterEach(() => db.close());

const texts = async () => (await db.query('SELECT text FROM notes')).map(({text}) => text);

test('a query never joins another caller’s transaction', async () => {
    let outside;
    const failing = db.transaction(async (tx) => {
        await tx.query('INSERT INTO notes VALUES (?)', ['rolled back']);
        outside = db.query('INSERT INTO notes VALUES (?)', ['kept']);
        await tx.query('SELECT * FROM nowhere');
    });
    await expect(failing).rejects.toThrow('nowhere');
    await outside;
    expect(await texts()).toEqual(['kept']);
});

test('each migration runs once, and whole or not at all', async () => {
    const second = ["INSERT INTO notes VALUES ('migrated')"];
    await expect(migrate(db, [FIRST, [...second, 'NONSENSE']])).rejects.toThrow();
    expect(await texts()).toEqual([]);
    await migrate(db, [FIRST, second]);
    await migrate(db, [FIRST, second]);
    expect(await texts()).toEqual(['migrated']);
});

test('a database from a newer version is left alone', async () => {
    await expect(migrate(db, [])).rejects.toMatchObject({code: 'newerFormat'});
});

test('an account’s unsent work waits for it alone, and erasing leaves no trace', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'scenelark-'));
    const ports = {files: createMemoryFiles(), openDatabase: (name) => openTestDatabase(name, folder)};
    async function signedInAs(userId, work) {
        const repositories = await openRepositories(ports, userId);
        return Promise.resolve(work(repositories)).finally(repositories.close);
    }
    const unsent = ({scenes}) => scenes.where('waiting');

    await ports.files.writeBytes('ann/thumbnails/a.jpg', [1]);
    await signedInAs('ann', ({scenes}) => scenes.put([{id: 'a', title: 'Secret garden', createdAt: 1, editedAt: 1, unsent: true}]));
    expect(await signedInAs('bob', unsent)).toHaveLength(0);
    expect(await signedInAs('ann', unsent)).toHaveLength(1);

    await signedInAs('ann', (repositories) => repositories.eraseOnClose());
    expect(readdirSync(folder).filter((name) => readFileSync(join(folder, name)).includes('Secret garden'))).toHaveLength(0);
    expect(ports.files.paths()).toEqual([]);
    rmSync(folder, {recursive: true});
});
