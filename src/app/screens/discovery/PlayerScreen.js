import {useEffect, useState} from 'react';
import {useQuery} from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import {originOf} from 'core/discovery/snapshotFiles';
import {createScene} from 'core/scene';
import {cameraParts} from 'app/camera';
import {EmptyState, ProgressBar, Screen} from 'app/components';
import {LoadFailure} from 'app/components/LoadFailure';
import {PlayScreen} from 'app/play/PlayScreen';
import {useServices} from 'app/providers/ServicesProvider';

export function PlayerScreen({publicationId, backLabel, onBack}) {
    const {collection, assets} = useServices();
    const [progress, setProgress] = useState(0);
    const opening = useQuery({
        queryKey: ['playing', publicationId],
        queryFn: async ({signal}) => createScene(await collection.open(publicationId, {signal, onProgress: setProgress})),
        structuralSharing: false,
        staleTime: Infinity,
        gcTime: 0,
    });
    const {data: scene, error} = opening;
    useEffect(() => collection.hold(publicationId), [collection, publicationId]);

    if (scene) {
        return (
            <PlayScreen scene={scene} loader={assets.loaderFor(originOf(publicationId))} title={scene.settings().title} extras={cameraParts} onExit={onBack} />
        );
    }
    return (
        <Screen scroll title="Play" {...{backLabel, onBack}}>
            {error ? (
                <LoadFailure what="This scene" error={error} onRetry={opening.refetch} />
            ) : (
                <EmptyState icon={Download} title="Opening the scene" message={`${Math.round(progress * 100)}%`}>
                    <ProgressBar label="Downloading" value={progress} />
                </EmptyState>
            )}
        </Screen>
    );
}
