import {useEffect} from 'react';
import {useQuery, useQueryClient} from '@tanstack/react-query';

const MOST_PAGES = 6;
const KEY = ['recentPages'];

/** The last pages of a `page` from useWebPage. They live in the account's cache, so they are never stored and go at sign-out. */
export function useRecentPages({url, title, loading, failure}) {
    const cache = useQueryClient();
    const {data: pages} = useQuery({queryKey: KEY, queryFn: () => [], initialData: [], enabled: false, gcTime: Infinity});

    useEffect(() => {
        if (url && !loading && !failure) {
            cache.setQueryData(KEY, (before) => [{url, title}, ...before.filter((page) => page.url !== url)].slice(0, MOST_PAGES));
        }
    }, [cache, url, title, loading, failure]);

    return {pages, clear: () => cache.setQueryData(KEY, [])};
}
