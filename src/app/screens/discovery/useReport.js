import Ban from 'lucide-react-native/icons/ban';
import {useAction, useDialogs, useToast} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {reportReasons} from './reportReasons';
import {useBlocking} from './useBlocking';

export function useReport({id, author}) {
    const {ports} = useServices();
    const dialogs = useDialogs();
    const toast = useToast();
    const {block} = useBlocking();
    return useAction(async () => {
        const blocking = {icon: Ban, tone: 'danger', label: `Block ${author.displayName}`, onPress: () => block.run(author)};
        const reason = await dialogs.choose({title: 'Report this scene', options: [...reportReasons, blocking]});
        if (reason) {
            await ports.api.post('/reports', {publicationId: id, reason});
            toast.show('Report sent', {detail: 'The author isn’t told who sent it.'});
        }
    });
}
