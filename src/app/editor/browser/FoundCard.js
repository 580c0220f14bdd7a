import {useQuery} from '@tanstack/react-query';
import Box from 'lucide-react-native/icons/box';
import Image from 'lucide-react-native/icons/image';
import {WEB_TYPES} from 'core/browser/fileTypes';
import {pickWebFile} from 'core/browser/webImport';
import {LIMITS} from 'core/limits';
import {usePorts} from 'app/providers/PortsProvider';
import {ImportCard} from '../media/ImportCard';

/** A picture can be its own preview. An image view would download any size, so one that the page only links to is measured first. */
function usePreview({id, type, preview, isLink}) {
    const {webFiles} = usePorts();
    const isOwnPreview = !preview && type !== 'glb';
    const {data: isSmallEnough} = useQuery({
        queryKey: ['isSmallEnough', id],
        queryFn: async ({signal}) => (await webFiles.peek(id, {signal})).size <= LIMITS.imageBytes,
        enabled: Boolean(isOwnPreview && isLink),
        staleTime: Infinity,
    });
    return isOwnPreview && (!isLink || isSmallEnough) ? id : preview;
}

export function FoundCard({file, imports}) {
    const {webFiles} = usePorts();
    const uri = usePreview(file);
    return (
        <ImportCard
            title={file.name}
            caption={WEB_TYPES[file.type]}
            preview={{uri, icon: file.type === 'glb' ? Box : Image}}
            state={imports.stateOf(file.id)}
            onPress={() => imports.add(file.id, pickWebFile(webFiles, file))}
        />
    );
}
