import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useServices} from 'app/providers/ServicesProvider';

// A sync changes scenes many times a second, and a long list is costly to read.
const REST_MS = 200;

/**
 * Reads from the device's scenes, and again whenever one changes (or `sceneId`, if given).
 * Changes that come during a read, or just after it, are answered by one more read.
 */
export function useLibraryQuery(key, read, {sceneId, enabled = true, ...options} = {}) {
    const services = useServices();
    const query = useQuery({
        queryKey: ['library', services.userId, sceneId, ...key],
        queryFn: () => read(services),
        gcTime: 0,
        enabled,
        ...options,
    });
    const {refetch} = query;

    useEffect(() => {
        let asked = 0;
        async function readAgain(ids) {
            if ((sceneId && !ids.includes(sceneId)) || asked++ > 0) {
                return;
            }
            // A read that is already under way may have started before the change.
            await refetch({cancelRefetch: false});
            for (let answered = 0; answered < asked;) {
                answered = asked;
                await refetch();
                await new Promise((resolve) => setTimeout(resolve, sceneId ? 0 : REST_MS));
            }
            asked = 0;
        }
        return enabled ? services.library.subscribe(readAgain) : undefined;
    }, [services, sceneId, enabled, refetch]);

    return query;
}
