import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {lackOf} from 'core/play/rules/choices';
import {FLOOR, OTHER, THIS} from 'core/play/rules/targets';
import {nameOf} from 'core/scene';
import {Button, Icon, Row, SearchField, Sheet, Text, Touchable} from 'app/components';
import {useScene} from '../hooks';

const STAND_IN_NAMES = {[THIS]: 'It (what set the rule off)', [OTHER]: 'What it hit or entered', [FLOOR]: 'The floor'};
const ENOUGH_TO_SEARCH = 8;

/** A sheet for ticking the objects of a rule's param. Those that suit it come first. */
export function ObjectPicker({param, standIns, value = [], onDone}) {
    const scene = useScene();
    const objects = scene.all('objects').map((object) => ({id: object.id, name: nameOf(object), lack: lackOf(scene, param, object)}));
    const all = [...standIns.map((id) => ({id, name: STAND_IN_NAMES[id]})), ...objects.filter(({lack}) => !lack), ...objects.filter(({lack}) => lack)];
    const [ticked, setTicked] = useState(() => value.filter((id) => all.some((row) => row.id === id)));
    const [query, setQuery] = useState('');
    const rows = all.filter(({name}) => name.toLowerCase().includes(query.trim().toLowerCase()));
    const unticked = rows.flatMap(({id, lack}) => (lack || standIns.includes(id) || ticked.includes(id) ? [] : id));
    const finish = () => onDone(ticked);

    function renderRow({item: {id, name, lack}}) {
        const isTicked = ticked.includes(id);
        const toggle = () => setTicked(isTicked ? ticked.filter((other) => other !== id) : [...ticked, id]);
        return (
            <Touchable role="checkbox" aria-checked={isTicked} label={name} onPress={toggle} style={styles.row}>
                <Icon as={isTicked ? SquareCheck : Square} size={22} tone={isTicked ? 'accent' : 'outline'} />
                <Text numberOfLines={1}>{name}</Text>
                <Text variant="caption" tone="textMuted" numberOfLines={1} grow>
                    {lack}
                </Text>
            </Touchable>
        );
    }

    const footer = (
        <Row>
            <Button
                grow
                variant="secondary"
                label={unticked.length > 0 ? 'Tick all' : 'Tick none'}
                onPress={() => setTicked(unticked.length > 0 ? [...ticked, ...unticked] : [])}
            />
            <Button grow label="Done" onPress={finish} />
        </Row>
    );
    return (
        <Sheet
            title="Choose objects"
            subtitle={ticked.length > 0 ? `${ticked.length} ticked` : param.ifNone && `None means ${param.ifNone}`}
            scroll={false}
            footer={footer}
            onClose={finish}>
            {all.length >= ENOUGH_TO_SEARCH && <SearchField placeholder="Find an object" value={query} onChangeText={setQuery} style={styles.search} />}
            <FlatList
                data={rows}
                renderItem={renderRow}
                initialNumToRender={20}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.list}
                ListEmptyComponent={<Text tone="textMuted">{query ? 'No object has that name.' : 'Add something to the scene first.'}</Text>}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    search: {paddingHorizontal: 16, paddingBottom: 8},
    list: {paddingHorizontal: 16, paddingBottom: 12},
    row: {minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 12},
});
