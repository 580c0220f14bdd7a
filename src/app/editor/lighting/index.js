import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sun from 'lucide-react-native/icons/sun';
import {AddLightPanel} from './AddLight';
import {LightFields} from './LightFields';
import {LightingPanel} from './LightingPanel';

export const lightingTool = {
    button: {label: 'Lighting', icon: Sun, place: 'bar', panel: 'lighting'},
    addTiles: [{title: 'Light', hint: 'Point, spot, sun', icon: Lightbulb, run: (editor) => editor.openPanel('addLight')}],
    panels: {lighting: LightingPanel, addLight: AddLightPanel},
    inspectors: {light: LightFields},
};
