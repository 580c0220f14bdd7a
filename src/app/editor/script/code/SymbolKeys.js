import {ScrollView} from 'react-native';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {INDENT, afterArrow, afterKey} from 'core/script/editing/typing';
import {Icon, IconButton, Row, Text, Touchable, useLayout} from 'app/components';
import {makeStyles} from 'app/theme';

const pair = (label, open, close) => ({label, open, close});

const KEYS = [
    pair('Round brackets', '(', ')'),
    pair('Curly brackets', '{', '}'),
    pair('Quotes', "'", "'"),
    ...'; = . , =>'.split(' ').map((open) => ({label: open, open})),
    {label: 'Indent', open: INDENT, icon: ArrowRightToLine},
    pair('Square brackets', '[', ']'),
    ...': + - * / < > ! && || ? %'.split(' ').map((open) => ({label: open, open})),
    pair('Double quotes', '"', '"'),
    pair('Backticks', '`', '`'),
    pair('Value in a template', '${', '}'),
];

/** What code needs and a phone's keyboard hides, and arrows for the caret. `onEdit` gets a function of the text and selection. */
export function SymbolKeys({onEdit, style}) {
    const styles = useStyles();
    const {insets} = useLayout();
    const paddingBottom = Math.max(0, insets.bottom - 6);
    const step = (by) => () => onEdit((text, selection) => afterArrow(text, selection, by));
    return (
        <Row role="toolbar" aria-label="Symbols" gap={0} style={[styles.bar, {paddingBottom}, style]}>
            <ScrollView
                horizontal
                keyboardShouldPersistTaps="always"
                showsHorizontalScrollIndicator={false}
                style={styles.scroller}
                contentContainerStyle={styles.keys}>
                {KEYS.map((key) => (
                    <Touchable key={key.label} label={key.label} onPress={() => onEdit((text, selection) => afterKey(text, selection, key))} style={styles.key}>
                        {key.icon ? (
                            <Icon as={key.icon} size={16} />
                        ) : (
                            <Text variant="code" style={styles.symbol}>
                                {key.open + (key.close ?? '')}
                            </Text>
                        )}
                    </Touchable>
                ))}
            </ScrollView>
            <IconButton icon={ChevronLeft} label="Cursor left" onPress={step(-1)} />
            <IconButton icon={ChevronRight} label="Cursor right" onPress={step(1)} />
        </Row>
    );
}

const useStyles = makeStyles(({colors, radius, target, type}) => ({
    symbol: {fontSize: type.heading.fontSize},
    bar: {borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surfaceAlt},
    scroller: {borderRightWidth: 1, borderColor: colors.border},
    keys: {padding: 6, gap: 4},
    key: {minWidth: target, height: target, borderRadius: radius.value, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface},
}));
