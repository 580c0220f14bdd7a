import {memo} from 'react';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import Info from 'lucide-react-native/icons/info';
import Pin from 'lucide-react-native/icons/pin';
import Play from 'lucide-react-native/icons/play';
import {messageOf} from 'core/errors';
import {Status, useAction, useDialogs} from 'app/components';
import {SceneCard} from 'app/components/SceneCard';
import {useServices} from 'app/providers/ServicesProvider';
import {downloadStateOf} from './downloadState';
import {useCoverUri} from './useCoverUri';

const GONE = 'No longer available';
const KEPT = {icon: Pin, label: 'Kept offline', tone: 'accent'};

function ShelfCard({item, onPlay, onOpen}) {
    const {publication, progress, error, keepOffline} = item;
    const {id, title = 'Collected scene', author, status} = publication;
    const {collection} = useServices();
    const dialogs = useDialogs();
    const serverCover = useCoverUri(publication);
    const toggleKept = useAction(() => collection.keepOffline(id, !keepOffline));
    const uncollect = useAction(() => collection.uncollect(id));
    const live = status === 'live';

    const showMenu = () =>
        dialogs.choose({
            title,
            subtitle: live ? undefined : GONE,
            options: [
                live && {icon: Play, label: 'Play', onPress: () => onPlay(id)},
                live && {icon: Info, label: 'Details', hint: 'Remix, share or report it', onPress: () => onOpen(id)},
                live && {icon: Pin, label: 'Keep offline', hint: 'Whatever the cache limit', selected: keepOffline, onPress: toggleKept.run},
                {icon: BookmarkX, tone: 'danger', label: 'Remove from Collected', onPress: uncollect.run},
            ],
        });

    return (
        <SceneCard
            title={title}
            subtitle={author?.displayName}
            imageUri={item.coverUri ?? serverCover}
            warning={live ? error && messageOf(error) : GONE}
            badge={keepOffline && KEPT}
            progress={progress === undefined ? null : {value: progress, label: 'Downloading'}}
            footer={live && <Status {...downloadStateOf(item)} />}
            hint={live ? downloadStateOf(item).words : GONE}
            onPress={live ? () => onPlay(id) : showMenu}
            onMore={showMenu}
        />
    );
}

export const CollectedCard = memo(ShelfCard);
