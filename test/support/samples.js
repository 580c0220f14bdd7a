import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';

const folder = process.env.SAMPLES_DIR;

/** Whether `SAMPLES_DIR` names a folder of real files. Tests that need one are reported as skipped without it. */
export const hasSamples = Boolean(folder);

const samplePath = (path) => resolve(folder, path);

export const readSample = (path) => readFileSync(samplePath(path));

/** The entries of the folder's manifest.json: `{path, type, sha256, expected}` and more. */
export const listSamples = () => (hasSamples ? JSON.parse(readSample('manifest.json')) : []);

/** In Jest: one test for each sample that `wanted` accepts, or one skipped test when there are no samples. */
export function testEachSample(title, wanted, check) {
    const run = hasSamples ? test : test.skip;
    const samples = hasSamples ? listSamples().filter(wanted) : [{path: 'needs SAMPLES_DIR'}];
    samples.forEach((sample) => run(`${title}: ${sample.path}`, () => check(sample, readSample(sample.path))));
}
