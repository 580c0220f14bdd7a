import {memo} from 'react';
import Bookmark from 'lucide-react-native/icons/bookmark';
import {shortCount} from 'core/discovery/wording';
import {countOf} from 'core/numbers';
import {Status, Text} from 'app/components';
import {SceneCard} from 'app/components/SceneCard';
import {useCoverUri} from './useCoverUri';

function ListedCard({publication, caption = publication.author.displayName, onOpen}) {
    const {id, title, collected, collectCount, status} = publication;
    const footer = (
        <>
            <Text variant="caption" weight={400} tone={status === 'live' ? 'textMuted' : 'warning'} numberOfLines={1}>
                {caption}
            </Text>
            <Status icon={Bookmark} words={shortCount(collectCount)} tone={collected ? 'accent' : 'textMuted'} filled={collected} />
        </>
    );
    const hint = `${caption}. Collected by ${countOf(collectCount, 'person', 'people')}${collected ? ', you among them' : ''}`;
    return <SceneCard imageUri={useCoverUri(publication)} onPress={() => onOpen(id)} {...{title, hint, footer}} />;
}

export const PublicationCard = memo(ListedCard);
