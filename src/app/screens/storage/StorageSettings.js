import {StyleSheet} from 'react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Trash from 'lucide-react-native/icons/trash';
import {formatBytes} from 'core/numbers';
import {Card, ListRow, Section} from 'app/components';
import {CacheSwitch} from './CacheSwitch';
import {useCacheUsage} from './useCacheUsage';

/** The Storage section of Settings. */
export function StorageSettings({onOpen, onOpenDeleted}) {
    const {usage, limit} = useCacheUsage();
    const detail = usage && formatBytes(usage.used) + (limit < Infinity ? ` of ${formatBytes(limit)}` : '');
    return (
        <Section title="Your scenes">
            <Card rows>
                <CacheSwitch icon={Gauge} style={styles.switch} />
                <ListRow icon={HardDrive} label="Storage" detail={detail} chevron onPress={onOpen} />
                <ListRow icon={Trash} label="Recently deleted" chevron onPress={onOpenDeleted} />
            </Card>
        </Section>
    );
}

const styles = StyleSheet.create({switch: {minHeight: 52, paddingHorizontal: 16}});
