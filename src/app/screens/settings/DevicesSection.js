import {useQuery} from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {messageOf} from 'core/errors';
import {agoOf} from 'core/sync/times';
import {Button, Card, ListRow, Section, Skeleton, useDialogs, useScreenFocused, useToast} from 'app/components';
import {deviceIcon} from 'app/components/deviceIcon';
import {usePorts} from 'app/providers/PortsProvider';
import {useOnline} from 'app/store/useOnline';

const REFRESH_MS = 30000;

const KIND_NAMES = {phone: 'Phone', tablet: 'Tablet', headset: 'Headset'};

function DeviceRow({device: {id, kind, name, lastSyncAt, current}, onSignedOut}) {
    const {api} = usePorts();
    const dialogs = useDialogs();
    const toast = useToast();
    const word = KIND_NAMES[kind] ?? 'Device';

    async function signOut() {
        const message = 'It stops syncing until someone signs in on it again. Its unsent work stays there.';
        if (await dialogs.confirm({title: `Sign out ${name}?`, message, confirmLabel: 'Sign out', destructive: true})) {
            await api.delete(`/account/devices/${id}`).catch((error) => error.status !== 404 && toast.error(error));
            onSignedOut();
        }
    }

    return (
        <ListRow
            icon={deviceIcon(kind)}
            label={name}
            hint={`${current ? `This ${word.toLowerCase()}` : word} · ${lastSyncAt ? `Synced ${agoOf(Date.parse(lastSyncAt))}` : 'Not synced yet'}`}
            trailing={!current && <Button small variant="plain" label="Sign out" aria-label={`Sign out ${name}`} onPress={signOut} />}
        />
    );
}

function DeviceList() {
    const {api} = usePorts();
    const {data, error, refetch} = useQuery({
        queryKey: ['devices', useOnline()],
        queryFn: ({signal}) => api.get('/account/devices', {signal}),
        enabled: useScreenFocused(),
        refetchInterval: REFRESH_MS,
        // "Synced 2 min ago" ages even when the answer is the same.
        notifyOnChangeProps: 'all',
    });

    if (error) {
        const retry = <Button small variant="plain" label="Try again" onPress={() => refetch()} />;
        return (
            <Card rows>
                <ListRow icon={CloudOff} tone="textMuted" label="Your devices can’t be shown" hint={messageOf(error)} trailing={retry} />
            </Card>
        );
    }
    if (!data) {
        return (
            <Card role="progressbar" aria-label="Loading devices">
                <Skeleton width="45%" height={18} />
                <Skeleton width="70%" height={14} />
            </Card>
        );
    }
    const devices = [...data.devices].sort((a, b) => b.current - a.current);
    return (
        <Card rows>
            {devices.map((device) => (
                <DeviceRow key={device.id} device={device} onSignedOut={refetch} />
            ))}
            {!devices.some(({kind}) => kind === 'headset') && (
                <ListRow icon={deviceIcon('headset')} tone="textMuted" label="No headset is signed in" hint="Use this account on it, and it appears here." />
            )}
        </Card>
    );
}

export const DevicesSection = () => (
    <Section title="Headset sync and devices">
        <DeviceList />
    </Section>
);
