import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {createScene} from 'core/scene';
import {StageCanvas} from 'stage/StageCanvas';
import {useAppActive, useScreenFocused} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useStage} from 'app/viewport';

/** Draws one side from its records. A stored thumbnail could be older than the changes, and a headset may send none. */
export function SidePicture({label, entries}) {
    const [scene] = useState(() => createScene(entries));
    const stage = useStage(scene, useServices().assets.loaderFor({type: 'own'}));
    const focused = useScreenFocused();
    const active = useAppActive() && focused;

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
