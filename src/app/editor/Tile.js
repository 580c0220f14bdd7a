import {View} from 'react-native';
import {Column, Icon, Text, Touchable} from 'app/components';
import {makeStyles} from 'app/theme';

/** A large choice in a grid. One with a `hint` is wide; one without is a small square. */
export function Tile({icon, title, hint, onPress, style}) {
    const styles = useStyles();
    return hint ? (
        <Touchable label={title} accessibilityHint={hint} onPress={onPress} style={[styles.tile, styles.wide]}>
            <View style={styles.badge}>
                <Icon as={icon} tone="accent" />
            </View>
            <Column gap={0} grow>
                <Text variant="button" numberOfLines={1}>
                    {title}
                </Text>
                <Text variant="caption" weight={400} tone="textMuted" numberOfLines={2}>
                    {hint}
                </Text>
            </Column>
        </Touchable>
    ) : (
        <Touchable label={title} onPress={onPress} style={[styles.tile, styles.square, style]}>
            <Icon as={icon} size={26} tone="accent" />
            <Text variant="label" numberOfLines={1}>
                {title}
            </Text>
        </Touchable>
    );
}

export const TileGrid = ({children}) => <View style={useStyles().grid}>{children}</View>;

const useStyles = makeStyles(({colors, radius}) => ({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    tile: {flexGrow: 1, alignItems: 'center', borderRadius: radius.card, backgroundColor: colors.surfaceAlt},
    wide: {flexBasis: 150, minHeight: 60, paddingVertical: 8, paddingLeft: 10, paddingRight: 4, flexDirection: 'row', gap: 10},
    square: {flexBasis: '22%', paddingVertical: 14, gap: 6},
    badge: {padding: 10, borderRadius: radius.field, backgroundColor: colors.surface},
}));
