import {fitInside} from 'core/media/limits';
import {asPicture} from 'stage/media/textures';
import {textureOf} from '../adapters/textures';
import {openAsset} from './app';
import {openFrames} from './openFrames';

const SIDE = 960;

/** Gives the function that puts on each video object's plane the frame that its clock has reached. */
export function createVideoObjects(stage, clocks) {
    const videos = new Map();

    async function open({assetId}) {
        const file = await openAsset(assetId);
        return openFrames(file, fitInside(file.info, SIDE));
    }

    async function show(video, object, {material}, now) {
        const {clock} = video;
        video.frames ??= await open(object);
        clock.loopSeconds = object.videoProps?.loop === false ? Infinity : video.frames.seconds;
        video.shownTime = clock.timeAt(now);
        const image = await video.frames.at(video.shownTime);
        video.texture = Object.assign(video.texture ?? asPicture(textureOf(image)), {image, needsUpdate: true});
        if (material.map !== video.texture) {
            material.setValues({map: video.texture, color: 'white'});
            material.needsUpdate = true;
        }
        stage.invalidate();
    }

    return async (now) => {
        for (const [id, clock] of clocks.byId) {
            const video = videos.get(id) ?? videos.set(id, {clock}).get(id);
            const plane = stage.isShown(id) && stage.viewOf(id).content()?.object3d;
            if (plane && !video.failed && (clock.timeAt(now) !== video.shownTime || !plane.material.map)) {
                // One that this device can't decode stays a dark plane.
                await show(video, stage.scene.get(id), plane, now).catch(() => (video.failed = true));
            }
            // A phone has few decoders.
            if (!plane || !clock.isRunning(now)) {
                await video.frames?.close();
                video.frames = null;
            }
        }
    };
}
