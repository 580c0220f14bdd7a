import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {ScrollView, View} from 'react-native';
import {Button, Column, Rise, Row, Text, useAnnouncement, useLayout} from 'app/components';
import {makeStyles} from 'app/theme';
import {useShownCounters} from './Scoreboard';

/** What "end the game" shows: its message, the final counters and a way to go again. */
export function EndCard({play, onRestart}) {
    const styles = useStyles();
    const {short} = useLayout();
    const counters = useShownCounters(play);
    const ending = play.state.get().ending || 'Game over';
    useAnnouncement(ending);
    return (
        <Rise role="alert" style={[styles.card, !short && styles.belowButtons]}>
            <ScrollView contentContainerStyle={styles.content}>
                <Text role="heading" variant="title" center>
                    {ending}
                </Text>
                {counters.length > 0 && (
                    <Row wrap center gap={20}>
                        {counters.map(({id, name, value}, index) => (
                            <Column key={id} center gap={4}>
                                <View style={[styles.value, index === 0 && styles.first]}>
                                    <Text variant="display" tone={index === 0 ? 'onHighlight' : 'text'}>
                                        {value}
                                    </Text>
                                </View>
                                <Text variant="caption" tone="textMuted">
                                    {name}
                                </Text>
                            </Column>
                        ))}
                    </Row>
                )}
            </ScrollView>
            {onRestart && <Button icon={RotateCcw} label="Play again" onPress={onRestart} style={styles.again} />}
        </Rise>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    card: {
        width: '100%',
        maxWidth: 420,
        flexShrink: 1,
        alignSelf: 'center',
        borderRadius: radius.sheet,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    belowButtons: {maxHeight: '78%'},
    content: {padding: 20, gap: 16},
    again: {margin: 20, marginTop: 0},
    value: {minWidth: 72, paddingHorizontal: 16, paddingVertical: 8, alignItems: 'center', borderRadius: radius.pill, backgroundColor: colors.surfaceAlt},
    first: {backgroundColor: colors.highlight},
}));
