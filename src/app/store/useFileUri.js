import {useQuery} from '@tanstack/react-query';
import {usePorts} from 'app/providers/PortsProvider';

/** An address that <Image> can load, for a file that never changes. Undefined without a path. */
export function useFileUri(path) {
    const {files} = usePorts();
    const keepLast = (last) => (path ? last : undefined);
    return useQuery({queryKey: ['fileUri', path], queryFn: () => files.uriOf(path), enabled: Boolean(path), staleTime: Infinity, placeholderData: keepLast})
        .data;
}
