import {StyleSheet} from 'react-native';
import Trash from 'lucide-react-native/icons/trash';
import {momentOf} from 'core/sync/times';
import {Card, Column, Divider, Icon, Row, Text} from 'app/components';
import {deviceIcon} from 'app/components/deviceIcon';
import {useTheme} from 'app/theme';
import {ChangeList} from './ChangeList';
import {SidePicture} from './SidePicture';

export function SideCard({title, side, deviceKind, deviceName, pictureRef}) {
    const {colors} = useTheme();
    return (
        <Card role="group" aria-label={title} style={styles.card}>
            <Column center style={[styles.picture, {backgroundColor: colors.surfaceAlt}]}>
                {side.deleted ? (
                    <Icon as={Trash} size={32} tone="textMuted" />
                ) : (
                    <SidePicture ref={pictureRef} label={`Picture of ${title.toLowerCase()}`} entries={side.entries} />
                )}
            </Column>
            <Column gap={2} style={styles.part}>
                <Text weight={600}>{title}</Text>
                <Row gap={4} style={styles.origin}>
                    <Icon as={deviceIcon(deviceKind)} size={15} tone="textMuted" />
                    <Text variant="caption" tone="textMuted" numberOfLines={3} grow>
                        {`${deviceName} · ${momentOf(side.editedAt)}`}
                    </Text>
                </Row>
            </Column>
            <Divider />
            <Column style={styles.part}>
                <ChangeList changes={side.changes} />
            </Column>
        </Card>
    );
}

const styles = StyleSheet.create({card: {flex: 1, padding: 0, gap: 0}, picture: {aspectRatio: 1}, part: {padding: 12}, origin: {alignItems: 'flex-start'}});
