export {LivePanels} from './LivePanels';
export {MediaNotices} from './MediaNotices';
