import {useLayout} from 'app/components';
import {useEditor, useEditorState} from '../hooks';

/** True where the object list, the scene and a panel all fit side by side. */
export const useRoomy = () => useLayout().width >= 1100;

/** The tools' buttons, sorted into where this screen has room for them: `{bar, header, more}`. */
export function useToolButtons() {
    const editor = useEditor();
    const open = useEditorState((state) => state.panel?.key);
    const places = useRoomy() ? {bar: 'bar', tabletBar: 'bar', tabletHeader: 'header'} : {bar: 'bar'};
    const sorted = {bar: [], header: [], more: []};
    for (const {label, hint, icon, place, panel, run} of editor.toolbox.buttons.filter(({ownerOnly}) => editor.sceneId || !ownerOnly)) {
        const active = Boolean(panel) && panel === open;
        const toggle = () => (active ? editor.closePanel() : editor.openPanel(panel));
        sorted[places[place] ?? 'more'].push({label, hint, icon, active, onPress: () => (run ? run(editor) : toggle())});
    }
    return sorted;
}
