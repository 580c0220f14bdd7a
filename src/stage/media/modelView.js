import {AnimationMixer, Box3, LoopOnce, LoopRepeat, Vector3} from 'three';
import {clone} from 'three/examples/jsm/utils/SkeletonUtils.js';
import {createAssetView} from './assetView';
import {MODEL} from './loadModel';

const PLACEHOLDER_METRES = 0.6;

function placeholderBox({scale}, error) {
    const size = new Vector3().fromArray(error?.size ?? scale.map((factor) => PLACEHOLDER_METRES / factor));
    size.max(new Vector3().setScalar(size.length() / 100));
    return new Box3().setFromCenterAndSize(new Vector3(0, size.y / 2, 0), size);
}

// A copy has its own nodes and bones, and shares geometry, materials and textures.
function showCopy({template, box, clips}, stage) {
    const object3d = clone(template);
    const mixer = new AnimationMixer(object3d);
    const clipNames = [...clips.keys()];
    let props = {};
    let action;
    let lastSeconds;

    function play(name) {
        const clip = clips.get(name);
        mixer.stopAllAction();
        action = clip && Object.assign(mixer.clipAction(clip), {loop: props.loop ? LoopRepeat : LoopOnce, clampWhenFinished: true}).play();
        lastSeconds = undefined;
        stage.invalidate();
    }

    return {
        object3d,
        box,
        clipNames,
        restart: () => play(props.clip),
        playClip: (name) => play(name ?? props.clip ?? clipNames[0]),
        update({modelProps = {}}) {
            if (modelProps.clip !== props.clip || modelProps.loop !== props.loop) {
                props = modelProps;
                play(props.clip);
            }
        },
        tick(seconds) {
            if (!action?.isRunning()) {
                return false;
            }
            // A pose is a clip of no length, which three can't loop.
            const isPose = action.getClip().duration === 0;
            mixer.update(isPose ? 0 : seconds - (lastSeconds ?? seconds));
            lastSeconds = seconds;
            return !isPose;
        },
        dispose() {
            object3d.traverse((part) => {
                part.skeleton?.dispose();
                if (part.isInstancedMesh) {
                    part.dispose();
                }
            });
        },
    };
}

export const createModelView = (context) => createAssetView(context, {format: MODEL, show: (model) => showCopy(model, context.stage), placeholderBox});
