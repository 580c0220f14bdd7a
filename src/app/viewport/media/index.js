export {LivePanels, useHasFlatPanel} from './LivePanels';
export {MediaNotices} from './MediaNotices';
