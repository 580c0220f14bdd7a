/**
 * Whether the device has a connection. Only a request can tell whether the server is in reach through it.
 *
 * @typedef {object} Network
 * @property {() => boolean} isOnline true until the system says otherwise
 * @property {(listener: (online: boolean) => void) => () => void} subscribe Hears of changes only. Returns the function that stops it.
 */
