import * as z from 'zod';
import {LIMITS} from '../limits.js';

/** Without the characters that are taken for each other: 0 O, 1 I L, 2 Z, 5 S, 8 B and U V. */
export const CODE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';

const BEFORE_CODE = 'and enter this code: ';

export const invitationTo = (title, code) => `Join me in “${title}”. In Scenelark, choose Join a session ${BEFORE_CODE}${code}`;

/** The code in what was typed or pasted, a whole invitation too, without its case, spaces and dashes. */
export const codeIn = (text) =>
    text
        .split(BEFORE_CODE)
        .pop()
        .replace(/[\s\u200b\u2010-\u2015-]/g, '')
        .toUpperCase();

export const codeField = z
    .string()
    .overwrite(codeIn)
    .regex(new RegExp(`^[A-Z0-9]{${LIMITS.sessionCodeLength}}$`), `A code has ${LIMITS.sessionCodeLength} letters and digits`);

export const joinForm = z.object({code: codeField});
