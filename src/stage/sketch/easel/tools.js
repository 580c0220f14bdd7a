import {TOUCH_SLACK, startBrushGesture} from 'core/sketch/drawing/brushGesture';
import {startPlaceGesture, startSheetGesture} from 'core/sketch/drawing/guideGestures';
import {startRubGesture} from 'core/sketch/drawing/rubGesture';

/**
 * Starts the gesture of the tool in hand.
 * @returns {{move: (touch) => void, end?: (touch) => void, shown?: () => object, share?: () => void, waits?: boolean}}
 * One that `waits` changes things as it moves, so it hears of a touch only once that is known not to be half a pinch.
 */
export function startTool({easel, pad, probe, accent, onColor}) {
    const state = easel.state();
    const {brush, color, size, smoothing, straight, varyWidth, joinStrokes, symmetry, guide} = state;
    const backToBrush = (changes) => easel.set({...changes, tool: 'brush'});
    const rub = (onStrokes) => ({...startRubGesture({pad, probe, onStrokes}), waits: true});
    const place = ({center}, onPlace) => ({
        ...startPlaceGesture({plane: {...easel.viewPlane(), center}, probe, onPlace, onEnd: () => backToBrush()}),
        waits: true,
    });

    return {
        brush: () => startBrushGesture({pad, probe, guideNow: easel.guide, brush, color, size, smoothing, straight, varyWidth, joinStrokes, symmetry}),
        eraser: () => rub(pad.erase),
        recolor: () => rub((ids, gesture) => pad.recolor(ids, color, gesture)),
        eyedropper: () => ({move() {}, end: ({ray, pointAngle}) => onColor(probe.color(ray, TOUCH_SLACK * pointAngle))}),
        sheet: () => startSheetGesture({plane: easel.viewPlane(), color: accent, onSheet: (sheet) => backToBrush({guide: sheet})}),
        moveGuide: () => place(guide, (center) => easel.set({guide: {...guide, center}})),
        moveAxis: () => place(symmetry, (center) => easel.set({symmetry: {...symmetry, center}})),
    }[state.tool]();
}
