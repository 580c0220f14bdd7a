import {View} from 'react-native';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import {LIMITS} from 'core/limits';
import {Button, IconButton, Row, Text, useLayout} from 'app/components';
import {makeStyles} from 'app/theme';
import {useEditor, useScene, useSelectedObjects} from '../hooks';
import {SceneMeter} from '../media/SceneMeter';
import {Panel} from '../Panel';
import {selectionLabel} from './selectionLabel';
import {ObjectList} from './ObjectList';
import {useObjectActions} from './useObjectActions';

const countLabel = (scene) => `${scene.count('objects')} of ${LIMITS.sceneObjects}`;

export function ObjectsPanel() {
    const editor = useEditor();
    const objects = useSelectedObjects();
    const actions = useObjectActions(objects);
    const all = editor.scene.all('objects').map(({id}) => id);
    const whole = objects.length === all.length;
    const footer = objects.length > 0 && (
        <Row>
            <Button
                grow
                small
                variant="soft"
                icon={SlidersHorizontal}
                label="Edit"
                aria-label={`Edit ${selectionLabel(objects)}`}
                onPress={() => editor.openPanel('edit')}
            />
            <IconButton variant="muted" icon={Copy} label="Duplicate" onPress={actions.duplicate} />
            <IconButton variant="muted" icon={Trash} label="Delete" onPress={actions.remove} />
            <IconButton variant="muted" icon={EllipsisVertical} label="Object actions" onPress={actions.showMenu} />
        </Row>
    );
    return (
        <Panel
            title="Objects"
            subtitle={countLabel(editor.scene)}
            scroll={false}
            footer={footer}
            actions={
                all.length > 0 && <Button small variant="plain" label={whole ? 'Select none' : 'Select all'} onPress={() => editor.select(whole ? [] : all)} />
            }>
            <ObjectList several />
            {!footer && <SceneMeter />}
        </Panel>
    );
}

/** The object list that stays open at the left of a tablet. */
export function ObjectSidebar() {
    const styles = useStyles();
    const scene = useScene();
    const {insets} = useLayout();
    return (
        <View role="region" aria-label="Object list" style={[styles.sidebar, {paddingBottom: insets.bottom}]}>
            <Row spread style={styles.header}>
                <Text role="heading" variant="heading">
                    Objects
                </Text>
                <Text variant="caption" tone="textMuted">
                    {countLabel(scene)}
                </Text>
            </Row>
            <ObjectList />
            <SceneMeter />
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    sidebar: {width: 248, borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
    header: {padding: 16, paddingBottom: 10},
}));
