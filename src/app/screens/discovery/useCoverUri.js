import {useQuery} from '@tanstack/react-query';
import {coverPathOf} from 'core/discovery/links';
import {useServices} from 'app/providers/ServicesProvider';

/** The address of a publication's cover. A hidden one's needs the user's token, so it is downloaded first. */
export function useCoverUri(publication) {
    const {userId, ports} = useServices();
    const path = coverPathOf(publication);
    const {data: downloaded} = useQuery({
        queryKey: ['cover', path],
        enabled: publication.status === 'hidden',
        staleTime: Infinity,
        async queryFn({signal}) {
            const to = `${userId}/incoming/${publication.snapshotKey}.jpg`;
            await ports.api.download(path, {to, signal});
            return ports.files.uriOf(to);
        },
    });
    return publication.status === 'live' ? `${ports.serverUrl}${path}` : downloaded;
}
