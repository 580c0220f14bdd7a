import {addChart} from 'core/chart/charts';
import {useEditor} from '../hooks';
import {ImportSheet} from './ImportSheet';

const FOOTPRINT = [2, 1.5, 1.2];

export function NewChart() {
    const editor = useEditor();
    const {newId} = editor;

    function create(table) {
        const [{record}, ...also] = addChart(table, {id: newId(), tableId: newId(), name: table.title});
        if (editor.addObject(record, {size: FOOTPRINT, lift: 0, facing: true, also})) {
            editor.openPanel('chart', {id: record.id});
        }
    }

    return <ImportSheet title="New chart" confirmLabel="Make chart" onConfirm={create} onClose={editor.closePanel} />;
}
