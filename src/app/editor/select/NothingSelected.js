import Layers from 'lucide-react-native/icons/layers';
import {Button, Column, Text} from 'app/components';
import {useEditor} from '../hooks';
import {Panel} from '../Panel';
import {useObjectChooser} from './useObjectChooser';

/** Says what a tool does, and offers a way to give it an object. */
export function ChooseFirst({message}) {
    const editor = useEditor();
    const chooseObject = useObjectChooser();

    async function choose() {
        const id = await chooseObject({title: 'Choose an object'});
        editor.select(id ? [id] : []);
    }

    return (
        <Column gap={12}>
            <Text tone="textMuted">{message}</Text>
            {editor.scene.count('objects') > 0 ? (
                <Button variant="muted" icon={Layers} label="Choose from the list" onPress={choose} />
            ) : (
                <Button variant="muted" label="Add something first" onPress={() => editor.openPanel('add')} />
            )}
        </Column>
    );
}

/** What a panel that works on objects shows while none is selected. */
export const NothingSelected = ({title, message}) => (
    <Panel title={title}>
        <ChooseFirst message={message} />
    </Panel>
);
