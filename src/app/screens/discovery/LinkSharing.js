import {StyleSheet} from 'react-native';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import {Button, Column, Row, Text, useAction, useTextRoom, useToast} from 'app/components';
import {QrCode} from 'app/components/QrCode';
import {usePorts} from 'app/providers/PortsProvider';

const ROOM_BESIDE_CODE = 300;

/** The three ways to pass on a publication's link: QR code, clipboard and the system's share sheet. */
export function LinkSharing({publication: {url, title, author}}) {
    const {clipboard, sharing} = usePorts();
    const toast = useToast();
    const beside = useTextRoom() >= ROOM_BESIDE_CODE;
    const Stack = beside ? Row : Column;
    const copy = useAction(() => clipboard.copy(url).then(() => toast.show('Link copied')));
    const send = useAction(() => sharing.shareText({title, message: `Play “${title}” by ${author.displayName}, on Scenelark`, url}));
    return (
        <Column>
            <Stack gap={12}>
                <Column center>
                    <QrCode text={url} label="QR code of the link" size={156} />
                </Column>
                <Column gap={6} grow={beside}>
                    <Text weight={600}>Anyone with the link can play</Text>
                    <Text variant="label" weight={400} tone="textMuted">
                        It opens in a browser, with no account.
                    </Text>
                    <Text selectable variant="caption" tone="accent" numberOfLines={3} style={styles.link}>
                        {url}
                    </Text>
                </Column>
            </Stack>
            <Stack gap={8}>
                <Button grow={beside} variant="secondary" icon={Copy} label="Copy link" onPress={copy.run} />
                <Button grow={beside} icon={Share} label="Share link" onPress={send.run} />
            </Stack>
        </Column>
    );
}

const styles = StyleSheet.create({link: {marginTop: 2}});
