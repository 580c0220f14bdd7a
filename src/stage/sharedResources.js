/** Things that are made once for each key, and disposed of when their last user lets go. */
export function createSharedResources() {
    const held = new Map();
    return function acquire(key, make) {
        const entry = held.get(key) ?? {value: make(), users: 0};
        held.set(key, entry);
        entry.users += 1;
        function release() {
            entry.users -= 1;
            if (entry.users === 0) {
                held.delete(key);
                entry.value.dispose();
            }
        }
        return {value: entry.value, release};
    };
}
