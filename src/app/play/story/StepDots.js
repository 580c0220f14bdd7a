import {useState} from 'react';
import {View} from 'react-native';
import {Row} from 'app/components';
import {makeStyles} from 'app/theme';

const MOST_DOTS = 7;
const DOT = {width: 8, current: 20, gap: 7};

/** Where the story is. A long story shows the dots around the present one. */
export function StepDots({index, count}) {
    const styles = useStyles();
    const [room, setRoom] = useState(Infinity);
    const length = Math.min(count, MOST_DOTS, 1 + Math.floor(Math.max(0, room - DOT.current) / (DOT.width + DOT.gap)));
    const first = Math.max(0, Math.min(index - Math.floor(length / 2), count - length));
    return (
        <Row aria-hidden grow center gap={DOT.gap} onLayout={({nativeEvent}) => setRoom(nativeEvent.layout.width)} style={styles.dots}>
            {Array.from({length}, (_, place) => first + place).map((at) => (
                <View key={at} style={[styles.dot, at < index && styles.passed, at === index && styles.current]} />
            ))}
        </Row>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    dots: {overflow: 'hidden'},
    dot: {width: DOT.width, height: DOT.width, borderRadius: radius.pill, backgroundColor: colors.outline},
    passed: {backgroundColor: colors.text},
    current: {width: DOT.current, backgroundColor: colors.highlight},
}));
