import {useState} from 'react';
import {View} from 'react-native';
import {makeStyles} from 'app/theme';
import {FieldError} from './FieldError';
import {NumberField} from './NumberField';
import {Slider} from './Slider';
import {Row} from './Stack';
import {Text} from './Text';

/**
 * A label, a slider and a box to type in, for one number in `range`. `sweep` (`{min, max}`) narrows what the slider
 * covers. `shownAs` (`{unit, factor}`) shows and reads the number in another unit, such as millimetres.
 */
export function SliderRow({range, label = range.label, sweep, shownAs, value, log, digits = 2, disabled, onChange, onCommit}) {
    const styles = useStyles();
    const [dragged, setDragged] = useState(null);
    const [problem, setProblem] = useState(null);
    const {unit = range.unit, factor = 1} = shownAs ?? {};

    function follow(next) {
        setDragged(next);
        onChange?.(next);
    }
    function commit(next) {
        onCommit(next);
        setDragged(null);
        setProblem(null);
    }

    return (
        <View>
            <Row gap={4}>
                <View style={styles.main}>
                    <Text tone={disabled ? 'textMuted' : 'text'} style={styles.label}>
                        {label}
                    </Text>
                    <Slider
                        range={{...range, ...sweep, label}}
                        digits={digits + Math.max(0, Math.round(Math.log10(factor)))}
                        onChange={follow}
                        onCommit={commit}
                        {...{value, log, disabled}}
                    />
                </View>
                <NumberField
                    range={{label, unit, min: range.min * factor, max: range.max * factor}}
                    value={(dragged ?? value) * factor}
                    onCommit={(typed) => commit(typed / factor)}
                    onProblem={setProblem}
                    {...{digits, disabled}}
                />
            </Row>
            <FieldError message={problem} />
        </View>
    );
}

// Beside a large label the slider would be too short to use, so it goes underneath.
const useStyles = makeStyles(({textScale}) => ({
    main: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4},
    label: textScale > 1.2 ? {width: '100%', marginBottom: -8} : {width: 86 * textScale},
}));
