import Crosshair from 'lucide-react-native/icons/crosshair';
import {Vector3} from 'three';
import {aimedRotation} from 'core/lighting/lights';
import {LIGHT_RANGES} from 'core/lighting/schema';
import {localPose, setField, worldPose} from 'core/scene';
import {Button, ColorPicker, Column, Segmented, SliderRow} from 'app/components';
import {LIGHT_PAINTS} from 'app/theme/paints';
import {useEditor, useFieldBinder} from '../hooks';
import {useObjectChooser} from '../select/useObjectChooser';
import {LIGHT_TYPES} from './AddLight';

const MIDDLE = {value: 'middle', label: 'The middle of the view', icon: Crosshair};

export function LightFields({objects}) {
    const {scene, stage, change} = useEditor();
    const chooseObject = useObjectChooser();
    const lights = objects.filter(({lightProps}) => lightProps);
    const bind = useFieldBinder(lights.map(({id}) => id));
    const type = bind('lightProps.type');

    async function aim() {
        const chosen = await chooseObject({title: 'Aim at', first: [MIDDLE], accept: ({kind}) => kind !== 'light'});
        const target = chosen === MIDDLE.value ? stage.view.target() : stage.boundsOf([chosen]).getCenter(new Vector3());
        const aimOne = ({id, parentId}) => {
            const {position} = worldPose(scene, id);
            return setField(id, 'rotation', localPose(scene, parentId, {position, rotation: aimedRotation(position, target)}).rotation);
        };
        return chosen && change(lights.map(aimOne));
    }

    return lights.length > 0 ? (
        <Column gap={4}>
            <Segmented label="Type" options={LIGHT_TYPES} value={type.value} onChange={type.onCommit} />
            <ColorPicker paints={LIGHT_PAINTS} {...bind('lightProps.color')} />
            <SliderRow range={LIGHT_RANGES.intensity} digits={1} {...bind('lightProps.intensity')} />
            {type.value !== 'directional' && <SliderRow range={LIGHT_RANGES.range} digits={1} {...bind('lightProps.range')} />}
            {type.value === 'spot' && <SliderRow range={LIGHT_RANGES.spread} digits={0} {...bind('lightProps.spread')} />}
            {type.value !== 'point' && <Button small variant="muted" icon={Crosshair} label="Aim at…" onPress={aim} />}
        </Column>
    ) : null;
}
