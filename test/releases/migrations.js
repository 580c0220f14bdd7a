import {createHash} from 'node:crypto';
import {readFileSync, readdirSync} from 'node:fs';
import {fromRoot} from '../../dev/root.js';
import {migrations} from '../../src/infra/database/migrations/index.js';

const ON_SERVER = 'server/db/migrations';

const hashOf = (text) => createHash('sha256').update(text.replace(/\s+/g, ' ')).digest('hex');

/** A hash of each migration, by the number or name under which databases remember it. */
export const hashMigrations = () => ({
    device: Object.fromEntries(migrations.map((statements, index) => [index + 1, hashOf(statements.join(';'))])),
    server: Object.fromEntries(readdirSync(fromRoot(ON_SERVER)).map((name) => [name, hashOf(readFileSync(fromRoot(ON_SERVER, name), 'utf8'))])),
});
