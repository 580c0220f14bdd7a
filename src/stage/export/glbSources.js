import {Texture} from 'three';
import {MODEL} from '../media/loadModel';
import {paletteOf} from '../setting/palettes';
import {loadFonts} from '../text/loadFonts';

/** Where the stage puts a model's own origin. Skins and morphs count, so it is measured by loading it as the stage does. */
async function originOf(bytes) {
    const model = await MODEL.load({model: async () => ({bytes, textureFrom: async () => new Texture()})});
    const origin = model.template.position.toArray();
    model.dispose();
    return origin;
}

/**
 * @param {(assetId: string) => Promise<{bytes: Uint8Array, info: object}>} options.readStill
 * @returns {import('core/export/glb/writeGlb').GlbSources} the fonts, colours and files that the stage would draw a scene with
 */
export const glbSources = (scene, {fonts, readStill, scheme}) => ({
    dark: paletteOf(scene.settings().backdrop, scheme).dark,
    fonts: (text) => loadFonts(fonts, text),
    picture: readStill,
    async model(assetId) {
        const {bytes} = await readStill(assetId);
        return {bytes, origin: await originOf(bytes)};
    },
});
