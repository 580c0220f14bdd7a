import {useId, useState} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {Color, SRGBColorSpace} from 'three';
import {colorField} from 'core/fields';
import {makeStyles} from 'app/theme';
import {Slider} from './Slider';
import {Row} from './Stack';
import {Text} from './Text';
import {TextField} from './TextField';
import {useTypedText} from './useTypedText';

const CHANNELS = {h: 'Hue', s: 'Saturation', l: 'Lightness'};
const STOPS = [0, 1, 2, 3, 4, 5, 6].map((index) => index / 6);

const hexOf = ({h, s, l}) => `#${new Color().setHSL(h, s, l, SRGBColorSpace).getHexString().toUpperCase()}`;

function Gradient({colorAt}) {
    const id = useId().replace(/\W/g, '');
    return (
        <Svg width="100%" height="100%">
            <Defs>
                <LinearGradient id={id}>
                    {STOPS.map((offset) => (
                        <Stop key={offset} offset={offset} stopColor={colorAt(offset)} />
                    ))}
                </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" rx={6} fill={`url(#${id})`} />
        </Svg>
    );
}

export function ColorMixer({value, onChange, onCommit}) {
    const styles = useStyles();
    const [mixed, setMixed] = useState(null);
    const [problem, setProblem] = useState(null);
    // Grey has no hue, so the sliders keep their own places while they still describe the colour.
    const hsl = mixed && (mixed.held || hexOf(mixed) === value) ? mixed : new Color(value).getHSL({}, SRGBColorSpace);

    const mix = (channel, held, report) => (amount) => {
        const next = {...hsl, [channel]: amount, held};
        setMixed(next);
        report?.(hexOf(next));
    };
    const [typed, typing] = useTypedText((text) => {
        const read = colorField.safeParse(`#${text.trim().replace('#', '').toUpperCase()}`);
        setProblem(read.error?.issues[0].message);
        if (read.success) {
            onCommit(read.data);
        }
    });

    return (
        <View>
            {Object.entries(CHANNELS).map(([channel, label]) => (
                <Row key={channel} gap={4}>
                    <Text style={styles.label}>{label}</Text>
                    <Slider
                        range={{label, min: 0, max: 1}}
                        digits={3}
                        value={hsl[channel]}
                        track={<Gradient colorAt={(amount) => hexOf(channel === 'h' ? {h: amount, s: 0.8, l: 0.55} : {...hsl, [channel]: amount})} />}
                        onChange={mix(channel, true, onChange)}
                        onCommit={mix(channel, false, onCommit)}
                    />
                </Row>
            ))}
            <TextField
                label="Colour code"
                hideLabel
                quiet
                autoCapitalize="characters"
                autoCorrect={false}
                value={typed ?? hexOf(hsl)}
                error={problem}
                {...typing}
                trailing={<View style={[styles.sample, {backgroundColor: hexOf(hsl)}]} />}
            />
        </View>
    );
}

const useStyles = makeStyles(({radius, textScale}) => ({
    label: {width: 86 * textScale},
    sample: {width: 56, height: 28, marginRight: 8, borderRadius: radius.value},
}));
