import {useEffect, useMemo, useState} from 'react';
import Table from 'lucide-react-native/icons/table';
import {setChart} from 'core/chart/charts';
import {changeType} from 'core/chart/choices';
import {shorten} from 'core/chart/format';
import {chartCharacters} from 'core/chart/meshes/buildChart';
import {CHART_TYPES, chartTitleField} from 'core/chart/schema';
import {tableOf} from 'core/chart/series';
import {countOf} from 'core/numbers';
import {DEFAULT_FONT} from 'core/text/fonts';
import {Button, Notice, Segmented, ToggleRow} from 'app/components';
import {useEditor, useScene} from '../hooks';
import {LiveTextField} from '../LiveTextField';
import {optionsOf} from '../options';
import {Panel} from '../Panel';
import {useMissingCharacters} from '../text/useMissingCharacters';
import {ColumnFields} from './ColumnFields';
import {DataSheet} from './DataSheet';
import {useChartInFrame} from './useChartInFrame';

function ChartChoices({object}) {
    const editor = useEditor();
    const [editingData, setEditingData] = useState(false);
    const {id, chartProps: chart} = object;
    const table = tableOf(editor.scene, object);
    const characters = useMemo(() => chartCharacters(chart, table), [chart, table]);
    const missing = useMissingCharacters(DEFAULT_FONT, characters);
    useChartInFrame(id, [chart.type, chart.depth, chart.group, chart.values.length].join());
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
            <LiveTextField label="Chart title" enterKeyHint="done" value={chart.title} schema={chartTitleField} editsFor={(title) => setChart(id, {title})} />
            {Boolean(missing) && (
                <Notice tone="warning" message={`The chart can’t draw ${shorten(missing, 20)}`} detail="They show as boxes, and in full on a tap in Play." />
            )}
            {editingData && <DataSheet {...{editor, id, table}} onClose={() => setEditingData(false)} />}
        </Panel>
    );
}

/** A chart's choices. The chart itself, in the scene beside them, is their preview. */
export function ChartPanel({id}) {
    const {closePanel} = useEditor();
    const object = useScene().get(id);
    const isGone = !object?.chartProps;
    useEffect(() => {
        if (isGone) {
            closePanel();
        }
    }, [isGone, closePanel]);
    return isGone ? null : <ChartChoices key={id} object={object} />;
}
