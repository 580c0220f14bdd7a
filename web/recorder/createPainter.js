import {WebGLRenderer} from 'three';
import {FOOTAGE, FRAME_RATE} from 'core/recording/format';
import {createStage} from 'stage/createStage';
import {createReplay} from 'stage/recording/createReplay';
import {createSurface} from 'stage/surface';
import {browserFonts} from '../adapters/fonts';
import {openPart} from './app';
import {createLettering} from './lettering';
import {loader} from './loader';
import {openFrames} from './openFrames';
import {createVideoObjects} from './videoObjects';

// At this density 720p is about a phone's screen in points, so words and stars have their usual size.
const PIXELS_PER_POINT = 2;

/** Puts camera, scene and words together on `canvas`. `paint` takes each frame's time in turn, with the log's moment if it has one. */
export async function createPainter({width, height, scheme, hasFootage}, canvas, clocks) {
    const points = {width: width / PIXELS_PER_POINT, height: height / PIXELS_PER_POINT};
    const context = Object.assign(canvas, {width, height}).getContext('2d', {alpha: false});
    context.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
    const letter = await createLettering(context, points, scheme);
    const footage = hasFootage ? await openFrames(await openPart(FOOTAGE), {width, height}).catch(() => null) : null;

    const renderer = new WebGLRenderer({alpha: true, antialias: true, preserveDrawingBuffer: true});
    renderer.setDrawingBufferSize(points.width, points.height, PIXELS_PER_POINT);
    const stage = createStage({loader, fonts: browserFonts, scheme});
    const replay = createReplay(stage);
    const showVideos = createVideoObjects(stage, clocks);
    let isStale = true;
    let words = null;
    stage.view.resize(points.width, points.height);
    stage.setLook({seeThrough: Boolean(footage)});
    stage.setSurface(createSurface(renderer, () => (isStale = true)));

    async function paint(seconds, moment = {}) {
        ({words = words} = moment);
        await replay(moment);
        await showVideos(seconds);
        const room = await footage?.at(seconds);
        if (isStale) {
            isStale = false;
            stage.draw(1 / FRAME_RATE);
        }
        // A web view in the background may lose its context, and would go on to encode empty frames.
        if (renderer.getContext().isContextLost()) {
            throw new Error('The GL context was lost');
        }
        [room, renderer.domElement].filter(Boolean).forEach((layer) => context.drawImage(layer, 0, 0, points.width, points.height));
        if (words) {
            letter(words);
        }
    }

    return {paint, stage, lostFootage: hasFootage && !footage};
}
