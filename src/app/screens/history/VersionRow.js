import {View} from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Split from 'lucide-react-native/icons/split';
import {clockOf} from 'core/sync/times';
import {Column, Icon, Row, Text, Touchable} from 'app/components';
import {deviceIcon} from 'app/components/deviceIcon';
import {makeStyles} from 'app/theme';
import {changesOf, isCurrent, originOf, tagsOf} from './versionWords';

/** One version. The `first` and `last` of a day round off its card. */
export function VersionRow({item, scene, first, last, onPress}) {
    const styles = useStyles();
    const setAside = item.cause === 'notChosen';
    const [time, tags, changes, origin] = [clockOf(item.createdAt), tagsOf(item, scene).join(' · '), changesOf(item), originOf(item)];
    const tone = setAside ? 'warning' : 'accent';
    return (
        <Touchable
            label={[time, tags, changes, origin].filter(Boolean).join('. ')}
            onPress={onPress}
            style={[styles.row, first && styles.first, last && styles.last]}>
            <View style={[styles.mark, isCurrent(item, scene) && styles.current]}>
                <Icon as={setAside ? Split : deviceIcon(item.device?.kind)} size={18} tone={tags ? tone : 'textMuted'} />
            </View>
            <Column gap={3} grow>
                <Row>
                    <Text weight={600}>{time}</Text>
                    <Text variant="caption" tone={tone} grow>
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

const useStyles = makeStyles(({colors, radius}) => ({
    row: {
        padding: 12,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        borderWidth: 1,
        borderTopWidth: 0,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    first: {borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
    last: {borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card},
    mark: {padding: 10, borderRadius: radius.pill, backgroundColor: colors.surfaceAlt},
    current: {backgroundColor: colors.accentSoft},
}));
