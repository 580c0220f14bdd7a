import {openHosting} from 'core/live/hosting';

export async function openLiveServices(services) {
    const {close, ...hosting} = await openHosting({...services, store: services.repositories.scenes});
    services.onClose(close);
    return {hosting};
}
