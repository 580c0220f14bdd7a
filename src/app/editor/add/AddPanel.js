import {LIMITS} from 'core/limits';
import {Notice} from 'app/components';
import {useEditor, useScene} from '../hooks';
import {Panel} from '../Panel';
import {TileGrid} from '../TileGrid';

export function AddPanel() {
    const editor = useEditor();
    const count = useScene().count('objects');
    const tiles = editor.toolbox.addTiles.map(({run, ...tile}) => ({
        ...tile,
        onPress() {
            editor.closePanel();
            run(editor);
        },
    }));
    return (
        <Panel title="Add to scene" subtitle={`${count} of ${LIMITS.sceneObjects} objects`}>
            {count >= LIMITS.sceneObjects ? (
                <Notice tone="warning" message={`Limit reached: a scene holds ${LIMITS.sceneObjects} objects`} detail="Delete one to make room." />
            ) : (
                <TileGrid tiles={tiles} />
            )}
        </Panel>
    );
}
