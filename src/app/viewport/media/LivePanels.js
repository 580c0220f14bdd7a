import {memo, useEffect, useSyncExternalStore} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {MOST_LIVE, livePanelsOf} from 'stage/media/livePanels';
import {useAppActive, useLayout, useScreenFocused} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';
import {PanelPage} from '../web/PanelPage';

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

const Content = memo(({content, props, isFlat, setHasPicture}) => {
    const Component = {video: usePorts().VideoView, page: PanelPage}[content];
    useEffect(() => () => setHasPicture(false), [setHasPicture]);
    return <Component {...props} isFlat={isFlat} onShown={() => setHasPicture(true)} />;
});

function Panel({width, height, pose, layer, ...content}) {
    const screen = useLayout();
    const {isFlat} = content;
    const inScene = {zIndex: layer, left: (screen.width - width) / 2, top: (screen.height - height) / 2, opacity: pose ? 1 : 0};
    const nest = (child, transform) => (
        <View collapsable={false} style={isFlat ? styles.fill : {width, height, transform}}>
            {child}
        </View>
    );
    return (
        <View collapsable={false} aria-hidden={!isFlat} style={isFlat ? styles.flat : [styles.inScene, inScene]}>
            {(pose ? transformsOf(pose) : UNBENT).reduceRight(nest, <Content {...content} />)}
        </View>
    );
}

/** The native views of a stage's live panels. It lies directly under the canvas. */
export function LivePanels({stage}) {
    const {subscribe, live} = livePanelsOf(stage);
    const panels = useSyncExternalStore(subscribe, live);
    const [isActive, isFocused] = [useAppActive(), useScreenFocused()];
    // A page that is in use must outlast a visit to another app.
    const running = panels.filter(({isFlat}) => isFlat || (isActive && isFocused));
    return (
        <View collapsable={false} style={styles.panels}>
            {running.map(({key, ...panel}) => (
                <Panel key={key} {...panel} />
            ))}
        </View>
    );
}

/** True while a panel fills the screen. All that lies over it must then make way. */
export function useHasFlatPanel(stage) {
    const {subscribe, live} = livePanelsOf(stage);
    return useSyncExternalStore(subscribe, () => live().some(({isFlat}) => isFlat));
}

const styles = StyleSheet.create({
    panels: {position: 'absolute', inset: 0, overflow: 'hidden'},
    fill: {flex: 1},
    inScene: {position: 'absolute', pointerEvents: 'none'},
    flat: {position: 'absolute', inset: 0, zIndex: MOST_LIVE},
});
