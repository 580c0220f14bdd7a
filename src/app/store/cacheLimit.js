import {MB} from 'core/limits';

/** The cache limit that some settings stand for: in bytes, or Infinity when it is switched off. */
export const cacheLimitOf = ({cacheLimitOn = true, cacheLimit = 2048 * MB}) => (cacheLimitOn ? cacheLimit : Infinity);
