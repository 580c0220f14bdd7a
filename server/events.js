/**
 * Lets one subject react to another inside the same database transaction: if a listener throws, nothing happened.
 * Later subjects build on earlier ones, so they hear first.
 */
export function createEvents() {
    const listeners = new Map();
    const listenersOf = (name) => listeners.get(name) ?? [];
    return {
        on(name, listener) {
            listeners.set(name, [listener, ...listenersOf(name)]);
        },
        async emit(name, payload, transaction) {
            for (const listener of listenersOf(name)) {
                await listener(payload, transaction);
            }
        },
    };
}
