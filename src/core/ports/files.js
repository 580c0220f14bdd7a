/**
 * The app's own folder. Paths are relative to it, because iOS moves the folder when the app is updated.
 * Writing and moving create missing folders and replace what is there.
 *
 * @typedef {object} Files
 * @property {(path: string, range?: {offset?: number, length?: number}) => Promise<Uint8Array>} readBytes Rejects when the file is missing.
 * @property {(path: string, bytes: Uint8Array, at?: {offset?: number}) => Promise<void>} writeBytes With an offset, the rest of the file stays.
 * @property {(path: string) => Promise<number>} size 0 when the file is missing.
 * @property {(path: string) => Promise<boolean>} exists
 * @property {(from: string, to: string) => Promise<void>} move
 * @property {(path: string) => Promise<void>} remove A file or a whole folder. A missing one is no error.
 * @property {(folder: string) => Promise<string[]>} list The names in a folder; none when it is missing.
 * @property {(path: string) => Promise<string>} sha256 In lower-case hex.
 * @property {(path: string) => Promise<string>} uriOf An address that images, players and the share sheet can open. Never store it.
 */
