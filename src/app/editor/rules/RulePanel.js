import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {ACTIONS} from 'core/play/actions';
import {draftPart} from 'core/play/rules/drafts';
import {TRIGGERS} from 'core/play/rules/triggers';
import {PLAY_LIMITS} from 'core/play/schema';
import {removeRecord, setField} from 'core/scene';
import {Button, FormScroll, IconButton, Row, Section, ToggleRow, useDialogs} from 'app/components';
import {useEditor, useScene} from '../hooks';
import {Panel} from '../Panel';
import {PartCard} from './PartCard';
import {RulesPanel} from './RulesPanel';
import {usePartChooser} from './usePartChooser';

function RuleFields({rule: {id, when, actions, once}}) {
    const {scene, store, change, openPanel} = useEditor();
    const dialogs = useDialogs();
    const choosePart = usePartChooser();
    const scroller = useRef(null);
    const hasNewAction = useRef(false);
    const backToList = () => openPanel('rules');

    // A typed number is committed late, on blur, so each change starts from the rule as it is by then.
    function editActions(edit, also = []) {
        const list = [...(scene.stored(id)?.actions ?? [])];
        edit(list);
        return scene.stored(id) && change([...also, setField(id, 'actions', list)]);
    }

    async function replaceTrigger() {
        const type = await choosePart('When', TRIGGERS, when?.type);
        if (type && type !== when?.type) {
            const {part, edits} = draftPart(scene, TRIGGERS, type, {objectIds: when?.objectIds ?? store.getState().selection});
            change([...edits, setField(id, 'when', part)]);
        }
    }

    async function addAction() {
        const type = await choosePart('Do', ACTIONS);
        if (type) {
            const {part, edits} = draftPart(scene, ACTIONS, type, {when, objectIds: store.getState().selection});
            hasNewAction.current = editActions((list) => list.push(part), edits);
        }
    }

    function revealNewAction() {
        if (hasNewAction.current) {
            hasNewAction.current = false;
            scroller.current.scrollToEnd({animated: false});
        }
    }

    function showActionMenu(index) {
        const moveBy = (places) => () => editActions((list) => list.splice(index + places, 0, ...list.splice(index, 1)));
        dialogs.choose({
            title: ACTIONS.get(actions[index].type)?.label ?? 'Action',
            options: [
                index > 0 && {label: 'Do earlier', icon: ArrowUp, onPress: moveBy(-1)},
                index < actions.length - 1 && {label: 'Do later', icon: ArrowDown, onPress: moveBy(1)},
                {label: 'Remove', icon: Trash, tone: 'danger', onPress: () => editActions((list) => list.splice(index, 1))},
            ],
        });
    }

    const changeTrigger = (fields) => scene.stored(id) && change([setField(id, 'when', {...scene.stored(id).when, ...fields})]);
    const changeAction = (index, fields) => editActions((list) => list[index] && list.splice(index, 1, {...list[index], ...fields}));

    const footer = (
        <Row>
            <Button grow variant="soft" icon={Plus} label="Add action" disabled={actions.length >= PLAY_LIMITS.actions} onPress={addAction} />
            <Button label="Done" onPress={backToList} />
        </Row>
    );
    const remove = <IconButton icon={Trash} label="Delete rule" tone="textMuted" onPress={() => change([removeRecord(id)]) && backToList()} />;
    return (
        <Panel tall title="Rule" actions={remove} footer={footer} onClose={backToList} scroll={false}>
            <FormScroll ref={scroller} onContentSizeChange={revealNewAction} contentContainerStyle={styles.body}>
                <Section title="When">
                    <PartCard table={TRIGGERS} part={when} when={when} menuLabel="Change when" onMenu={replaceTrigger} onChange={changeTrigger} />
                    <ToggleRow
                        label="Only once"
                        hint={when?.objectIds?.length > 1 && 'Once for each of its objects.'}
                        value={once}
                        onChange={(value) => change([setField(id, 'once', value)])}
                    />
                </Section>
                <Section title="Do" note={actions.length === 0 && 'Nothing yet'}>
                    {actions.map((action, index) => (
                        <PartCard
                            key={`${index} ${action.type}`}
                            table={ACTIONS}
                            part={action}
                            when={when}
                            menuLabel="Move or remove"
                            onMenu={() => showActionMenu(index)}
                            onChange={(fields) => changeAction(index, fields)}
                        />
                    ))}
                </Section>
            </FormScroll>
        </Panel>
    );
}

/** Edits one rule. If the rule goes, as by undo, the list shows in its place. */
export function RulePanel({id}) {
    const rule = useScene().get(id);
    return rule ? <RuleFields rule={rule} /> : <RulesPanel />;
}

const styles = StyleSheet.create({body: {paddingHorizontal: 16, paddingBottom: 12, gap: 12}});
