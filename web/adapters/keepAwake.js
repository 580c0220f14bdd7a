/** @type {import('core/ports/system').KeepAwake} */
export function keepAwake() {
    // A browser may refuse, as when the battery is low, and a page over plain http has no such lock.
    const lock = navigator.wakeLock?.request('screen').catch(() => null);
    return () => {
        lock?.then((held) => held?.release());
    };
}
