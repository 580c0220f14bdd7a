import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import Palette from 'lucide-react-native/icons/palette';
import {makeStyles} from 'app/theme';
import {PAINTS} from 'app/theme/paints';
import {ColorMixer} from './ColorMixer';
import {IconButton} from './IconButton';
import {Row} from './Stack';
import {Touchable} from './Touchable';

export function Swatch({color, label = color, selected = false, onPress}) {
    const styles = useStyles();
    return (
        <Touchable role="radio" label={label} aria-checked={selected} onPress={onPress} style={[styles.ring, selected && styles.selected]}>
            <View style={[styles.swatch, {backgroundColor: color}]} />
        </Touchable>
    );
}

/**
 * A row of `paints` (`{name: hex}`), and a button that opens a mixer for any other colour. `onChange` follows a drag
 * in the mixer; `onCommit` gets the chosen colour. `children` show under the open mixer.
 */
export function ColorPicker({value, paints = PAINTS, onChange, onCommit, children}) {
    const [mixing, setMixing] = useState(false);
    return (
        <View>
            <Row gap={4}>
                <ScrollView horizontal role="radiogroup" aria-label="Colour" showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
                    {Object.entries(paints).map(([name, color]) => (
                        <Swatch key={name} label={name} color={color} selected={color.toUpperCase() === value?.toUpperCase()} onPress={() => onCommit(color)} />
                    ))}
                </ScrollView>
                <IconButton icon={Palette} label="More colours" variant="muted" active={mixing} onPress={() => setMixing(!mixing)} />
            </Row>
            {mixing && <ColorMixer {...{value, onChange, onCommit}} />}
            {mixing && children}
        </View>
    );
}

const useStyles = makeStyles(({colors, radius, target}) => ({
    ring: {width: target, height: target, padding: 4, borderRadius: radius.pill, borderWidth: 2, borderColor: 'transparent'},
    selected: {borderColor: colors.text},
    swatch: {flex: 1, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.border},
}));
