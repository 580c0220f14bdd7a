import {setImmediate} from 'node:timers/promises';
import {noConnection} from '../support/syncDevice.js';
import {waitFor} from '../support/waitFor.js';

const NO_ROOM = {ok: false, status: 413, body: {error: {code: 'storage_full', message: 'Your account’s storage is full'}}};

// How long a display copy takes is left to chance, so no device may see it.
const whenPrepared = (send) => waitFor(() => send().then((answer) => answer.status !== 202 && answer), {interval: 5});

/** Lets every device run until it waits for the network. Their SQLite and files need no turn of the event loop. */
export const untilQuiet = () => setImmediate();

/**
 * Holds every request and reply until the seeded generator moves it, so a run interleaves the devices freely and
 * still repeats exactly.
 */
export function createNetwork(random, {count, isFault}) {
    const underWay = [];
    const sentWrites = [];
    const arrivedSaves = new Set();

    function deliver({body, send}) {
        arrivedSaves.add(body?.saveId);
        return whenPrepared(send);
    }

    const needsRoom = ({path, body}) => path === '/assets' || (body?.saveId && !arrivedSaves.has(body.saveId));

    async function move({faulty}) {
        const message = random.pick(underWay);
        const lost = faulty && random.chance(0.12);
        if (!message.answer && !lost) {
            const isRefused = faulty && needsRoom(message) && random.chance(0.06);
            message.answer = isRefused ? NO_ROOM : await deliver(message);
            if (isFault(message.answer.status)) {
                throw new Error(`${message.method} ${message.path} answered ${JSON.stringify(message.answer.body)}`);
            }
            count(isRefused ? 'refusals' : 'requests');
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
                const message = {...request, resolve, reject};
                underWay.push(message);
                if (request.method !== 'GET') {
                    sentWrites.push(message);
                }
            }),

        async run(steps) {
            for (let step = 0; step < steps && underWay.length > 0; step++) {
                await move({faulty: true});
            }
        },

        /** An earlier request arrives again, or, if it seemed lost, at last. No one hears the answer. */
        async repeat() {
            const message = random.pick(sentWrites.slice(-6));
            // What the server had no room for, it would refuse again.
            if (message && !sentWrites.some(({answer, body}) => answer === NO_ROOM && body?.saveId === message.body?.saveId)) {
                count('repeats');
                await deliver(message);
            }
        },

        /** The server stops. */
        async cut() {
            underWay.splice(0).forEach(({reject}) => reject(noConnection()));
            await untilQuiet();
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
