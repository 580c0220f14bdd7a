import Type from 'lucide-react-native/icons/type';
import {TextInspector} from './TextInspector';
import {TextPanel} from './TextPanel';

function startText(editor) {
    editor.select([]);
    editor.openPanel('text');
}

export const textTool = {
    addTiles: [{title: 'Text', hint: 'Titles and labels', icon: Type, run: startText}],
    panels: {text: TextPanel},
    inspectors: {text: TextInspector},
    openers: {text: {label: 'Edit text', run: (editor, id) => editor.openPanel('text', {id})}},
};
