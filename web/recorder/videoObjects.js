import {fitInside} from 'core/media/limits';
import {asPicture} from 'stage/media/textures';
import {textureOf} from '../adapters/textures';
import {openAsset} from './app';
import {openFrames} from './openFrames';

const SIDE = 960;
// A playing video tells its time about four times a second. One that is silent for longer has stopped.
const SILENCE_SECONDS = 0.4;
const IDLE_SECONDS = 2;

/** Gives the function that puts each video object's frame on its plane, from the log's `[id, seconds]` reports. */
export function createVideoObjects(stage) {
    const videos = new Map();

    async function open({assetId}) {
        const file = await openAsset(assetId);
        return openFrames(file, fitInside(file.info, SIDE));
    }

    async function show(video, object, {material}, now) {
        video.frames ??= await open(object);
        const time = video.seconds + Math.min(now - video.toldAt, SILENCE_SECONDS);
        const image = await video.frames.at(object.videoProps?.loop === false ? time : time % video.frames.seconds);
        video.texture = Object.assign(video.texture ?? asPicture(textureOf(image)), {image, needsUpdate: true});
        if (material.map !== video.texture) {
            material.setValues({map: video.texture, color: 'white'});
            material.needsUpdate = true;
        }
        stage.invalidate();
    }

    return async (now, reports = []) => {
        reports.forEach(([id, seconds]) => videos.set(id, {...videos.get(id), seconds, toldAt: now, hasMoved: videos.has(id)}));
        for (const [id, video] of videos) {
            const plane = stage.isShown(id) && stage.viewOf(id).content()?.object3d;
            const isPlaying = plane && video.hasMoved && now - video.toldAt < IDLE_SECONDS;
            if (plane && !video.failed && (isPlaying || !plane.material.map)) {
                // One that this device can't decode stays a dark plane.
                await show(video, stage.scene.get(id), plane, now).catch(() => (video.failed = true));
            }
            // A phone has few decoders.
            if (!isPlaying) {
                await video.frames?.close();
                video.frames = null;
            }
        }
    };
}
