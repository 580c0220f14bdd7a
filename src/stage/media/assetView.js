import {Box3, Group, Vector3} from 'three';
import {createUnknownView} from '../unknownView';
import {acquireAsset, valueOf} from './loadedAssets';
import {mediaClockOf} from './mediaClock';
import {problemsOf} from './problems';

const EXPLAINS_ITSELF = ['offline', 'unsynced', 'preparing'];

function createPlaceholder(boxFor, error) {
    const {object3d, dispose} = createUnknownView();
    const madeSize = new Box3().setFromObject(object3d).getSize(new Vector3());
    const box = new Box3();
    function update(object) {
        box.copy(boxFor(object, error));
        box.getCenter(object3d.position);
        box.getSize(object3d.scale).divide(madeSize);
    }
    return {object3d, box, update, dispose};
}

/**
 * The view of an object that shows an asset, with a placeholder until it has loaded.
 * `show(value)` makes the content: a view with a `box`. `placeholderBox(object, error)` sizes the placeholder.
 */
export function createAssetView({id, stage}, {format, show, placeholderBox}) {
    const object3d = new Group();
    const clock = mediaClockOf(stage);
    const stopListening = clock.onChange((paused) => content.setPaused?.(paused));
    let object;
    let held;
    let content;
    let shown;

    function refresh() {
        const {value, error, reload} = held.asset;
        if (value && value === shown) {
            return;
        }
        content?.dispose();
        const message = EXPLAINS_ITSELF.includes(error?.code) ? error.message : "Couldn't load";
        problemsOf(stage).set(id, error && {message, retry: error.code === 'unsynced' ? undefined : reload});
        shown = value;
        content = value ? show(value) : createPlaceholder(placeholderBox, error);
        content.update?.(object);
        object3d.clear().add(content.object3d);
        stage.reshaped(id);
    }

    return {
        object3d,
        /** What `show` made, or nothing while the placeholder stands. */
        content: () => shown && content,
        update(next) {
            const isOtherAsset = next.assetId !== object?.assetId;
            object = next;
            if (isOtherAsset || !held) {
                const before = held;
                held = acquireAsset(stage, format, next.assetId, refresh);
                refresh();
                before?.release();
            } else {
                content.update?.(next);
            }
        },
        tick: () => Boolean(content.tick) && !clock.isPaused() && stage.isShown(id) && content.tick(clock.seconds()),
        setPlaying: () => content.restart?.(),
        clipNames: () => content.clipNames ?? [],
        /** Plays a video, an animation or a model's clip from its start. Without a name, a model plays its chosen or first clip. */
        playClip: (name) => (content.playClip ?? content.restart)?.(name),
        bounds: () => content.box,
        ready: () => valueOf(held.asset).catch(() => {}),
        dispose() {
            stopListening();
            content.dispose();
            problemsOf(stage).set(id, null);
            held.release();
        },
    };
}
