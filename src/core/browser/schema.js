import * as z from 'zod';

export const webPanelFields = {
    url: z
        .string()
        .max(2048)
        .regex(/^https?:\/\/\S+$/i, 'A Web Panel needs an http or https address'),
};
