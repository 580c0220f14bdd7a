import {fromRoot} from '../../dev/root.js';
import {chromiumOptions} from '../support/chromium.js';

const wait = Number(process.env.E2E_WAIT || 60000);

// run.js starts the server and the preview. The time limits only guard against hangs.
export default {
    testDir: process.env.E2E_DIR,
    outputDir: fromRoot('test-results/e2e'),
    timeout: 600000,
    expect: {timeout: wait},
    workers: 1,
    forbidOnly: Boolean(process.env.CI),
    reporter: [['list'], ['json', {outputFile: fromRoot('test-results/e2e.json')}]],
    // Our files are ES modules that Node runs as they are, and transforming them is slow.
    build: {external: ['**/src/**', '**/server/**', '**/dev/**']},
    use: {launchOptions: chromiumOptions(), actionTimeout: wait, navigationTimeout: 60000},
};
