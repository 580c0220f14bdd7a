import * as z from 'zod';
import {LIMITS} from '../limits.js';
import {titleField} from '../scene/schema.js';

export const titleForm = z.object({title: titleField});

const COPY = ' copy';

export const copyTitle = (title) =>
    Array.from(title)
        .slice(0, LIMITS.titleLength - COPY.length)
        .join('')
        .trim() + COPY;
