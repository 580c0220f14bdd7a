const isSame = (texts, others) => texts.length === others.length && texts.every((text, index) => text === others[index]);

/**
 * Gathers events' JSON during a turn of the event loop, and then gives each `write` its own as one frame.
 * A room's sockets mostly get the same events, and then share the frame's bytes.
 */
export function createFrames() {
    const due = new Map();
    let last = {texts: []};

    function flush(write) {
        const texts = due.get(write);
        if (due.delete(write)) {
            last = isSame(texts, last.texts) ? last : {texts, frame: Buffer.from(`[${texts.join()}]`)};
            write(last.frame);
        }
    }

    const flushAll = () => due.forEach((_, write) => flush(write));

    return {
        flush,
        add(write, text) {
            if (due.size === 0) {
                setImmediate(flushAll);
            }
            return due.get(write)?.push(text) ?? due.set(write, [text]);
        },
    };
}
