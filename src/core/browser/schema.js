import * as z from 'zod';
import {ADDRESS_LENGTH} from './address.js';

/** The sizes, in points, at which a Web Panel lays out its page. */
export const PAGE_SHAPES = {
    wide: {label: 'Wide', width: 640, height: 420},
    square: {label: 'Square', width: 500, height: 500},
    tall: {label: 'Tall', width: 390, height: 620},
};

export const webPanelFields = {
    url: z
        .string()
        .max(ADDRESS_LENGTH, 'This address is too long for a Web Panel')
        .regex(/^https?:\/\/\S+$/i, 'A Web Panel needs an http or https address'),
    pageShape: z.enum(Object.keys(PAGE_SHAPES)).default('wide'),
};
