import {View} from 'react-native';
import {Column, Icon, Text, Touchable, useLayout} from 'app/components';
import {makeStyles, useTheme} from 'app/theme';
import {DOCK_WIDTH} from './Tray';

// With less height, tiles drop their hints so that all are in sight.
const ROOM_FOR_HINTS = 560;

// An average letter, in ems.
const LETTER_WIDTH = 0.52;

function WideTile({icon, title, hint, onPress}) {
    const styles = useStyles();
    return (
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
    );
}

function SmallTile({icon, title, hint, onPress}) {
    const styles = useStyles();
    return (
        <Touchable label={title} accessibilityHint={hint} onPress={onPress} style={[styles.tile, styles.small]}>
            <Icon as={icon} size={26} tone="accent" />
            <Text variant="label" numberOfLines={1}>
                {title}
            </Text>
        </Touchable>
    );
}

/** Large choices (`{icon, title, hint?, onPress}`) in a panel, in as many columns as their titles allow. */
export function TileGrid({tiles}) {
    const styles = useStyles();
    const {type, textScale} = useTheme();
    const {width, height, wide} = useLayout();
    const hinted = tiles.some(({hint}) => hint) && height / textScale >= ROOM_FOR_HINTS && textScale < 1.2;
    const longest = Math.max(...tiles.map(({title}) => title.length)) * LETTER_WIDTH;
    const tileWidth = hinted ? Math.max(158, 72 + longest * type.button.fontSize) : 16 + longest * type.label.fontSize;
    const columns = Math.min(tiles.length, tiles.length % 4 ? 3 : 4, Math.floor(((wide ? DOCK_WIDTH : width) - 24) / tileWidth) || 1);
    const Tile = hinted ? WideTile : SmallTile;
    return (
        <View style={styles.grid}>
            {tiles.map((tile) => (
                <View key={tile.title} style={[styles.cell, hinted && styles.filling, {width: `${Math.floor(10000 / columns) / 100}%`}]}>
                    <Tile {...tile} />
                </View>
            ))}
        </View>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    grid: {margin: -4, flexDirection: 'row', flexWrap: 'wrap'},
    cell: {padding: 4},
    filling: {flexGrow: 1},
    tile: {flexGrow: 1, alignItems: 'center', borderRadius: radius.card, backgroundColor: colors.surfaceAlt},
    wide: {minHeight: 60, paddingVertical: 8, paddingLeft: 10, paddingRight: 4, flexDirection: 'row', gap: 10},
    small: {paddingVertical: 11, gap: 6},
    badge: {padding: 10, borderRadius: radius.field, backgroundColor: colors.surface},
}));
