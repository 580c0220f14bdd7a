import {createSceneKeeping} from 'core/sync';
import {cacheLimitOf} from 'app/store/cacheLimit';
import {useSettings} from 'app/store/settings';

export async function openSceneServices(services) {
    const {userId, ports, repositories, assets} = services;
    const {close, ...scenes} = createSceneKeeping({
        userId,
        ports,
        assets,
        store: repositories.scenes,
        // The collection opens after this, so it is looked up on each use.
        collected: {cached: () => services.collection.cached(), evict: (id) => services.collection.evict(id)},
        cacheLimit: () => cacheLimitOf(useSettings.getState()),
    });
    services.onClose(close);
    services.onClose(useSettings.subscribe((now, before) => cacheLimitOf(now) < cacheLimitOf(before) && scenes.cache.trim()));
    scenes.sync.wake();
    return scenes;
}
