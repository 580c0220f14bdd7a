import {setField} from 'core/scene';
import {END, STEP_SECONDS, WAIT} from 'core/story/schema';
import {readingSeconds, stepAfter, stepOptions} from 'core/story/steps';
import {Column, ListRow, SliderRow, Text, ToggleRow, useDialogs} from 'app/components';
import {useEditor, useFieldBinder, useScene} from '../hooks';

/** Where a step leads, and whether it goes there by itself. */
export function StepFlow({step}) {
    const editor = useEditor();
    const scene = useScene();
    const dialogs = useDialogs();
    const bind = useFieldBinder([step.id]);
    const set = (field, value) => editor.change([setField(step.id, field, value)]);
    const ways = [
        {label: 'The following step'},
        {value: END, label: 'The end', hint: 'For the last step of a branch'},
        {value: WAIT, label: 'Wait for a rule', hint: 'Next is switched off, until a rule goes to a step'},
        ...stepOptions(scene).filter(({value}) => value !== step.id),
    ];
    const chosen = ways.find(({value}) => value === step.next) ?? ways[0];
    const options = ways.map((way) => ({...way, selected: way === chosen, onPress: () => set('next', way.value)}));
    const leadsOn = Boolean(stepAfter(scene.all('steps'), step));
    return (
        <Column gap={4}>
            <ListRow flush chevron label="Next leads to" detail={chosen.label} onPress={() => dialogs.choose({title: 'Next leads to', options})} />
            <ToggleRow
                label="Move on by itself"
                hint={leadsOn ? 'It waits for read-aloud to finish' : 'Once another step follows this one'}
                value={step.seconds}
                onChange={(timed) => set('seconds', timed ? readingSeconds(step) : undefined)}
            />
            {Boolean(step.seconds) && <SliderRow label="After" range={STEP_SECONDS} sweep={{max: 40}} digits={0} {...bind('seconds')} />}
            <Text variant="caption" tone="textMuted">
                To branch, add a rule: when an object is tapped, go to a step.
            </Text>
        </Column>
    );
}
