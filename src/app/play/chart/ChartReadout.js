import {useEffect, useState} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {readValueAt} from 'stage/chart/readValueAt';
import {Column, Row, Text, useLayout} from 'app/components';
import {makeStyles} from 'app/theme';
import {usePlayState} from '../usePlayState';

const EDGE = 12;
const GAP = 14;
const PIN = 14;
const TOP_BAR = 64;

/** Where on screen a value's mark is, as the view and the chart move. Null while it can't be seen. */
function usePlaceOnScreen(stage, value) {
    const [place, setPlace] = useState(null);
    useEffect(() => {
        function follow() {
            const {x, y, behind} = stage.project(value.position());
            const seen = !behind && stage.isShown(value.id);
            setPlace((before) => (seen ? (before?.x === x && before.y === y ? before : {x, y}) : null));
        }
        follow();
        return stage.onDrawn(follow);
    }, [stage, value]);
    return place;
}

function Bubble({stage, value}) {
    const styles = useStyles();
    const screen = useLayout();
    const place = usePlaceOnScreen(stage, value);
    const [size, setSize] = useState({width: 150, height: 64});
    const words = `${value.title}: ${value.lines.map((line) => `${line.name} ${line.value}`).join(', ')}`;
    useEffect(() => AccessibilityInfo.announceForAccessibility(words), [words]);
    if (!place) {
        return null;
    }
    const left = Math.max(EDGE, Math.min(place.x - size.width / 2, screen.width - size.width - EDGE));
    const above = place.y - size.height - GAP;
    const top = above < screen.insets.top + TOP_BAR ? place.y + GAP : above;
    return (
        <View style={styles.layer}>
            <View style={[styles.pin, {left: place.x - PIN / 2, top: place.y - PIN / 2}]} />
            <Column
                role="status"
                aria-label={words}
                gap={4}
                onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}
                style={[styles.bubble, {transform: [{translateX: left}, {translateY: top}]}]}>
                <Row gap={6}>
                    <View style={[styles.swatch, {backgroundColor: value.color}]} />
                    <Text variant="label" weight={600} numberOfLines={3} style={styles.title}>
                        {value.title}
                    </Text>
                </Row>
                {value.lines.map((line, index) => (
                    <Row key={index} spread gap={16}>
                        <Text variant="label" weight={400} tone="textMuted" numberOfLines={1}>
                            {line.name}
                        </Text>
                        <Text variant="heading">{line.value}</Text>
                    </Row>
                ))}
            </Column>
        </View>
    );
}

/** Shows the value of a tapped bar or dot, until the next tap or step. */
export function ChartReadout({play, stage, taps}) {
    const [value, setValue] = useState();
    const stepId = usePlayState(play, (state) => state.stepId);
    useEffect(() => setValue(undefined), [stepId]);
    useEffect(() => taps.on((tap) => setValue(readValueAt(stage, tap))), [stage, taps]);
    return value ? <Bubble {...{stage, value}} /> : null;
}

const useStyles = makeStyles(({colors, radius}) => ({
    layer: {position: 'absolute', inset: 0, alignItems: 'flex-start', pointerEvents: 'none'},
    pin: {position: 'absolute', width: PIN, height: PIN, borderRadius: radius.pill, borderWidth: 3, borderColor: colors.surface, backgroundColor: colors.text},
    bubble: {
        maxWidth: 260,
        paddingHorizontal: 12,
        paddingVertical: 10,
        borderRadius: radius.field,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.surface,
    },
    swatch: {width: 12, height: 12, borderRadius: 3},
    title: {flexShrink: 1},
}));
