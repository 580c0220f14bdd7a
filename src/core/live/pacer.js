const SHORTEST_GAP_MS = 33;

/** Calls `send` at once when asked, but at most 30 times a second, and less often the more bytes it says that it sent. */
export function createPacer(send, bytesPerMs = 400) {
    let timer = null;
    let isDue = false;

    function request() {
        isDue = timer !== null;
        if (!isDue) {
            timer = setTimeout(rested, Math.max(SHORTEST_GAP_MS, send() / bytesPerMs));
        }
    }

    function rested() {
        timer = null;
        return isDue && request();
    }

    return {request, stop: () => clearTimeout(timer)};
}
