import {useEffect} from 'react';
import {useToast} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useEditor} from '../hooks';
import {createImporter} from './createImporter';

/** Puts `importer`, `pickAndImport` and `hasNotices` in the editor's store. Imports go on through any mode, and stop when the editor closes. */
export function ImporterHost() {
    const editor = useEditor();
    const toast = useToast();
    const {assets, ports} = useServices();

    useEffect(() => {
        const importer = createImporter({editor, assets});
        editor.store.setState({importer, pickAndImport: (pick) => pick(ports.pickers).then(importer.add).catch(toast.error)});
        importer.store.subscribe(({total, reports}) => editor.store.setState({hasNotices: total + reports.length > 0}));
        return importer.cancel;
    }, [editor, assets, ports, toast]);

    return null;
}
