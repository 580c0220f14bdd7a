import {followPlay} from 'core/live/sharedPlay';
import {PlayMode} from '../play/PlayMode';
import {useLiveSession, useLiveState} from './useLive';

function Round({session}) {
    const round = useLiveState(session, 'round');
    return round ? <PlayMode key={round} following systems={followPlay(session, round)} /> : null;
}

/** The host's Play, as a guest sees it. Each Restart there is a new round. */
export function FollowMode() {
    const session = useLiveSession();
    return session ? <Round session={session} /> : null;
}
