import {useState} from 'react';
import {View} from 'react-native';
import {CHOICES} from 'core/play/rules/choices';
import {THIS} from 'core/play/rules/targets';
import {problemWithParam, standInsFor, wordParam} from 'core/play/rules/wording';
import {messageField} from 'core/play/schema';
import {ColorPicker, ListRow, ToggleRow, useDialogs, useToast} from 'app/components';
import {useEditor} from '../hooks';
import {NumberRow} from './NumberRow';
import {ObjectPicker} from './ObjectPicker';
import {Problem} from './Problem';

const USUAL_CLIP = 'Its usual clip';

/** A row that shows a param's value, and sets it to what `ask()` resolves with unless that is null. */
function AskingRow({param, value, detail, onChange, ask}) {
    const {scene} = useEditor();
    async function change() {
        const answer = await ask();
        return answer !== null && onChange(answer);
    }
    return <ListRow flush chevron label={param.label} detail={detail ?? wordParam(scene, param, value)} onPress={change} />;
}

function ObjectsField({param, value, when, onChange}) {
    const {scene} = useEditor();
    const [isPicking, setPicking] = useState(false);
    function finish(ids) {
        setPicking(false);
        onChange(ids);
    }
    return (
        <>
            <ListRow
                flush
                chevron
                label={param.label}
                detail={value?.length > 0 || param.ifNone ? wordParam(scene, param, value) : 'None yet'}
                onPress={() => setPicking(true)}
            />
            {isPicking && <ObjectPicker {...{param, value}} standIns={standInsFor(param, when)} onDone={finish} />}
        </>
    );
}

function ChoiceField(props) {
    const {scene} = useEditor();
    const dialogs = useDialogs();
    const toast = useToast();
    const {noun, options} = CHOICES.get(props.param.kind);
    function ask() {
        if (options(scene).length === 0) {
            toast.show(`This scene has no ${noun} yet. Add one first.`, {tone: 'info'});
            return null;
        }
        return dialogs.choose({title: props.param.label, options: options(scene).map((option) => ({...option, selected: option.value === props.value}))});
    }
    return <AskingRow {...props} ask={ask} />;
}

function MessageField(props) {
    const dialogs = useDialogs();
    const {label} = props.param;
    return <AskingRow {...props} ask={() => dialogs.prompt({title: label, label, value: props.value, schema: messageField, confirmLabel: 'Done'})} />;
}

function ClipField({part, when, onChange, ...props}) {
    const {stage} = useEditor();
    const dialogs = useDialogs();
    function ask() {
        const ids = (part.objectIds ?? []).flatMap((id) => (id === THIS ? when.objectIds : id));
        const names = new Set(ids.flatMap((id) => stage.viewOf(id)?.clipNames?.() ?? []));
        const options = ['', ...names].map((name) => ({value: name, label: name || USUAL_CLIP, selected: name === (props.value ?? '')}));
        return dialogs.choose({title: 'Clip', options});
    }
    return <AskingRow {...props} detail={props.value ?? USUAL_CLIP} ask={ask} onChange={(name) => onChange(name || null)} />;
}

const FIELDS = {
    objects: ObjectsField,
    text: MessageField,
    clip: ClipField,
    number: ({param, value, onChange}) => <NumberRow label={param.label} range={param.range} {...{value, onChange}} />,
    toggle: ({param, value, onChange}) => <ToggleRow label={param.label} {...{value, onChange}} />,
    color: ({value, onChange}) => <ColorPicker value={value} onCommit={onChange} />,
};

/** The picker for one param of a trigger or action, in a rule whose trigger is `when`. */
export function ParamField({param, part, when, onChange}) {
    const {scene} = useEditor();
    const Field = FIELDS[param.kind] ?? ChoiceField;
    const value = part[param.key];
    return (
        <View>
            <Field {...{param, part, when, value, onChange}} />
            <Problem message={problemWithParam(scene, param, value, when)} />
        </View>
    );
}
