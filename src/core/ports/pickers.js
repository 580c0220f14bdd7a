/**
 * A file that is about to be imported, from a picker or the web.
 *
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {number} [size] When it is known before copying.
 * @property {(path: string, options?: {onProgress?, signal?}) => Promise<void>} copyTo Puts it at a path of the Files port.
 */

/**
 * The system's pickers. Cancelling resolves with an empty list.
 *
 * @typedef {object} Pickers
 * @property {(options?: {multiple?: boolean}) => Promise<PickedFile[]>} pickFiles
 * @property {(options?: {multiple?: boolean, videos?: boolean}) => Promise<PickedFile[]>} pickPhotos
 */
