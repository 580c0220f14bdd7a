import {createContext, useContext, useEffect, useLayoutEffect, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {StageCanvas} from 'stage/StageCanvas';
import {useAppActive, useLayout, useReduceMotion, useScreenFocused} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';
import {LivePanels, MediaNotices, useHasFlatPanel} from './media';
import {createStageGesture} from './stageGesture';

const ViewportContext = createContext(null);

/**
 * A stage that fills the screen, with `underlay` behind it and the children, its controls, over it.
 * It keeps its size when panels or the keyboard open, so the GL surface is never rebuilt for them.
 * A web view reloads if it is moved in the tree, so scene and controls step aside for a Web Panel that opens under them.
 */
export function Viewport({stage, underlay, covered, children}) {
    const {pointerExtras, onStage, paceFrames} = usePorts();
    const {width, height} = useLayout();
    const focused = useScreenFocused();
    const active = useAppActive() && focused && !covered;
    const reduceMotion = useReduceMotion();
    const isAside = useHasFlatPanel(stage) && !covered;
    const surface = useRef(null);
    const gesture = useMemo(() => createStageGesture(stage.touch), [stage]);
    const context = useMemo(() => ({stage, surface, active}), [stage, active]);

    useLayoutEffect(() => stage.view.resize(width, height), [stage, width, height]);
    useEffect(() => {
        stage.view.reduceMotion = reduceMotion;
    }, [stage, reduceMotion]);
    useEffect(() => pointerExtras?.attach(surface, stage.view), [stage, pointerExtras]);
    useEffect(() => {
        if (active) {
            onStage?.(stage);
        }
        return stage.touch.cancel;
    }, [stage, active, onStage]);

    return (
        <ViewportContext value={context}>
            <View style={styles.viewport}>
                <View aria-hidden={covered} style={[styles.picture, {width, height}]}>
                    {underlay}
                </View>
                {!covered && <LivePanels stage={stage} />}
                <View collapsable={false} aria-hidden={isAside} style={[styles.controls, isAside && {transform: [{translateX: -2 * width}]}]}>
                    <View aria-hidden={covered} style={[styles.picture, {width, height}]}>
                        <View style={styles.canvas}>
                            <StageCanvas stage={stage} active={active} beforeFrame={paceFrames} />
                        </View>
                        <GestureDetector gesture={gesture}>
                            <View ref={surface} collapsable={false} role="img" aria-label="3D view" style={StyleSheet.absoluteFill} />
                        </GestureDetector>
                        <MediaNotices stage={stage} />
                    </View>
                    <View style={styles.controls}>{children}</View>
                </View>
            </View>
        </ViewportContext>
    );
}

/** False while the viewport is out of sight. */
export const useViewportActive = () => useContext(ViewportContext).active;

/** Takes up the room between a viewport's bars and panels, and centres the view on it. Its children float over the scene. */
export function ClearArea({style, children}) {
    const {stage, surface} = useContext(ViewportContext);
    const area = useRef(null);
    function measure() {
        surface.current?.measureInWindow((left, top, fullWidth, fullHeight) =>
            area.current?.measureInWindow((x, y, width, height) => {
                if (width > 0 && height > 0) {
                    stage.view.setClearArea({x: (x - left) / fullWidth, y: (y - top) / fullHeight, width: width / fullWidth, height: height / fullHeight});
                }
            }),
        );
    }
    return (
        <View ref={area} collapsable={false} onLayout={measure} style={[styles.controls, style]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    viewport: {flex: 1, overflow: 'hidden'},
    picture: {position: 'absolute', left: 0, top: 0},
    canvas: {position: 'absolute', inset: 0, pointerEvents: 'none'},
    controls: {flex: 1, pointerEvents: 'box-none'},
});
