import WifiOff from 'lucide-react-native/icons/wifi-off';
import {messageOf} from 'core/errors';
import {Column, Notice, ProgressBar, Text} from 'app/components';
import {useOnline} from 'app/store/useOnline';

/** How far publishing has come, or what stands in its way. */
export function PublishProgress({progress, error}) {
    const online = useOnline();
    if (progress) {
        return (
            <Column gap={6}>
                <Text variant="label" tone="textMuted">
                    {progress.label}… {Math.round(progress.value * 100)}%
                </Text>
                <ProgressBar {...progress} />
            </Column>
        );
    }
    if (!online) {
        return <Notice icon={WifiOff} tone="warning" message="Publishing needs a connection" />;
    }
    return error ? <Notice tone="danger" message={messageOf(error)} detail={error.reason} /> : null;
}
