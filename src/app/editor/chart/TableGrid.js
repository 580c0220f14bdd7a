import {useRef} from 'react';
import {FlatList, ScrollView, View} from 'react-native';
import {formatCell} from 'core/chart/format';
import {Row, Text, Touchable} from 'app/components';
import {makeStyles} from 'app/theme';

// A 44 pt target, and its line.
const ROW_HEIGHT = 45;

function Cell({text, label, onPress, style, ...look}) {
    const styles = useStyles();
    const Box = onPress ? Touchable : View;
    return (
        <Box style={[styles.cell, style]} {...(onPress && {label, onPress})}>
            <Text variant="label" numberOfLines={1} {...look}>
                {text}
            </Text>
        </Box>
    );
}

function HeaderRow({columns, onPressColumn}) {
    const styles = useStyles();
    return (
        <Row gap={0} style={[styles.row, !onPressColumn && styles.low, styles.header]}>
            {onPressColumn && <View style={styles.gutter} />}
            {columns.map(({name, type}, index) => (
                <Cell
                    key={index}
                    text={name}
                    weight={600}
                    label={`Column ${name}`}
                    onPress={onPressColumn && (() => onPressColumn(index))}
                    style={[styles.column, type === 'number' && styles.number]}
                />
            ))}
        </Row>
    );
}

function DataRow({columns, cells, row, onPressRow, onPressCell}) {
    const styles = useStyles();
    return (
        <Row gap={0} style={[styles.row, !onPressRow && styles.low, styles.lined]}>
            {onPressRow && <Cell text={row + 1} tone="textMuted" label={`Row ${row + 1}`} onPress={() => onPressRow(row)} style={styles.gutter} />}
            {columns.map((column, index) => (
                <Cell
                    key={index}
                    text={formatCell(cells[index], column)}
                    weight={400}
                    tone={cells[index] === null ? 'textMuted' : 'text'}
                    label={`${column.name}, row ${row + 1}: ${formatCell(cells[index], column)}`}
                    onPress={onPressCell && (() => onPressCell(row, index))}
                    style={[styles.column, column.type === 'number' && styles.number]}
                />
            ))}
        </Row>
    );
}

function Frame({children}) {
    const styles = useStyles();
    return (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.frame} contentContainerStyle={styles.wide}>
            <View style={styles.wide}>{children}</View>
        </ScrollView>
    );
}

/** A table's first rows, to show how it was read. */
export function TableGlimpse({table: {columns, rows}}) {
    return (
        <Frame>
            <HeaderRow columns={columns} />
            {rows.slice(0, 3).map((cells, row) => (
                <DataRow key={row} {...{columns, cells, row}} />
            ))}
        </Frame>
    );
}

/** A whole table, whose cells, row numbers and column names can be tapped. */
export function TableGrid({table: {columns, rows}, onPressColumn, ...onPress}) {
    const styles = useStyles();
    const list = useRef(null);
    const shownRows = useRef(rows);
    function showAddedRow(_, height) {
        const before = shownRows.current;
        if (rows.length > before.length && rows[rows.length - 1].every((cell) => cell === null) && !before.includes(rows[rows.length - 1])) {
            list.current.scrollToOffset({offset: height, animated: false});
        }
        shownRows.current = rows;
    }
    return (
        <Frame>
            <HeaderRow {...{columns, onPressColumn}} />
            <FlatList
                ref={list}
                style={styles.rows}
                onContentSizeChange={showAddedRow}
                data={rows}
                initialNumToRender={16}
                windowSize={3}
                keyExtractor={(_, row) => String(row)}
                getItemLayout={(_, index) => ({length: ROW_HEIGHT, offset: ROW_HEIGHT * index, index})}
                renderItem={({item, index}) => <DataRow columns={columns} cells={item} row={index} {...onPress} />}
            />
        </Frame>
    );
}

const useStyles = makeStyles(({colors, radius, textScale}) => ({
    frame: {flexGrow: 0, borderRadius: radius.field, borderWidth: 1, borderColor: colors.border},
    wide: {flexGrow: 1},
    rows: {flexGrow: 0},
    row: {height: ROW_HEIGHT, alignItems: 'stretch'},
    low: {height: 34},
    header: {backgroundColor: colors.surfaceAlt},
    lined: {borderTopWidth: 1, borderColor: colors.border},
    cell: {justifyContent: 'center'},
    column: {width: 88 * textScale, flexGrow: 1, paddingHorizontal: 8},
    number: {alignItems: 'flex-end'},
    gutter: {width: 44 * textScale, alignItems: 'center', backgroundColor: colors.surfaceAlt},
}));
