import {StyleSheet} from 'react-native';
import Ban from 'lucide-react-native/icons/ban';
import Shapes from 'lucide-react-native/icons/shapes';
import {timesCollected} from 'core/discovery/wording';
import {countOf} from 'core/numbers';
import {Avatar, Button, Column, EmptyState, Row, Screen, Skeleton, Text} from 'app/components';
import {LoadFailure} from 'app/components/LoadFailure';
import {useServices} from 'app/providers/ServicesProvider';
import {PublicationGrid} from './PublicationGrid';
import {useAnswer, usePublications} from './queries';
import {useBlocking} from './useBlocking';

function Profile({author}) {
    return (
        <Row gap={16} style={styles.profile}>
            {author ? <Avatar name={author.displayName} size={64} /> : <Skeleton width={64} height={64} radius="pill" />}
            {author ? (
                <Column gap={2} grow>
                    <Text role="heading" variant="title">
                        {author.displayName}
                    </Text>
                    <Text tone="textMuted">
                        {countOf(author.sceneCount, 'scene')} · {timesCollected(author.collectCount)}
                    </Text>
                </Column>
            ) : (
                <Skeleton width="50%" height={28} />
            )}
        </Row>
    );
}

export function AuthorScreen({authorId, backLabel, onOpen, onBack}) {
    const {userId} = useServices();
    const {data: author, error, refetch} = useAnswer(`/authors/${authorId}`);
    const list = usePublications('/discovery', {authorId});
    const {block, unblock} = useBlocking();

    const canBlock = author && !author.blocked && authorId !== userId;
    const actions = canBlock && <Button small variant="plain" label="Block" onPress={() => block.run(author)} />;
    const empty = author?.blocked ? (
        <EmptyState icon={Ban} title="You blocked this author" message="Their scenes don’t appear in your Discovery.">
            <Button variant="secondary" label="Unblock" busy={unblock.busy} onPress={() => unblock.run(author)} />
        </EmptyState>
    ) : (
        <EmptyState icon={Shapes} title="No public scenes" message="Scenes appear here when they are published to Discovery." />
    );

    return (
        <Screen title="Author" {...{backLabel, onBack, actions}}>
            {error ? (
                <LoadFailure what="This page" error={error} onRetry={() => Promise.all([refetch(), list.retry()])} />
            ) : (
                <PublicationGrid label="This page" header={<Profile author={author} />} {...{list, empty, onOpen}} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({profile: {paddingVertical: 8}});
