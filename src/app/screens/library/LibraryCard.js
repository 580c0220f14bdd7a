import {memo} from 'react';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Pin from 'lucide-react-native/icons/pin';
import {agoOf} from 'core/sync/times';
import {SyncBadge} from 'app/components';
import {SceneCard} from 'app/components/SceneCard';
import {useFileUri} from 'app/store/useFileUri';

const KEPT = {icon: Pin, label: 'Kept offline', tone: 'accent'};
const ELSEWHERE = {icon: CloudDownload, label: 'Not on this device'};

function progressOf({uploaded, fetched}) {
    const value = uploaded ?? fetched;
    return value === undefined ? null : {value, label: uploaded === undefined ? 'Downloading' : 'Uploading'};
}

function OwnSceneCard({scene, now, actions}) {
    const progress = progressOf(scene);
    const subtitle = progress
        ? `${progress.label} ${Math.round(progress.value * 100)}%`
        : `${scene.deleted ? 'Deleted' : 'Edited'} ${agoOf(scene.editedAt, now)}`;
    const badge = scene.onDevice ? scene.keepOffline && KEPT : ELSEWHERE;
    return (
        <SceneCard
            title={scene.title}
            warning={scene.problem}
            imageUri={useFileUri(scene.thumbnail)}
            footer={<SyncBadge state={scene.syncState} />}
            hint={[subtitle, scene.syncState, badge?.label, scene.problem].filter(Boolean).join('. ')}
            onPress={() => actions.open(scene)}
            onMore={() => actions.showMenu(scene)}
            {...{subtitle, badge, progress}}
        />
    );
}

export const LibraryCard = memo(OwnSceneCard);
