import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {StyleSheet} from 'react-native';
import {PLAY_LIMITS, RULE_RANGES, counterNameBeside} from 'core/play/schema';
import {SCENE, setField} from 'core/scene';
import {Button, Card, IconButton, ListRow, Section, useDialogs} from 'app/components';
import {useEditor, useScene} from '../hooks';
import {NumberRow} from './NumberRow';

export function Counters() {
    const {change, newId} = useEditor();
    const scene = useScene();
    const dialogs = useDialogs();
    const {counters} = scene.settings();
    const edit = (next) => change([setField(SCENE, 'counters', next(scene.settings().counters))]);
    const update = (id, fields) => edit((list) => list.map((counter) => (counter.id === id ? {...counter, ...fields} : counter)));
    const askName = (title, counter) =>
        dialogs.prompt({
            title,
            label: 'Name',
            value: counter?.name,
            schema: counterNameBeside(counters.filter((other) => other !== counter)),
            confirmLabel: 'Done',
        });

    async function add() {
        const name = await askName('New counter');
        return name && edit((list) => [...list, {id: newId(), name}]);
    }

    async function rename(counter) {
        const name = await askName('Rename counter', counter);
        return name && update(counter.id, {name});
    }

    function renderCounter(counter) {
        const {id, name, start, shown} = counter;
        const buttons = (
            <>
                <IconButton icon={shown ? Eye : EyeOff} label={`Show ${name} on screen`} active={shown} onPress={() => update(id, {shown: !shown})} />
                <IconButton icon={Trash} label={`Delete ${name}`} tone="textMuted" onPress={() => edit((list) => list.filter((other) => other.id !== id))} />
            </>
        );
        return (
            <Card key={id} role="group" aria-label={name} style={styles.counter}>
                <ListRow flush icon={Hash} label={name} hint={shown ? 'On screen' : 'Not on screen'} trailing={buttons} onPress={() => rename(counter)} />
                <NumberRow label="Starts at" range={RULE_RANGES.value} value={start} onChange={(value) => update(id, {start: value})} />
            </Card>
        );
    }

    return (
        <Section title="Counters" note={counters.length === 0 && 'For a score, lives or turns'}>
            {counters.map(renderCounter)}
            <Button small variant="muted" icon={Plus} label="Add counter" disabled={counters.length >= PLAY_LIMITS.counters} onPress={add} />
        </Section>
    );
}

const styles = StyleSheet.create({counter: {paddingVertical: 2, paddingHorizontal: 14, gap: 0}});
