import {useMutation, useQuery} from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import {agoOf} from 'core/sync/times';
import {HISTORY_DAYS} from 'core/sync/wire';
import {Button, Card, EmptyState, ErrorState, ListRow, Screen, Text, useToast} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useOnline} from 'app/store/useOnline';
import {RowSkeletons} from './RowSkeletons';

export function RecentlyDeletedScreen({onBack, onHistory}) {
    const {history} = useServices();
    const toast = useToast();
    const {data: scenes, error, refetch} = useQuery({queryKey: ['deletedScenes', useOnline()], queryFn: history.deletedScenes, gcTime: 0});
    const restore = useMutation({
        mutationFn: (scene) => history.undelete(scene.id),
        onSuccess(_result, {title}) {
            toast.show(`Restored “${title}”`);
            onBack();
        },
        onError: toast.error,
    });

    function content() {
        if (error) {
            return <ErrorState title={error.code === 'offline' ? 'Recently deleted needs a connection' : undefined} error={error} onRetry={refetch} />;
        }
        if (!scenes) {
            return <RowSkeletons />;
        }
        if (scenes.length === 0) {
            return <EmptyState icon={Trash} title="Nothing deleted lately" message={`Scenes that you delete wait here for ${HISTORY_DAYS} days.`} />;
        }
        return (
            <>
                <Text tone="textMuted">{`Deleted scenes are kept for ${HISTORY_DAYS} days. Tap one to see its versions.`}</Text>
                <Card rows>
                    {scenes.map((scene) => (
                        <ListRow
                            key={scene.id}
                            label={scene.title}
                            hint={[`Deleted ${agoOf(scene.updatedAt)}`, scene.updatedBy?.name].filter(Boolean).join(' · ')}
                            onPress={() => onHistory(scene.id)}
                            trailing={
                                <Button
                                    small
                                    variant="plain"
                                    label="Restore"
                                    aria-label={`Restore ${scene.title}`}
                                    busy={restore.isPending && restore.variables === scene}
                                    disabled={restore.isPending}
                                    onPress={() => restore.mutate(scene)}
                                />
                            }
                        />
                    ))}
                </Card>
            </>
        );
    }

    return (
        <Screen scroll title="Recently deleted" backLabel="Library" onBack={onBack}>
            {content()}
        </Screen>
    );
}
