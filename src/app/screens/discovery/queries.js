import {useQuery, useQueryClient} from '@tanstack/react-query';
import {isGone} from 'core/discovery/availability';
import {usePorts} from 'app/providers/PortsProvider';
import {useServices} from 'app/providers/ServicesProvider';
import {usePagedList} from 'app/store/usePagedList';
import {useRetryOnReconnect} from 'app/store/useRetryOnReconnect';

const ROOT = 'discovery';
const LISTS = [ROOT, 'list'];

/** One answer of Discovery's. `read` gets `{api, signal}`; without it, `key` is the path to get. */
export function useAnswer(key, read = ({api, signal}) => api.get(key, {signal})) {
    const {api} = usePorts();
    const answer = useQuery({queryKey: [ROOT, key], queryFn: ({signal}) => read({api, signal}), gcTime: 0});
    useRetryOnReconnect(answer);
    return answer;
}

export function usePublication(id) {
    const {collection} = useServices();
    const cache = useDiscoveryCache();
    function noteFailure(error) {
        if (isGone(error)) {
            cache.unlist(id);
        }
        throw error;
    }
    return useAnswer(id, ({signal}) => collection.look(id, {signal}).catch(noteFailure));
}

export const usePublications = (path, query) => usePagedList(path, query, LISTS);

/** Keeps the screens beneath this one true after a change. */
export function useDiscoveryCache() {
    const cache = useQueryClient();
    function changeLists(change) {
        const changePage = (page) => ({...page, items: page.items.flatMap(change)});
        cache.setQueriesData({queryKey: LISTS}, (data) => data && {...data, pages: data.pages.map(changePage)});
    }
    return {
        reload: () => cache.invalidateQueries({queryKey: [ROOT]}),

        /** Changes one publication wherever it is shown or counted, and moves nothing. */
        patch({id, author}, fields) {
            cache.setQueryData([ROOT, id], (publication) => publication && {...publication, ...fields});
            changeLists((item) => (item.id === id ? {...item, ...fields} : item));
            cache.invalidateQueries({queryKey: [ROOT, `/authors/${author.id}`]});
        },

        unlist: (id) => changeLists((item) => (item.id === id ? [] : item)),
    };
}
