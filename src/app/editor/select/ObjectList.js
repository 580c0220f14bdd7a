import {memo, useCallback, useState} from 'react';
import {FlatList} from 'react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {ancestorsOf, nameOf, setField, withAttached} from 'core/scene';
import {Icon, IconButton, Row, SearchField, Text, Touchable} from 'app/components';
import {makeStyles} from 'app/theme';
import {useEditor, useEditorState, useScene} from '../hooks';
import {iconOf} from './objectIcons';

const MAX_INDENTS = 4;
const ENOUGH_TO_SEARCH = 6;

const ObjectRow = memo(({object, depth, selected, several}) => {
    const styles = useStyles();
    const editor = useEditor();
    const {id, hidden, locked} = object;
    const name = nameOf(object);
    const tone = (selected && 'accent') || (hidden ? 'textMuted' : 'text');
    function pick() {
        editor.select([id]);
        editor.reveal([id], {mostly: true});
    }
    return (
        <Row gap={0} style={[styles.row, selected && styles.selected]}>
            {several && (
                <IconButton
                    role="checkbox"
                    aria-checked={selected}
                    icon={selected ? SquareCheck : Square}
                    tone={selected ? 'accent' : 'outline'}
                    label={name}
                    onPress={() => editor.toggleSelected(id)}
                />
            )}
            <Touchable label={name} onPress={pick} style={[styles.name, {paddingLeft: (several ? 0 : 12) + 20 * Math.min(depth, MAX_INDENTS)}]}>
                <Icon as={iconOf(object)} size={18} tone={selected ? 'accent' : 'textMuted'} />
                <Text tone={tone} weight={selected ? 600 : 400} numberOfLines={1}>
                    {name}
                </Text>
            </Touchable>
            {locked && <IconButton icon={Lock} tone="textMuted" label={`Unlock ${name}`} onPress={() => editor.change([setField(id, 'locked', undefined)])} />}
            <IconButton
                icon={hidden ? EyeOff : Eye}
                tone={selected ? 'accent' : 'textMuted'}
                label={`${hidden ? 'Show' : 'Hide'} ${name}`}
                onPress={() => editor.change([setField(id, 'hidden', !hidden || undefined)])}
            />
        </Row>
    );
});

/** The scene's objects, attached ones under their parents. With `several`, each has a box to tick. */
export function ObjectList({several}) {
    const styles = useStyles();
    const scene = useScene();
    const selection = useEditorState((state) => state.selection);
    const [query, setQuery] = useState('');
    const wanted = query.trim().toLowerCase();
    const roots = scene.all('objects').flatMap(({id, parentId}) => (parentId ? [] : id));
    const objects = withAttached(scene, roots)
        .map(scene.get)
        .filter((object) => nameOf(object).toLowerCase().includes(wanted));
    const renderItem = useCallback(
        ({item}) => (
            <ObjectRow object={item} depth={wanted ? 0 : ancestorsOf(scene, item.id).length} selected={selection.includes(item.id)} several={several} />
        ),
        [scene, selection, several, wanted],
    );
    const searchable = Boolean(query) || scene.count('objects') >= ENOUGH_TO_SEARCH;
    return (
        <FlatList
            data={objects}
            renderItem={renderItem}
            initialNumToRender={18}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
            ListHeaderComponent={searchable ? <SearchField placeholder="Find an object" value={query} onChangeText={setQuery} style={styles.search} /> : null}
            ListEmptyComponent={
                <Text tone="textMuted" style={styles.empty}>
                    {wanted ? 'No object has that name.' : 'Nothing here yet. Tap Add to place something.'}
                </Text>
            }
        />
    );
}

const useStyles = makeStyles(({colors, radius, target}) => ({
    list: {paddingHorizontal: 8, paddingBottom: 8},
    search: {marginHorizontal: 4, marginTop: 2, marginBottom: 8},
    empty: {padding: 8},
    row: {marginBottom: 2, borderRadius: radius.field},
    selected: {backgroundColor: colors.accentSoft},
    name: {flex: 1, minHeight: target, flexDirection: 'row', alignItems: 'center', gap: 8},
}));
