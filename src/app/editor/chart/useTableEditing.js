import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {cellSchema, columnNameSchema, withCell, withColumn, withColumnName, withRowAt, withoutColumn, withoutRow} from 'core/chart/table/editTable';
import {useDialogs} from 'app/components';

// The number pads have no minus sign.
const KEYBOARDS = {number: 'numbers-and-punctuation', date: 'numbers-and-punctuation', text: 'default'};

/**
 * The questions behind a grid's taps. `readTable()` gives the table as it is now, since it may change while one is open.
 * `onChange` gets a table with its columns in place, `onReshape` one that has lost some, and `onGrow` one with a new last column.
 */
export function useTableEditing({readTable, onChange, onReshape, onGrow}) {
    const dialogs = useDialogs();

    async function onPressCell(row, index) {
        const {columns, rows} = readTable();
        const column = columns[index];
        const typed = await dialogs.prompt({
            title: `Row ${row + 1}`,
            label: column.name,
            value: String(rows[row][index] ?? ''),
            schema: cellSchema(column),
            confirmLabel: 'Change',
            input: {keyboardType: KEYBOARDS[column.type]},
        });
        if (typed && readTable().rows[row]) {
            onChange(withCell(readTable(), row, index, typed.cell));
        }
    }

    const onPressRow = (row) =>
        dialogs.choose({
            title: `Row ${row + 1}`,
            options: [
                {label: 'Insert a row above', icon: BetweenHorizontalStart, onPress: () => onChange(withRowAt(readTable(), row))},
                {label: 'Delete row', icon: Trash, tone: 'danger', onPress: () => onChange(withoutRow(readTable(), row))},
            ],
        });

    async function nameColumn(index, {title, confirmLabel}, onNamed) {
        const table = readTable();
        const name = await dialogs.prompt({
            title,
            confirmLabel,
            label: 'Column name',
            value: table.columns[index]?.name,
            schema: columnNameSchema(table, index),
        });
        if (name) {
            onNamed(name);
        }
    }

    function onPressColumn(index) {
        const {columns} = readTable();
        const rename = () => nameColumn(index, {title: 'Rename column', confirmLabel: 'Rename'}, (name) => onChange(withColumnName(readTable(), index, name)));
        dialogs.choose({
            title: columns[index].name,
            options: [
                {label: 'Rename column', icon: Pencil, onPress: rename},
                columns.length > 1 && {label: 'Delete column', icon: Trash, tone: 'danger', onPress: () => onReshape(withoutColumn(readTable(), index))},
            ],
        });
    }

    const addColumn = () => nameColumn(undefined, {title: 'New column of numbers', confirmLabel: 'Add'}, (name) => onGrow(withColumn(readTable(), name)));

    return {grid: {onPressCell, onPressRow, onPressColumn}, addColumn};
}
