import {createHash} from 'node:crypto';
import sharp from 'sharp';
import {wordsOf} from '../../src/core/discovery/search.js';
import {AppError} from '../../src/core/errors.js';
import {assetIdOf} from '../../src/core/media/assetId.js';
import {inspectBytes} from '../../src/core/media/inspect/index.js';

const PREVIEW_SIDE = 384;

const refuse = (message) => Promise.reject(new AppError('invalid', message));

const shrink = (picture) =>
    sharp(picture, {autoOrient: true})
        .resize(PREVIEW_SIDE, PREVIEW_SIDE, {fit: 'inside', withoutEnlargement: true})
        .webp({quality: 85, effort: 0})
        .toBuffer()
        .catch(() => refuse('Its preview is not a picture.'));

/** Checks one item of a pack as any import is checked, and gives its `row`, `file` and `preview`. */
export async function prepareItem(pack, {title, tags, licence, credit, read}) {
    const {file, preview: given} = await read();
    const {type: fileType, kind} = await inspectBytes(file);
    const type = fileType === 'gif' ? 'gif' : kind;
    if (type === 'image') {
        return refuse('This is a still picture. The catalog holds models, GIFs and videos.');
    }
    if (!given && type !== 'gif') {
        return refuse(`A ${type} needs a preview: put a PNG, JPG or WebP of the same name beside it.`);
    }
    const preview = await shrink(given ?? file);
    const id = assetIdOf(createHash('sha256').update(`${pack}\n${title}\n`).update(file).update(preview).digest('hex'));
    const [titleWords, tagWords] = [wordsOf({title, tags: []}), wordsOf({title: type, tags})].map((words) => words.join(' '));
    return {file, preview, row: {id, pack, type, title, tags, licence, credit, fileType, bytes: file.length, titleWords, tagWords}};
}
