/**
 * The device's photo library.
 *
 * @typedef {object} Gallery
 * @property {() => Promise<boolean>} isDenied True when asking would be no use. Never prompts.
 * @property {(path: string) => Promise<boolean>} saveVideo Of the files port. Asks for permission, and resolves `false` without it.
 */
