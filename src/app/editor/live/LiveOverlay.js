import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout, useToast} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useOnline} from 'app/store/useOnline';
import {useEditor, useEditorState} from '../hooks';
import {Holders} from './Holders';
import {SessionNotices} from './SessionNotices';
import {useHosting} from './useHosting';
import {useLeavingQuestion} from './useLeavingQuestion';
import {useLiveSession, useLiveState} from './useLive';
import {useSessionModes} from './useSessionModes';

const DOING_IN_MODE = {sketch: 'drawing', play: 'playing', follow: 'playing'};

function InSession({session}) {
    const {sceneId, store, toolbox} = useEditor();
    const {insets} = useLayout();
    const toast = useToast();
    const isOver = useLiveState(session, 'status') === 'over';
    const mode = useEditorState((state) => state.mode?.key);
    const selection = useEditorState((state) => state.selection);
    useSessionModes(session);
    useLeavingQuestion(session);

    useEffect(() => session.onRefusal(toast.error), [session, toast]);
    useEffect(() => {
        const doing = DOING_IN_MODE[mode];
        session.attend(doing ? {doing, objectIds: []} : {doing: selection.length > 0 ? 'editing' : null, objectIds: selection});
    }, [session, mode, selection]);
    useEffect(() => {
        if (isOver && sceneId) {
            store.setState({session: null});
            toast.show(session.getState().error?.message ?? 'This session has ended');
        }
    }, [isOver, sceneId, session, store, toast]);

    return (
        <>
            {!toolbox.modes.get(mode)?.coversScene && <Holders session={session} />}
            {mode && mode !== 'watch' && (
                <View style={[styles.notices, {top: insets.top + 112, left: insets.left + 12, right: insets.right + 68}]}>
                    <SessionNotices />
                </View>
            )}
        </>
    );
}

/** A host who comes back to a scene rejoins the session that they left open. */
function useOwnSession() {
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

/** Ties the editor to its live session, whichever panel or mode is showing. */
export function LiveOverlay() {
    const session = useLiveSession();
    useOwnSession();
    return session ? <InSession session={session} /> : null;
}

const styles = StyleSheet.create({notices: {position: 'absolute', maxWidth: 400, pointerEvents: 'box-none'}});
