import {useMutation, useQuery} from '@tanstack/react-query';
import {formatBytes} from 'core/numbers';
import {HISTORY_DAYS} from 'core/sync/wire';
import {Card, ListRow, Section, useDialogs, useToast} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';

const shareOf = (used, quota) => `${formatBytes(used)} of ${formatBytes(quota)}`;

/** The account's share of the server. Without a connection it is left out. */
export function AccountUsage() {
    const {api} = usePorts();
    const dialogs = useDialogs();
    const toast = useToast();
    const {data, refetch} = useQuery({queryKey: ['accountStorage'], queryFn: () => api.get('/account/storage')});
    const clearing = useMutation({
        mutationFn: () => api.delete('/account/history'),
        onSuccess: () => toast.show('History cleared'),
        onError: toast.error,
        onSettled: () => refetch(),
    });

    async function clearHistory() {
        const message = 'All earlier versions, and the scenes in Recently deleted, are erased for good. The scenes in your Library stay as they are.';
        if (await dialogs.confirm({title: 'Clear History?', message, confirmLabel: 'Clear', destructive: true})) {
            clearing.mutate();
        }
    }

    return (
        data && (
            <Section title="On the server">
                <Card rows>
                    <ListRow label="Your scenes" detail={shareOf(data.sceneBytes, data.sceneQuotaBytes)} />
                    <ListRow label="Your files" detail={shareOf(data.usedBytes, data.quotaBytes)} />
                    <ListRow
                        label="Clear History"
                        hint={`What you delete takes room for the ${HISTORY_DAYS} days that History keeps it.`}
                        tone="danger"
                        disabled={clearing.isPending}
                        onPress={clearHistory}
                    />
                </Card>
            </Section>
        )
    );
}
