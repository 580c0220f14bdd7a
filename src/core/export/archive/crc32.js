const POLYNOMIAL = 0xedb88320;

/** What each byte adds to a checksum when `following` more bytes come after it. */
const tableFor = (following) =>
    Int32Array.from({length: 256}, (_, byte) => {
        let sum = byte;
        for (let bit = 0; bit < 8 * (following + 1); bit++) {
            sum = sum & 1 ? (sum >>> 1) ^ POLYNOMIAL : sum >>> 1;
        }
        return sum;
    });

let tables;

/** ZIP's checksum of `bytes`, continued from that of those `before` them. fflate's takes a byte at a time, which is too slow on Hermes for 500 MB. */
export function crc32(bytes, before = 0) {
    const [last, third, second, first] = (tables ??= [0, 1, 2, 3].map(tableFor));
    const words = new Int32Array(new Uint8Array(bytes).buffer, 0, bytes.length >> 2);
    let sum = ~before;
    for (let at = 0, end = words.length; at < end; at++) {
        sum ^= words[at];
        sum = first[sum & 255] ^ second[(sum >> 8) & 255] ^ third[(sum >> 16) & 255] ^ last[sum >>> 24];
    }
    return ~bytes.subarray(4 * words.length).reduce((rest, byte) => last[(rest ^ byte) & 255] ^ (rest >>> 8), sum) >>> 0;
}
