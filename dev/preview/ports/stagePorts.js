import {browserFonts} from '../../../web/adapters/fonts';

const canvasSnapshots = {
    async toJpeg({renderer, target, width, height}) {
        const drawn = new ImageData(target.width, target.height);
        renderer.readRenderTargetPixels(target, 0, 0, target.width, target.height, drawn.data);
        const picture = await createImageBitmap(drawn, {imageOrientation: 'flipY', resizeWidth: width, resizeHeight: height, resizeQuality: 'high'});
        const canvas = new OffscreenCanvas(width, height);
        canvas.getContext('2d', {willReadFrequently: true}).drawImage(picture, 0, 0);
        return new Uint8Array(await (await canvas.convertToBlob({type: 'image/jpeg', quality: 0.85})).arrayBuffer());
    },
};

// To a browser, a bundled picture is an address to fetch, just as a font is.
export const stagePorts = () => ({fonts: browserFonts, bundledPictures: browserFonts, snapshots: canvasSnapshots});
