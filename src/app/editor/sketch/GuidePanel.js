import Box from 'lucide-react-native/icons/box';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Globe from 'lucide-react-native/icons/globe';
import Grid from 'lucide-react-native/icons/grid-3x3';
import Move from 'lucide-react-native/icons/move';
import Spline from 'lucide-react-native/icons/spline';
import {Button, ChipGroup, Row, Text, ToggleRow} from 'app/components';
import {Panel} from '../Panel';
import {useEaselState} from './useSitting';

const GUIDES = [
    {value: 'plane', label: 'Plane', icon: Grid},
    {value: 'surface', label: 'On objects', icon: Box},
    {value: 'sphere', label: 'Sphere', icon: Globe},
    {value: 'cylinder', label: 'Cylinder', icon: Cylinder},
    {value: 'sheet', label: 'Drawn sheet', icon: Spline},
];

export function GuidePanel({easel, onClose}) {
    const {guide, tool, upright} = useEaselState(easel);
    const shape = tool === 'sheet' ? tool : (guide?.shape ?? 'plane');
    const toolButton = (name) => ({small: true, grow: true, variant: tool === name ? 'soft' : 'muted', onPress: () => easel.set({tool: name})});

    return (
        <Panel title="Guide" subtitle="Where your line goes" gap={4} onClose={onClose}>
            <ChipGroup label="Draw on" options={GUIDES} value={shape} onChange={easel.chooseGuide} />
            {shape === 'plane' && (
                <ToggleRow
                    label="Keep upright"
                    hint="Or flat, when you look from above"
                    value={upright}
                    disabled={Boolean(guide)}
                    onChange={(next) => easel.set({upright: next})}
                />
            )}
            {shape === 'surface' && <Text tone="textMuted">Your line lies on whatever is under it: an object, another stroke or the floor.</Text>}
            {shape !== 'plane' && shape !== 'surface' && (
                <Row>
                    <Button icon={Move} label="Move guide" disabled={!guide} {...toolButton('moveGuide')} />
                    {shape === 'sheet' && <Button icon={Spline} label="Draw its line" {...toolButton('sheet')} />}
                </Row>
            )}
        </Panel>
    );
}
