import Bookmark from 'lucide-react-native/icons/bookmark';
import {shortCount} from 'core/discovery/wording';
import {countOf} from 'core/numbers';
import {Icon, Row, Text} from 'app/components';
import {SceneCard} from 'app/components/SceneCard';
import {useCoverUri} from './useCoverUri';

export function PublicationCard({publication, caption = publication.author.displayName, onOpen}) {
    const {id, title, collected, collectCount, status} = publication;
    const tone = collected ? 'accent' : 'textMuted';
    const footer = (
        <>
            <Text variant="caption" weight={400} tone={status === 'live' ? 'textMuted' : 'warning'} numberOfLines={1}>
                {caption}
            </Text>
            <Row gap={4}>
                <Icon as={Bookmark} size={14} tone={tone} filled={collected} />
                <Text variant="caption" tone={tone}>
                    {shortCount(collectCount)}
                </Text>
            </Row>
        </>
    );
    const hint = `${caption}. Collected by ${countOf(collectCount, 'person', 'people')}${collected ? ', you among them' : ''}`;
    return <SceneCard imageUri={useCoverUri(publication)} onPress={() => onOpen(id)} {...{title, hint, footer}} />;
}
