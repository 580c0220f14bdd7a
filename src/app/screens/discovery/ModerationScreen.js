import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {messageOf} from 'core/errors';
import {Button, Card, Column, EmptyState, FieldError, LoadingState, Row, Screen, Text, Touchable, useDialogs, useToast} from 'app/components';
import {ScenePicture} from 'app/components/ScenePicture';
import {usePorts} from 'app/providers/PortsProvider';
import {makeStyles} from 'app/theme';
import {LoadFailure} from './LoadFailure';
import {useDiscoveryCache, usePublications} from './queries';
import {reportReasons} from './reportReasons';
import {useAction} from './useAction';
import {useCoverUri} from './useCoverUri';

const REMOVAL = {message: 'Its listing and link stop working, and its author can’t publish this scene again.', confirmLabel: 'Remove', destructive: true};

const describeReports = (counts) => reportReasons.flatMap(({value, label}) => (counts[value] ? `${label} ${counts[value]}` : [])).join(' · ');

function ReportedScene({publication, onOpen}) {
    const {id, title, author, status, reports} = publication;
    const styles = useStyles();
    const {api} = usePorts();
    const dialogs = useDialogs();
    const toast = useToast();
    const cache = useDiscoveryCache();
    const hidden = status === 'hidden';
    const decide = useAction(async (decision) => {
        if (decision === 'restore' || (await dialogs.confirm({title: `Remove “${title}”?`, ...REMOVAL}))) {
            await api.post(`/moderation/${id}`, {decision}).finally(cache.reload);
            toast.show(decision === 'restore' ? `“${title}” is live` : `“${title}” was removed`);
        }
    });

    return (
        <Card role="listitem">
            <Touchable label={title} onPress={() => onOpen(id)} style={styles.summary}>
                <ScenePicture uri={useCoverUri(publication)} style={styles.cover} />
                <Column gap={2} grow>
                    <Text weight={600} numberOfLines={2}>
                        {title}
                    </Text>
                    <Text variant="label" weight={400} tone="textMuted" numberOfLines={1}>
                        {hidden ? 'Hidden' : 'Still visible'} · {author.displayName}
                    </Text>
                    <Text variant="label" tone="warning">
                        {describeReports(reports)}
                    </Text>
                </Column>
            </Touchable>
            <Row>
                <Button small grow variant="soft" label={hidden ? 'Restore' : 'Keep'} disabled={decide.busy} onPress={() => decide.run('restore')} />
                <Button small grow variant="danger" label="Remove" disabled={decide.busy} onPress={() => decide.run('remove')} />
            </Row>
        </Card>
    );
}

function Queue({onOpen}) {
    const {items, loading, error, hasMore, showMore, retry} = usePublications('/moderation');
    if (loading) {
        return <LoadingState />;
    }
    if (items.length === 0) {
        return error ? (
            <LoadFailure what="Moderation" error={error} onRetry={retry} />
        ) : (
            <EmptyState icon={ShieldCheck} title="Nothing to review" message="Reported scenes appear here." />
        );
    }
    return (
        <>
            {items.map((publication) => (
                <ReportedScene key={publication.id} {...{publication, onOpen}} />
            ))}
            <FieldError message={error && messageOf(error)} />
            {hasMore && <Button variant="secondary" label="Show more" onPress={error ? retry : showMore} />}
        </>
    );
}

export const ModerationScreen = ({onOpen, ...header}) => (
    <Screen scroll title="Moderation" {...header}>
        <Queue onOpen={onOpen} />
    </Screen>
);

const useStyles = makeStyles(({radius}) => ({
    summary: {flexDirection: 'row', alignItems: 'center', gap: 12},
    cover: {width: 104, borderRadius: radius.field},
}));
