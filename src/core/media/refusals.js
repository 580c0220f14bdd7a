import {AppError} from '../errors.js';

const REFUSED = 'Unsupported or too large';

export const unsupported = (reason) => new AppError('unsupported', REFUSED, {reason, status: 415});

export const tooLarge = (reason) => new AppError('too_large', REFUSED, {reason, status: 413});

export const damaged = (what) => unsupported(`This ${what} is damaged or cut off. Save or download it again.`);
