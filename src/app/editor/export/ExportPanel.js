import {ExportOptions} from 'app/export/ExportOptions';
import {useEditor, useScene} from '../hooks';
import {Panel} from '../Panel';

export function ExportPanel() {
    const editor = useEditor();
    const scene = useScene();
    return (
        <Panel title="Export" gap={12}>
            <ExportOptions scene={scene} readThumbnail={() => editor.capture()} />
        </Panel>
    );
}
