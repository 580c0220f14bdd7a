/**
 * WebSockets to the server.
 *
 * @typedef {object} Sockets
 * @property {(path: string, listeners: SocketListeners) => {send: (text: string) => void, close: () => void}} open
 *   No listener is called after `close`, and what is sent while the socket isn't open is dropped.
 *
 * @typedef {object} SocketListeners
 * @property {() => void} onOpen
 * @property {(text: string) => void} onText
 * @property {(reason: string) => void} onClose also when it never opened; `reason` is the server's, if it gave one
 */
