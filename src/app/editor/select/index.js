import MousePointer from 'lucide-react-native/icons/mouse-pointer-2';
import {EditPanel} from './EditPanel';
import {ObjectsPanel} from './ObjectsPanel';

export const selectTool = {
    button: {label: 'Select', icon: MousePointer, place: 'bar', panel: 'objects'},
    panels: {objects: ObjectsPanel, edit: EditPanel},
};
