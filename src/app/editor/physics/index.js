import Atom from 'lucide-react-native/icons/atom';
import {PhysicsPanel} from './PhysicsPanel';

export const physicsTool = {
    button: {label: 'Physics', icon: Atom, place: 'bar', panel: 'physics'},
    panels: {physics: PhysicsPanel},
};
