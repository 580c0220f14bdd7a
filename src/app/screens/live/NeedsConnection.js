import WifiOff from 'lucide-react-native/icons/wifi-off';
import {Notice} from 'app/components';

export const NeedsConnection = () => (
    <Notice tone="warning" icon={WifiOff} message="Multiplayer needs a connection" detail="Go online to start or join a session." />
);
