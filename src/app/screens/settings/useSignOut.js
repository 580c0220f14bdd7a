import {countOf} from 'core/numbers';
import {useDialogs, useToast} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useSession} from 'app/store/session';

function questionAbout(unsent) {
    if (unsent.length === 0) {
        return {title: 'Sign out?', message: 'All your scenes are synced.', confirmLabel: 'Sign out'};
    }
    const [{title}, ...others] = unsent;
    const scenes = others.length > 0 ? `“${title}” and ${countOf(others.length, 'other scene')}` : `“${title}”`;
    return {
        title: 'Some work isn’t synced',
        message: `Your changes to ${scenes} are only on this device. They stay here, and sync when you sign in here again.`,
        confirmLabel: 'Sign out anyway',
        destructive: true,
    };
}

/** Asks, with a warning about any unsent work, and then signs out. */
export function useSignOut() {
    const {library} = useServices();
    const {signOut} = useSession();
    const dialogs = useDialogs();
    const toast = useToast();
    return async () => {
        try {
            if (await dialogs.confirm(questionAbout(await library.unsent()))) {
                await signOut();
            }
        } catch (error) {
            toast.error(error);
        }
    };
}
