import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import {useDialogs, useToast} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';
import {useEditor} from '../hooks';

const SOURCES = [
    {label: 'Photos', icon: Images, value: 'pickPhotos'},
    {label: 'Files', icon: FolderOpen, value: 'pickFiles'},
];

/** Gives the function that asks for one picture and imports it. It resolves with the asset, or null when cancelled or refused. */
export function usePicturePicker() {
    const editor = useEditor();
    const {pickers} = usePorts();
    const {choose} = useDialogs();
    const toast = useToast();
    return async () => {
        const source = await choose({title: 'Choose a picture', options: SOURCES});
        const [picked] = (source && (await pickers[source]().catch(toast.error))) || [];
        return picked ? editor.store.getState().importer.importPicture(picked) : null;
    };
}
