import {useMemo} from 'react';
import {useDialogs, useToast} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useEditor} from '../hooks';

/** What the host can do with the editor's scene. Each shows its own failure. */
export function useHosting() {
    const {sceneId, scene, store, save} = useEditor();
    const {hosting} = useServices();
    const dialogs = useDialogs();
    const toast = useToast();

    return useMemo(
        () => ({
            async start() {
                if (store.getState().startingSession || store.getState().session) {
                    return;
                }
                store.setState({startingSession: true});
                const session = await hosting.start(sceneId, scene, toast.error).catch(toast.error);
                // The editor clears the flag when it closes.
                if (store.getState().startingSession) {
                    store.setState({session, startingSession: false});
                } else {
                    session?.close();
                }
            },
            async end(session) {
                const message = 'Your guests leave and the code stops working. Everything that you built together stays in your scene.';
                const isSure = await dialogs.confirm({title: 'End the session?', message, confirmLabel: 'End session', destructive: true});
                // Saving takes a thumbnail with the guests' work in it. A host who joined by the code has no scene here to save.
                const saveOwn = () => sceneId && save();
                return isSure && hosting.end(session).then(saveOwn).catch(toast.error);
            },
            setRole: (session, {userId}, role) => hosting.setRole(session, userId, role).catch(toast.error),
            async remove(session, {userId, displayName}) {
                const message = 'They can’t join this session again. What they added stays in your scene.';
                const isSure = await dialogs.confirm({title: `Remove ${displayName}?`, message, confirmLabel: 'Remove', destructive: true});
                return isSure && hosting.remove(session, userId).catch(toast.error);
            },
        }),
        [sceneId, scene, store, save, hosting, dialogs, toast],
    );
}
