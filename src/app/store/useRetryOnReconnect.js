import {useEffect} from 'react';
import {useLatest} from 'app/components';
import {useOnline} from './useOnline';

/** Tries a failed query again when the connection comes back. */
export function useRetryOnReconnect({isError, refetch}) {
    const online = useOnline();
    const retry = useLatest(() => isError && refetch());
    useEffect(() => {
        if (online) {
            retry.current();
        }
    }, [online, retry]);
}
