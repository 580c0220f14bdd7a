export {WebPanels} from './WebPanels';
