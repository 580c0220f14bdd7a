/** Runs async work one piece at a time, in the order asked. A failure rejects only its own caller. */
export function createQueue() {
    let tail = Promise.resolve();
    return (work) => {
        const result = tail.then(work);
        tail = result.catch(() => {});
        return result;
    };
}

/** A queue for each key. */
export function createKeyedQueue() {
    const queues = new Map();
    return (key, work) => {
        const queue = queues.get(key) ?? {run: createQueue(), waiting: 0};
        queues.set(key, queue);
        queue.waiting += 1;
        return queue.run(work).finally(() => {
            queue.waiting -= 1;
            if (queue.waiting === 0) {
                queues.delete(key);
            }
        });
    };
}
