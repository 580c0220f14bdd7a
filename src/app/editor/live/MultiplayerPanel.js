import KeyRound from 'lucide-react-native/icons/key-round';
import Radio from 'lucide-react-native/icons/radio';
import {LIMITS} from 'core/limits';
import {Button, Section, Text} from 'app/components';
import {NeedsConnection} from 'app/screens/live/NeedsConnection';
import {useOnline} from 'app/store/useOnline';
import {useEditor, useEditorState} from '../hooks';
import {Panel} from '../Panel';
import {CodeCard} from './CodeCard';
import {STATUS_LOOKS} from './LiveStatus';
import {Participants} from './Participants';
import {useHosting} from './useHosting';
import {useLiveSession, useLiveState} from './useLive';

function Invitation() {
    const editor = useEditor();
    const online = useOnline();
    const {start} = useHosting();
    const starting = useEditorState((state) => state.startingSession);
    return (
        <Panel title="Multiplayer" gap={12}>
            <Text tone="textMuted">
                Build and play this scene live with up to {LIMITS.sessionSeats - 1} guests. Their changes are saved in your scene, and History keeps it as it is
                now.
            </Text>
            {!online && <NeedsConnection />}
            <Button icon={Radio} label="Start Session" busy={starting} disabled={!online} onPress={start} />
            <Button variant="secondary" icon={KeyRound} label="Join with a code" disabled={!online || starting} onPress={() => editor.navigate('Join')} />
        </Panel>
    );
}

function Running({session}) {
    const {leaveSession} = useEditor().store.getState();
    const {end} = useHosting();
    const {word, tone} = STATUS_LOOKS[useLiveState(session, 'status')];
    const count = useLiveState(session, 'participants').length;
    const isHost = useLiveState(session, 'role') === 'host';
    const subtitle = (
        <Text variant="label" tone={tone}>
            ● {word}
        </Text>
    );
    return (
        <Panel tall title="Multiplayer" subtitle={subtitle} gap={12}>
            <CodeCard session={session} />
            <Section title="Participants" note={`${count} of ${LIMITS.sessionSeats}`} gap={4}>
                <Participants session={session} />
            </Section>
            {isHost ? (
                <Button variant="danger" label="End session" onPress={() => end(session)} />
            ) : (
                <Button variant="secondary" label="Leave session" onPress={leaveSession} />
            )}
        </Panel>
    );
}

export function MultiplayerPanel() {
    const session = useLiveSession();
    return session ? <Running session={session} /> : <Invitation />;
}
