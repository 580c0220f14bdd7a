import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout, useToast} from 'app/components';
import {useEditor, useEditorState} from '../hooks';
import {SessionNotices} from './SessionNotices';
import {useLeavingQuestion} from './useLeavingQuestion';
import {inSession, useLiveState} from './useLive';
import {useOwnSession} from './useOwnSession';
import {useSessionModes} from './useSessionModes';
import {useSessionNews} from './useSessionNews';

const DOING_IN_MODE = {sketch: 'drawing', play: 'playing', follow: 'playing'};
const BELOW_BARS = 124;

function Overlay({session}) {
    const {sceneId, store} = useEditor();
    const {insets} = useLayout();
    const toast = useToast();
    const isOver = useLiveState(session, 'status') === 'over';
    const mode = useEditorState((state) => state.mode?.key);
    const selection = useEditorState((state) => state.selection);
    useSessionModes(session);
    useLeavingQuestion(session);
    useSessionNews(session);

    useEffect(() => {
        const doing = DOING_IN_MODE[mode];
        session.attend(doing ? {doing, objectIds: []} : {doing: selection.length > 0 ? 'editing' : null, objectIds: selection});
    }, [session, mode, selection]);
    useEffect(() => {
        if (isOver && sceneId) {
            store.setState({session: null});
            toast.show(session.getState().error?.message ?? 'This session has ended', {tone: 'info'});
        }
    }, [isOver, sceneId, session, store, toast]);

    return (
        mode &&
        mode !== 'watch' && (
            <View style={[styles.notices, {top: insets.top + BELOW_BARS}]}>
                <SessionNotices compact />
            </View>
        )
    );
}

const SessionOverlay = inSession(Overlay);

/** Ties the editor to its live session, whichever panel or mode is showing. */
export function LiveOverlay() {
    useOwnSession();
    return <SessionOverlay />;
}

const styles = StyleSheet.create({notices: {position: 'absolute', left: 16, right: 16, alignItems: 'center', pointerEvents: 'box-none'}});
