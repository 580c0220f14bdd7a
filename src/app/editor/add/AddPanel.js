import {LIMITS} from 'core/limits';
import {Notice, useLayout} from 'app/components';
import {useEditor, useScene} from '../hooks';
import {Panel} from '../Panel';
import {Tile, TileGrid} from '../Tile';

export function AddPanel() {
    const editor = useEditor();
    const {short} = useLayout();
    const count = useScene().count('objects');
    return (
        <Panel title="Add to scene" subtitle={`${count} of ${LIMITS.sceneObjects} objects`}>
            {count >= LIMITS.sceneObjects ? (
                <Notice tone="warning" message={`Limit reached: a scene holds ${LIMITS.sceneObjects} objects`} detail="Delete one to make room." />
            ) : (
                <TileGrid>
                    {editor.toolbox.addTiles.map(({run, hint, ...tile}) => (
                        <Tile
                            key={tile.title}
                            {...tile}
                            hint={short ? undefined : hint}
                            onPress={() => {
                                editor.closePanel();
                                run(editor);
                            }}
                        />
                    ))}
                </TileGrid>
            )}
        </Panel>
    );
}
