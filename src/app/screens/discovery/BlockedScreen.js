import Ban from 'lucide-react-native/icons/ban';
import {Avatar, Button, Card, EmptyState, ListRow, LoadingState, Screen, Text} from 'app/components';
import {LoadFailure} from 'app/components/LoadFailure';
import {useAnswer} from './queries';
import {useBlocking} from './useBlocking';

function BlockedAuthors() {
    const {data, error, refetch} = useAnswer('/blocks');
    const {unblock} = useBlocking();
    if (!data) {
        return error ? <LoadFailure what="This list" error={error} onRetry={refetch} /> : <LoadingState />;
    }
    if (data.authors.length === 0) {
        return <EmptyState icon={Ban} title="No one is blocked" message="To keep an author out of your Discovery, open their page and choose Block." />;
    }
    return (
        <>
            <Text tone="textMuted">These authors’ scenes don’t appear in your Discovery.</Text>
            <Card rows>
                {data.authors.map((author) => (
                    <ListRow
                        key={author.id}
                        label={author.displayName}
                        leading={<Avatar name={author.displayName} />}
                        trailing={
                            <Button small variant="plain" label="Unblock" aria-label={`Unblock ${author.displayName}`} onPress={() => unblock.run(author)} />
                        }
                    />
                ))}
            </Card>
        </>
    );
}

export const BlockedScreen = (header) => (
    <Screen scroll title="Blocked" {...header}>
        <BlockedAuthors />
    </Screen>
);
