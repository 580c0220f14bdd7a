/**
 * The platform's own picture and video decoders. Paths are those of the Files port. A file that can't be decoded rejects.
 *
 * @typedef {object} Pictures
 * @property {(from: string, to: string, options: {type: 'png'|'jpg', side: number}) => Promise<{width, height}>} makeStill
 *     Writes a picture, or an animation's first frame, upright and no larger than `side`.
 * @property {(from: string, to: string, options: {side: number}) => Promise<void>} makePoster Writes an early frame of a video as a JPEG.
 * @property {(path: string, size: {width, height}) => Promise<import('three').Texture>} textureFromFile Of a PNG or JPEG of exactly that size.
 * @property {(bytes: Uint8Array, keepAt: string) => Promise<import('three').Texture>} textureFromBytes
 *     A phone's GL reads only files, so there the bytes are written to `keepAt`, once.
 */

/**
 * The `VideoView` port is a component that fills its parent with a playing video.
 *
 * @typedef {object} VideoViewProps
 * @property {string} uri
 * @property {boolean} loop
 * @property {boolean} muted
 * @property {boolean} paused
 * @property {() => number} startAt The second to start at, so that a video that becomes live again goes on.
 * @property {(seconds: number) => void} onTime Called a few times a second.
 * @property {() => void} onShown Called once there is a frame to see.
 * @property {() => void} onError
 */
