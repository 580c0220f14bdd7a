import {createHash, randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {assetIdOf} from '../../src/core/media/assetId.js';
import {templateEntries} from '../../src/core/templates/index.js';
import {fromRoot} from '../root.js';

export const texturePath = (name) => fromRoot('src/app/templates/textures', name);

export const coverPath = ({key}) => fromRoot('src/app/templates/covers', `${key}.jpg`);

/** A template as the app would make it: its `entries`, and its `assets` as a Map from id to bytes. */
export async function readTemplate(template) {
    const files = await Promise.all(template.textures.map((name) => readFile(texturePath(name))));
    const ids = files.map((bytes) => assetIdOf(createHash('sha256').update(bytes).digest('hex')));
    const assetIds = Object.fromEntries(template.textures.map((name, index) => [name, ids[index]]));
    return {entries: templateEntries(template, {newId: randomUUID, assetIds}), assets: new Map(ids.map((id, index) => [id, new Uint8Array(files[index])]))};
}
