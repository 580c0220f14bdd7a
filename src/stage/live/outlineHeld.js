import {createOutline} from '../outline';

/** Outlines the objects that `heldIds()` names in a participant's colour, until the returned function is called. */
export function outlineHeld(stage, heldIds, color) {
    const outline = createOutline();
    const stopPreparing = stage.beforeRender(() => {
        const ids = stage.playing ? [] : heldIds().filter(stage.isShown);
        const items = ids.map(stage.viewOf).map((view) => ({view, content: view.object3d.parent}));
        outline.prepare({items, box: stage.boundsOf(ids), color, view: stage.view, renderTo: stage.surface().renderTo});
    });
    stage.overlay.add(outline.object3d);
    stage.invalidate();
    return () => {
        stopPreparing();
        outline.object3d.removeFromParent();
        outline.dispose();
        stage.invalidate();
    };
}
