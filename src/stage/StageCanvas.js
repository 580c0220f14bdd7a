import {memo, useEffect, useLayoutEffect, useRef} from 'react';
import {Canvas, useFrame, useThree} from '@react-three/fiber';
import {WebGLRenderer, setConsoleFunction} from 'three';
import {createSurface} from './surface';

// After a pause the time since the last frame is no time that anything should move by.
const LONGEST_FRAME_SECONDS = 0.1;
// A phone resizes its GL buffers a little after the layout, which discards or stretches what was drawn meanwhile.
const REDRAWS_AFTER_RESIZE_MS = [100, 400];
const UNTOUCHABLE = {pointerEvents: 'none'};
const RESIZE = {offsetSize: true, scroll: false};
// Fiber makes a Clock for every canvas, and three warns about each.
setConsoleFunction((level, message, ...details) => message.startsWith('THREE.Clock:') || console[level](message, ...details));

const surfaces = new WeakMap();

function createRenderer({canvas}) {
    const renderer = new WebGLRenderer({canvas, alpha: true, antialias: true, powerPreference: 'high-performance'});
    surfaces.set(renderer, createSurface(renderer));
    return renderer;
}

function useRedrawAfterResize(invalidate) {
    const size = useThree(({size: {width, height}}) => `${width}×${height}`);
    const last = useRef(size);
    useEffect(() => {
        const timers = size === last.current ? [] : REDRAWS_AFTER_RESIZE_MS.map((ms) => setTimeout(() => invalidate(), ms));
        last.current = size;
        return () => timers.forEach((timer) => clearTimeout(timer));
    }, [size, invalidate]);
}

function Driver({stage, active, beforeFrame}) {
    const renderer = useThree((state) => state.gl);
    const invalidate = useThree((state) => state.invalidate);
    useLayoutEffect(() => {
        const surface = active ? {...surfaces.get(renderer), requestFrame: () => invalidate()} : null;
        stage.setSurface(surface);
        // Android makes the next context before the last one's tree is gone.
        return () => stage.surface() === surface && stage.setSurface(null);
    }, [stage, renderer, invalidate, active]);
    useRedrawAfterResize(invalidate);
    useFrame((_, seconds) => {
        const surface = stage.surface();
        if (surface?.renderer !== renderer) {
            return;
        }
        beforeFrame?.(renderer.getContext());
        // On Android a screen that comes back is active a moment before it has its new context.
        if (!surface.isLost()) {
            stage.draw(Math.min(seconds, LONGEST_FRAME_SECONDS));
        }
    }, 1);
    return null;
}

/** Gives a stage a GL context and a frame loop. Nothing is drawn unless it is `active`. `beforeFrame(gl)` may hold a frame back. */
export const StageCanvas = memo((props) => (
    <Canvas gl={createRenderer} frameloop="demand" shadows="percentage" resize={RESIZE} style={UNTOUCHABLE}>
        <Driver {...props} />
    </Canvas>
));
