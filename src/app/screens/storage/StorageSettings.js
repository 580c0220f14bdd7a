import {StyleSheet} from 'react-native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import {formatBytes} from 'core/numbers';
import {Card, ListRow, Section} from 'app/components';
import {CacheSwitch} from './CacheSwitch';
import {useCacheUsage} from './useCacheUsage';

/** The Storage section of Settings. */
export function StorageSettings({onOpen}) {
    const {usage, limit} = useCacheUsage();
    const detail = usage && formatBytes(usage.used) + (limit < Infinity ? ` of ${formatBytes(limit)}` : '');
    return (
        <Section title="This device">
            <Card rows>
                <CacheSwitch style={styles.switch} />
                <ListRow icon={HardDrive} label="Storage" detail={detail} chevron onPress={onOpen} />
            </Card>
        </Section>
    );
}

const styles = StyleSheet.create({switch: {minHeight: 52, paddingHorizontal: 16}});
