import ChartColumn from 'lucide-react-native/icons/chart-column';
import {ChartPanel} from './ChartPanel';
import {NewChart} from './NewChart';

export const chartTool = {
    addTiles: [{title: 'Chart', hint: 'From your data', icon: ChartColumn, run: (editor) => editor.openPanel('newChart')}],
    panels: {newChart: NewChart, chart: ChartPanel},
    openers: {chart: {label: 'Edit chart', run: (editor, id) => editor.openPanel('chart', {id})}},
};
