import UsersRound from 'lucide-react-native/icons/users-round';
import {FollowMode} from './FollowMode';
import {LiveOverlay} from './LiveOverlay';
import {LiveStatus} from './LiveStatus';
import {MultiplayerPanel} from './MultiplayerPanel';
import {SessionNotices} from './SessionNotices';
import {WatchMode} from './WatchMode';

export const liveTool = {
    button: {label: 'Multiplayer', icon: UsersRound, place: 'tabletHeader', panel: 'live'},
    panels: {live: MultiplayerPanel},
    modes: {watch: WatchMode, follow: FollowMode},
    Status: LiveStatus,
    Notices: SessionNotices,
    Overlay: LiveOverlay,
};
