import Box from 'lucide-react-native/icons/box';
import {formatBytes} from 'core/numbers';
import {CATALOG_TYPES, filePathOf, previewPathOf} from 'core/catalog/wire';
import {useDialogs} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';
import {ImportCard} from './ImportCard';

export function CatalogCard({item, imports}) {
    const {api, serverUrl} = usePorts();
    const dialogs = useDialogs();
    const {id, type, title, tags, bytes, licence, credit, url} = item;
    const {noun} = CATALOG_TYPES[type];
    const add = () => imports.add(id, {name: title, size: bytes, sourceUrl: url, copyTo: (to, options) => api.download(filePathOf(id), {...options, to})});

    async function showDetails() {
        const lines = [`${noun}, ${formatBytes(bytes)}`, `By ${credit}`, `Licence: ${licence}`, tags.length > 0 && `Tags: ${tags.join(', ')}`];
        return (await dialogs.confirm({title, message: lines.filter(Boolean).join('\n'), confirmLabel: 'Add to scene'})) && add();
    }

    return (
        <ImportCard
            title={title}
            caption={noun}
            previewUri={`${serverUrl}${previewPathOf(id)}`}
            fit={type === 'video' ? 'cover' : 'contain'}
            icon={Box}
            state={imports.stateOf(id)}
            onPress={add}
            onDetails={showDetails}
        />
    );
}
