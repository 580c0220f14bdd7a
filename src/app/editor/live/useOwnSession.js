import {useEffect} from 'react';
import {useServices} from 'app/providers/ServicesProvider';
import {useOnline} from 'app/store/useOnline';
import {useEditor} from '../hooks';
import {useHosting} from './useHosting';

/** A host who comes back to a scene rejoins the session that they left open. */
export function useOwnSession() {
    const {sceneId, store} = useEditor();
    const {hosting} = useServices();
    const {start} = useHosting();
    const online = useOnline();

    useEffect(() => {
        let isWanted = Boolean(sceneId) && online && !store.getState().session;
        if (isWanted) {
            hosting.isLeftOpen(sceneId).then(
                (isOpen) => isOpen && isWanted && start(),
                () => {},
            );
        }
        return () => {
            isWanted = false;
        };
    }, [sceneId, online, hosting, start, store]);

    useEffect(
        () => () => {
            store.getState().session?.close();
            store.setState({startingSession: false});
        },
        [store],
    );
}
