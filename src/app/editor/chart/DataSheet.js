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
import {Button, IconButton, Row, Sheet, useDialogs, useTextRoom} from 'app/components';
import {ImportSheet} from './ImportSheet';
import {TableGrid} from './TableGrid';
import {useTableEditing} from './useTableEditing';

/** A chart's table. Each change is stored at once, and can be undone like any other. */
export function DataSheet({editor, id, table, onClose}) {
    const {scene} = editor;
    const dialogs = useDialogs();
    const roomy = useTextRoom() >= 300;
    const [replacing, setReplacing] = useState(false);

    // A question outlasts this sheet when someone else deletes the chart meanwhile.
    const change = (editsFor) => scene.get(id)?.chartProps && editor.change(editsFor(scene.get(id)));
    const onChange = (next) => change((object) => setTable(scene, object, next));
    const onReshape = (next) => change((object) => replaceTable(scene, object, next, editor.newId));
    const onGrow = (next) =>
        change((object) => [
            ...setTable(scene, object, next),
            ...setChart(id, {values: [...object.chartProps.values, next.columns.length - 1].slice(0, CHART_LIMITS.series)}),
        ]);
    const {grid, addColumn} = useTableEditing({readTable: () => tableOf(scene, {id}), onChange, onReshape, onGrow});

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
            <Button grow variant="muted" icon={roomy && Plus} label="Add row" disabled={!table.id} onPress={addRow} />
            <Button grow variant="muted" icon={roomy && FileSpreadsheet} label="Replace data" onPress={() => setReplacing(true)} />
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
