import {toRefusal} from '../http/errors.js';

const MOST_AT_ONCE = 250;
// Each refused change costs transactions of its own, so one client's backlog must not all come before the others' turn.
const MOST_FROM_ONE = 50;

/**
 * Stores one session's changes, each client's in its own order. Those that gather during a write go together as the
 * next version, so a busy session costs few transactions. `add` resolves once its change is stored or refused.
 */
export function createChangeQueue({store, onStored}) {
    let waiting = [];
    let isWriting = false;

    // A numbered change was made on a scene that others may have changed since, so what still fits of it is kept.
    async function write(group, mend = group.length > 1 && group.every(({id}) => id)) {
        // What a peer sent after a change that may be lost would be stored out of order.
        const changes = group.filter(({peer}) => !peer.hasFailed);
        try {
            const batch = changes.length > 0 && (await store(changes, {mend}));
            return batch && onStored(batch);
        } catch (error) {
            const refusal = toRefusal(error);
            if (refusal.status >= 500) {
                return changes.forEach(({peer}) => peer.fail(error));
            }
            if (changes.length > 1) {
                const half = Math.ceil(changes.length / 2);
                await write(changes.slice(0, half));
                return write(changes.slice(half));
            }
            return changes[0].id && !mend ? write(changes, true) : changes[0].peer.refuse(changes[0], refusal);
        }
    }

    function takeGroup() {
        const counts = new Map();
        const [group, later] = [[], []];
        for (const change of waiting) {
            counts.set(change.peer, (counts.get(change.peer) ?? 0) + 1);
            (group.length < MOST_AT_ONCE && counts.get(change.peer) <= MOST_FROM_ONE ? group : later).push(change);
        }
        waiting = later;
        return group;
    }

    async function writeAll() {
        while (waiting.length > 0) {
            const group = takeGroup();
            await write(group);
            group.forEach(({done}) => done());
        }
        isWriting = false;
    }

    return {
        add: (change) =>
            new Promise((done) => {
                waiting.push({...change, done});
                if (!isWriting) {
                    isWriting = true;
                    setImmediate(writeAll);
                }
            }),
    };
}
