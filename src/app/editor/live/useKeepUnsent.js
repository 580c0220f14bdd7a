import {useCallback} from 'react';
import {useToast} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';

export const KEEP_UNSENT = 'Keep as a new scene';

/** Gives the function that puts what a guest made, and couldn't send, in their own Library. */
export function useKeepUnsent(session) {
    const {library} = useServices();
    const toast = useToast();
    return useCallback(async () => {
        const {title} = session.scene.settings();
        await library.create({title, entries: session.unsentMakings()});
        toast.show('Kept in My Scenes');
    }, [session, library, toast]);
}
