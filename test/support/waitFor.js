import {setTimeout as sleep} from 'node:timers/promises';

/** Asks until the answer is truthy, and gives it. The time limit only guards against a hang. */
export async function waitFor(ask, {timeout = 60000, interval = 25} = {}) {
    const deadline = Date.now() + timeout;
    while (Date.now() < deadline) {
        const answer = await ask();
        if (answer) {
            return answer;
        }
        await sleep(interval);
    }
    throw new Error(`Gave up waiting for ${ask}`);
}
