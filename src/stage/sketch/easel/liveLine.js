import {Box3, Group} from 'three';
import {meshPath} from 'core/sketch/mesh/meshPath';
import {acquireMaterials} from '../materials';
import {geometryOf, meshOf} from '../pieceMesh';

/** The line under the finger. Its small buffers are replaced whole, since a phone's GL layer can't update part of one. */
export function createLiveLine() {
    const object3d = new Group();
    const materials = acquireMaterials();

    function clear() {
        object3d.children.forEach((mesh) => mesh.geometry.dispose());
        object3d.clear();
    }

    return {
        object3d,
        /** Takes a line's `shown()`, or nothing. Symmetric copies share one geometry. */
        show(line) {
            clear();
            for (const piece of line?.paths.flatMap((path) => meshPath(path, line.style).pieces) ?? []) {
                const geometry = geometryOf(piece, new Box3());
                for (const matrix of line.placements) {
                    const placed = {matrix, matrixAutoUpdate: false, matrixWorldNeedsUpdate: true, frustumCulled: false};
                    object3d.add(Object.assign(meshOf(geometry, piece.finish, materials.value), placed));
                }
            }
        },
        dispose() {
            clear();
            object3d.removeFromParent();
            materials.release();
        },
    };
}
