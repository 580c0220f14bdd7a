import {existsSync} from 'node:fs';
import {readFile, stat} from 'node:fs/promises';
import {extname, resolve} from 'node:path';
import * as z from 'zod';
import {AppError} from '../../src/core/errors.js';
import {textField} from '../../src/core/fields.js';
import {LIMITS} from '../../src/core/limits.js';
import {checkLimit} from '../../src/core/media/limits.js';
import {formatBytes} from '../../src/core/numbers.js';

const MANIFEST = 'catalog.json';
const PREVIEW_ENDINGS = ['.png', '.jpg', '.jpeg', '.webp'];

const rights = {licence: textField('The licence', {min: 1, max: 120}), credit: textField('The credit', {min: 1, max: 200})};
const tagList = z.array(textField('A tag', {min: 1, max: 40})).max(30, 'An item can have at most 30 tags');

const itemSchema = z.object({
    file: z.string('Name its file'),
    preview: z.string().optional(),
    title: textField('The title', {min: 1, max: LIMITS.titleLength}),
    tags: z.preprocess((tags = []) => (typeof tags === 'string' ? tags.split(',').filter((tag) => tag.trim()) : tags), tagList),
    ...rights,
});

const manifestSchema = z.looseObject({
    name: textField('The name', {min: 1, max: LIMITS.titleLength}),
    items: z.array(z.looseObject({}), 'List the items').min(1, 'List at least one item'),
});

function check(schema, value, where) {
    const {data, error} = schema.safeParse(value);
    if (error) {
        throw new AppError('invalid', `${where}: ${error.issues[0].message}.`);
    }
    return data;
}

async function readWhole(path) {
    const found = await stat(path).catch(() => null);
    if (!found?.isFile()) {
        throw new AppError('not_found', `There is no file ${path}.`);
    }
    checkLimit('This file is', found.size, LIMITS.videoBytes, formatBytes);
    return readFile(path);
}

function parseJson(bytes) {
    try {
        return JSON.parse(new TextDecoder(bytes[0] === 0xff ? 'utf-16le' : 'utf-8').decode(bytes));
    } catch (error) {
        throw new AppError('invalid', `${MANIFEST} is not valid JSON: ${error.message}`);
    }
}

/** The pack that a folder's catalog.json describes. Its items also have their `path`, and a `previewPath` if there is one. */
export async function readFolderPack(folder) {
    const {name, items, ...shared} = check(manifestSchema, parseJson(await readWhole(resolve(folder, MANIFEST))), MANIFEST);

    function toItem(listed, index) {
        const licence = listed.licence ?? listed.license ?? shared.licence ?? shared.license ?? '';
        const {file, preview, ...words} = check(itemSchema, {credit: shared.credit ?? '', ...listed, licence}, `${MANIFEST}, item ${index + 1}`);
        const path = resolve(folder, file);
        const stem = path.slice(0, path.length - extname(path).length);
        const beside = PREVIEW_ENDINGS.map((ending) => stem + ending).find((other) => other !== path && existsSync(other));
        const previewPath = preview ? resolve(folder, preview) : beside;
        return {
            ...words,
            label: file,
            path,
            previewPath,
            read: async () => ({file: await readWhole(path), preview: previewPath && (await readWhole(previewPath))}),
        };
    }

    return {name, items: items.map(toItem)};
}
