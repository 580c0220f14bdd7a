// A stored edit waits a turn of the event loop for each of its queries, so turns stay short however many sockets are due.
// With fewer than this, drags fall behind on a busy process.
const FRAMES_A_TURN = 64;

const isSame = (texts, others) => texts.length === others.length && texts.every((text, index) => text === others[index]);

/**
 * Gathers events' JSON for each `write`, and when its turn comes gives it all that it has as one frame. So a busy process
 * sends fewer and fuller frames. A room's sockets mostly get the same events, and then share the frame's bytes.
 */
export function createFrames() {
    const due = new Map();
    let last = {texts: []};
    let nextTurn = null;

    function flush(write) {
        const texts = due.get(write);
        if (due.delete(write)) {
            last = isSame(texts, last.texts) ? last : {texts, frame: Buffer.from(`[${texts.join()}]`)};
            write(last.frame);
        }
    }

    function flushOldest() {
        const writes = due.keys();
        for (let count = 0; count < FRAMES_A_TURN && due.size > 0; count++) {
            flush(writes.next().value);
        }
        nextTurn = due.size > 0 ? setImmediate(flushOldest) : null;
    }

    return {
        flush,
        add(write, text) {
            nextTurn ??= setImmediate(flushOldest);
            return due.get(write)?.push(text) ?? due.set(write, [text]);
        },
    };
}
