import {useMemo} from 'react';
import {SectionList, View} from 'react-native';
import {startOfDay} from 'date-fns/startOfDay';
import {dayOf} from 'core/sync/times';
import {Column, Skeleton, Text, useLayout} from 'app/components';
import {makeStyles} from 'app/theme';

function byDay(items, timeField) {
    const days = new Map();
    for (const item of items) {
        const start = startOfDay(item[timeField]).getTime();
        if (!days.has(start)) {
            days.set(start, {key: dayOf(start), data: []});
        }
        days.get(start).data.push(item);
    }
    return [...days.values()];
}

/** `items` on one card for each day of their `timeField`. While `loading`, skeletons follow them. `header` and `footer` are elements. */
export function DayList({items, timeField, renderRow, header, footer, loading, onEndReached}) {
    const styles = useStyles();
    const {insets} = useLayout();
    const skeletons = (
        <Column role="progressbar" aria-label="Loading" gap={8} style={styles.day}>
            {[0, 1, 2, 3].map((row) => (
                <Skeleton key={row} height={72} radius="card" />
            ))}
        </Column>
    );
    return (
        <SectionList
            sections={useMemo(() => byDay(items, timeField), [items, timeField])}
            keyExtractor={(item) => item.id}
            renderSectionHeader={({section}) => (
                <Text role="heading" variant="section" tone="textMuted" style={styles.day}>
                    {section.key}
                </Text>
            )}
            renderItem={({item, index, section}) => (
                <View style={[styles.row, index === 0 && styles.first, index === section.data.length - 1 && styles.last]}>{renderRow(item)}</View>
            )}
            stickySectionHeadersEnabled={false}
            windowSize={5}
            ListHeaderComponent={header}
            ListFooterComponent={loading ? skeletons : footer}
            onEndReached={onEndReached}
            contentContainerStyle={[styles.list, {paddingBottom: 16 + insets.bottom}]}
        />
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    list: {width: '100%', maxWidth: 600, alignSelf: 'center', padding: 16},
    day: {paddingTop: 20, paddingBottom: 8},
    row: {borderWidth: 1, borderTopWidth: 0, borderColor: colors.border, backgroundColor: colors.surface},
    first: {borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
    last: {borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card},
}));
