import {createChartView} from './chartView';

export const chartViews = {chart: createChartView};
