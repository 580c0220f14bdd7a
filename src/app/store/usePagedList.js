import {useMemo, useState} from 'react';
import {useInfiniteQuery, useQueryClient} from '@tanstack/react-query';
import {usePorts} from 'app/providers/PortsProvider';
import {useRetryOnReconnect} from './useRetryOnReconnect';

/** An endless list, from a route that answers `{items, cursor}`. */
export function usePagedList(path, query, keyRoot = []) {
    const {api} = usePorts();
    const cache = useQueryClient();
    const [refreshing, setRefreshing] = useState(false);
    const queryKey = [...keyRoot, path, query];
    const list = useInfiniteQuery({
        queryKey,
        queryFn: ({pageParam, signal}) => api.get(path, {query: {...query, cursor: pageParam}, signal}),
        getNextPageParam: (page) => page.cursor,
        gcTime: 0,
    });
    useRetryOnReconnect(list);

    async function refresh() {
        setRefreshing(true);
        cache.setQueryData(queryKey, (data) => data && {pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1)});
        await list.refetch();
        setRefreshing(false);
    }

    return {
        items: useMemo(() => list.data?.pages.flatMap((page) => page.items) ?? [], [list.data]),
        loading: list.isPending,
        error: list.error,
        hasMore: list.hasNextPage,
        showMore: () => list.hasNextPage && !list.isError && list.fetchNextPage({cancelRefetch: false}),
        retry: () => (list.isFetchNextPageError ? list.fetchNextPage() : list.refetch()),
        refresh,
        refreshing,
    };
}
