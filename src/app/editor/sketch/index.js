import Brush from 'lucide-react-native/icons/brush';
import {SketchInspector} from './SketchInspector';
import {SketchMode} from './SketchMode';

export const sketchTool = {
    addTiles: [{title: 'Sketch', hint: 'Draw in 3D', icon: Brush, run: (editor) => editor.enterMode('sketch')}],
    modes: {sketch: SketchMode},
    inspectors: {sketch: SketchInspector},
    openers: {sketch: {label: 'Edit strokes', run: (editor, objectId) => editor.enterMode('sketch', {objectId})}},
};
