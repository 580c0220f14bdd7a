export {ChartReadout} from './ChartReadout';
