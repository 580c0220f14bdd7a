import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import {ImporterHost} from './ImporterHost';
import {ImportNotices} from './ImportNotices';
import {ModelInspector} from './ModelInspector';
import {VideoInspector} from './VideoInspector';

const importing = (pick) => (editor) => editor.store.getState().pickAndImport(pick);

export const mediaTool = {
    addTiles: [
        {title: 'Files', hint: 'On this device', icon: FolderOpen, run: importing((pickers) => pickers.pickFiles({multiple: true}))},
        {title: 'Photos', hint: 'Pictures, videos', icon: Images, run: importing((pickers) => pickers.pickPhotos({multiple: true, videos: true}))},
    ],
    inspectors: {model: ModelInspector, video: VideoInspector},
    Notices: ImportNotices,
    Overlay: ImporterHost,
};
