import {View} from 'react-native';
import {Row} from 'app/components';
import {makeStyles} from 'app/theme';

const MOST_DOTS = 7;

/** Where the story is. A long story shows the dots around the present one. */
export function StepDots({index, count}) {
    const styles = useStyles();
    const length = Math.min(count, MOST_DOTS);
    const first = Math.max(0, Math.min(index - Math.floor(length / 2), count - length));
    return (
        <Row aria-hidden grow center gap={7} style={styles.dots}>
            {Array.from({length}, (_, place) => first + place).map((at) => (
                <View key={at} style={[styles.dot, at < index && styles.passed, at === index && styles.current]} />
            ))}
        </Row>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    dots: {overflow: 'hidden'},
    dot: {width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.outline},
    passed: {backgroundColor: colors.text},
    current: {width: 20, backgroundColor: colors.highlight},
}));
