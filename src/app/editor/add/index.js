import CirclePlus from 'lucide-react-native/icons/circle-plus';
import {AddPanel} from './AddPanel';

export const addTool = {
    button: {label: 'Add', icon: CirclePlus, place: 'bar', panel: 'add'},
    panels: {add: AddPanel},
};
