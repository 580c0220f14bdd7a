import {createRef} from 'react';
import {createStore, useStore} from 'zustand';
import {perStage} from 'stage/media/perStage';
import {useSettings} from 'app/store/settings';

/**
 * What the parts of a stage's camera view share. `access` is findCameraAccess's answer, or 'failed' once the camera has.
 * The view `isShown` while both picture and pose arrive, and `feed` is the CameraFeed's ref.
 */
export const cameraViewOf = perStage(() =>
    createStore(() => ({access: 'unsupported', isShown: false, isPlacing: false, isRecording: false, feed: createRef()})),
);

/** That state, and the remembered switch. */
export function useCameraView(stage) {
    const store = cameraViewOf(stage);
    const isWanted = useSettings(({cameraView = true}) => cameraView);
    const update = useSettings((settings) => settings.update);
    return {...useStore(store), set: store.setState, isWanted, setWanted: (cameraView) => update({cameraView})};
}
