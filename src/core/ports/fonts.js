/**
 * Reads the font files that ship with the app.
 * @typedef {object} Fonts
 * @property {(file: unknown) => Promise<Uint8Array>} read `file` is what importing a .ttf gives. Rejects when it can't be read.
 */
export {};
