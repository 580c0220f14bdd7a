import {execFile} from 'node:child_process';
import {mkdirSync, readdirSync, writeFileSync} from 'node:fs';
import {promisify} from 'node:util';
import {fromRoot} from '../../dev/root.js';
import {hasHermes} from '../hermes/runOnHermes.js';

// The two engines' Math functions may differ in the last bits.
const USUAL_TOLERANCE = 1e-9;

const names = readdirSync(fromRoot('test/hermes/cases'));
const fileOf = (name) => fromRoot('test/hermes/cases', name);

const allowing = (tolerance, result) =>
    JSON.parse(JSON.stringify(result), (_key, value) => (typeof value === 'number' ? expect.closeTo(value, -Math.log10(2 * tolerance)) : value));

// The cases share one bundle, because compiling three and zod takes longer than running any of them.
async function runAllOnHermes() {
    const entry = fromRoot('.cache/hermes/allCases.mjs');
    const imports = names.map((name, index) => `import {run as case${index}} from ${JSON.stringify(fileOf(name))};`);
    const calls = names.map((name, index) => `${JSON.stringify(name)}: await Promise.resolve().then(() => case${index}()).catch((error) => error.stack)`);
    mkdirSync(fromRoot('.cache/hermes'), {recursive: true});
    writeFileSync(entry, `${imports.join('\n')}\nexport const run = async () => ({${calls}});`);
    const {stdout} = await promisify(execFile)(process.execPath, [fromRoot('test/hermes/main.js'), entry], {maxBuffer: Infinity});
    return JSON.parse(stdout);
}

(hasHermes ? describe : describe.skip)('on Hermes', () => {
    let onHermes;
    beforeAll(async () => {
        onHermes = await runAllOnHermes();
    }, 1200000);

    test.each(names)('%s gives the same result as on Node', async (name) => {
        const {run, tolerance = USUAL_TOLERANCE} = await import(fileOf(name));
        const onNode = await run();

        expect(onNode).toBeTruthy();
        expect(onHermes[name]).toEqual(allowing(tolerance, onNode));
    });
});
