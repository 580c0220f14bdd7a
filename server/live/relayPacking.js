/** NOTIFY carries under 8,000 bytes. */
export const PAYLOAD_BYTES = 7900;

const UUID_LENGTH = 36;

// JSON means the same when it is all ASCII, and can then be cut anywhere.
const asAscii = (json) => json.replace(/[\u0080-\uffff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

/** The payloads for some `{sessionId, text, skippable}`, one a line. Each payload begins with the number of those that follow. */
export function packRelays(relays) {
    const lines = asAscii(relays.map(({sessionId, text, skippable}) => `${sessionId}${skippable ? '?' : '!'}${text}`).join('\n'));
    const count = Math.ceil(lines.length / PAYLOAD_BYTES);
    // The number also keeps PostgreSQL from dropping a payload that equals another.
    return Array.from({length: count}, (_, index) => `${count - index - 1} ${lines.slice(index * PAYLOAD_BYTES, (index + 1) * PAYLOAD_BYTES)}`);
}

/** Gives a function that takes each payload in turn, and returns the relays that it completes. */
export function createUnpacker() {
    const parts = [];
    const relayIn = (line) => ({sessionId: line.slice(0, UUID_LENGTH), skippable: line[UUID_LENGTH] === '?', text: line.slice(UUID_LENGTH + 1)});
    return (payload) => {
        parts.push(payload.slice(payload.indexOf(' ') + 1));
        return payload.startsWith('0 ') ? parts.splice(0).join('').split('\n').map(relayIn) : [];
    };
}
