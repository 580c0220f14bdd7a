import Link from 'lucide-react-native/icons/link';
import {domainOf, typedAddress} from 'core/browser/address';
import {PAGE_SHAPES} from 'core/browser/schema';
import {reshapePanel} from 'core/browser/panels';
import {Column, ListRow, Segmented, useDialogs} from 'app/components';
import {useEditor, useFieldBinder} from '../hooks';
import {ADDRESS_INPUT} from './AddressBar';

const SHAPES = Object.entries(PAGE_SHAPES).map(([value, {label}]) => ({value, label}));

export function WebPanelInspector({objects}) {
    const editor = useEditor();
    const dialogs = useDialogs();
    const address = useFieldBinder(objects.map(({id}) => id))('url');

    async function changeAddress() {
        const url = await dialogs.prompt({
            title: 'Change the address',
            message: 'Anyone who can see the scene can read its whole address.',
            label: 'Address',
            value: address.value,
            schema: typedAddress,
            confirmLabel: 'Change',
            input: ADDRESS_INPUT,
        });
        return url && address.onCommit(url);
    }

    const reshape = (shape) => editor.change(objects.flatMap((object) => reshapePanel(object, shape)));
    return (
        <Column gap={4}>
            <ListRow flush chevron icon={Link} label="Address" detail={domainOf(address.value, 20)} onPress={changeAddress} />
            <Segmented label="Shape" options={SHAPES} value={objects[0].pageShape} onChange={reshape} />
        </Column>
    );
}
