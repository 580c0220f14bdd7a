import {useEffect, useState} from 'react';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import {countOf} from 'core/numbers';
import {addStep, previewStep} from 'core/story/steps';
import {goToStepView, stepViewOf} from 'stage/story/stepCamera';
import {Button, Text} from 'app/components';
import {useEditor, useScene} from '../hooks';
import {Panel} from '../Panel';
import {StepPanel} from './StepPanel';
import {StepRow} from './StepRow';

const EDITING_GLIDE_SECONDS = 0.5;

/** Shows only a step's objects, without changing the scene. */
function useStepPreview(scene, step) {
    const shows = step?.shows;
    useEffect(() => scene.preview(previewStep(scene, shows), 'story'), [scene, shows]);
    useEffect(() => () => scene.preview([], 'story'), [scene]);
}

export function StoryPanel() {
    const editor = useEditor();
    const scene = useScene();
    const [chosen, setChosen] = useState({});
    const steps = scene.all('steps');
    const current = steps.find(({id}) => id === chosen.id);
    useStepPreview(scene, current);
    // Handles would stand in the view that is being composed.
    useEffect(() => editor.select([]), [editor]);

    function add() {
        const id = editor.newId();
        if (editor.change(addStep(scene, {id, shows: current?.shows ?? {}, ...stepViewOf(editor.stage.view)}))) {
            setChosen({id, editing: true});
        }
    }
    function choose(step, editing) {
        setChosen({id: step.id, editing});
        goToStepView(editor.stage.view, step, EDITING_GLIDE_SECONDS);
    }

    if (current && chosen.editing) {
        return <StepPanel key={current.id} step={current} steps={steps} onDone={() => setChosen({id: current.id})} />;
    }
    return (
        <Panel
            title="Story"
            subtitle={steps.length > 0 ? countOf(steps.length, 'step') : ''}
            gap={4}
            actions={steps.length > 0 && <Button small variant="plain" icon={Play} label="Preview" onPress={() => editor.enterMode('play')} />}
            footer={<Button icon={Plus} label="Add step from this view" onPress={add} />}>
            {steps.length === 0 && (
                <Text tone="textMuted">
                    Guide people through your scene. Turn and zoom to what they should see first, then add a step and write its caption.
                </Text>
            )}
            {steps.map((step, index) => (
                <StepRow
                    key={step.id}
                    {...{step, index, steps}}
                    current={step === current}
                    onPreview={() => choose(step, false)}
                    onEdit={() => choose(step, true)}
                />
            ))}
        </Panel>
    );
}
