import {StyleSheet} from 'react-native';
import {LIMITS} from 'core/limits';
import {Notice, useLayout} from 'app/components';
import {useTheme} from 'app/theme';
import {useEditor, useScene} from '../hooks';
import {Panel} from '../Panel';
import {Tile, TileGrid} from '../Tile';

// With less height, the tiles drop their hints so that all are in sight.
const ROOM_FOR_HINTS = 560;

export function AddPanel() {
    const editor = useEditor();
    const compact = useLayout().height / useTheme().textScale < ROOM_FOR_HINTS;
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
                            {...(compact ? {style: styles.third} : {hint})}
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

const styles = StyleSheet.create({third: {flexBasis: '30%', paddingVertical: 10}});
