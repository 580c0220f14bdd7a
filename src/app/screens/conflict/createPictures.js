import {createScene} from 'core/scene';
import {captureStage} from 'stage/capture';

const LOAD_PATIENCE_MS = 2000;

/** The stages that draw a conflict's sides. */
export function createPictures(snapshots) {
    const stages = new Set();
    return {
        /** Returns the function that takes the stage out again. */
        add(stage) {
            stages.add(stage);
            return () => stages.delete(stage);
        },

        /** All get one view, or an object that was only moved or resized would look the same on both sides. */
        frame() {
            const corners = [...stages].flatMap((stage) => stage.corners());
            stages.forEach(({view}) => view.frame(corners, {seconds: 0, nearest: 2.5}));
        },

        async thumbnailOf(entries) {
            const [stage] = stages;
            const {scene} = stage;
            stage.show(createScene(entries));
            await Promise.race([stage.whenReady(), new Promise((resolve) => setTimeout(resolve, LOAD_PATIENCE_MS))]);
            return captureStage(stage, snapshots).finally(() => stage.show(scene));
        },
    };
}
