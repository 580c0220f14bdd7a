import {setImmediate} from 'node:timers/promises';
import {noConnection} from '../support/syncDevice.js';

/** Lets every device run until it waits for the network. Their SQLite and files need no turn of the event loop. */
export const untilQuiet = () => setImmediate();

/**
 * Holds every request and reply until the seeded generator moves it, so a run interleaves the devices freely and
 * still repeats exactly.
 */
export function createNetwork(random, count) {
    const underWay = [];
    const sentWrites = [];

    async function move({faulty}) {
        const message = random.pick(underWay);
        const lost = faulty && random.chance(0.12);
        if (!message.answer && !lost) {
            message.answer = await message.send();
            if (message.answer.status >= 500 || message.answer.status === 400) {
                throw new Error(`${message.method} ${message.path} answered ${JSON.stringify(message.answer.body)}`);
            }
            count('requests');
            return;
        }
        underWay.splice(underWay.indexOf(message), 1);
        if (lost) {
            count(message.answer ? 'droppedReplies' : 'droppedRequests');
            message.reject(noConnection());
        } else {
            message.resolve(message.answer);
        }
        await untilQuiet();
    }

    return {
        carry: (request) =>
            new Promise((resolve, reject) => {
                underWay.push({...request, resolve, reject});
                if (request.method !== 'GET') {
                    sentWrites.push(request);
                }
            }),

        async run(steps) {
            for (let step = 0; step < steps && underWay.length > 0; step++) {
                await move({faulty: true});
            }
        },

        /** An earlier request arrives again, or, if it seemed lost, at last. No one hears the answer. */
        async repeat() {
            if (sentWrites.length > 0) {
                count('repeats');
                await random.pick(sentWrites.slice(-6)).send();
            }
        },

        async drain() {
            await untilQuiet();
            for (let moves = 0; underWay.length > 0; moves++) {
                if (moves > 2000) {
                    throw new Error('The devices never stop sending');
                }
                await move({faulty: false});
            }
        },
    };
}
