import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {createScene} from 'core/scene';
import {StageCanvas} from 'stage/StageCanvas';
import {useAppActive, useScreenFocused} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useStage} from 'app/viewport';

/** Draws one side from its records. A stored thumbnail could be older than the changes, and a headset may send none. */
export function SidePicture({label, entries, pictures}) {
    const [scene] = useState(() => createScene(entries));
    const stage = useStage(scene, useServices().assets.loaderFor({type: 'own'}));
    const focused = useScreenFocused();
    const active = useAppActive() && focused;

    useEffect(() => pictures.add(stage), [pictures, stage]);

    function fit({nativeEvent: {layout}}) {
        if (layout.width > 0) {
            stage.view.resize(layout.width, layout.height);
            pictures.frame();
            stage.whenReady().then(pictures.frame);
        }
    }

    return (
        <View role="img" aria-label={label} onLayout={fit} style={styles.picture}>
            <StageCanvas stage={stage} active={active} />
        </View>
    );
}

const styles = StyleSheet.create({picture: {position: 'absolute', inset: 0, pointerEvents: 'none'}});
