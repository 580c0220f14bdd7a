/**
 * The system share sheet. Closing it without choosing is no error: the call resolves `false`.
 * A sheet that can't open rejects with an AppError.
 * @typedef {object} Sharing
 * @property {(content: {title: string, message?: string, url?: string}) => Promise<boolean>} shareText
 * @property {(file: {path: string, name: string, type: string}) => Promise<boolean>} shareFile
 *   `path` is one of the files port, `name` what the receiver sees, and `type` a MIME type.
 */

/**
 * @typedef {object} Clipboard
 * @property {(text: string) => Promise<void>} copy
 * @property {() => Promise<string>} paste empty when the clipboard holds no text
 */

export {};
