import Move from 'lucide-react-native/icons/move';
import {RADIAL_COPIES} from 'core/sketch/drawing/symmetry';
import {Button, Segmented, SliderRow} from 'app/components';
import {Panel} from '../Panel';
import {useEaselState} from './useSitting';

const KINDS = {
    Off: {mirror: false, radial: false},
    Mirror: {mirror: true, radial: false},
    Radial: {mirror: false, radial: true},
    Both: {mirror: true, radial: true},
};

const OPTIONS = Object.keys(KINDS).map((label) => ({label, value: label}));

export function SymmetryPanel({easel, onClose}) {
    const {symmetry, tool} = useEaselState(easel);
    const kind = Object.keys(KINDS).find((name) => KINDS[name].mirror === symmetry.mirror && KINDS[name].radial === symmetry.radial);
    const setCopies = (copies) => easel.setSymmetry({copies: Math.round(copies)});

    return (
        <Panel title="Symmetry" subtitle="About an upright axis" gap={4} onClose={onClose}>
            <Segmented label="Symmetry" options={OPTIONS} value={kind} onChange={(name) => easel.setSymmetry(KINDS[name])} />
            <SliderRow range={RADIAL_COPIES} digits={0} value={symmetry.copies} disabled={!symmetry.radial} onChange={setCopies} onCommit={setCopies} />
            <Button
                small
                variant={tool === 'moveAxis' ? 'soft' : 'muted'}
                icon={Move}
                label="Move axis"
                disabled={kind === 'Off'}
                onPress={() => easel.set({tool: 'moveAxis'})}
            />
        </Panel>
    );
}
