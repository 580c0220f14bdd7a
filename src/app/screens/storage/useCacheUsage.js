import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useServices} from 'app/providers/ServicesProvider';
import {cacheLimitOf} from 'app/store/cacheLimit';
import {useSettings} from 'app/store/settings';

/** The limit, and what the device holds once it has been applied. */
export function useCacheUsage() {
    const {cache} = useServices();
    const limit = useSettings(cacheLimitOf);
    const {data, error, refetch} = useQuery({queryKey: ['cacheUsage', String(limit)], queryFn: cache.usage, placeholderData: keepPreviousData, gcTime: 0});
    return {limit, usage: data, error, refetch};
}
