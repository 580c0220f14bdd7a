import {useRef} from 'react';
import {useAction, useToast} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useDiscoveryCache} from './queries';

export function usePublicationActions(publication, {onOpenScene}) {
    const {id} = publication;
    const {ports, collection, sync} = useServices();
    const toast = useToast();
    const cache = useDiscoveryCache();
    // Kept until a remix has opened, so that trying again after a lost answer makes no second copy.
    const remixId = useRef(null);

    return {
        toggleCollected: useAction(async () => {
            const collected = !publication.collected;
            cache.patch(publication, {collected, collectCount: await (collected ? collection.collect(publication) : collection.uncollect(id))});
        }),

        remix: useAction(async () => {
            remixId.current ??= ports.newId();
            const {sceneId} = await ports.api.post(`/publications/${id}/remix`, {sceneId: remixId.current});
            await sync.pull();
            remixId.current = null;
            toast.show('Your remix is in My Scenes');
            onOpenScene(sceneId);
        }),
    };
}
