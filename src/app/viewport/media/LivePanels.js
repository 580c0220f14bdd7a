import {memo, useEffect, useSyncExternalStore} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {livePanelsOf} from 'stage/media/livePanels';
import {useAppActive, useScreenFocused} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';

// Android's camera stands this much further back than the perspective that it is given.
const PERSPECTIVE_EXCESS = Platform.OS === 'android' ? 1.00623 : 1;

const radians = (angle) => `${angle.toFixed(6)}rad`;

const transformsOf = ({x, y, outerTurn, scaleX, scaleY, middleTurn, perspective, tilt, innerTurn}) => [
    [{translateX: x}, {translateY: y}, {rotate: radians(outerTurn)}, {scaleX}, {scaleY}],
    [{rotate: radians(middleTurn)}],
    [{perspective: perspective / PERSPECTIVE_EXCESS}, {rotateY: radians(tilt)}],
    [{rotate: radians(innerTurn)}],
];

const UNBENT = [undefined, undefined, undefined, undefined];

const Content = memo(({port, props, setHasPicture}) => {
    const Component = usePorts()[port];
    useEffect(() => () => setHasPicture(false), [setHasPicture]);
    return <Component {...props} onShown={() => setHasPicture(true)} />;
});

function Panel({width, height, pose, layer, ...content}) {
    const nest = (child, transform) => (
        <View collapsable={false} style={{width, height, transform}}>
            {child}
        </View>
    );
    return (
        <View style={[styles.panel, {zIndex: layer, marginLeft: -width / 2, marginTop: -height / 2}, !pose && styles.unseen]}>
            {(pose ? transformsOf(pose) : UNBENT).reduceRight(nest, <Content {...content} />)}
        </View>
    );
}

/** The native views of a stage's live panels. It lies directly under the canvas, and is the same size. */
export function LivePanels({stage}) {
    const {subscribe, live} = livePanelsOf(stage);
    const panels = useSyncExternalStore(subscribe, live);
    const [isActive, isFocused] = [useAppActive(), useScreenFocused()];
    return (
        <View aria-hidden style={styles.panels}>
            {isActive && isFocused && panels.map(({key, ...panel}) => <Panel key={key} {...panel} />)}
        </View>
    );
}

const styles = StyleSheet.create({
    panels: {position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none'},
    panel: {position: 'absolute', left: '50%', top: '50%'},
    unseen: {opacity: 0},
});
