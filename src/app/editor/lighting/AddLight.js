import Flashlight from 'lucide-react-native/icons/flashlight';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sun from 'lucide-react-native/icons/sun';
import {Vector3} from 'three';
import {aimedRotation} from 'core/lighting/lights';
import {localPose} from 'core/scene';
import {useEditor} from '../hooks';
import {Panel} from '../Panel';
import {TileGrid} from '../TileGrid';

export const LIGHT_TYPES = [
    {value: 'point', label: 'Point', icon: Lightbulb},
    {value: 'spot', label: 'Spot', icon: Flashlight},
    {value: 'directional', label: 'Directional', icon: Sun},
];

export function AddLightTiles() {
    const editor = useEditor();
    const {scene, stage} = editor;
    function add({value: type, label}) {
        const target = stage.view.target();
        const lights = scene.all('objects').filter(({kind}) => kind === 'light').length;
        // Each stands a little further round, so that none hides another.
        const position = new Vector3().setFromCylindricalCoords(0.6, stage.view.angles().theta - 0.9 + 1.7 * lights, 0.9).add(target);
        const pose = localPose(scene, undefined, {position, rotation: aimedRotation(position, target)});
        editor.addObject({kind: 'light', name: `${label} light`, lightProps: {type}, ...pose});
        editor.openPanel('lighting');
    }
    return <TileGrid tiles={LIGHT_TYPES.map((type) => ({icon: type.icon, title: type.label, onPress: () => add(type)}))} />;
}

export const AddLightPanel = () => (
    <Panel title="Add a light">
        <AddLightTiles />
    </Panel>
);
