import {useImperativeHandle, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {createScene} from 'core/scene';
import {captureStage} from 'stage/capture';
import {StageCanvas} from 'stage/StageCanvas';
import {useAppActive, useScreenFocused} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';
import {useServices} from 'app/providers/ServicesProvider';
import {useStage} from 'app/viewport';

const LOAD_PATIENCE_MS = 2000;

/**
 * Draws one side from its records. A stored thumbnail could be older than the changes, and a headset may send none.
 * Its `ref` gets a function that makes a thumbnail of any entries.
 */
export function SidePicture({label, entries, ref}) {
    const {snapshots} = usePorts();
    const [scene] = useState(() => createScene(entries));
    const stage = useStage(scene, useServices().assets.loaderFor({type: 'own'}));
    const focused = useScreenFocused();
    const active = useAppActive() && focused;

    useImperativeHandle(ref, () => async (wanted) => {
        stage.show(createScene(wanted));
        await Promise.race([stage.whenReady(), new Promise((resolve) => setTimeout(resolve, LOAD_PATIENCE_MS))]);
        return captureStage(stage, snapshots).finally(() => stage.show(scene));
    });

    function fit({nativeEvent: {layout}}) {
        const frameAll = () => stage.view.frame(stage.corners(), {seconds: 0, nearest: 2.5});
        if (layout.width > 0) {
            stage.view.resize(layout.width, layout.height);
            frameAll();
            stage.whenReady().then(frameAll);
        }
    }

    return (
        <View role="img" aria-label={label} onLayout={fit} style={styles.picture}>
            <StageCanvas stage={stage} active={active} />
        </View>
    );
}

const styles = StyleSheet.create({picture: {position: 'absolute', inset: 0, pointerEvents: 'none'}});
