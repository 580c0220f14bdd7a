import {useRef} from 'react';
import Ban from 'lucide-react-native/icons/ban';
import {useDialogs, useToast} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useDiscoveryCache} from './queries';
import {reportReasons} from './reportReasons';
import {useAction} from './useAction';
import {useBlocking} from './useBlocking';

export function usePublicationActions(publication, {onOpenScene}) {
    const {id, author} = publication;
    const {ports, collection, sync} = useServices();
    const dialogs = useDialogs();
    const toast = useToast();
    const cache = useDiscoveryCache();
    const {block} = useBlocking();
    // Kept until a remix has opened, so that trying again after a lost answer makes no second copy.
    const remixId = useRef(null);

    return {
        toggleCollected: useAction(async () => {
            const collected = !publication.collected;
            cache.patch(id, {collected, collectCount: await (collected ? collection.collect(publication) : collection.uncollect(id))});
        }),

        remix: useAction(async () => {
            remixId.current ??= ports.newId();
            const {sceneId} = await ports.api.post(`/publications/${id}/remix`, {sceneId: remixId.current});
            await sync.pull();
            remixId.current = null;
            toast.show('Your remix is in My Scenes');
            onOpenScene(sceneId);
        }),

        report: useAction(async () => {
            const blocking = {icon: Ban, tone: 'danger', label: `Block ${author.displayName}`, onPress: () => block.run(author)};
            const reason = await dialogs.choose({title: 'Report this scene', options: [...reportReasons, blocking]});
            if (reason) {
                await ports.api.post('/reports', {publicationId: id, reason});
                toast.show('Report sent', {detail: 'The author isn’t told who sent it.'});
            }
        }),
    };
}

/** Asks first. It takes the publication. */
export function useUnpublish(onDone) {
    const {ports} = useServices();
    const dialogs = useDialogs();
    const toast = useToast();
    const cache = useDiscoveryCache();
    return useAction(async ({id, title}) => {
        const message = 'It leaves Discovery, its link stops working, and people who collected it lose it. Your scene stays in your Library.';
        if (await dialogs.confirm({title: `Unpublish “${title}”?`, message, confirmLabel: 'Unpublish', destructive: true})) {
            await ports.api.delete(`/publications/${id}`);
            onDone?.();
            toast.show('Unpublished');
            await cache.reload();
        }
    });
}
