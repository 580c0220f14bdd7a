import {AppError} from '../errors.js';
import {KB, MB} from '../limits.js';

const REFUSED = 'Unsupported or too large';

export const unsupported = (reason) => new AppError('unsupported', REFUSED, {reason, status: 415});

export const tooLarge = (reason) => new AppError('too_large', REFUSED, {reason, status: 413});

export const damaged = (what) => unsupported(`This ${what} is damaged or cut off. Save or download it again.`);

/** "12 KB", "3.5 MB", "2 GB". It rounds up, so a file just past a limit never reads as the limit itself. */
export function formatBytes(bytes) {
    if (bytes < MB) {
        return `${Math.ceil(bytes / KB)} KB`;
    }
    const [size, unit] = bytes < KB * MB ? [MB, 'MB'] : [KB * MB, 'GB'];
    return `${Math.ceil((10 * bytes) / size) / 10} ${unit}`;
}
