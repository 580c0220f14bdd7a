import {MB} from 'core/limits';
import {countOf, formatBytes} from 'core/numbers';
import {agoOf} from 'core/sync/times';
import {Button, Card, ChipGroup, ErrorState, ListRow, Screen, Section, Skeleton, useAction, useDialogs, useTextRoom} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useSettings} from 'app/store/settings';
import {AccountUsage} from './AccountUsage';
import {CacheSwitch} from './CacheSwitch';
import {UsageCard} from './UsageCard';
import {useCacheUsage} from './useCacheUsage';

const SIZES = [100, 250, 500, 1024, 2048, 5120].map((megabytes) => ({value: megabytes * MB, label: formatBytes(megabytes * MB)}));
const LARGEST_SHOWN = 20;
const ROOM_FOR_THREE_SIZES = 290;

function hintOf({unsent, kept, collected, usedAt}) {
    const state = (unsent && 'Unsent changes') || (kept && 'Kept offline') || (usedAt > 0 && `Opened ${agoOf(usedAt)}`);
    return [collected && 'Collected', state].filter(Boolean).join(' · ');
}

export function StorageScreen({backLabel, onBack}) {
    const {cache} = useServices();
    const dialogs = useDialogs();
    const columns = useTextRoom() < ROOM_FOR_THREE_SIZES ? 2 : 3;
    const {update} = useSettings();
    const {usage, limit, error, refetch} = useCacheUsage();
    const clearing = useAction(() => cache.clear().finally(refetch));
    const freeable = usage ? usage.used - usage.kept : 0;

    async function clear() {
        const message = 'The scenes stay in your Library, and download again when you open them with a connection.';
        if (await dialogs.confirm({title: `Free up ${formatBytes(freeable)}?`, message, confirmLabel: 'Free up'})) {
            clearing.run();
        }
    }

    return (
        <Screen scroll title="Storage" {...{backLabel, onBack}}>
            {error && <ErrorState title="Storage couldn’t be measured" error={error} onRetry={refetch} />}
            {usage ? (
                <UsageCard {...usage} limit={limit}>
                    {freeable > 0 && <Button small variant="soft" label={`Free up ${formatBytes(freeable)}`} busy={clearing.busy} onPress={clear} />}
                </UsageCard>
            ) : (
                !error && <Skeleton height={106} radius="card" />
            )}
            <Card>
                <CacheSwitch hint="Past the limit, the scenes you opened longest ago leave this device first." />
                {limit < Infinity && (
                    <ChipGroup columns={columns} label="Cache size" options={SIZES} value={limit} onChange={(cacheLimit) => update({cacheLimit})} />
                )}
            </Card>
            <AccountUsage />
            {usage?.items.length > 0 && (
                <Section
                    title="Scenes on this device"
                    note={usage.items.length > LARGEST_SHOWN ? `Largest ${LARGEST_SHOWN}` : countOf(usage.items.length, 'scene')}>
                    <Card rows>
                        {usage.items.slice(0, LARGEST_SHOWN).map((item) => (
                            <ListRow key={item.id} label={item.title} hint={hintOf(item)} detail={formatBytes(item.bytes)} />
                        ))}
                    </Card>
                </Section>
            )}
        </Screen>
    );
}
