import {StyleSheet, View} from 'react-native';
import {useLayout} from 'app/components';
import {ClearArea} from 'app/viewport';

/**
 * Arranges the editor's bars around the scene: `header` on top, `panel` below or at the side, `sidebar` at the left.
 * The children float over the scene, in a padded column.
 */
export function EditorLayout({header, sidebar, panel, children}) {
    const {wide, insets} = useLayout();
    const padding = {
        paddingLeft: 12 + (sidebar ? 0 : insets.left),
        paddingRight: 12 + (panel && wide ? 0 : insets.right),
        paddingBottom: panel && !wide ? 12 : Math.max(12, insets.bottom),
    };
    return (
        <>
            {header}
            <View style={[styles.body, wide && styles.sideBySide]}>
                {sidebar}
                <ClearArea style={[styles.clear, padding]}>{children}</ClearArea>
                {panel}
            </View>
        </>
    );
}

/** Pushes what follows it to the bottom, and lets touches through to the scene. */
export const Spacer = () => <View style={styles.spacer} />;

const styles = StyleSheet.create({
    body: {flex: 1, pointerEvents: 'box-none'},
    sideBySide: {flexDirection: 'row'},
    clear: {paddingTop: 12, gap: 8, overflow: 'hidden'},
    spacer: {flex: 1, pointerEvents: 'none'},
});
