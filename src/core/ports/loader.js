/**
 * How the stage gets its assets. Textures are not flipped: their first row is the picture's top.
 * A failure rejects with an AppError whose message suits a placeholder's label.
 *
 * @typedef {object} Loader
 * @property {(assetId: string) => Promise<{texture, width, height, hasAlpha, animation?}>} picture
 * @property {(assetId: string) => Promise<{bytes: Uint8Array, textureFrom: (image: Uint8Array, index: number) => Promise<object>}>} model
 * @property {(assetId: string) => Promise<{uri, width, height, hasSound, poster?}>} video
 * @property {(listener: (assetId?: string) => void) => () => void} onChange
 *     Hears the id of an asset that has a better copy now, or no id when what failed is worth another try.
 */
