/** A list of listeners. `on` returns the function that removes its listener. */
export function createSignal() {
    let listeners = [];
    return {
        on(listener) {
            listeners = [...listeners, listener];
            return () => {
                listeners = listeners.filter((other) => other !== listener);
            };
        },
        emit(value) {
            listeners.forEach((listener) => listener(value));
        },
        hasListeners: () => listeners.length > 0,
    };
}
