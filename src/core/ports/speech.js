/**
 * The device's own voice.
 *
 * @typedef {object} Speech
 * @property {(text: string) => Promise<void>} speak Resolves when the text has been said or was stopped. Rejects if the
 *     device has no voice to say it with.
 * @property {() => void} stop
 */
