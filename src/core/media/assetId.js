/** An asset's id comes from its sha256, so an offline import knows it already. */
export {uuidOfHash as assetIdOf} from '../uuidOfHash.js';
