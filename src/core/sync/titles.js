import * as z from 'zod';
import {LIMITS} from '../limits.js';
import {titleField} from '../scene/schema.js';

export const titleForm = z.object({title: titleField});

/** A title as it is searched and sorted: without case or Latin accents. */
export const foldTitle = (title) =>
    title
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase();

const COPY = ' copy';

export const copyTitle = (title) =>
    Array.from(title)
        .slice(0, LIMITS.titleLength - COPY.length)
        .join('')
        .trim() + COPY;
