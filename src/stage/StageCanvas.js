import {memo, useLayoutEffect} from 'react';
import {Canvas, useFrame, useThree} from '@react-three/fiber';
import {WebGLRenderer} from 'three';
import {createSurface} from './surface';

// After a pause the time since the last frame is no time that anything should move by.
const LONGEST_FRAME_SECONDS = 0.1;
const UNTOUCHABLE = {pointerEvents: 'none'};
const RESIZE = {offsetSize: true, scroll: false};
const surfaces = new WeakMap();

function createRenderer({canvas}) {
    const renderer = new WebGLRenderer({canvas, alpha: true, antialias: true, powerPreference: 'high-performance'});
    surfaces.set(renderer, createSurface(renderer));
    return renderer;
}

function Driver({stage, active}) {
    const renderer = useThree((state) => state.gl);
    const invalidate = useThree((state) => state.invalidate);
    useLayoutEffect(() => {
        const surface = active ? {...surfaces.get(renderer), requestFrame: () => invalidate()} : null;
        stage.setSurface(surface);
        // Android makes the next context before the last one's tree is gone.
        return () => stage.surface() === surface && stage.setSurface(null);
    }, [stage, renderer, invalidate, active]);
    useFrame((_, seconds) => stage.surface()?.renderer === renderer && stage.draw(Math.min(seconds, LONGEST_FRAME_SECONDS)), 1);
    return null;
}

/** Gives a stage a GL context and a frame loop. Nothing is drawn unless it is `active`. */
export const StageCanvas = memo(({stage, active}) => (
    <Canvas gl={createRenderer} frameloop="demand" shadows="percentage" resize={RESIZE} style={UNTOUCHABLE}>
        <Driver stage={stage} active={active} />
    </Canvas>
));
