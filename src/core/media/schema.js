import * as z from 'zod';
import {idField} from '../fields.js';

const modelSchema = z.looseObject({clip: z.string().max(500).nullish(), loop: z.boolean().default(true)});

const videoSchema = z.looseObject({loop: z.boolean().default(true), sound: z.boolean().default(false)});

/** The fields that each kind of imported object adds. */
export const mediaKinds = {
    model: {assetId: idField, modelProps: modelSchema.prefault({})},
    image: {assetId: idField},
    gif: {assetId: idField},
    video: {assetId: idField, videoProps: videoSchema.prefault({})},
};
