import {StyleSheet} from 'react-native';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {takenBackWords, unsentWords} from 'core/live/wording';
import {Button, Icon, Notice, Text, useToast} from 'app/components';
import {Pill} from 'app/play/Pill';
import {useEditor, useEditorState, useScene} from '../hooks';
import {inSession, useLiveState} from './useLive';

const RECONNECTING = 'Reconnecting…';

const Reconnecting = ({compact}) =>
    compact ? (
        <Pill role="status" leading={<Icon as={RefreshCw} size={18} tone="warning" />}>
            <Text variant="label" weight={600}>
                {RECONNECTING}
            </Text>
        </Pill>
    ) : (
        <Notice tone="warning" icon={RefreshCw} message={RECONNECTING} detail="Your changes are sent once you’re back." />
    );

function Lost({session, compact}) {
    const {sceneId} = useEditor();
    const toast = useToast();
    const error = useLiveState(session, 'error');
    const rejoin = () => session.join().catch(toast.error);
    useScene();
    if (compact) {
        return <Button small variant="danger" icon={WifiOff} label="Cut off: Rejoin" onPress={rejoin} />;
    }
    const unsent = unsentWords(session.unsent());
    return (
        <Notice
            tone="danger"
            icon={WifiOff}
            message={error.code === 'offline' ? 'Connection lost' : error.message}
            detail={unsent ? unsent + (sceneId ? ' Kept on this device.' : '') : 'All your changes were sent.'}
            action={{label: 'Rejoin', onPress: rejoin}}
        />
    );
}

function HostPlaying({compact}) {
    const editor = useEditor();
    const follow = () => editor.enterMode('follow');
    return compact ? (
        <Button small icon={Play} filledIcon label="Join in Play" onPress={follow} />
    ) : (
        <Notice icon={Play} message="The host is playing" action={{label: 'Join in', onPress: follow}} />
    );
}

/** What most needs the user's attention in a session. `compact` is for over a tool that fills the screen. */
export const SessionNotices = inSession(function Notices({session, compact}) {
    const status = useLiveState(session, 'status');
    const round = useLiveState(session, 'round');
    const takenBack = useLiveState(session, 'takenBack');
    const isFollowing = useEditorState((state) => state.mode?.key === 'follow');
    if (status === 'reconnecting' || status === 'joining') {
        return <Reconnecting compact={compact} />;
    }
    if (status === 'lost') {
        return <Lost session={session} compact={compact} />;
    }
    if (takenBack) {
        const words = {message: takenBackWords(takenBack), detail: takenBack.error.message};
        return <Notice tone="danger" {...words} onDismiss={session.dismissTakenBack} style={styles.whole} />;
    }
    return round && !isFollowing ? <HostPlaying compact={compact} /> : null;
});

const styles = StyleSheet.create({whole: {width: '100%', maxWidth: 400}});
