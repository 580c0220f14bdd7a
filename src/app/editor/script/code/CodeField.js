import {useEffect, useMemo, useState} from 'react';
import {ScrollView, TextInput, View} from 'react-native';
import {highlight} from 'core/script/editing/highlight';
import {placeOf} from 'core/script/editing/typing';
import {Text, useLatest} from 'app/components';
import {makeStyles, useTheme} from 'app/theme';
import {CodeLine} from './CodeLine';
import {useScrollAxis} from './useScrollAxis';

const PADDING = 10;
const SPARE_ROWS = 30;
// A phone can't draw a view much wider than this. Longer lines are wrapped, without colours or numbers.
const MOST_COLUMNS = 400;
const SAMPLE_SIZE = 20;
const SAMPLE = Array(SAMPLE_SIZE).fill('0'.repeat(SAMPLE_SIZE)).join('\n');

const AS_TYPED = {autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false, spellCheck: false, smartInsertDelete: false, disableFullscreenUI: true};

/** At most this wide: a tab may take eight columns, and a character from another font two. */
const columnsOf = (line) => line.replace(/\t/g, ' '.repeat(8)).replace(/[^ -~]/g, '  ').length;

/**
 * A text field can't colour its text on every platform, so this one is see-through and lies over a coloured copy.
 * Lines don't wrap, which keeps the two in step, and only those near the screen are drawn. Each new `markedAt` scrolls to `markedLine`.
 */
export function CodeField({text, input, markedLine, markedAt}) {
    const styles = useStyles();
    const {colors, type, scheme} = useTheme();
    const [cell, setCell] = useState({width: type.code.fontSize * 0.6, height: type.code.lineHeight});
    const down = useScrollAxis('y');
    const across = useScrollAxis('x');
    const lines = useMemo(() => highlight(text), [text]);
    const columns = useMemo(() => text.split('\n').reduce((most, line) => Math.max(most, columnsOf(line)), 0), [text]);
    const isPlain = columns > MOST_COLUMNS;
    const topOf = (row) => PADDING + row * cell.height;
    const leftOf = (column) => PADDING + column * cell.width;
    const firstRow = Math.min(lines.length - 1, Math.max(0, Math.floor(down.offset / cell.height) - SPARE_ROWS));
    const near = isPlain ? [] : lines.slice(firstRow, firstRow + Math.ceil(down.size / cell.height) + 2 * SPARE_ROWS);
    const rows = near.map((pieces, index) => ({pieces, number: firstRow + index + 1, place: {top: topOf(firstRow + index)}}));
    const mark = !isPlain && markedLine && <View style={[styles.mark, {top: topOf(markedLine - 1), height: cell.height}]} />;

    const reveal = useLatest(({row, column} = placeOf(text, input.caret ?? 0)) => {
        if (!isPlain) {
            down.reveal(topOf(row - 1), topOf(row + 2));
            across.reveal(leftOf(column - 4), leftOf(column + 2));
        }
    });
    useEffect(() => reveal.current(), [input.caret, down.size, reveal]);
    useEffect(() => (markedLine ? reveal.current({row: markedLine - 1, column: 0}) : undefined), [markedLine, markedAt, down.size, reveal]);

    return (
        <ScrollView {...down.props} keyboardDismissMode="interactive" style={styles.field} contentContainerStyle={styles.page}>
            <View aria-hidden style={[styles.gutter, {width: leftOf(Math.max(2, String(lines.length).length)) + PADDING}]}>
                {mark}
                {rows.map(({number, place}) => (
                    <Text key={number} variant="code" tone={number === markedLine ? 'danger' : 'textMuted'} style={[styles.number, place]}>
                        {number}
                    </Text>
                ))}
            </View>
            <ScrollView {...across.props} style={styles.field}>
                <View style={{width: Math.max(across.size, isPlain ? 0 : leftOf(columns + 1) + PADDING)}}>
                    <View aria-hidden style={styles.colours}>
                        <Text
                            variant="code"
                            style={styles.sample}
                            onLayout={({nativeEvent: {layout}}) =>
                                layout.height > 0 && setCell({width: layout.width / SAMPLE_SIZE, height: layout.height / SAMPLE_SIZE})
                            }>
                            {SAMPLE}
                        </Text>
                        {mark}
                        {rows.map(({pieces, number, place}) => (
                            <CodeLine key={number} pieces={pieces} style={[styles.line, place]} />
                        ))}
                    </View>
                    <TextInput
                        multiline
                        aria-label="Code"
                        placeholder={'// Write JavaScript,\n// or try an example.'}
                        placeholderTextColor={colors.textMuted}
                        cursorColor={colors.accent}
                        keyboardAppearance={scheme}
                        allowFontScaling={false}
                        scrollEnabled={isPlain}
                        style={[styles.input, !isPlain && styles.seeThrough, {height: Math.max(down.size, isPlain ? 0 : topOf(lines.length + 2))}]}
                        {...AS_TYPED}
                        {...input.fieldProps}
                    />
                </View>
            </ScrollView>
        </ScrollView>
    );
}

const useStyles = makeStyles(({colors, type}) => ({
    field: {flex: 1},
    page: {flexDirection: 'row'},
    gutter: {backgroundColor: colors.background},
    number: {position: 'absolute', right: PADDING},
    colours: {position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none'},
    sample: {position: 'absolute', opacity: 0},
    line: {position: 'absolute', left: PADDING, right: 0},
    mark: {position: 'absolute', left: 0, right: 0, opacity: 0.12, backgroundColor: colors.danger},
    input: {
        ...type.code,
        position: 'relative',
        padding: PADDING,
        paddingTop: PADDING,
        color: colors.text,
        caretColor: colors.accent,
        textAlignVertical: 'top',
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    // Android takes a wholly transparent colour for none at all.
    seeThrough: {color: `${colors.surface}01`, overflow: 'hidden'},
}));
