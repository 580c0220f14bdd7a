import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CodeXml from 'lucide-react-native/icons/code-xml';
import Plus from 'lucide-react-native/icons/plus';
import {countOf} from 'core/numbers';
import {nameOf} from 'core/scene';
import {scriptedObjects} from 'core/script/scripts';
import {Button, Card, Icon, ListRow, Text} from 'app/components';
import {useEditor, useScene, useSelectedObjects} from '../hooks';
import {Panel} from '../Panel';
import {NothingSelected} from '../select/NothingSelected';
import {iconOf} from '../select/objectIcons';
import {useObjectChooser} from '../select/useObjectChooser';

const ABOUT = 'A script is JavaScript that makes an object move, answer taps or keep score in Play.';

export function ScriptsPanel() {
    const editor = useEditor();
    const scripted = scriptedObjects(useScene());
    const selected = useSelectedObjects();
    const chooseObject = useObjectChooser();

    function edit(objectId) {
        if (objectId) {
            editor.select([objectId]);
            editor.enterMode('script', {objectId});
        }
    }

    if (scripted.length === 0 && selected.length !== 1) {
        return <NothingSelected title="Scripts" message={`${ABOUT} Tap an object to give it one.`} />;
    }
    const footer =
        selected.length === 1 ? (
            <Button icon={CodeXml} label={`Script for ${nameOf(selected[0])}`} onPress={() => edit(selected[0].id)} />
        ) : (
            <Button icon={Plus} label="Add script" onPress={() => chooseObject({title: 'Choose an object'}).then(edit)} />
        );
    return (
        <Panel title="Scripts" subtitle="Run in Play" footer={footer}>
            {scripted.length === 0 ? (
                <Text tone="textMuted">{ABOUT}</Text>
            ) : (
                <Card rows>
                    {scripted.map(({object, script: {source = '', lastError}}) => (
                        <ListRow
                            key={object.id}
                            chevron
                            leading={lastError ? <Icon as={CircleAlert} tone="danger" /> : <Icon as={iconOf(object)} tone="accent" />}
                            label={nameOf(object)}
                            hint={lastError || countOf(source.trimEnd().split('\n').length, 'line')}
                            onPress={() => edit(object.id)}
                        />
                    ))}
                </Card>
            )}
        </Panel>
    );
}
