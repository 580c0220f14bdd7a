import Clock from 'lucide-react-native/icons/clock';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import {unsentWords} from 'core/live/wording';
import {Button, EmptyState, Screen, useAction} from 'app/components';
import {KEEP_UNSENT, useKeepUnsent} from 'app/editor/live/useKeepUnsent';

const ICONS = {expired: Clock, removed: UserRoundX};

/** Tells a guest why a session is over for them, and what became of their work. */
export function EndedScreen({session, onBack}) {
    const {error} = session.getState();
    const unsent = unsentWords(session.unsent());
    const canKeep = session.unsentMakings().length > 0;
    const keepUnsent = useKeepUnsent(session);
    const keeping = useAction(() => keepUnsent().then(() => onBack()));
    const message = unsent ? `${unsent} The rest stays in the host’s scene.` : 'What you made together stays in the host’s scene.';
    return (
        <Screen scroll title="Multiplayer" onBack={onBack}>
            <EmptyState icon={ICONS[error?.code] ?? UsersRound} title={error?.message} message={message}>
                {canKeep && <Button label={KEEP_UNSENT} busy={keeping.busy} onPress={() => keeping.run()} />}
                <Button variant={canKeep ? 'secondary' : 'primary'} label={canKeep ? 'Discard' : 'Done'} onPress={() => onBack()} />
            </EmptyState>
        </Screen>
    );
}
