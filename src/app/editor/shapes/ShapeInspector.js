import ImagePlus from 'lucide-react-native/icons/image-plus';
import {FINISHES, SHAPE_RANGES} from 'core/geometry/schema';
import {Button, ColorPicker, Column, Row, Segmented, SliderRow} from 'app/components';
import {useFieldBinder} from '../hooks';
import {usePicturePicker} from '../media/usePicturePicker';
import {optionsOf} from '../options';

export function ShapeInspector({objects}) {
    const shapes = objects.filter(({shapeProps}) => shapeProps);
    const bind = useFieldBinder(shapes.map(({id}) => id));
    const finish = bind('shapeProps.finish');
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
            {shapes.every(({shapeProps}) => shapeProps.type === 'ring') && <SliderRow range={SHAPE_RANGES.hole} digits={3} {...bind('shapeProps.hole')} />}
            <Row>
                <Button grow small variant="muted" icon={ImagePlus} label={picture.value ? 'Change picture' : 'Wrap a picture around it'} onPress={wrap} />
                {picture.value && <Button small variant="muted" label="Unwrap" onPress={() => picture.onCommit(undefined)} />}
            </Row>
        </Column>
    ) : null;
}
