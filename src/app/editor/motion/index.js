import Spline from 'lucide-react-native/icons/spline';
import {MotionPanel} from './MotionPanel';
import {RecordMotionMode} from './RecordMotionMode';

export const motionTool = {
    button: {label: 'Motion', icon: Spline, place: 'bar', panel: 'motion'},
    panels: {motion: MotionPanel},
    modes: {recordMotion: RecordMotionMode},
};
