import {Texture} from 'three';
import {fitInside, posterSeconds} from 'core/media/limits';

// A phone's GL neither premultiplies nor applies colour profiles, and a scene should look the same on both.
export const decodePicture = (blob) => createImageBitmap(blob, {premultiplyAlpha: 'none', colorSpaceConversion: 'none'});

export const textureOf = (image) => Object.assign(new Texture(image), {flipY: false, needsUpdate: true});

export const textureFromBlob = async (blob) => textureOf(await decodePicture(blob));

export const textureFromBytes = (bytes) => textureFromBlob(new Blob([bytes]));

/** A canvas with a picture or a video's frame on it, no larger than `side`. */
export function drawFitted(image, size, side) {
    const canvas = Object.assign(document.createElement('canvas'), fitInside(size, side));
    const context = canvas.getContext('2d', {willReadFrequently: true});
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas;
}

/** A canvas with an early frame of a video on it. Rejects when this browser can't decode the video. */
export async function drawPoster(uri, side) {
    const video = Object.assign(document.createElement('video'), {muted: true, playsInline: true, preload: 'metadata', src: uri});
    const failure = new Error("This browser can't decode the video");
    const next = (event) =>
        new Promise((resolve, reject) => {
            video.addEventListener(event, resolve);
            video.addEventListener('error', () => reject(failure));
        });
    try {
        await next('loadedmetadata');
        if (video.videoWidth === 0) {
            throw failure;
        }
        video.currentTime = posterSeconds(video.duration);
        await next('seeked');
        return drawFitted(video, {width: video.videoWidth, height: video.videoHeight}, side);
    } finally {
        video.removeAttribute('src');
        video.load();
    }
}
