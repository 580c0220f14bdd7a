import {Vector3} from 'three';
import {createOutline} from '../outline';

/** Outlines objects in a participant's colour, until the returned function is called. */
export function outlineHeld(stage, objectIds, color) {
    const outline = createOutline();
    const stopPreparing = stage.beforeRender(() => {
        const ids = stage.playing ? [] : objectIds.filter(stage.isShown);
        const contents = ids.map((id) => stage.viewOf(id).object3d.parent);
        outline.prepare({contents, corners: stage.corners(ids), color, view: stage.view, renderTo: stage.surface().renderTo});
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

/** The point on screen just above some objects, or null when a tag of `height` there wouldn't be clear of the bars and panels. */
export function spotAbove(stage, objectIds, height) {
    const box = stage.boundsOf(objectIds.filter(stage.isShown));
    if (stage.playing || box.isEmpty()) {
        return null;
    }
    const {x, y, behind} = stage.project(box.getCenter(new Vector3()).setY(box.max.y));
    const {size} = stage.view;
    const area = stage.view.clearArea();
    const isAcross = x > area.x * size.width && x < (area.x + area.width) * size.width;
    const isDown = y - height > area.y * size.height && y < (area.y + area.height) * size.height;
    return !behind && isAcross && isDown ? {x: Math.round(x), y: Math.round(y)} : null;
}
