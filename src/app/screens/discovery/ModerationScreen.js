import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {messageOf} from 'core/errors';
import {LIMITS} from 'core/limits';
import {Button, EmptyState, FieldError, LoadingState, Screen, Text} from 'app/components';
import {LoadFailure} from 'app/components/LoadFailure';
import {usePublications} from './queries';
import {ReportedScene} from './ReportedScene';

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
            <Text tone="textMuted">{`After ${LIMITS.reportsToHide} reports a scene is hidden until you decide. Tap one to look at it.`}</Text>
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
