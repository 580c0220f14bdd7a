import {Vector3} from 'three';
import {createSignal} from 'core/signal';
import {withRecentColor} from 'core/sketch/drawing/kit';
import {createGuideDisplay} from './guideDisplay';
import {followHand} from './hand';
import {createLiveLine} from './liveLine';
import {createCursor, createSymmetryMarker} from './markers';
import {createProbe} from './probe';
import {startTool} from './tools';
import {atDepth, headingOf, solidGuideOn, viewPlane} from './viewPlane';

const SLOW_MS = 8;

const AT_FIRST = {
    tool: 'brush',
    straight: false,
    /** Null stands for the plane that follows the view. */
    guide: null,
    depthOffset: 0,
    symmetry: {mirror: false, radial: false, copies: 5, center: new Vector3(), yaw: 0},
    stylusSeen: false,
    fingersDraw: true,
};

/**
 * Drawing on a stage, into a sketchpad: it holds the tools' state, takes the touches, and shows the guide and the line
 * in progress. A stroke goes round React altogether.
 * @param {object} kit the brush and its options, as core/sketch/drawing/kit.js lists them
 */
export function createEasel({stage, pad, kit, onColor, onError}) {
    const {view} = stage;
    const changed = createSignal();
    const probe = createProbe(stage);
    const parts = {line: createLiveLine(), guide: createGuideDisplay(), symmetry: createSymmetryMarker(view), cursor: createCursor(view)};
    let state = {...AT_FIRST, ...kit};
    let hand = null;
    let lineIsStale = false;
    let restUntil = 0;

    function redrawLine() {
        lineIsStale = true;
        stage.invalidate();
    }

    function afterTouch(error) {
        pad.preview([]);
        restUntil = 0;
        redrawLine();
        if (state.tool !== 'eraser' && state.recentColors[0] !== state.color) {
            easel.set({recentColors: withRecentColor(state.recentColors, state.color)});
        }
        return error && onError(error);
    }

    function begin(start) {
        if (start.stylus && !state.stylusSeen) {
            easel.set({stylusSeen: true, fingersDraw: false});
        }
        if (state.tool === 'view' || !(start.stylus || state.fingersDraw)) {
            return null;
        }
        const gesture = startTool({easel, pad, probe, accent: stage.palette.accent, onColor});
        hand = followHand({stage, gesture, start, onChange: redrawLine, onOver: afterTouch});
        return hand;
    }

    /** While one finger is busy drawing, two do its usual job. */
    function slide(dx, dy) {
        const orbits = state.fingersDraw && state.tool !== 'view';
        if (orbits) {
            view.orbit(dx, dy);
        }
        return orbits;
    }

    /** A very long line rests for as long as it took to mesh, so that touches always get half of the time. */
    function showLine() {
        const start = performance.now();
        if (start < restUntil) {
            stage.invalidate();
            return;
        }
        lineIsStale = false;
        parts.line.show(hand?.shown());
        const cost = performance.now() - start;
        restUntil = cost > SLOW_MS ? start + 2 * cost : 0;
    }

    function showParts() {
        const {accent, dark} = stage.palette;
        parts.guide.show(state.tool === 'sheet' ? easel.viewPlane() : easel.guide(), accent);
        parts.symmetry.show(state.symmetry, accent);
        parts.cursor.show(hand?.ray(), dark ? 'white' : accent);
        if (lineIsStale) {
            showLine();
        }
    }

    const easel = {
        state: () => state,
        subscribe: changed.on,
        set(changes) {
            state = {...state, ...changes};
            stage.invalidate();
            changed.emit();
        },
        viewPlane: () => viewPlane(view, state),
        guide: () => state.guide ?? easel.viewPlane(),

        /** 'plane', 'surface', 'sphere', 'cylinder', or 'sheet', which the next line draws. */
        chooseGuide(shape) {
            const solid = (shape === 'sphere' || shape === 'cylinder') && solidGuideOn(easel.viewPlane(), shape);
            easel.set({guide: shape === 'surface' ? {shape} : solid || null, tool: shape === 'sheet' ? 'sheet' : 'brush'});
        },
        setPinned: (pinned) => easel.set({guide: pinned ? {...easel.viewPlane(), loose: false} : null, tool: 'brush'}),
        setDepth: (depth) => easel.set(state.guide?.shape === 'plane' ? {guide: atDepth(state.guide, depth)} : {depthOffset: depth - easel.viewPlane().reach}),

        /** Symmetry that is switched on takes its axis from the middle of the guide. */
        setSymmetry(changes) {
            const {symmetry} = state;
            const axis = !symmetry.mirror && !symmetry.radial && {center: easel.guide().center ?? easel.viewPlane().center, yaw: headingOf(view.camera)};
            easel.set({symmetry: {...symmetry, ...axis, ...changes}});
        },

        dispose() {
            stops.forEach((stop) => stop());
            Object.values(parts).forEach((part) => part.dispose());
            stage.invalidate();
        },
    };

    const stops = [stage.touch.push({begin, slide}), stage.beforeRender(showParts)];
    Object.values(parts).forEach((part) => stage.overlay.add(part.object3d));
    stage.invalidate();
    return easel;
}
