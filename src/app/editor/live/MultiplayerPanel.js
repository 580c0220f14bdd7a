import CloudCheck from 'lucide-react-native/icons/cloud-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Radio from 'lucide-react-native/icons/radio';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import UsersRound from 'lucide-react-native/icons/users-round';
import {LIMITS} from 'core/limits';
import {HOST_AWAY} from 'core/live/wording';
import {Button, Icon, Notice, Row, Section, Text} from 'app/components';
import {NeedsConnection} from 'app/screens/live/NeedsConnection';
import {useOnline} from 'app/store/useOnline';
import {useEditor, useEditorState} from '../hooks';
import {Panel} from '../Panel';
import {CodeCard} from './CodeCard';
import {STATUS_LOOKS} from './LiveStatus';
import {Participants} from './Participants';
import {useHosting} from './useHosting';
import {inSession, useLiveState} from './useLive';

const PROMISES = [
    [UsersRound, `Build and play with up to ${LIMITS.sessionSeats - 1} guests`],
    [CloudCheck, 'Their changes are saved in your scene'],
    [RotateCcwClock, 'History keeps it as it is now'],
];

function Invitation() {
    const editor = useEditor();
    const online = useOnline();
    const {start} = useHosting();
    const starting = useEditorState((state) => state.startingSession);
    return (
        <Panel tall title="Multiplayer" gap={12}>
            {PROMISES.map(([icon, text]) => (
                <Row key={text} gap={12}>
                    <Icon as={icon} size={20} tone="accent" />
                    <Text grow>{text}</Text>
                </Row>
            ))}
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
    const participants = useLiveState(session, 'participants');
    const isHost = useLiveState(session, 'role') === 'host';
    const subtitle = (
        <Text variant="label" tone={tone}>
            ● {word}
        </Text>
    );
    return (
        <Panel tall title="Multiplayer" subtitle={subtitle} gap={12}>
            <CodeCard session={session} />
            {!participants.some(({role}) => role === 'host') && <Notice {...HOST_AWAY} />}
            <Section title="Participants" note={`${participants.length} of ${LIMITS.sessionSeats}`} gap={4}>
                <Participants session={session} />
                {isHost && participants.length === 1 && (
                    <Text variant="label" weight={400} tone="textMuted">
                        Share the code. Guests enter it under Join a session in their Library.
                    </Text>
                )}
            </Section>
            {isHost ? (
                <Button variant="danger" label="End session" onPress={() => end(session)} />
            ) : (
                <Button variant="secondary" label="Leave session" onPress={leaveSession} />
            )}
        </Panel>
    );
}

export const MultiplayerPanel = inSession(Running, Invitation);
