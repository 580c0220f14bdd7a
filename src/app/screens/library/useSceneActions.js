import {useMemo} from 'react';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {titleField} from 'core/scene';
import {HISTORY_DAYS} from 'core/sync/wire';
import {useDialogs, useLatest, useToast} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';

function deletionWarning({version, syncState}) {
    if (version === 0) {
        return 'It has never synced, so it can’t be brought back.';
    }
    const restorable = syncState === 'synced' ? 'You can restore it' : 'Changes that haven’t synced are lost. You can restore the rest';
    return `It leaves all your devices, and is unpublished. ${restorable} from Recently deleted for ${HISTORY_DAYS} days.`;
}

/** What a card does when tapped, and its menu. */
export function useSceneActions(callbacks) {
    const {history, library, ports, sync} = useServices();
    const dialogs = useDialogs();
    const toast = useToast();
    const latest = useLatest(callbacks);

    return useMemo(() => {
        const open = ({id, syncState}) => (syncState === 'conflict' ? latest.current.onResolve(id) : latest.current.onOpen(id));

        async function rename(scene) {
            const title = await dialogs.prompt({title: 'Rename scene', label: 'Title', value: scene.title, schema: titleField, confirmLabel: 'Rename'});
            if (title) {
                await library.rename(scene.id, title);
            }
        }

        async function duplicate(scene) {
            await library.duplicate(scene.id);
            toast.show(`Made a copy of “${scene.title}”`);
        }

        async function remove(scene) {
            if (await dialogs.confirm({title: `Delete “${scene.title}”?`, message: deletionWarning(scene), confirmLabel: 'Delete', destructive: true})) {
                await library.remove(scene.id);
                const restore = {label: 'Restore', onPress: () => history.undelete(scene.id).catch(toast.error)};
                const restorable = scene.syncState === 'synced' && ports.network.isOnline();
                toast.show(`Deleted “${scene.title}”`, {action: restorable ? restore : undefined});
            }
        }

        function showMenu(scene) {
            const {id, keepOffline, problem} = scene;
            const attempt = (action) => () => action(scene).catch(toast.error);
            const urgent = [
                scene.syncState === 'conflict' && {label: 'Resolve conflict', icon: TriangleAlert, tone: 'danger', onPress: () => open(scene)},
                problem && {label: 'Try again', hint: problem, icon: RefreshCw, onPress: attempt(() => sync.flush(id))},
            ];
            const usual = [
                {label: 'Open', icon: FolderOpen, onPress: () => latest.current.onOpen(id)},
                {label: 'Rename', icon: Pencil, onPress: attempt(rename)},
                {label: 'Duplicate', icon: Copy, onPress: attempt(duplicate)},
                {label: 'Export', icon: Download, onPress: () => latest.current.onExport(scene)},
                {
                    label: keepOffline ? 'Stop keeping offline' : 'Keep offline',
                    hint: scene.onDevice ? 'On this device now' : 'Not on this device yet',
                    icon: keepOffline ? PinOff : Pin,
                    onPress: attempt(() => library.keepOffline(id, !keepOffline)),
                },
                scene.version > 0 && {label: 'History', icon: RotateCcwClock, onPress: () => latest.current.onHistory(id)},
                {label: 'Delete', icon: Trash, tone: 'danger', onPress: attempt(remove)},
            ];
            dialogs.choose({title: scene.title, options: scene.deleted ? urgent : [...urgent, ...usual]});
        }

        return {open, showMenu};
    }, [history, library, ports, sync, dialogs, toast, latest]);
}
