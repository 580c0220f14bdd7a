import {View} from 'react-native';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Move from 'lucide-react-native/icons/move';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scaling from 'lucide-react-native/icons/scaling';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import {Icon, IconButton, Row, Text, Touchable} from 'app/components';
import {makeStyles} from 'app/theme';
import {useEditor, useEditorState, useSelectedObjects} from '../hooks';
import {selectionLabel} from '../select/selectionLabel';
import {iconOf} from '../select/objectIcons';
import {useObjectActions} from '../select/useObjectActions';

const HANDLES = [
    {kind: 'move', label: 'Move', icon: Move},
    {kind: 'rotate', label: 'Rotate', icon: RotateCw},
    {kind: 'scale', label: 'Scale', icon: Scaling},
];

/** Names what is selected, and opens its Edit panel. */
export function SelectionChip() {
    const styles = useStyles();
    const editor = useEditor();
    const objects = useSelectedObjects();
    return objects.length > 0 ? (
        <Touchable label={`Edit ${selectionLabel(objects)}`} onPress={() => editor.openPanel('edit')} style={[styles.pill, styles.chip]}>
            <Icon as={iconOf(objects[0])} size={18} tone="accent" />
            <Text variant="label" numberOfLines={1}>
                {selectionLabel(objects)}
            </Text>
            <Icon as={SlidersHorizontal} size={16} tone="textMuted" />
        </Touchable>
    ) : null;
}

export function SelectionBar({iconsOnly, style}) {
    const styles = useStyles();
    const {store} = useEditor();
    const handle = useEditorState((state) => state.handle);
    const objects = useSelectedObjects();
    const actions = useObjectActions(objects);
    const locked = objects.every((object) => object.locked);
    if (objects.length === 0) {
        return null;
    }
    return (
        <View role="toolbar" aria-label="Selection" style={[styles.pill, styles.bar, style]}>
            {HANDLES.map(({kind, label, icon}) => (
                <Touchable
                    key={kind}
                    role="radio"
                    label={label}
                    aria-checked={kind === handle}
                    disabled={locked}
                    onPress={() => store.setState({handle: kind})}
                    style={styles.target}>
                    <Row center gap={5} style={[styles.handle, kind === handle && styles.chosen]}>
                        {(kind === handle || iconsOnly) && <Icon as={icon} size={iconsOnly ? 20 : 16} tone={kind === handle ? 'accent' : 'text'} />}
                        {!iconsOnly && (
                            <Text
                                variant="label"
                                weight={600}
                                tone={kind === handle ? 'accent' : 'text'}
                                numberOfLines={1}
                                allowFontScaling={false}
                                style={styles.label}>
                                {label}
                            </Text>
                        )}
                    </Row>
                </Touchable>
            ))}
            <View style={styles.rule} />
            <IconButton icon={Copy} label="Duplicate" onPress={actions.duplicate} />
            <IconButton icon={Trash} label="Delete" disabled={locked} onPress={actions.remove} />
            <IconButton icon={EllipsisVertical} label="Object actions" onPress={actions.showMenu} />
        </View>
    );
}

const useStyles = makeStyles(({colors, radius, target}) => ({
    pill: {
        minHeight: target,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    chip: {flexShrink: 1, paddingHorizontal: 12, gap: 8},
    bar: {width: '100%', maxWidth: 380, alignSelf: 'center', paddingLeft: 4},
    target: {minWidth: target, flexGrow: 1, flexShrink: 1, height: target, paddingVertical: 4},
    handle: {flexGrow: 1, paddingHorizontal: 6, borderRadius: radius.pill},
    chosen: {backgroundColor: colors.accentSoft},
    label: {fontSize: 13, lineHeight: 16},
    rule: {width: 1, height: 24, marginHorizontal: 4, backgroundColor: colors.border},
}));
