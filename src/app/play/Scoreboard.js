import {View} from 'react-native';
import {Column, Text, useLayout} from 'app/components';
import {makeStyles} from 'app/theme';
import {shownCounters} from 'core/play/state';
import {Pill} from './Pill';
import {usePlayState} from './usePlayState';

export const useShownCounters = (play) =>
    shownCounters(
        play.scene,
        usePlayState(play, (state) => state.counters),
    );

/** The counters that the author shows: the first large, the second beside it, and the rest beneath. */
export function Scoreboard({play}) {
    const styles = useStyles();
    const {short} = useLayout();
    const [first, second, ...others] = useShownCounters(play);
    // The end card lists them all, and needs the room.
    const rest = usePlayState(play, (state) => state.status === 'ended') ? [] : others;
    return (
        <Column gap={6} style={styles.board}>
            <Pill style={styles.main}>
                <View accessible role="status" aria-live="polite" aria-label={`${first.name} ${first.value}`} style={styles.badge}>
                    <Text variant="title" tone="onHighlight">
                        {first.value}
                    </Text>
                </View>
                <View style={styles.names}>
                    <Text variant="caption" weight={600} numberOfLines={1}>
                        {first.name}
                    </Text>
                    {second && (
                        <Text variant="caption" tone="textMuted" numberOfLines={1} ellipsizeMode="middle">
                            {second.name} {second.value}
                        </Text>
                    )}
                </View>
            </Pill>
            <View style={[styles.rest, short && styles.inLine]}>
                {rest.map(({id, name, value}) => (
                    <Pill key={id} style={styles.minor}>
                        <Text variant="caption" tone="textMuted" numberOfLines={1}>
                            {name}
                        </Text>
                        <Text variant="label" weight={700}>
                            {value}
                        </Text>
                    </Pill>
                ))}
            </View>
        </Column>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    board: {flexShrink: 1, alignItems: 'flex-start', pointerEvents: 'none'},
    main: {paddingLeft: 3, paddingVertical: 3},
    badge: {
        minWidth: 50,
        minHeight: 36,
        paddingHorizontal: 11,
        borderRadius: radius.pill,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.highlight,
    },
    rest: {maxWidth: '100%', gap: 6, alignItems: 'flex-start'},
    inLine: {flexDirection: 'row', flexWrap: 'wrap'},
    names: {flexShrink: 1},
    minor: {minHeight: 30, paddingHorizontal: 12},
}));
