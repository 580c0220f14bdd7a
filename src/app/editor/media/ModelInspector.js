import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Ruler from 'lucide-react-native/icons/ruler';
import Shrink from 'lucide-react-native/icons/shrink';
import {Vector3} from 'three';
import {arrivalScale, formatSize} from 'core/media/sizes';
import {countOf} from 'core/numbers';
import {Button, ChipGroup, Column, Row, Section, Text, ToggleRow, useDialogs} from 'app/components';
import {useEditor, useFieldBinder} from '../hooks';
import {resizeModels} from './placeAsset';
import {contentOf, useContent} from './useContent';

const MOST_CHIPS = 5;
const MORE = {};

const sizeOf = (model) => model.box.getSize(new Vector3()).toArray();

function RealSize({objects, model}) {
    const editor = useEditor();
    const ids = objects.map(({id}) => id).filter((id) => contentOf(editor.stage, id));
    const fittedScale = (id) => arrivalScale(sizeOf(contentOf(editor.stage, id)));
    const isReal = objects.every(({scale}) => scale.every((factor) => factor === 1));
    return (
        <Row>
            <Column gap={2} grow>
                <Text>{formatSize(sizeOf(model))}</Text>
                <Text variant="caption" tone="textMuted">
                    {isReal ? 'Shown at its real size' : 'Its size in the file'}
                </Text>
            </Column>
            {!isReal && <Button small variant="soft" icon={Ruler} label="Real size" onPress={() => resizeModels(editor, ids, () => 1)} />}
            {isReal && ids.some((id) => fittedScale(id) !== 1) && (
                <Button small variant="soft" icon={Shrink} label="Fit the room" onPress={() => resizeModels(editor, ids, fittedScale)} />
            )}
        </Row>
    );
}

function Clips({objects, model: {clipNames}}) {
    const {stage} = useEditor();
    const {choose} = useDialogs();
    const copies = objects.filter(({assetId}) => assetId === objects[0].assetId).map(({id}) => id);
    const bind = useFieldBinder(copies);
    const [clip, loop] = [bind('modelProps.clip'), bind('modelProps.loop')];
    const chosen = clipNames.find((name) => name === clip.value);
    const optionOf = (name) => ({label: name.replace(/_+/g, ' '), value: name, selected: name === chosen});
    const chips = clipNames.filter((name, index) => index < MOST_CHIPS || name === chosen).map(optionOf);

    async function chooseFromAll() {
        const name = await choose({title: 'Animation', options: clipNames.map(optionOf)});
        return name !== null && clip.onCommit(name);
    }

    return (
        <Section title="Animation" note={countOf(clipNames.length, 'clip')} gap={2}>
            <ChipGroup
                label="Animation"
                options={[{label: 'None', value: undefined}, ...chips, ...(clipNames.length > chips.length ? [{label: 'More…', value: MORE}] : [])]}
                value={chosen}
                onChange={(value) => (value === MORE ? chooseFromAll() : clip.onCommit(value))}
            />
            {chosen !== undefined && <ToggleRow label="Loop" value={loop.value} onChange={loop.onCommit} />}
            {chosen !== undefined && !loop.value && (
                <Button small variant="muted" icon={RotateCcw} label="Play again" onPress={() => copies.forEach((id) => stage.viewOf(id).playClip())} />
            )}
        </Section>
    );
}

export function ModelInspector({objects}) {
    const model = useContent(objects[0].id);
    return model ? (
        <Column>
            <RealSize objects={objects} model={model} />
            {model.clipNames.length > 0 && <Clips objects={objects} model={model} />}
        </Column>
    ) : null;
}
