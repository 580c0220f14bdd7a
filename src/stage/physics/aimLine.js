import {Group, Mesh, MeshBasicMaterial, SphereGeometry} from 'three';
import {disposeTree} from '../dispose';

const DOTS = 10;

/** A row of dots that shows where a flick will send a body. */
export function createAimLine(stage) {
    const geometry = new SphereGeometry(1, 12, 6);
    const material = new MeshBasicMaterial({color: stage.palette.accent, toneMapped: false});
    const dots = new Group().add(...Array.from({length: DOTS}, () => new Mesh(geometry, material)));
    return {
        /** From a point in the world, along `reach`. */
        show(from, reach) {
            dots.children.forEach((dot, index) => {
                dot.position.copy(from).addScaledVector(reach, (index + 1) / DOTS);
                dot.scale.setScalar(stage.view.metresPerPoint(dot.position) * (4.5 - (2.5 * index) / DOTS));
            });
            stage.overlay.add(dots);
            stage.invalidate();
        },
        dispose() {
            disposeTree(dots);
            stage.invalidate();
        },
    };
}
