import Globe from 'lucide-react-native/icons/globe';
import {EmptyState, Screen} from 'app/components';
import {PublicationGrid} from './PublicationGrid';
import {usePublications} from './queries';

const captionOf = ({status, visibility}) => (status === 'hidden' ? 'Under review' : visibility === 'link' ? 'Link only' : 'Public');

export function PublishedScreen({onOpen, ...header}) {
    const list = usePublications('/publications');
    const empty = <EmptyState icon={Globe} title="Nothing published yet" message="Open one of your scenes and choose Share." />;
    return (
        <Screen title="Published" {...header}>
            <PublicationGrid label="This list" {...{list, empty, captionOf, onOpen}} />
        </Screen>
    );
}
