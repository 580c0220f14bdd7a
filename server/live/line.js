import {KB, MB} from '../../src/core/limits.js';
import {ENDINGS} from '../../src/core/live/endings.js';
import {eventsIn} from '../../src/core/live/wire.js';

// What a client may send between two beats.
const ALLOWANCE = {events: 2500, bytes: 16 * MB};
const LAGGING_BYTES = 256 * KB;
const UNREAD_BYTES = 8 * MB;
const SILENT_BEATS = 3;
const AS_TEXT = {binary: false};

/** A WebSocket that carries events, and that closes on a client which is malformed, flooding, dead or too slow to read. */
export function createLine({socket, connection, frames}, onEvent) {
    let used = {events: 0, bytes: 0};
    let largestSent = 0;
    let silentBeats = 0;
    let bytesRead = 0;

    const isOpen = () => socket.readyState === socket.OPEN;

    function write(frame) {
        if (socket.bufferedAmount > UNREAD_BYTES + largestSent) {
            socket.close(ENDINGS.get('too_slow').closeCode, 'too_slow');
        } else if (isOpen()) {
            largestSent = Math.max(largestSent, frame.length);
            socket.send(frame, AS_TEXT);
        }
    }

    function close(reason) {
        frames.flush(write);
        socket.close(ENDINGS.get(reason).closeCode, reason);
    }

    function spend(events, bytes) {
        used.events += events;
        used.bytes += bytes;
        if (used.events > ALLOWANCE.events || used.bytes > ALLOWANCE.bytes) {
            close('flooding');
        }
    }

    function receive(data) {
        try {
            const events = eventsIn(data.toString());
            spend(Math.max(1, events.length), data.length);
            events.forEach((event) => isOpen() && onEvent(event));
        } catch {
            close('malformed');
        }
    }

    socket.on('message', (data) => isOpen() && receive(data));
    ['ping', 'pong'].forEach((name) => socket.on(name, (data) => spend(1, data.length)));
    // The library has then closed the socket with the protocol's own code, such as 1009 for an oversized frame.
    socket.on('error', () => {});

    return {
        isOpen,
        isLagging: () => socket.bufferedAmount > LAGGING_BYTES,
        close,
        /** Sends an event at once, in a frame of its own. */
        send: (event) => write(JSON.stringify(event)),
        /** Sends events' JSON with whatever else this turn of the event loop has for the client. */
        push: (text) => frames.add(write, text),
        beat() {
            used = {events: 0, bytes: 0};
            // Any byte is a sign of life, because a large change on a slow uplink holds up the pongs behind it.
            silentBeats = isOpen() && connection.bytesRead > bytesRead ? 0 : silentBeats;
            bytesRead = connection.bytesRead;
            // A client that doesn't answer a close gets less patience.
            silentBeats += isOpen() ? 1 : SILENT_BEATS;
            return silentBeats > SILENT_BEATS ? socket.terminate() : isOpen() && socket.ping();
        },
    };
}
