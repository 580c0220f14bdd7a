import CodeXml from 'lucide-react-native/icons/code-xml';
import {PlayConsole} from './PlayConsole';
import {ScriptMode} from './ScriptMode';
import {ScriptsPanel} from './ScriptsPanel';

function open({store, enterMode, openPanel}) {
    const {selection} = store.getState();
    return selection.length === 1 ? enterMode('script', {objectId: selection[0]}) : openPanel('scripts');
}

export const scriptTool = {
    button: {label: 'Script', hint: 'Write code', icon: CodeXml, place: 'tabletBar', panel: 'scripts', run: open},
    panels: {scripts: ScriptsPanel},
    modes: {script: ScriptMode},
    Overlay: PlayConsole,
};
