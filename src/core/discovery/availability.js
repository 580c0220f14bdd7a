import {AppError} from '../errors.js';

/** The one answer for a publication that is unpublished, hidden, removed or unknown. */
export const noLongerAvailable = () => new AppError('not_found', 'No longer available', {status: 404});

export const isGone = (error) => error?.status === 404;
