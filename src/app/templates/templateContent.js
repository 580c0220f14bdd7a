import {templateEntries} from 'core/templates';
import {COVERS, TEXTURES} from './pictures';

/** The `entries` and `thumbnail` of a new scene from a template. Its textures become the account's own assets. */
export async function templateContent(template, {assets, ports}) {
    const {read} = ports.bundledPictures;
    const importTexture = async (name) => [name, (await assets.importBytes(await read(TEXTURES[name]), {name})).id];
    const assetIds = Object.fromEntries(await Promise.all(template.textures.map(importTexture)));
    return {entries: templateEntries(template, {newId: ports.newId, assetIds}), thumbnail: await read(COVERS[template.key])};
}
