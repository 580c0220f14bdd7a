import Workflow from 'lucide-react-native/icons/workflow';
import {countOf} from 'core/numbers';
import {GRAVITIES} from 'core/physics/world';
import {SCENE} from 'core/scene';
import {ListRow, Section, Segmented} from 'app/components';
import {useEditor, useFieldBinder, useSelectedObjects} from '../hooks';
import {optionsOf} from '../options';
import {Panel} from '../Panel';
import {selectionLabel} from '../select/selectionLabel';
import {ChooseFirst} from '../select/NothingSelected';
import {BodyFields} from './BodyFields';
import {ColliderFields} from './ColliderFields';
import {usePhysicsFields} from './usePhysicsFields';

const TOUCHES = [{value: 'none', label: 'Only watch'}, ...optionsOf(['flick', 'grab'])];

function ObjectFields({objects}) {
    const fields = usePhysicsFields(objects);
    return (
        <>
            <BodyFields {...{objects, fields}} />
            {fields.shared('body') === 'dynamic' && (
                <Section title="The player can">
                    <Segmented label="The player can" options={TOUCHES} value={fields.shared('touch')} onChange={(touch) => fields.set({touch})} />
                </Section>
            )}
            <ColliderFields {...{objects, fields}} />
        </>
    );
}

export function PhysicsPanel() {
    const {scene, openPanel} = useEditor();
    const objects = useSelectedObjects();
    const gravity = useFieldBinder([SCENE])('gravity');
    const rules = scene.count('rules');
    return (
        <Panel title="Physics" subtitle={objects.length > 0 ? `${selectionLabel(objects)} · runs in Play` : 'Runs in Play'} gap={16}>
            {objects.length > 0 ? <ObjectFields objects={objects} /> : <ChooseFirst message="Tap an object to make it fall, bounce or slide in Play." />}
            <Section title="Scene gravity">
                <Segmented label="Scene gravity" options={optionsOf(Object.keys(GRAVITIES))} value={gravity.value} onChange={gravity.onCommit} />
                <ListRow flush chevron icon={Workflow} label="Game rules" detail={rules > 0 && countOf(rules, 'rule')} onPress={() => openPanel('rules')} />
            </Section>
        </Panel>
    );
}
