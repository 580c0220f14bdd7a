import {followPlay} from 'core/live/sharedPlay';
import {PlayMode} from '../play/PlayMode';
import {inSession, useLiveState} from './useLive';

/** The host's Play, as a guest sees it. Each Restart there is a new round. */
export const FollowMode = inSession(function Round({session}) {
    const round = useLiveState(session, 'round');
    return round ? <PlayMode key={round} following systems={followPlay(session, round)} /> : null;
});
