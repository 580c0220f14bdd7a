import {useEffect, useState} from 'react';
import Table from 'lucide-react-native/icons/table';
import {setChart} from 'core/chart/charts';
import {changeType} from 'core/chart/choices';
import {CHART_TYPES, chartTitleField} from 'core/chart/schema';
import {tableOf} from 'core/chart/series';
import {countOf} from 'core/numbers';
import {Button, Segmented, ToggleRow} from 'app/components';
import {useEditor, useScene} from '../hooks';
import {LiveTextField} from '../LiveTextField';
import {optionsOf} from '../options';
import {Panel} from '../Panel';
import {ColumnFields} from './ColumnFields';
import {DataSheet} from './DataSheet';

/** A chart's choices. The chart itself, in the scene above, is their preview. */
export function ChartPanel({id}) {
    const editor = useEditor();
    const scene = useScene();
    const [editingData, setEditingData] = useState(false);
    const object = scene.get(id);
    const chart = object?.chartProps;
    useEffect(() => {
        if (!chart) {
            editor.closePanel();
        }
    }, [chart, editor]);
    if (!chart) {
        return null;
    }
    const table = tableOf(scene, object);
    const change = (changes) => editor.change(setChart(id, changes));
    return (
        <Panel
            title="Chart"
            subtitle={countOf(table.rows.length, 'row')}
            gap={12}
            actions={<Button small variant="plain" icon={Table} label="Edit data" onPress={() => setEditingData(true)} />}>
            <Segmented label="Chart type" options={optionsOf(CHART_TYPES)} value={chart.type} onChange={(type) => change(changeType(chart, table, type))} />
            <ColumnFields {...{chart, table}} onChange={change} />
            {chart.type !== 'scatter' && (
                <ToggleRow
                    label="Show figures"
                    hint="Where there is room. In Play, a tap shows any value."
                    value={chart.showValues}
                    onChange={(showValues) => change({showValues})}
                />
            )}
            <LiveTextField
                key={id}
                label="Chart title"
                enterKeyHint="done"
                value={chart.title}
                schema={chartTitleField}
                editsFor={(title) => setChart(id, {title})}
            />
            {editingData && <DataSheet {...{editor, id, table}} onClose={() => setEditingData(false)} />}
        </Panel>
    );
}
