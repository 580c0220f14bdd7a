/**
 * Moves files over HTTP without holding them in memory. Paths are those of the Files port, and `onProgress` hears
 * a fraction from 0 to 1. An HTTP error resolves, with its JSON as `body`. Failures reject with an AppError:
 * `offline`, `cancelled` (by the signal) or `too_large` (past `maxBytes`).
 *
 * @typedef {object} Transfers
 * @property {(request: {url, method?, headers?, file, fields?, onProgress?, signal?}) => Promise<{status, body}>} upload
 *     Multipart, the fields before the part named "file", when `fields` is given; otherwise the file is the body.
 * @property {(request: {url, headers?, to, maxBytes?, refusePages?, onProgress?, signal?}) => Promise<{status, headers, body?}>} download
 *     Only a whole 200 answer is written to `to`. Header names are in lower case.
 *     With `refusePages`, a web page counts as `offline`: it is a Wi-Fi network's sign-in page.
 */
