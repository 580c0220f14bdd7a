import {useState} from 'react';
import Check from 'lucide-react-native/icons/check';
import Focus from 'lucide-react-native/icons/focus';
import Trash from 'lucide-react-native/icons/trash';
import {setField, setFields} from 'core/scene';
import {CAPTION_LENGTH, stepFields} from 'core/story/schema';
import {deleteStep} from 'core/story/steps';
import {stepViewOf} from 'stage/story/stepCamera';
import {Button, IconButton, Row, Segmented, useToast} from 'app/components';
import {useEditor} from '../hooks';
import {LiveTextField} from '../LiveTextField';
import {optionsOf} from '../options';
import {Panel} from '../Panel';
import {StepFlow} from './StepFlow';
import {StepObjects} from './StepObjects';

function StepWords({step}) {
    const bind = (field) => ({value: step[field], schema: stepFields[field], editsFor: (text) => [setField(step.id, field, text)]});
    return (
        <>
            <LiveTextField label="Heading" enterKeyHint="done" {...bind('title')} />
            <LiveTextField label="Caption" multiline limit={CAPTION_LENGTH} placeholder="What should people notice here?" {...bind('caption')} />
        </>
    );
}

const PARTS = {words: StepWords, objects: StepObjects, flow: StepFlow};

export function StepPanel({step, steps, onDone}) {
    const editor = useEditor();
    const toast = useToast();
    const [part, setPart] = useState('words');
    const Part = PARTS[part];
    const takeView = () => editor.change(setFields(step.id, stepViewOf(editor.stage.view))) && toast.show('The step now has this view');
    const footer = (
        <Row>
            <Button small grow variant="muted" icon={Focus} label="Use this view" onPress={takeView} />
            <Button small icon={Check} label="Done" onPress={onDone} />
        </Row>
    );
    return (
        <Panel
            title={`Step ${steps.indexOf(step) + 1}`}
            subtitle={`of ${steps.length}`}
            actions={<IconButton icon={Trash} tone="textMuted" label="Delete step" onPress={() => editor.change(deleteStep(editor.scene, step.id))} />}
            footer={footer}
            onClose={onDone}>
            <Segmented tabs label="Parts of the step" options={optionsOf(Object.keys(PARTS))} value={part} onChange={setPart} />
            <Part step={step} />
        </Panel>
    );
}
