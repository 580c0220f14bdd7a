import {AppError} from './errors.js';

export const cancelled = () => new AppError('cancelled', 'Cancelled');

export const isCancelled = (error) => error?.code === 'cancelled';

/** React Native's AbortSignal has no throwIfAborted. */
export function stopIfCancelled(signal) {
    if (signal?.aborted) {
        throw cancelled();
    }
}
