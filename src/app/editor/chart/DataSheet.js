import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BetweenVerticalEnd from 'lucide-react-native/icons/between-vertical-end';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import {replaceTable, setChart, setTable} from 'core/chart/charts';
import {CHART_LIMITS} from 'core/chart/schema';
import {tableOf} from 'core/chart/series';
import {canSwap, swapped, withRowAt} from 'core/chart/table/editTable';
import {Button, IconButton, Row, Sheet, useDialogs} from 'app/components';
import {ImportSheet} from './ImportSheet';
import {TableGrid} from './TableGrid';
import {useTableEditing} from './useTableEditing';

/** A chart's table. Each change is stored at once, and can be undone like any other. */
export function DataSheet({editor, id, table, onClose}) {
    const {scene} = editor;
    const dialogs = useDialogs();
    const [replacing, setReplacing] = useState(false);

    const onChange = (next, more = []) => editor.change([...setTable(scene, scene.get(id), next), ...more]);
    const onReshape = (next) => editor.change(replaceTable(scene, scene.get(id), next, editor.newId));
    const onGrow = (next) =>
        onChange(next, setChart(id, {values: [...scene.get(id).chartProps.values, next.columns.length - 1].slice(0, CHART_LIMITS.series)}));
    const {grid, addColumn} = useTableEditing({readTable: () => tableOf(scene, scene.get(id)), onChange, onReshape, onGrow});

    const addRow = () => onChange(withRowAt(table, table.rows.length));
    const showMenu = () =>
        dialogs.choose({
            title: 'Table',
            options: [
                {label: 'Add a column', icon: BetweenVerticalEnd, onPress: addColumn},
                canSwap(table) && {label: 'Swap rows and columns', icon: ArrowLeftRight, onPress: () => onReshape(swapped(table))},
            ],
        });

    if (replacing) {
        return (
            <ImportSheet title="Replace data" confirmLabel="Replace" onConfirm={(next) => onReshape(next) && onClose()} onClose={() => setReplacing(false)} />
        );
    }
    const footer = (
        <Row>
            <Button grow variant="muted" icon={Plus} label="Add row" disabled={!table.id} onPress={addRow} />
            <Button grow variant="muted" icon={FileSpreadsheet} label="Replace data" onPress={() => setReplacing(true)} />
        </Row>
    );
    const menu = <IconButton icon={EllipsisVertical} tone="textMuted" label="Table actions" disabled={!table.id} onPress={showMenu} />;
    return (
        <Sheet title="Data" subtitle="Tap a cell to change it" scroll={false} actions={menu} {...{footer, onClose}}>
            <View style={styles.grid}>
                <TableGrid table={table} {...grid} />
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({grid: {flexShrink: 1, paddingHorizontal: 16, paddingBottom: 8}});
