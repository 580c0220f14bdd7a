/**
 * Reads the pictures that ship with the app.
 * @typedef {object} BundledPictures
 * @property {(file: unknown) => Promise<Uint8Array>} read `file` is what importing a .jpg or .png gives. Rejects when it can't be read.
 */
export {};
