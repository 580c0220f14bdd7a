import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import {MorePanel} from './MorePanel';

const openHistory = ({navigate, sceneId}) => navigate('History', {sceneId, fromEditor: true});

export const historyTool = {
    button: {label: 'History', hint: 'Earlier versions', icon: RotateCcwClock, place: 'more', run: openHistory, ownerOnly: true},
};

export const moreTool = {
    button: {label: 'More', icon: Ellipsis, place: 'bar', panel: 'more'},
    panels: {more: MorePanel},
};
