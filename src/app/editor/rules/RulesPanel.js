import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Pointer from 'lucide-react-native/icons/pointer';
import {StyleSheet} from 'react-native';
import {draftPart} from 'core/play/rules/drafts';
import {TRIGGERS} from 'core/play/rules/triggers';
import {problemWithRule, wordRule} from 'core/play/rules/wording';
import {hintOf} from 'core/play/hint';
import {messageField} from 'core/play/schema';
import {SCENE, addRecord, nextOrder, setField} from 'core/scene';
import {Button, Card, Column, Icon, ListRow, Text, Touchable, useDialogs} from 'app/components';
import {useEditor, useScene} from '../hooks';
import {Panel} from '../Panel';
import {Counters} from './Counters';
import {Problem} from './Problem';
import {partIcon, usePartChooser} from './usePartChooser';

function RuleRow({rule}) {
    const {scene, openPanel} = useEditor();
    const {when, outcome} = wordRule(scene, rule);
    const problem = problemWithRule(scene, rule);
    return (
        <Touchable label={[when, outcome, problem].filter(Boolean).join(', ')} onPress={() => openPanel('rule', {id: rule.id})} style={styles.rule}>
            <Icon as={partIcon(rule.when?.type)} tone="accent" />
            <Column gap={2} grow>
                <Text weight={600} numberOfLines={3}>
                    {when}
                </Text>
                {Boolean(outcome) && (
                    <Text variant="label" weight={400} tone="textMuted" numberOfLines={3}>
                        {outcome}
                    </Text>
                )}
                <Problem message={problem} />
            </Column>
            <Icon as={ChevronRight} size={18} tone="textMuted" />
        </Touchable>
    );
}

export function RulesPanel() {
    const {store, change, newId, openPanel} = useEditor();
    const scene = useScene();
    const dialogs = useDialogs();
    const choosePart = usePartChooser();
    const rules = scene.all('rules');

    async function addRule() {
        const type = await choosePart('When', TRIGGERS);
        if (type) {
            const {part, edits} = draftPart(scene, TRIGGERS, type, {objectIds: store.getState().selection});
            const rule = {id: newId(), order: nextOrder(scene, 'rules'), when: part, actions: []};
            return change([...edits, addRecord('rules', rule)]) && openPanel('rule', {id: rule.id});
        }
    }

    async function editHint() {
        const hint = await dialogs.prompt({
            title: 'Hint for the player',
            label: 'Hint',
            value: scene.settings().hint,
            schema: messageField,
            confirmLabel: 'Done',
        });
        return hint !== null && change([setField(SCENE, 'hint', hint || undefined)]);
    }

    return (
        <Panel tall title="Rules" subtitle="Run in Play" gap={16} footer={<Button icon={Plus} label="Add rule" onPress={addRule} />}>
            {rules.length > 0 ? (
                <Card rows>
                    {rules.map((rule) => (
                        <RuleRow key={rule.id} rule={rule} />
                    ))}
                </Card>
            ) : (
                <Text tone="textMuted">
                    Make a game without code. A rule says what to do when something happens: when a pin falls over, add 1 to the score.
                </Text>
            )}
            <Counters />
            <ListRow flush chevron icon={Pointer} label="Hint for the player" hint={hintOf(scene) || 'None'} onPress={editHint} />
        </Panel>
    );
}

const styles = StyleSheet.create({rule: {minHeight: 52, paddingVertical: 10, paddingHorizontal: 14, flexDirection: 'row', alignItems: 'center', gap: 12}});
