import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import {momentOf} from 'core/sync/times';
import {Card, Column, Divider, Icon, Status, Text} from 'app/components';
import {deviceIcon} from 'app/components/deviceIcon';
import {makeStyles} from 'app/theme';
import {ChangeList} from './ChangeList';
import {SidePicture} from './SidePicture';

export function SideCard({title, side, device, pictures, broad}) {
    const styles = useStyles();
    return (
        <Card role="group" aria-label={title} style={styles.card}>
            <Column center style={[styles.picture, broad && styles.broad]}>
                {side.deleted ? (
                    <Icon as={Trash} size={32} tone="textMuted" />
                ) : (
                    <SidePicture pictures={pictures} label={`Picture of ${title.toLowerCase()}`} entries={side.entries} />
                )}
            </Column>
            <Column gap={3} style={styles.part}>
                <Text weight={600}>{title}</Text>
                <Status icon={deviceIcon(device.kind)} words={device.name} />
                <Status icon={Clock} words={momentOf(side.editedAt)} />
            </Column>
            <Divider />
            <Column style={styles.part}>
                <ChangeList changes={side.changes} />
            </Column>
        </Card>
    );
}

const useStyles = makeStyles(({colors}) => ({
    card: {flexGrow: 1, padding: 0, gap: 0},
    picture: {aspectRatio: 1.2, backgroundColor: colors.surfaceAlt},
    broad: {aspectRatio: 1.8},
    part: {padding: 12},
}));
