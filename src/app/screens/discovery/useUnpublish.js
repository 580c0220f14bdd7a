import {useAction, useDialogs, useToast} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useDiscoveryCache} from './queries';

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
