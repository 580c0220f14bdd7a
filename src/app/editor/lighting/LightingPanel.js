import Trash from 'lucide-react-native/icons/trash';
import {MAX_SHINING_LIGHTS} from 'core/lighting/lights';
import {BACKDROPS, LIGHT_RANGES} from 'core/lighting/schema';
import {countOf} from 'core/numbers';
import {SCENE, deleteObjects, nameOf} from 'core/scene';
import {Button, IconButton, ListRow, Notice, Section, Segmented, SliderRow, ToggleRow} from 'app/components';
import {useEditor, useFieldBinder, useSelectedObjects} from '../hooks';
import {optionsOf} from '../options';
import {Panel} from '../Panel';
import {selectionLabel} from '../select/selectionLabel';
import {AddLightTiles, LIGHT_TYPES} from './AddLight';
import {LightFields} from './LightFields';

const TOO_MANY = `A phone shades ${MAX_SHINING_LIGHTS} lights at once`;

const isLight = ({kind, lightProps}) => kind === 'light' && lightProps;

export function LightingPanel() {
    const editor = useEditor();
    const selected = useSelectedObjects().filter(isLight);
    const bind = useFieldBinder([SCENE]);
    const lights = editor.scene.all('objects').filter(isLight);
    const dark = lights.filter(({id}) => editor.stage.isShown(id)).slice(MAX_SHINING_LIGHTS);

    if (selected.length > 0) {
        return (
            <Panel
                key="light"
                title="Lighting"
                subtitle={selectionLabel(selected)}
                actions={<Button small variant="plain" label="All lights" onPress={() => editor.select([])} />}>
                {selected.some((light) => dark.includes(light)) && (
                    <Notice tone="warning" message="This light is dark" detail={`${TOO_MANY}. Hide or delete another, and it shines.`} />
                )}
                <LightFields objects={selected} />
            </Panel>
        );
    }

    const hintOf = (light) => (dark.includes(light) && `Dark. ${TOO_MANY}.`) || (light.hidden ? 'Hidden' : `Intensity ${light.lightProps.intensity}`);
    return (
        <Panel title="Lighting" subtitle={countOf(lights.length, 'light')}>
            <SliderRow range={LIGHT_RANGES.ambient} {...bind('ambient')} />
            <Segmented label="Backdrop" options={optionsOf(BACKDROPS)} value={bind('backdrop').value} onChange={bind('backdrop').onCommit} />
            {lights.map((light) => (
                <ListRow
                    key={light.id}
                    flush
                    icon={LIGHT_TYPES.find(({value}) => value === light.lightProps.type).icon}
                    label={nameOf(light)}
                    hint={hintOf(light)}
                    tone={dark.includes(light) ? 'warning' : 'text'}
                    onPress={() => editor.select([light.id])}
                    trailing={
                        <IconButton
                            icon={Trash}
                            tone="textMuted"
                            label={`Delete ${nameOf(light)}`}
                            onPress={() => editor.change(deleteObjects(editor.scene, [light.id]))}
                        />
                    }
                />
            ))}
            <Section title="Add a light">
                <AddLightTiles />
            </Section>
            <ToggleRow label="Floor" value={bind('floor').value} onChange={bind('floor').onCommit} />
        </Panel>
    );
}
