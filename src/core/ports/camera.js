/**
 * `ports.camera` is the permission to use the back camera.
 *
 * @typedef {object} Camera
 * @property {() => Promise<'missing'|'unasked'|'granted'|'denied'>} access Never prompts.
 * @property {() => Promise<boolean>} request Prompts at most once in a run of the app.
 * @property {() => Promise<void>} openSettings
 */

/**
 * `ports.CameraFeed` covers its parent with the camera's 16:9 picture. The camera runs for as long as it is rendered.
 *
 * @typedef {object} CameraFeedProps
 * @property {() => void} onShown
 * @property {() => void} onError
 * @property {{current: {record: (path: string, onEnd: () => void) => Promise<{stop: () => Promise<void>}>}}} ref
 *     `record` writes a silent MP4 to a path of the files port, and resolves once it has begun. `onEnd` hears it end
 *     for any reason. `stop` resolves when the file is closed and never rejects, since a cut-off file may still play.
 */
