import {useEffect} from 'react';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import DoorOpen from 'lucide-react-native/icons/door-open';
import {unsentWords} from 'core/live/wording';
import {useDialogs, useToast} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useEditor} from '../hooks';
import {KEEP_UNSENT, useKeepUnsent} from './useKeepUnsent';

const HOSTS_CHOICES = [
    {value: 'end', icon: CircleStop, tone: 'danger', label: 'End session', hint: 'Your guests leave and the code stops working'},
    {value: 'leave', icon: DoorOpen, label: 'Leave it open', hint: 'Guests go on building. Open the scene to rejoin.'},
];

const KEEP = {value: 'keep', icon: CopyPlus, label: KEEP_UNSENT, hint: 'What you drew and added goes to My Scenes, without imported files'};

/** Before the editor closes, asks a host what becomes of the session, and warns a guest of what would be lost. */
export function useLeavingQuestion(session) {
    const {sceneId, store, save} = useEditor();
    const {hosting} = useServices();
    const dialogs = useDialogs();
    const toast = useToast();
    const keepUnsent = useKeepUnsent(session);

    useEffect(() => {
        async function askHost() {
            const choice = await dialogs.choose({title: 'Leave the session?', options: HOSTS_CHOICES});
            await (choice && save().catch(toast.error));
            return Boolean(choice === 'end' ? await hosting.end(session).then(() => true, toast.error) : choice);
        }
        async function askGuest() {
            const unsent = unsentWords(session.unsent());
            const options = [
                ...(session.unsentMakings().length > 0 ? [KEEP] : []),
                {value: 'leave', icon: DoorOpen, tone: 'danger', label: 'Leave and lose them', hint: unsent},
            ];
            const choice = unsent ? await dialogs.choose({title: 'Some changes weren’t sent', options}) : 'leave';
            return Boolean(choice === 'keep' ? await keepUnsent().then(() => true, toast.error) : choice);
        }
        store.setState({mayLeave: sceneId ? askHost : askGuest});
        return () => store.setState({mayLeave: undefined});
    }, [session, sceneId, store, save, hosting, dialogs, toast, keepUnsent]);
}
