import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {STROKE_SIZE} from 'core/sketch';
import {ColorPicker, Divider, FieldError, FormScroll, IconButton, NumberField, Row, Slider, Swatch, Text, useLayout} from 'app/components';
import {PAINTS} from 'app/theme/paints';
import {Tray} from '../Tray';
import {BrushPicker} from './BrushPicker';
import {BrushOptions} from './OptionsPanel';
import {useEaselState} from './useSitting';

const MILLIMETRES = {...STROKE_SIZE, min: 1000 * STROKE_SIZE.min, max: 1000 * STROKE_SIZE.max, unit: 'mm'};

/** The usual paints, after the mixed colours that were used last. */
function Colors({color, recentColors, onChange}) {
    const mixed = [color, ...recentColors].filter((other, index, all) => all.lastIndexOf(other) === index && !Object.values(PAINTS).includes(other));
    const paints = {...Object.fromEntries(mixed.map((other) => [other, other])), ...PAINTS};
    return (
        <ColorPicker value={color} paints={paints} onChange={onChange} onCommit={onChange}>
            {recentColors.length > 0 && (
                <Row>
                    <Text>Recent</Text>
                    <Row wrap grow gap={0} role="radiogroup" aria-label="Recent colours">
                        {recentColors.map((recent) => (
                            <Swatch key={recent} color={recent} selected={recent === color} onPress={() => onChange(recent)} />
                        ))}
                    </Row>
                </Row>
            )}
        </ColorPicker>
    );
}

function Size({size, onChange, children}) {
    const [problem, setProblem] = useState(null);
    const control = {range: MILLIMETRES, digits: 0, value: Math.round(1000 * size), onCommit: (millimetres) => onChange(millimetres / 1000)};
    return (
        <View>
            <Row gap={6}>
                <Text>Size</Text>
                <Slider log {...control} onChange={control.onCommit} />
                <NumberField {...control} onProblem={setProblem} />
                {children}
            </Row>
            <FieldError message={problem} />
        </View>
    );
}

/** Brush, colour and size. A wide screen has room for the brush's options too. */
export function BrushPanel({easel, onOptions}) {
    const {wide, short, insets, height} = useLayout();
    const {brush, color, size, recentColors, tool} = useEaselState(easel);
    return (
        <Tray label="Brushes" sheetStyle={{maxHeight: 0.56 * height}}>
            <FormScroll contentContainerStyle={[styles.content, {paddingBottom: Math.max(8, insets.bottom)}]}>
                <BrushPicker wrap={wide && !short} value={brush} onChange={(name) => easel.set({brush: name, tool: 'brush'})} />
                <Colors {...{color, recentColors}} onChange={(next) => easel.set({color: next.toUpperCase(), tool: tool === 'recolor' ? tool : 'brush'})} />
                <Size size={size} onChange={(next) => easel.set({size: next})}>
                    {!wide && <IconButton icon={SlidersHorizontal} variant="muted" label="Brush options" onPress={onOptions} />}
                </Size>
                {wide && <Divider />}
                {wide && <BrushOptions easel={easel} />}
            </FormScroll>
        </Tray>
    );
}

const styles = StyleSheet.create({content: {padding: 16, gap: 6}});
