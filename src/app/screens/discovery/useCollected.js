import {useSyncExternalStore} from 'react';
import {useServices} from 'app/providers/ServicesProvider';

/** @returns {import('core/discovery/shelf').ShelfItem[]} */
export function useCollected() {
    const {collection} = useServices();
    return useSyncExternalStore(collection.subscribe, collection.list);
}
