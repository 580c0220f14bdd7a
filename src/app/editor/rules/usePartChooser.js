import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Film from 'lucide-react-native/icons/film';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import Hash from 'lucide-react-native/icons/hash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LogIn from 'lucide-react-native/icons/log-in';
import MessageSquare from 'lucide-react-native/icons/message-square';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Palette from 'lucide-react-native/icons/palette';
import Play from 'lucide-react-native/icons/play';
import Pointer from 'lucide-react-native/icons/pointer';
import Redo from 'lucide-react-native/icons/redo';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Spline from 'lucide-react-native/icons/spline';
import Timer from 'lucide-react-native/icons/timer';
import Workflow from 'lucide-react-native/icons/workflow';
import Zap from 'lucide-react-native/icons/zap';
import {useDialogs} from 'app/components';

const ICONS = new Map(
    Object.entries({
        start: Play,
        tap: Pointer,
        hit: Zap,
        enter: LogIn,
        fall: Redo,
        thrown: Hand,
        lost: ArrowDownToLine,
        timer: Timer,
        counter: Hash,
        stepBegins: BookOpen,
        addToCounter: CirclePlus,
        setCounter: Hash,
        message: MessageSquare,
        end: Flag,
        wait: Hourglass,
        push: MoveUpRight,
        putBack: RotateCcw,
        playMotion: Spline,
        stopMotion: CircleStop,
        show: Eye,
        hide: EyeOff,
        color: Palette,
        playClip: Film,
        goToStep: BookOpen,
    }),
);

export const partIcon = (type) => ICONS.get(type) ?? Workflow;

/** Gives `choose(title, table, current)`, which resolves with the type of a trigger or action, or null. */
export function usePartChooser() {
    const dialogs = useDialogs();
    return (title, table, current) =>
        dialogs.choose({title, options: Array.from(table, ([value, {label}]) => label && {value, label, icon: partIcon(value), selected: value === current})});
}
