import {useEffect, useMemo, useState} from 'react';
import {useInfiniteQuery, useQuery, useQueryClient} from '@tanstack/react-query';
import {useLatest} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';
import {useServices} from 'app/providers/ServicesProvider';
import {useOnline} from 'app/store/useOnline';

const ROOT = 'discovery';
const LISTS = [ROOT, 'list'];

function useRetryOnReconnect({isError, refetch}) {
    const online = useOnline();
    const retry = useLatest(() => isError && refetch());
    useEffect(() => {
        if (online) {
            retry.current();
        }
    }, [online, retry]);
}

/** One answer of Discovery's. `read` gets `{api, signal}`; without it, `key` is the path to get. */
export function useAnswer(key, read = ({api, signal}) => api.get(key, {signal})) {
    const {api} = usePorts();
    const answer = useQuery({queryKey: [ROOT, key], queryFn: ({signal}) => read({api, signal}), gcTime: 0});
    useRetryOnReconnect(answer);
    return answer;
}

export function usePublication(id) {
    const {collection} = useServices();
    return useAnswer(id, ({signal}) => collection.look(id, {signal}));
}

/** An endless list of publications. */
export function usePublications(path, query) {
    const {api} = usePorts();
    const cache = useQueryClient();
    const [refreshing, setRefreshing] = useState(false);
    const queryKey = [...LISTS, path, query];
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

/** Keeps the screens beneath this one true after a change. */
export function useDiscoveryCache() {
    const cache = useQueryClient();
    return {
        reload: () => cache.invalidateQueries({queryKey: [ROOT]}),

        /** Changes one publication wherever it is shown, and moves nothing. */
        patch(id, fields) {
            const patchPage = (page) => ({...page, items: page.items.map((item) => (item.id === id ? {...item, ...fields} : item))});
            cache.setQueryData([ROOT, id], (publication) => publication && {...publication, ...fields});
            cache.setQueriesData({queryKey: LISTS}, (data) => data && {...data, pages: data.pages.map(patchPage)});
        },
    };
}
