/**
 * The server. Every call carries the access token, and is sent once more after a 401 and one shared refresh.
 * A call resolves with the answer's JSON or rejects with an AppError: `offline`, `cancelled` (by the signal), or the
 * server's own `code`, `message`, `field` and `reason`, with its `status` and whole `body`.
 *
 * @typedef {{query?: object, signal?: AbortSignal}} CallOptions
 *
 * @typedef {object} Api
 * @property {(path: string, options?: CallOptions) => Promise<any>} get
 * @property {(path: string, body?: object, options?: CallOptions) => Promise<any>} post
 * @property {(path: string, body?: object, options?: CallOptions) => Promise<any>} put
 * @property {(path: string, body?: object, options?: CallOptions) => Promise<any>} patch
 * @property {(path: string, body?: object, options?: CallOptions) => Promise<any>} delete
 * @property {(path: string, request: {method?, file, fields?, onProgress?, signal?}) => Promise<any>} upload
 * @property {(path: string, request: {to, onProgress?, signal?}) => Promise<{status, headers}>} download
 * @property {Session} session
 *
 * @typedef {object} Session Whose tokens the calls carry.
 * @property {() => Promise<object|null>} restore The stored user, without asking the server.
 * @property {(signedIn: {user, accessToken, refreshToken}) => Promise<void>} begin
 * @property {(user: object) => Promise<void>} keepUser
 * @property {() => Promise<void>} end Works offline. Calls under way are stopped, and the server is told when it can be.
 * @property {() => string|undefined} accessToken For a socket's first message.
 * @property {() => Promise<void>} revokeEnded Tells the server of the sign-outs that it missed. Never rejects.
 * @property {(listener: () => void) => () => void} onExpired The server no longer takes the tokens, so the session has ended.
 */
