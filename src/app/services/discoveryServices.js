import {openCollection} from 'core/discovery/collection';

export async function openDiscoveryServices(services) {
    const {userId, ports, repositories, assets, onClose} = services;
    const {api, files, network} = ports;
    const collection = await openCollection({
        api,
        files,
        assets,
        repository: repositories.collection,
        folder: `${userId}/collected`,
        onDownloaded: () => services.cache.trim(),
    });

    // Finishes the downloads that a lost connection or a closed app cut short. The Collected tab shows any failure.
    function resume() {
        if (network.isOnline() && collection.list().some(({wanted}) => wanted)) {
            collection.refresh().catch(() => {});
        }
    }
    onClose(collection.close);
    onClose(network.subscribe(resume));
    resume();
    return {collection};
}
