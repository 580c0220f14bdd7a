import {addChart} from 'core/chart/charts';
import {useEditor} from '../hooks';
import {ImportSheet} from './ImportSheet';

const FOOTPRINT = [2, 1.5, 1.2];

export function NewChart() {
    const editor = useEditor();
    const {stage, newId} = editor;

    async function create(table) {
        const [{record}, ...also] = addChart(table, {id: newId(), tableId: newId(), name: table.title});
        if (editor.addObject(record, {size: FOOTPRINT, lift: 0, facing: true, also})) {
            editor.openPanel('chart', {id: record.id});
            await stage.viewOf(record.id).ready();
            // From a little to the left, bars show their depth and keep clear of the axis's figures.
            stage.view.frame(stage.corners([record.id]), {angles: {theta: stage.view.angles().theta - 0.3, phi: 1.2}, fill: 0.94});
        }
    }

    return <ImportSheet title="New chart" confirmLabel="Make chart" onConfirm={create} onClose={editor.closePanel} />;
}
