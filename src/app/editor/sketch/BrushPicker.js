import {useRef} from 'react';
import {ScrollView} from 'react-native';
import {BRUSHES} from 'core/sketch';
import {Row, Text, Touchable} from 'app/components';
import {makeStyles, useTheme} from 'app/theme';
import {BrushPreview} from './BrushPreview';

const TILES_BEFORE_CHOSEN = 3;

export function BrushPicker({value, wrap, onChange}) {
    const styles = useStyles();
    const {colors} = useTheme();
    const list = useRef(null);
    const reveal = ({nativeEvent: {layout}}) => list.current?.scrollTo({x: Math.max(0, layout.x - TILES_BEFORE_CHOSEN * layout.width), animated: false});

    const tiles = (
        <Row role="radiogroup" aria-label="Brush" gap={6} wrap={wrap}>
            {BRUSHES.map(({name, label}) => {
                const chosen = name === value;
                const tone = chosen ? 'accent' : 'text';
                return (
                    <Touchable
                        key={name}
                        role="radio"
                        label={label}
                        aria-checked={chosen}
                        onPress={() => onChange(name)}
                        onLayout={(event) => chosen && reveal(event)}
                        style={[styles.tile, wrap && styles.third, chosen && styles.chosen]}>
                        <BrushPreview brush={name} color={colors[tone]} />
                        <Text variant="caption" tone={tone}>
                            {label}
                        </Text>
                    </Touchable>
                );
            })}
        </Row>
    );

    return wrap ? (
        tiles
    ) : (
        <ScrollView ref={list} horizontal showsHorizontalScrollIndicator={false} style={styles.list} contentContainerStyle={styles.ends}>
            {tiles}
        </ScrollView>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    list: {marginHorizontal: -16, flexGrow: 0},
    ends: {paddingHorizontal: 16},
    third: {flexBasis: '30%', flexGrow: 1},
    tile: {
        minWidth: 58,
        paddingVertical: 9,
        paddingHorizontal: 6,
        gap: 2,
        alignItems: 'center',
        borderRadius: radius.field,
        borderWidth: 1,
        borderColor: colors.surfaceAlt,
        backgroundColor: colors.surfaceAlt,
    },
    chosen: {borderColor: colors.accent, backgroundColor: colors.accentSoft},
}));
