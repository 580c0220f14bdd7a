import * as z from 'zod';
import {AppError} from '../../errors.js';
import {idField} from '../../fields.js';
import {LIMITS, MB} from '../../limits.js';
import {formatBytes} from '../../numbers.js';

export const ARCHIVE_FORMAT = 1;
export const MANIFEST = 'scene.json';
export const THUMBNAIL = 'thumbnail.jpg';

export const ARCHIVE_LIMITS = {
    bytes: LIMITS.sceneAssetBytes + 50 * MB,
    manifestBytes: LIMITS.sceneRecordBytes + 8 * MB,
    thumbnailBytes: 2 * MB,
    files: 2000,
};

export const manifestSchema = z.object({
    scenelark: z.literal(ARCHIVE_FORMAT),
    scene: z.looseObject({title: z.string()}),
    assets: z.array(z.object({id: idField, path: z.string(), sha256: z.string()})).max(ARCHIVE_LIMITS.files),
});

export const refused = (reason) => new AppError('bad_archive', 'This file can’t be imported', {reason});

export const notAnArchive = () => refused('It isn’t a Scenelark archive. Choose a file that ends in .scenelark.');

export const broken = (what = 'It is damaged or cut off.') => refused(`${what} Export or download the archive again.`);

export function checkSize(subject, bytes, limit) {
    if (bytes > limit) {
        throw refused(`${subject} ${formatBytes(bytes)}, and the limit is ${formatBytes(limit)}.`);
    }
}
