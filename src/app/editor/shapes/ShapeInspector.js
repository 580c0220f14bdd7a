import {FINISHES, SHAPE_RANGES} from 'core/geometry/schema';
import {ColorPicker, Column, Segmented, SliderRow} from 'app/components';
import {useFieldBinder} from '../hooks';
import {optionsOf} from '../options';

export function ShapeInspector({objects}) {
    const shapes = objects.filter(({shapeProps}) => shapeProps);
    const bind = useFieldBinder(shapes.map(({id}) => id));
    const finish = bind('shapeProps.finish');
    return shapes.length > 0 ? (
        <Column gap={8}>
            <ColorPicker {...bind('shapeProps.color')} />
            <Segmented label="Finish" options={optionsOf(FINISHES)} value={finish.value} onChange={finish.onCommit} />
            <SliderRow range={SHAPE_RANGES.opacity} {...bind('shapeProps.opacity')} />
            {shapes.every(({shapeProps}) => shapeProps.type === 'ring') && <SliderRow range={SHAPE_RANGES.hole} digits={3} {...bind('shapeProps.hole')} />}
        </Column>
    ) : null;
}
