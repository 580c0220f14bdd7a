import ImagePlus from 'lucide-react-native/icons/image-plus';
import {FACETED_SHAPES, FINISHES, SHAPE_RANGES} from 'core/geometry/schema';
import {Button, ColorPicker, Column, Row, Segmented, SliderRow, ToggleRow} from 'app/components';
import {useFieldBinder} from '../hooks';
import {usePicturePicker} from '../media/usePicturePicker';
import {optionsOf} from '../options';

export function ShapeInspector({objects}) {
    const shapes = objects.filter(({shapeProps}) => shapeProps);
    const bind = useFieldBinder(shapes.map(({id}) => id));
    const finish = bind('shapeProps.finish');
    const sides = bind('shapeProps.sides');
    const allAre = (...types) => shapes.every(({shapeProps}) => types.includes(shapeProps.type));
    const picture = bind('assetId');
    const pickPicture = usePicturePicker();
    async function wrap() {
        const asset = await pickPicture();
        return asset && picture.onCommit(asset.id);
    }
    return shapes.length > 0 ? (
        <Column gap={8}>
            {!picture.value && <ColorPicker {...bind('shapeProps.color')} />}
            <Segmented label="Finish" options={optionsOf(FINISHES)} value={finish.value} onChange={finish.onCommit} />
            <SliderRow range={SHAPE_RANGES.opacity} {...bind('shapeProps.opacity')} />
            {allAre('ring') && <SliderRow range={SHAPE_RANGES.hole} digits={3} {...bind('shapeProps.hole')} />}
            {allAre('cylinder') && <SliderRow range={SHAPE_RANGES.taper} {...bind('shapeProps.taper')} />}
            {allAre(...FACETED_SHAPES) && <ToggleRow label="Flat faces" value={sides.value} onChange={(flat) => sides.onCommit(flat ? 6 : undefined)} />}
            {allAre(...FACETED_SHAPES) && sides.value > 0 && <SliderRow range={SHAPE_RANGES.sides} digits={0} {...sides} />}
            <Row>
                <Button grow small variant="muted" icon={ImagePlus} label={picture.value ? 'Change picture' : 'Wrap a picture around it'} onPress={wrap} />
                {picture.value && <Button small variant="muted" label="Unwrap" onPress={() => picture.onCommit(undefined)} />}
            </Row>
        </Column>
    ) : null;
}
