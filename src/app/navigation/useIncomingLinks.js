import {useEffect} from 'react';
import {Linking} from 'react-native';
import {StackActions} from '@react-navigation/native';
import {create} from 'zustand';
import {publicationIdIn} from 'core/discovery/links';

// Signing in replaces the navigator, so a link waits for it out here.
const useWaitingLink = create(() => ({publicationId: undefined, launchLinkRead: false}));

function receive(url) {
    const publicationId = url && publicationIdIn(url);
    if (publicationId) {
        useWaitingLink.setState({publicationId});
    }
}

/** Opens the screen that an incoming link names, once `ready` says that someone is signed in. */
export function useIncomingLinks(navigationRef, ready) {
    const publicationId = useWaitingLink((state) => state.publicationId);

    useEffect(() => {
        if (!useWaitingLink.getState().launchLinkRead) {
            useWaitingLink.setState({launchLinkRead: true});
            Linking.getInitialURL().then(receive);
        }
        const subscription = Linking.addEventListener('url', ({url}) => receive(url));
        return () => subscription.remove();
    }, []);

    useEffect(() => {
        if (ready && publicationId) {
            useWaitingLink.setState({publicationId: undefined});
            navigationRef.dispatch(StackActions.push('Publication', {publicationId}));
        }
    }, [navigationRef, ready, publicationId]);
}
