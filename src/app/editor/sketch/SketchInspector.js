import {DRAWING_SECONDS} from 'core/sketch';
import {Column, SliderRow, ToggleRow} from 'app/components';
import {useFieldBinder} from '../hooks';

export function SketchInspector({objects}) {
    const bind = useFieldBinder(objects.map(({id}) => id));
    const drawsItself = bind('sketchProps.drawsItself');
    return (
        <Column gap={4}>
            <ToggleRow
                label="Draws itself in Play"
                hint="Stroke by stroke, as you drew it"
                value={Boolean(drawsItself.value)}
                onChange={drawsItself.onCommit}
            />
            {drawsItself.value && <SliderRow log range={DRAWING_SECONDS} digits={0} {...bind('sketchProps.seconds')} />}
        </Column>
    );
}
