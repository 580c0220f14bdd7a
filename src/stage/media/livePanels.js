import isEqual from 'fast-deep-equal';
import {Mesh, MeshBasicMaterial, NoBlending} from 'three';
import {factorProjection} from 'core/media/panelTransform';
import {createSignal} from 'core/signal';
import {DECOR, putOnLayer} from '../layers';
import {projectPanel} from './panelProjection';
import {perStage} from './perStage';

export const MOST_LIVE = 3;
// A panel that is live stays so until another is clearly larger, or the two would keep swapping.
const ADVANTAGE = 1.5;

// It writes depth and clears colour, so what is in front still covers the view that shows through it.
function createHole(plane, stage) {
    const material = new MeshBasicMaterial({color: 0, opacity: 0, blending: NoBlending, toneMapped: false, polygonOffset: true, polygonOffsetUnits: -4});
    const hole = Object.assign(putOnLayer(new Mesh(plane.geometry, material), DECOR), {renderOrder: 1, visible: false});
    // A thumbnail has nothing under it, so it keeps the poster.
    hole.onBeforeRender = (renderer, _scene, camera) => {
        material.colorWrite = camera === stage.camera && !renderer.getRenderTarget();
    };
    plane.add(hole);
    return hole;
}

const claimOf = ({isLive, isHeard, isFlat, sight}) => (isFlat ? 1000 : 0) + (isHeard ? 100 : 0) + ((sight?.area ?? 0) + 1e-9) * (isLive ? ADVANTAGE : 1);

/**
 * GL has no video or web page textures on a phone. A live panel is a native view that lies under the canvas, bent to
 * match a plane, and seen through a hole in that plane. The few largest are live; the rest show their plane.
 */
export const livePanelsOf = perStage((stage) => {
    const panels = new Set();
    const changed = createSignal();
    let live = [];
    let keys = 0;

    function arrange() {
        const wanted = [...panels].filter(({id, props, isFlat}) => props && (isFlat || stage.isShown(id)));
        wanted.forEach((panel) => (panel.sight = projectPanel(panel, stage.camera, stage.view.size)));
        const chosen = wanted.sort((a, b) => claimOf(b) - claimOf(a)).slice(0, MOST_LIVE);
        for (const panel of panels) {
            panel.isLive = chosen.includes(panel);
            panel.hole.visible = panel.isLive && panel.hasPicture && Boolean(panel.sight);
        }
        const next = [...panels]
            .filter(({isLive}) => isLive)
            .map(({key, content, width, height, props, isFlat, sight, setHasPicture}) => ({
                ...{key, content, width, height, props, isFlat, setHasPicture},
                pose: sight && !isFlat ? factorProjection(sight.homography) : null,
                layer: chosen.filter((other) => other.sight?.depth > sight?.depth).length,
            }));
        if (!isEqual(next, live)) {
            live = next;
            changed.emit();
        }
    }
    stage.beforeRender(arrange);

    return {
        live: () => live,
        subscribe: changed.on,

        /**
         * Adds a panel for the object `id`. `plane` is a mesh with a unit PlaneGeometry, `content` is 'video' or 'page',
         * and `width` and `height` are its view's size in points. That view gets the panel's props and `onShown`, to
         * call once it has something to show.
         */
        add({id, plane, content, width, height}) {
            const panel = {id, plane, content, width, height, key: keys++, hole: createHole(plane, stage), hasPicture: false};
            const change = (fields) => {
                Object.assign(panel, fields);
                stage.invalidate();
            };
            panel.setHasPicture = (hasPicture) => change({hasPicture});
            panels.add(panel);
            return {
                /** Without props the panel isn't live. One that `isHeard` stays live out of sight, and one that `isFlat` fills the screen. */
                set: (props, {isHeard = false, isFlat = false} = {}) => change({props, isHeard, isFlat}),
                isLive: () => Boolean(panel.isLive),
                remount: () => change({key: keys++, hasPicture: false}),
                remove() {
                    panels.delete(panel);
                    stage.invalidate();
                },
            };
        },
    };
});
