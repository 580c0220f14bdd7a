/** The start of a sha256 in hex, marked as a version 8 uuid. */
export function uuidOfHash(sha256) {
    const variant = (8 | (parseInt(sha256[16], 16) & 3)).toString(16);
    return [sha256.slice(0, 8), sha256.slice(8, 12), `8${sha256.slice(13, 16)}`, variant + sha256.slice(17, 20), sha256.slice(20, 32)].join('-');
}
