import EyeOff from 'lucide-react-native/icons/eye-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {isGone} from 'core/discovery/availability';
import {useOnline} from 'app/store/useOnline';
import {Button} from './Button';
import {EmptyState, ErrorState} from './States';

/** Why `what` can't be shown: there is no connection, it is gone, or the server failed. `meanwhile` says what works offline. */
export function LoadFailure({what, meanwhile = 'The scenes on this device still open and play offline.', error, onRetry}) {
    const cause = useOnline() ? 'The server can’t be reached just now. ' : '';
    if (isGone(error)) {
        return <EmptyState icon={EyeOff} title="No longer available" message="It was taken down, or the link is wrong." />;
    }
    if (error.code !== 'offline') {
        return <ErrorState error={error} onRetry={onRetry} />;
    }
    return (
        <EmptyState icon={WifiOff} title={`${what} needs a connection`} message={cause + meanwhile}>
            <Button variant="secondary" label="Try again" onPress={() => onRetry()} />
        </EmptyState>
    );
}
