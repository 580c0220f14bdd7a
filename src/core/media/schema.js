import {idField} from '../fields.js';

/** The fields that each kind of imported object adds. */
export const mediaKinds = {
    model: {assetId: idField},
    image: {assetId: idField},
    gif: {assetId: idField},
    video: {assetId: idField},
};
