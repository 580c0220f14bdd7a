import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {useLatest, useToast} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';
import {Viewport, useStage} from 'app/viewport';
import {ArrangeMode} from './arrange/ArrangeMode';
import {createEditor} from './createEditor';
import {EditorContext} from './hooks';
import {toolbox} from './tools';

const renderAll = (components) => components.map((Part, index) => <Part key={index} />);

/**
 * The editor of one open scene. `status` stands under the title. `onSave` and `onBack` are given the editor;
 * a scene that isn't the user's own has no `sceneId` and no `onSave`. `onReady` gets the editor once.
 */
export function Editor({scene, sceneId, loader, status, notice, onSave, onBack, onNavigate, onReady}) {
    const ports = usePorts();
    const toast = useToast();
    const stage = useStage(scene, loader);
    const latest = useLatest({onSave, onNavigate, onReady});
    const [editor] = useState(() => {
        const made = createEditor({
            sceneId,
            scene,
            stage,
            ports,
            toolbox,
            onRefusal: toast.error,
            save: () => latest.current.onSave(made),
            navigate: (route, params) => latest.current.onNavigate(route, params),
        });
        return made;
    });
    useEffect(() => {
        latest.current.onReady?.(editor);
        return editor.close;
    }, [editor, latest]);

    const mode = useStore(editor.store, (state) => state.mode);
    const Mode = toolbox.modes.get(mode?.key);
    // A tool may put a question in the way, as `mayLeave` in the store.
    const back = async () => ((await editor.store.getState().mayLeave?.()) ?? true) && onBack(editor);
    const shownStatus = toolbox.statuses.reduce((inner, Status) => <Status>{inner}</Status>, status);
    return (
        <EditorContext value={editor}>
            <Viewport stage={stage} covered={Mode?.coversScene} underlay={renderAll(toolbox.underlays)}>
                {renderAll(toolbox.marks)}
                {Mode ? <Mode {...mode.params} onBack={back} /> : <ArrangeMode status={shownStatus} notice={notice} onBack={back} />}
                {renderAll(toolbox.overlays)}
            </Viewport>
        </EditorContext>
    );
}
