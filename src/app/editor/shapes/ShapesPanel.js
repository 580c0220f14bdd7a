import {SHAPES} from 'core/geometry/schema';
import {STARTING_SIZES} from 'core/geometry/shapes';
import {PAINTS} from 'app/theme/paints';
import {useEditor} from '../hooks';
import {capitalised} from '../options';
import {Panel} from '../Panel';
import {SHAPE_ICONS} from '../select/objectIcons';
import {TileGrid} from '../TileGrid';

const STARTING_PAINTS = {cube: 'Coral', sphere: 'Blue', cylinder: 'Amber', cone: 'Green', capsule: 'Pink', ring: 'Violet', plane: 'Teal', ramp: 'Brown'};

export function ShapesPanel() {
    const editor = useEditor();
    function add(type) {
        const scale = STARTING_SIZES[type];
        const shapeProps = {type, color: PAINTS[STARTING_PAINTS[type]]};
        editor.closePanel();
        editor.addObject({kind: 'shape', name: capitalised(type), scale, shapeProps}, {size: scale, lift: type === 'plane' ? 0.001 : undefined});
    }
    return (
        <Panel title="Shapes">
            <TileGrid tiles={SHAPES.map((type) => ({icon: SHAPE_ICONS[type], title: capitalised(type), onPress: () => add(type)}))} />
        </Panel>
    );
}
