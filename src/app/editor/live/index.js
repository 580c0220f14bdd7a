import UsersRound from 'lucide-react-native/icons/users-round';
import {FollowMode} from './FollowMode';
import {Holders} from './Holders';
import {LiveOverlay} from './LiveOverlay';
import {LiveStatus} from './LiveStatus';
import {MultiplayerPanel} from './MultiplayerPanel';
import {PeopleButton} from './PeopleButton';
import {SessionNotices} from './SessionNotices';
import {WatchMode} from './WatchMode';

export const liveTool = {
    button: {label: 'Multiplayer', hint: 'Build together', icon: UsersRound, place: 'tabletHeader', panel: 'live'},
    panels: {live: MultiplayerPanel},
    modes: {watch: WatchMode, follow: FollowMode},
    ViewButton: PeopleButton,
    Status: LiveStatus,
    Notices: SessionNotices,
    Marks: Holders,
    Overlay: LiveOverlay,
};
