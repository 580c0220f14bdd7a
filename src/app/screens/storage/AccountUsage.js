import {StyleSheet} from 'react-native';
import {useQuery} from '@tanstack/react-query';
import {HISTORY_DAYS} from 'core/sync/wire';
import {Card, Column, ListRow, Section, useAction, useDialogs, useToast} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {Meter} from './Meter';

/** The account's share of the server. Without a connection it is left out. */
export function AccountUsage() {
    const {ports, sync} = useServices();
    const dialogs = useDialogs();
    const toast = useToast();
    const {data, refetch} = useQuery({queryKey: ['accountStorage'], queryFn: () => ports.api.get('/account/storage')});
    const clearing = useAction(async () => {
        const message = 'All earlier versions, and the scenes in Recently deleted, are erased for good. The scenes in your Library stay as they are.';
        if (await dialogs.confirm({title: 'Clear History?', message, confirmLabel: 'Clear', destructive: true})) {
            await ports.api.delete('/account/history').finally(refetch);
            toast.show('History cleared');
            await sync.retryAll();
        }
    });

    return (
        data && (
            <Section title="On the server">
                <Card rows>
                    <Column gap={16} style={styles.meters}>
                        <Meter label="Your scenes" used={data.sceneBytes} quota={data.sceneQuotaBytes} />
                        <Meter label="Your files" used={data.usedBytes} quota={data.quotaBytes} />
                    </Column>
                    <ListRow
                        label="Clear History"
                        hint={`What you delete takes room for the ${HISTORY_DAYS} days that History keeps it.`}
                        tone="danger"
                        disabled={clearing.busy}
                        onPress={clearing.run}
                    />
                </Card>
            </Section>
        )
    );
}

const styles = StyleSheet.create({meters: {padding: 16}});
