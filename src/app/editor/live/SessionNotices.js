import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {unsentWords} from 'core/live/wording';
import {Notice, useToast} from 'app/components';
import {useEditor, useEditorState, useScene} from '../hooks';
import {useLiveSession, useLiveState} from './useLive';

function Lost({session}) {
    const toast = useToast();
    const error = useLiveState(session, 'error');
    useScene();
    return (
        <Notice
            tone="danger"
            icon={WifiOff}
            message={error.code === 'offline' ? 'Connection lost' : error.message}
            detail={unsentWords(session.unsent()) || 'All your changes were sent.'}
            action={{label: 'Rejoin', onPress: () => session.join().catch(toast.error)}}
        />
    );
}

function NoticesOf({session}) {
    const editor = useEditor();
    const status = useLiveState(session, 'status');
    const round = useLiveState(session, 'round');
    const isFollowing = useEditorState((state) => state.mode?.key === 'follow');
    if (status === 'reconnecting' || status === 'joining') {
        return <Notice tone="warning" icon={RefreshCw} message="Reconnecting…" detail="Your changes are sent once you’re back." />;
    }
    if (status === 'lost') {
        return <Lost session={session} />;
    }
    return round && !isFollowing ? (
        <Notice icon={Play} message="The host is playing" action={{label: 'Join in', onPress: () => editor.enterMode('follow')}} />
    ) : null;
}

export function SessionNotices() {
    const session = useLiveSession();
    return session ? <NoticesOf session={session} /> : null;
}
