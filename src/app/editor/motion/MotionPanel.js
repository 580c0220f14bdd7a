import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Orbit from 'lucide-react-native/icons/orbit';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import {LIMITS} from 'core/limits';
import {replaceMotion} from 'core/motion/recorder';
import {MOTION_RANGES} from 'core/motion/schema';
import {nameOf} from 'core/scene';
import {Button, ChipGroup, Column, ListRow, Row, SliderRow, Text, ToggleRow, useLayout} from 'app/components';
import {useFollowsDevice} from 'app/viewport';
import {useEditor, useFieldBinder, useSelectedObjects} from '../hooks';
import {Panel} from '../Panel';
import {NothingSelected} from '../select/NothingSelected';
import {selectionLabel} from '../select/selectionLabel';
import {PositionFields} from '../select/PoseFields';
import {useObjectChooser} from '../select/useObjectChooser';
import {TileGrid} from '../TileGrid';
import {MotionPreview} from './MotionPreview';

const PRESETS = [
    {value: 'spin', label: 'Spin', icon: RotateCw},
    {value: 'orbit', label: 'Orbit', icon: Orbit},
    {value: 'bob', label: 'Bob', icon: ArrowUpDown},
];
const PERIODS = {spin: 6, orbit: 10, bob: 2.5};

function OrbitCentre({object, around}) {
    const {scene} = useEditor();
    const chooseObject = useObjectChooser();
    const parent = object.parentId && scene.get(object.parentId);
    const usual = {value: 'usual', label: parent ? nameOf(parent) : 'Scene centre', icon: Crosshair};
    const centre = around.value && scene.get(around.value);
    async function choose() {
        const accept = ({id}) => id !== object.id && id !== object.parentId;
        const chosen = await chooseObject({title: 'Orbit around', value: centre?.id ?? usual.value, first: [usual], accept});
        return chosen && around.onCommit(chosen === usual.value ? undefined : chosen);
    }
    return <ListRow flush chevron label="Around" detail={centre ? nameOf(centre) : usual.label} onPress={choose} />;
}

function Playback({objects}) {
    const bind = useFieldBinder(objects.map(({id}) => id));
    const {type, loop, autoplay} = objects[0].motion;
    return (
        <Column gap={0}>
            {type === 'orbit' && <OrbitCentre object={objects[0]} around={bind('motion.aroundId')} />}
            {type === 'bob' && <SliderRow log label="Height" range={MOTION_RANGES.reach} sweep={{max: 5}} {...bind('motion.reach')} />}
            {type !== 'path' && <SliderRow log range={MOTION_RANGES.period} sweep={{max: 120}} digits={1} {...bind('motion.period')} />}
            <ToggleRow label="Loop" value={loop} onChange={bind('motion.loop').onCommit} />
            <SliderRow log range={MOTION_RANGES.speed} {...bind('motion.speed')} />
            <ToggleRow
                label="Start with Play"
                hint={!autoplay && 'It waits for a rule or a script.'}
                value={autoplay}
                onChange={bind('motion.autoplay').onCommit}
            />
        </Column>
    );
}

export function MotionPanel() {
    const editor = useEditor();
    const objects = useSelectedObjects();
    const {wide, short} = useLayout();
    const how = useFollowsDevice(editor.stage) ? 'drag one object or move the device' : 'drag one object';
    if (objects.length === 0) {
        return <NothingSelected title="Motion" message="Tap an object to record a path for it, or to make it spin, orbit or bob." />;
    }
    const moving = objects.filter(({motion}) => motion);
    const [first] = moving;
    const recorded = first?.motion.type === 'path';
    const setMotion = (motion) => editor.change(objects.flatMap(({id}) => replaceMotion(editor.scene, id, motion)));
    const applyPreset = (type) => setMotion({type, period: PERIODS[type]});
    const record = () => editor.enterMode('recordMotion', {id: objects[0].id});
    const stacked = wide && !short;
    const Buttons = stacked ? Column : Row;
    const footer = (
        <Buttons gap={8}>
            <Button
                grow={!stacked}
                variant="soft"
                icon={CircleDot}
                label={recorded ? 'Record again' : 'Record'}
                disabled={objects.length > 1 || objects[0].locked || objects[0].hidden}
                onPress={record}
            />
            {first && <Button grow={!stacked} variant="danger" icon={Trash} label={recorded ? 'Clear path' : 'Clear'} onPress={() => setMotion(undefined)} />}
        </Buttons>
    );
    return (
        <Panel title="Motion" subtitle={selectionLabel(objects)} footer={footer}>
            {first ? (
                <>
                    <MotionPreview key={first.id} object={first} />
                    <Playback objects={moving} />
                    <ChipGroup label="Preset" options={PRESETS} value={first.motion.type} onChange={applyPreset} />
                    <PositionFields title="Start position" objects={objects} />
                </>
            ) : (
                <>
                    <TileGrid tiles={PRESETS.map(({value, label, icon}) => ({icon, title: label, onPress: () => applyPreset(value)}))} />
                    <Text
                        variant="label"
                        weight={400}
                        tone="textMuted">{`Or record a path of your own: ${how}, for up to ${LIMITS.motionSeconds} seconds.`}</Text>
                </>
            )}
        </Panel>
    );
}
