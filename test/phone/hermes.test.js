import {readdirSync} from 'node:fs';
import {fromRoot} from '../../dev/root.js';
import {hasHermes, runOnHermes} from '../hermes/runOnHermes.js';

// The two engines' Math functions may differ in the last bits.
const USUAL_TOLERANCE = 1e-9;

// With nothing cached, Babel can need minutes for a large case on a busy machine.
jest.setTimeout(600000);

const allowing = (tolerance, result) =>
    JSON.parse(JSON.stringify(result), (_key, value) => (typeof value === 'number' ? expect.closeTo(value, -Math.log10(2 * tolerance)) : value));

(hasHermes ? test : test.skip).each(readdirSync(fromRoot('test/hermes/cases')))('%s gives the same result on Hermes as on Node', async (name) => {
    const file = fromRoot('test/hermes/cases', name);
    const {run, tolerance = USUAL_TOLERANCE} = await import(file);
    const onNode = await run();

    expect(onNode).toBeTruthy();
    expect(await runOnHermes(file)).toEqual(allowing(tolerance, onNode));
});
