import {useQuery} from '@tanstack/react-query';
import {differenceInDays} from 'date-fns/differenceInDays';
import Trash from 'lucide-react-native/icons/trash';
import {countOf} from 'core/numbers';
import {HISTORY_DAYS} from 'core/sync/wire';
import {Button, EmptyState, ListRow, Screen, Text, useAction, useToast} from 'app/components';
import {LoadFailure} from 'app/components/LoadFailure';
import {useServices} from 'app/providers/ServicesProvider';
import {useRetryOnReconnect} from 'app/store/useRetryOnReconnect';
import {DayList} from './DayList';

function DeletedRow({scene, restore, onHistory}) {
    const daysLeft = Math.max(1, HISTORY_DAYS - differenceInDays(Date.now(), scene.updatedAt));
    const button = (
        <Button small variant="plain" label="Restore" aria-label={`Restore ${scene.title}`} busy={restore.input === scene} onPress={() => restore.run(scene)} />
    );
    return <ListRow label={scene.title} hint={`${countOf(daysLeft, 'day')} left`} trailing={button} onPress={() => onHistory(scene.id)} />;
}

export function RecentlyDeletedScreen({backLabel, onBack, onHistory, onRestored}) {
    const {history} = useServices();
    const toast = useToast();
    const deleted = useQuery({queryKey: ['deletedScenes'], queryFn: history.deletedScenes, gcTime: 0});
    useRetryOnReconnect(deleted);
    const {data: scenes, error} = deleted;
    const restore = useAction(async ({id, title}) => {
        await history.undelete(id);
        toast.show(`Restored “${title}”`);
        onRestored();
    });
    const header = {title: 'Recently deleted', backLabel, onBack};

    if (error || scenes?.length === 0) {
        return (
            <Screen scroll {...header}>
                {error ? (
                    <LoadFailure what="This list" error={error} onRetry={deleted.refetch} />
                ) : (
                    <EmptyState icon={Trash} title="Nothing deleted lately" message={`Scenes that you delete wait here for ${HISTORY_DAYS} days.`} />
                )}
            </Screen>
        );
    }
    return (
        <Screen {...header}>
            <DayList
                items={scenes ?? []}
                timeField="updatedAt"
                renderRow={(scene) => <DeletedRow {...{scene, restore, onHistory}} />}
                header={<Text tone="textMuted">{`Deleted scenes are kept for ${HISTORY_DAYS} days. Tap one to see its versions.`}</Text>}
                loading={!scenes}
            />
        </Screen>
    );
}
