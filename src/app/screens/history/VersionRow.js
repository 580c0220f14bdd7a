import {memo} from 'react';
import {View} from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Split from 'lucide-react-native/icons/split';
import {clockOf} from 'core/sync/times';
import {Column, Icon, Row, Text, Touchable} from 'app/components';
import {deviceIcon} from 'app/components/deviceIcon';
import {makeStyles} from 'app/theme';
import {changesOf, isCurrent, originOf, tagsOf} from './versionWords';

function Version({item, scene, onView}) {
    const styles = useStyles();
    const current = isCurrent(item, scene);
    const setAside = item.cause === 'notChosen';
    const [time, tags, changes, origin] = [clockOf(item.createdAt), tagsOf(item, scene).join(' · '), changesOf(item), originOf(item)];
    const tone = setAside ? 'warning' : 'accent';
    return (
        <Touchable label={[time, tags, changes, origin].filter(Boolean).join('. ')} onPress={() => onView({...item, current})} style={styles.row}>
            <View style={[styles.mark, current && styles.current]}>
                <Icon as={setAside ? Split : deviceIcon(item.device?.kind)} size={18} tone={tags ? tone : 'textMuted'} />
            </View>
            <Column gap={3} grow>
                <Row wrap style={styles.heading}>
                    <Text weight={600}>{time}</Text>
                    <Text variant="caption" tone={tone}>
                        {tags}
                    </Text>
                </Row>
                {Boolean(changes) && (
                    <Text variant="label" weight={400} numberOfLines={3}>
                        {changes}
                    </Text>
                )}
                <Text variant="caption" weight={400} tone="textMuted" numberOfLines={1}>
                    {origin}
                </Text>
            </Column>
            <Icon as={ChevronRight} size={18} tone="textMuted" />
        </Touchable>
    );
}

export const VersionRow = memo(Version);

const useStyles = makeStyles(({colors, radius}) => ({
    row: {padding: 12, flexDirection: 'row', alignItems: 'center', gap: 12},
    heading: {rowGap: 0},
    mark: {padding: 10, borderRadius: radius.pill, backgroundColor: colors.surfaceAlt},
    current: {backgroundColor: colors.accentSoft},
}));
