import {useState} from 'react';
import {useMutation} from '@tanstack/react-query';
import {readOwnPublication, standingOf} from 'core/discovery/publishing';
import {useServices} from 'app/providers/ServicesProvider';
import {useSceneSummary} from 'app/store/useSceneSummary';
import {useAnswer, useDiscoveryCache} from './queries';

const SYNC_SHARE = 0.9;

/** A scene's publication and standing, and `publish(listing)`, which syncs the scene first and reports `progress`. */
export function usePublishing(sceneId) {
    const {ports, sync} = useServices();
    const cache = useDiscoveryCache();
    const summary = useSceneSummary(sceneId);
    const answer = useAnswer(`of ${sceneId}`, ({api, signal}) => readOwnPublication(api, sceneId, {signal}));
    const [progress, setProgress] = useState(null);

    const {mutate, error} = useMutation({
        async mutationFn(listing) {
            const onProgress = (fraction) => setProgress({label: 'Syncing the scene', value: SYNC_SHARE * fraction});
            onProgress(0);
            await sync.flush(sceneId, {onProgress});
            setProgress({label: 'Publishing', value: SYNC_SHARE});
            await ports.api.post('/publications', {...listing, sceneId});
            await cache.reload();
        },
        onSettled: () => setProgress(null),
    });

    return {
        ready: answer.data !== undefined && summary !== null,
        loadError: answer.error,
        reload: answer.refetch,
        summary,
        publication: answer.data,
        standing: standingOf(answer.data, summary),
        publish: mutate,
        progress,
        error,
    };
}
