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

const useStyles = makeStyles(({textScale}) => ({label: {width: 86 * textScale}}));
