import {useEffect, useRef, useState} from 'react';
import {createLiveSession} from 'core/live/createLiveSession';
import {Editor} from 'app/editor/Editor';
import {useLiveState} from 'app/editor/live/useLive';
import {useServices} from 'app/providers/ServicesProvider';
import {EndedScreen} from './EndedScreen';
import {JoinScreen} from './JoinScreen';

function GuestEditor({session, onBack, onNavigate}) {
    const {assets} = useServices();
    const isOver = useLiveState(session, 'status') === 'over';

    function attach({store}) {
        const leaveSession = async () => (await store.getState().mayLeave()) && onBack();
        store.setState({session, leaveSession});
    }

    if (isOver) {
        return <EndedScreen session={session} onBack={onBack} />;
    }
    const loader = assets.loaderFor({type: 'session', code: session.code});
    return <Editor scene={session.scene} loader={loader} onReady={attach} onBack={() => onBack()} onNavigate={onNavigate} />;
}

/** Asks for a code, then shows that session's scene. A guest's copy is never stored on the device. */
export function GuestScreen({onBack, onNavigate}) {
    const {ports, assets} = useServices();
    const [session, setSession] = useState(null);
    const latest = useRef(null);
    useEffect(() => () => latest.current?.close(), []);

    async function join(code) {
        latest.current?.close();
        latest.current = createLiveSession({code, ports, assets});
        await latest.current.join();
        setSession(latest.current);
    }

    return session ? <GuestEditor {...{session, onBack, onNavigate}} /> : <JoinScreen onJoin={join} onBack={onBack} />;
}
