import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import {nameOf} from 'core/scene';
import {Button, IconButton} from 'app/components';
import {useEditor, useSelectedObjects} from '../hooks';
import {Panel} from '../Panel';
import {NothingSelected} from './NothingSelected';
import {selectionLabel} from './selectionLabel';
import {iconOf} from './objectIcons';
import {PositionFields, RotationFields, SizeFields} from './PoseFields';
import {useObjectActions} from './useObjectActions';

/** The look and the typed pose of whatever is selected. */
export function EditPanel() {
    const editor = useEditor();
    const objects = useSelectedObjects();
    const actions = useObjectActions(objects);
    if (objects.length === 0) {
        return <NothingSelected title="Edit" message="Tap an object to change its look, position and size." />;
    }
    const [first] = objects;
    const single = objects.length === 1;
    const opener = single && editor.toolbox.openers.get(first.kind);
    const parent = single && first.parentId && editor.scene.get(first.parentId);
    const buttons = (
        <>
            {single && <IconButton icon={Pencil} tone="textMuted" label="Rename" onPress={actions.rename} />}
            <IconButton icon={EllipsisVertical} tone="textMuted" label="Object actions" onPress={actions.showMenu} />
        </>
    );
    return (
        <Panel title="Edit" subtitle={selectionLabel(objects) + (parent ? ` · on ${nameOf(parent)}` : '')} actions={buttons} gap={12}>
            {opener && <Button small variant="soft" icon={iconOf(first)} label={opener.label} onPress={() => opener.run(editor, first.id)} />}
            {[...editor.toolbox.inspectors].map(([kind, Inspector]) => {
                const ofKind = objects.filter((object) => object.kind === kind);
                return ofKind.length > 0 && <Inspector key={`${kind} ${ofKind[0].id}`} objects={ofKind} />;
            })}
            <PositionFields objects={objects} />
            <RotationFields objects={objects} />
            <SizeFields objects={objects} />
        </Panel>
    );
}
