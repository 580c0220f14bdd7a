import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, mkdirSync, readFileSync, rmSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {createInterface} from 'node:readline';
import {fromRoot} from '../dev/root.js';
import {exitWith} from '../dev/services/SetupError.js';
import {devDatabaseUrl, ensureDatabase, siblingDatabase} from '../dev/services/postgres.js';
import {chromiumOptions} from './support/chromium.js';

const halfTheCores = Math.min(4, Math.ceil(availableParallelism() / 2));
// Babel and ESLint make short-lived objects by the million, and a larger young generation collects them less often.
const env = {...process.env, NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`};
const reportPath = (name) => fromRoot('test-results', `${name}.json`);

const jestStep = (name, ...args) => ({
    name,
    command: ['npx', 'jest', '--json', `--outputFile=${reportPath(name)}`, ...args],
    count: (report) => ({
        passed: report.numPassedTests,
        failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
        skipped: report.numPendingTests + report.numTodoTests,
    }),
});

// These two lanes run side by side, and take about as long as each other.
const LANES = [
    [jestStep('jest', `--maxWorkers=${halfTheCores}`, '--workerIdleMemoryLimit=1GB', '--ignoreProjects', 'phone')],
    [{name: 'lint', command: ['npm', 'run', '--silent', 'lint']}, jestStep('phone', '--runInBand', '--selectProjects', 'phone')],
];

// Chromium fills every core by itself, so it comes afterwards.
const BROWSER_STEP = {
    name: 'e2e',
    command: ['node', 'test/e2e/run.js', `--workers=${Math.max(2, halfTheCores)}`],
    count: ({stats}) => ({passed: stats.expected, failed: stats.unexpected + stats.flaky, skipped: stats.skipped}),
};

async function runStep({name, command: [program, ...args], count}) {
    const started = Date.now();
    const child = spawn(program, args, {cwd: fromRoot(), env, stdio: ['ignore', 'pipe', 'pipe']});
    [child.stdout, child.stderr].forEach((input) => createInterface({input}).on('line', (line) => console.log(`${name.padEnd(5)} | ${line}`)));
    const [code] = await once(child, 'close');
    const counts = existsSync(reportPath(name)) ? count(JSON.parse(readFileSync(reportPath(name)))) : {passed: code === 0 ? 1 : 0, failed: 0, skipped: 0};
    // A step can fail outside any test, as when a build breaks.
    return {name, seconds: Math.round((Date.now() - started) / 1000), ...counts, failed: Math.max(counts.failed, code === 0 ? 0 : 1)};
}

async function runLane(steps) {
    const results = [];
    for (const step of steps) {
        results.push(await runStep(step));
    }
    return results;
}

const tally = (results) =>
    ['passed', 'failed', 'skipped'].map((outcome) => `${results.reduce((sum, result) => sum + result[outcome], 0)} ${outcome}`).join(', ');

async function main() {
    // A missing Chromium or PostgreSQL is said once, here, not by every test.
    chromiumOptions();
    await ensureDatabase(siblingDatabase(devDatabaseUrl(), 'postgres'));
    rmSync(fromRoot('test-results'), {recursive: true, force: true});
    mkdirSync(fromRoot('test-results'));

    const results = [...(await Promise.all(LANES.map(runLane))).flat(), await runStep(BROWSER_STEP)];
    console.log();
    results.forEach((result) => console.log(`${result.name.padEnd(5)} | ${tally([result])} in ${result.seconds} s`));
    console.log(tally(results));
    process.exitCode = results.some(({failed}) => failed > 0) ? 1 : 0;
}

main().catch(exitWith);
