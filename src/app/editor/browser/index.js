import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import {webPanelsOf} from 'stage/browser/webPanels';
import {SearchMode} from '../catalog/SearchMode';
import {BrowserMode} from './BrowserMode';
import {OpenPageButton} from './OpenPageButton';
import {PanelConsent} from './PanelConsent';
import {WebPanelInspector} from './WebPanelInspector';

export const browserTool = {
    addTiles: [
        {title: 'Search', hint: '3D, GIF, video', icon: Search, run: (editor) => editor.enterMode('search')},
        {title: 'Browser', hint: 'From the web', icon: Globe, run: (editor) => editor.enterMode('browser')},
    ],
    modes: {search: SearchMode, browser: BrowserMode},
    inspectors: {webPanel: WebPanelInspector},
    openers: {webPanel: {label: 'Open page', run: (editor, id) => webPanelsOf(editor.stage).open(id)}},
    Notices: OpenPageButton,
    Overlay: PanelConsent,
};
