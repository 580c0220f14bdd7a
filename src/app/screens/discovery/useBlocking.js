import {useAction, useDialogs, useToast} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';
import {useDiscoveryCache} from './queries';

/** Actions that take an author. */
export function useBlocking() {
    const {api} = usePorts();
    const dialogs = useDialogs();
    const toast = useToast();
    const cache = useDiscoveryCache();
    return {
        block: useAction(async ({id, displayName}) => {
            const message = 'Their scenes won’t appear in your Discovery. They aren’t told, and you can undo it in Settings.';
            if (await dialogs.confirm({title: `Block ${displayName}?`, message, confirmLabel: 'Block', destructive: true})) {
                await api.put(`/blocks/${id}`);
                toast.show(`Blocked ${displayName}`);
                await cache.reload();
            }
        }),
        unblock: useAction(async ({id}) => {
            await api.delete(`/blocks/${id}`);
            await cache.reload();
        }),
    };
}
