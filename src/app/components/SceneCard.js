import {View} from 'react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {makeStyles} from 'app/theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {ProgressBar} from './ProgressBar';
import {ScenePicture} from './ScenePicture';
import {Skeleton} from './Skeleton';
import {Column, Row} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

/**
 * A scene in a grid. `footer` is the content of its last row and `warning` a note above that. `badge` (`{icon, label}`)
 * and `progress` (`{value, label}`) lie over the picture. `onMore` adds the menu button.
 */
export function SceneCard({title, subtitle, warning, imageUri, badge, progress, footer, hint, onPress, onMore}) {
    const styles = useStyles();
    return (
        <View role="listitem" style={styles.card}>
            <Touchable label={title} accessibilityHint={hint} onPress={() => onPress()} onLongPress={onMore && (() => onMore())} style={styles.fill}>
                <ScenePicture uri={imageUri}>
                    {badge && (
                        <View role="img" aria-label={badge.label} style={styles.badge}>
                            <Icon as={badge.icon} size={14} tone={badge.tone ?? 'textMuted'} />
                        </View>
                    )}
                    {progress && <ProgressBar {...progress} style={styles.progress} />}
                </ScenePicture>
                <Column gap={2} style={[styles.fill, styles.words]}>
                    <Text weight={600} numberOfLines={2}>
                        {title}
                    </Text>
                    {Boolean(subtitle) && (
                        <Text variant="caption" weight={400} tone="textMuted" numberOfLines={1}>
                            {subtitle}
                        </Text>
                    )}
                    {Boolean(warning) && (
                        <Text variant="caption" tone="warning" numberOfLines={4}>
                            {warning}
                        </Text>
                    )}
                    <Row spread style={[styles.footer, onMore && styles.besideMore]}>
                        {footer}
                    </Row>
                </Column>
            </Touchable>
            {onMore && <IconButton icon={Ellipsis} label={`More for ${title}`} tone="textMuted" onPress={() => onMore()} style={styles.more} />}
        </View>
    );
}

export function SceneCardSkeleton() {
    const styles = useStyles();
    return (
        <View style={styles.card}>
            <Skeleton style={styles.blankPicture} />
            <Column gap={8} style={styles.words}>
                <Skeleton width="75%" height={16} />
                <Skeleton width="55%" height={12} />
                <Skeleton width="40%" height={14} />
            </Column>
        </View>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    card: {flexGrow: 1, borderRadius: radius.card, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface, overflow: 'hidden'},
    fill: {flexGrow: 1},
    words: {paddingHorizontal: 12, paddingTop: 8, paddingBottom: 13},
    footer: {marginTop: 'auto', paddingTop: 3},
    besideMore: {marginRight: 28},
    more: {position: 'absolute', right: 0, bottom: 0},
    badge: {position: 'absolute', top: 8, right: 8, padding: 6, borderRadius: radius.pill, backgroundColor: colors.surface},
    progress: {position: 'absolute', left: 12, right: 12, bottom: 8},
    blankPicture: {aspectRatio: 10 / 7, borderRadius: 0},
}));
