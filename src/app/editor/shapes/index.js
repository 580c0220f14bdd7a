import Shapes from 'lucide-react-native/icons/shapes';
import {ShapeInspector} from './ShapeInspector';
import {ShapesPanel} from './ShapesPanel';

export const shapesTool = {
    addTiles: [{title: 'Shapes', hint: 'Cube, ball, ramp', icon: Shapes, run: (editor) => editor.openPanel('shapes')}],
    panels: {shapes: ShapesPanel},
    inspectors: {shape: ShapeInspector},
};
