import {useEffect} from 'react';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import DoorOpen from 'lucide-react-native/icons/door-open';
import {unsentWords} from 'core/live/wording';
import {useDialogs, useToast} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useEditor} from '../hooks';

const HOSTS_CHOICES = [
    {value: 'end', icon: CircleStop, tone: 'danger', label: 'End session', hint: 'Your guests leave and the code stops working'},
    {value: 'leave', icon: DoorOpen, label: 'Leave it open', hint: 'Guests go on building. Open the scene to rejoin.'},
];

/** Before the editor closes, asks a host what becomes of the session, and warns a guest of what would be lost. */
export function useLeavingQuestion(session) {
    const {sceneId, store, save} = useEditor();
    const {hosting} = useServices();
    const dialogs = useDialogs();
    const toast = useToast();

    useEffect(() => {
        async function askHost() {
            const choice = await dialogs.choose({title: 'Leave the session?', options: HOSTS_CHOICES});
            await (choice && save().catch(toast.error));
            return Boolean(choice === 'end' ? await hosting.end(session).then(() => true, toast.error) : choice);
        }
        function askGuest() {
            const unsent = unsentWords(session.unsent());
            const message = `${unsent} If you leave now, that is lost.`;
            return !unsent || dialogs.confirm({title: 'Leave without sending?', message, confirmLabel: 'Leave', cancelLabel: 'Stay', destructive: true});
        }
        store.setState({mayLeave: sceneId ? askHost : askGuest});
        return () => store.setState({mayLeave: undefined});
    }, [session, sceneId, store, save, hosting, dialogs, toast]);
}
