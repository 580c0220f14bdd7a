import {useQuery} from '@tanstack/react-query';
import {formatBytes} from 'core/numbers';
import {HISTORY_DAYS} from 'core/sync/wire';
import {Card, ListRow, Section} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';

/** The account's share of the server. Without a connection it is left out. */
export function AccountUsage() {
    const {api} = usePorts();
    const {data} = useQuery({queryKey: ['accountStorage'], queryFn: () => api.get('/account/storage')});
    return (
        data && (
            <Section title="On the server">
                <Card rows>
                    <ListRow
                        label="Your files"
                        hint={`Removed ones count for the ${HISTORY_DAYS} days that History keeps them.`}
                        detail={`${formatBytes(data.usedBytes)} of ${formatBytes(data.quotaBytes)}`}
                    />
                </Card>
            </Section>
        )
    );
}
