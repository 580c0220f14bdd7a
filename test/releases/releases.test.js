import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {hashMigrations} from './migrations.js';
import {readSet} from './readSet.js';
import {restoreSet} from './restoreSet.js';

const RELEASES = readdirSync(import.meta.dirname).filter((name) => /^\d+\.\d+\.\d+$/.test(name));

describe.each(RELEASES)('what release %s stored', (release) => {
    const folder = join(import.meta.dirname, release);
    const expected = JSON.parse(readFileSync(join(folder, 'expected.json')));

    test('was made by migrations that are still the same', () => {
        expect(hashMigrations()).toMatchObject(expected.migrations);
    });

    describe('opens whole', () => {
        let found;
        beforeAll(async () => {
            const set = await restoreSet(folder);
            found = await readSet(set).finally(set.stop);
        });

        test.each([
            ['phone', 'its Library, scenes, files, conflict and collection, offline'],
            ['account', 'scenes, originals, History and Recently deleted, after signing in'],
            ['shared', 'publications, reports, blocks and the catalog'],
            ['sent', 'the phone’s unsent work, once it is online'],
            ['session', 'the live session that was left open'],
            ['archive', 'its scene and files'],
        ])('%s: %s', (part) => {
            expect(found[part]).toMatchObject(expected[part]);
        });
    });
});
