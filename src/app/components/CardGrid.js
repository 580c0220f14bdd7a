import {FlatList, RefreshControl, StyleSheet, View} from 'react-native';
import {useTheme} from 'app/theme';
import {useLayout, useTextRoom} from './AppFrame';
import {SceneCardSkeleton} from './SceneCard';

const MARGIN = 16;
const GAP = 12;
const ROOMY_CARD = 220;
const ROOM_FOR_TWO = 270;
const SKELETON_ROWS = 3;

/**
 * A scrolling grid of cards for `data` (items with an `id`), with as many columns of `cardWidth` as fit. While `loading` it shows
 * skeletons. `header`, `empty` and `footer` are elements. With `aboveFooter` it leaves no room for the home bar.
 */
export function CardGrid({label, data = [], renderCard, cardWidth, loading, header, empty, footer, aboveFooter, refreshing = false, onRefresh, onEndReached}) {
    const {colors, textScale} = useTheme();
    const {width, insets} = useLayout();
    const room = width - insets.left - insets.right - 2 * MARGIN + GAP;
    const fewest = useTextRoom() < ROOM_FOR_TWO && !cardWidth ? 1 : 2;
    const columns = Math.max(fewest, Math.floor(room / (cardWidth ?? ROOMY_CARD * textScale)));
    const cell = [styles.spaced, {width: Math.floor(room / columns) - GAP}];
    const skeletons = (
        <View role="progressbar" aria-label="Loading" style={[styles.row, styles.wrap]}>
            {Array.from({length: columns * SKELETON_ROWS}, (_, index) => (
                <View key={index} style={cell}>
                    <SceneCardSkeleton />
                </View>
            ))}
        </View>
    );
    return (
        <FlatList
            key={columns}
            aria-label={label}
            numColumns={columns}
            data={loading ? [] : data}
            keyExtractor={(item) => item.id}
            renderItem={({item}) => <View style={cell}>{renderCard(item)}</View>}
            ListHeaderComponent={header}
            ListHeaderComponentStyle={styles.spaced}
            ListEmptyComponent={loading ? skeletons : empty}
            ListFooterComponent={footer}
            ListFooterComponentStyle={styles.spaced}
            refreshControl={onRefresh && <RefreshControl {...{refreshing, onRefresh}} tintColor={colors.accent} colors={[colors.brand]} />}
            onEndReached={onEndReached && (() => onEndReached())}
            onEndReachedThreshold={1}
            initialNumToRender={4}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            columnWrapperStyle={columns > 1 ? styles.row : undefined}
            contentContainerStyle={[styles.content, !aboveFooter && {paddingBottom: MARGIN + insets.bottom}]}
        />
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, paddingHorizontal: MARGIN, paddingBottom: MARGIN},
    // Not a gap: when the edge of its window falls between two rows, FlatList mounts every row past it.
    spaced: {paddingTop: GAP},
    row: {flexDirection: 'row', columnGap: GAP},
    wrap: {flexWrap: 'wrap'},
});
