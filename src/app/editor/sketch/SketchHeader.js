import {useSyncExternalStore} from 'react';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import {countOf} from 'core/numbers';
import {useBackButton, useDialogs, useToast} from 'app/components';
import {ModeHeader} from '../chrome/ModeHeader';
import {UndoButtons} from '../chrome/UndoButtons';
import {useEditor} from '../hooks';

const DISCARD = {
    title: 'Discard your changes?',
    message: 'This takes back everything that you have drawn or erased since opening the sketch.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep drawing',
    destructive: true,
};

export function SketchHeader({pad, children}) {
    const {leaveMode} = useEditor();
    const dialogs = useDialogs();
    const toast = useToast();
    const strokes = useSyncExternalStore(pad.subscribe, pad.strokeCount);
    const canUndo = useSyncExternalStore(pad.subscribe, pad.canUndo);
    const canRedo = useSyncExternalStore(pad.subscribe, pad.canRedo);
    useBackButton(leaveMode);

    // Others in a live session may have filled the scene, so even bringing strokes back can be refused.
    const attempt = (action) => () => Promise.resolve().then(action).catch(toast.error);

    async function cancel() {
        if (!pad.hasChanges()) {
            leaveMode();
        } else if (await dialogs.confirm(DISCARD)) {
            pad.discard();
            leaveMode();
        }
    }

    return (
        <ModeHeader
            title="Sketch"
            subtitle={countOf(strokes, 'stroke')}
            leave={{icon: X, label: 'Cancel sketch', onPress: attempt(cancel)}}
            action={{icon: Check, label: 'Done', onPress: leaveMode}}>
            {children}
            <UndoButtons {...{canUndo, canRedo}} onUndo={attempt(pad.undo)} onRedo={attempt(pad.redo)} />
        </ModeHeader>
    );
}
