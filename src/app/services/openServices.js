import {openDiscoveryServices} from './discoveryServices';
import {openLiveServices} from './liveServices';
import {openMediaServices} from './mediaServices';
import {openSceneServices} from './sceneServices';

/** Opens everything that belongs to one account on this device. */
export async function openServices(ports, userId) {
    const repositories = await ports.openRepositories(userId);
    const closers = [repositories.close];
    const services = {
        userId,
        ports,
        repositories,
        onClose: (closer) => closers.unshift(closer),
        async close() {
            for (const closer of closers) {
                await closer();
            }
        },
    };
    try {
        for (const open of [openMediaServices, openSceneServices, openDiscoveryServices, openLiveServices]) {
            Object.assign(services, await open(services));
        }
    } catch (error) {
        await services.close();
        throw error;
    }
    return services;
}
