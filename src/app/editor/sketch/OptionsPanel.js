import {SMOOTHING} from 'core/sketch/drawing/kit';
import {SliderRow, ToggleRow} from 'app/components';
import {Panel} from '../Panel';
import {useEaselState} from './useSitting';

export function BrushOptions({easel}) {
    const state = useEaselState(easel);
    const bind = (name) => ({value: state[name], onChange: (value) => easel.set({[name]: value})});
    return (
        <>
            <SliderRow range={SMOOTHING} shownAs={{unit: '%', factor: 100}} digits={0} value={state.smoothing} onCommit={bind('smoothing').onChange} />
            <ToggleRow label="Vary the width" hint="By a stylus’s pressure, or a finger’s speed" {...bind('varyWidth')} />
            <ToggleRow label="Start on strokes" hint="A line that begins on another grows out of it" {...bind('joinStrokes')} />
            {state.stylusSeen && <ToggleRow label="Draw with fingers too" hint="Otherwise they only move the view" {...bind('fingersDraw')} />}
        </>
    );
}

export const OptionsPanel = ({easel, onClose}) => (
    <Panel title="Brush options" onClose={onClose}>
        <BrushOptions easel={easel} />
    </Panel>
);
