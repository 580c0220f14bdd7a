import {createSignal} from 'core/signal';
import {createSharedResources} from '../sharedResources';
import {perStage} from './perStage';

const acquirerOf = perStage(createSharedResources);

function startLoading(loader, assetId, load) {
    const changed = createSignal();
    let attempt = 0;

    function settle(ofAttempt, value, error) {
        if (ofAttempt !== attempt) {
            value?.dispose();
        } else if (value || !asset.value) {
            const replaced = asset.value;
            Object.assign(asset, {value, error});
            changed.emit(asset);
            replaced?.dispose();
        }
    }

    function reload() {
        const mine = ++attempt;
        asset.error = undefined;
        asset.settled = load(loader, assetId).then(
            (value) => settle(mine, value),
            (error) => settle(mine, undefined, error),
        );
        changed.emit(asset);
    }

    const stopListening = loader.onChange((id) => (id ? id === assetId : asset.error) && reload());
    const asset = {
        reload,
        onChange: changed.on,
        dispose() {
            attempt += 1;
            stopListening();
            asset.value?.dispose();
        },
    };
    reload();
    return asset;
}

/**
 * Loads an asset once for all of a stage's objects that use it, and frees it when the last one lets go.
 * `asset` has a `value` once loaded, an `error` once failed, and the promise `settled`. `onChange` hears each change,
 * as when a better copy arrives.
 * @param {{name: string, load: (loader, assetId) => Promise<{dispose: Function}>}} format
 */
export function acquireAsset(stage, format, assetId, onChange = () => {}) {
    const {value: asset, release} = acquirerOf(stage)(`${format.name} ${assetId}`, () => startLoading(stage.loader, assetId, format.load));
    const stopListening = asset.onChange(onChange);
    return {
        asset,
        release() {
            stopListening();
            release();
        },
    };
}

/** The asset's value, once it has loaded. */
export async function valueOf(asset) {
    let awaited;
    while (awaited !== asset.settled) {
        awaited = asset.settled;
        await awaited;
    }
    return asset.value ?? Promise.reject(asset.error);
}
