import {BoxGeometry, BufferGeometry, Matrix4, Vector3} from 'three';
import {SOLID} from '../layers';

function collect(part, parentMatrix) {
    if (!part.visible) {
        return [];
    }
    if (part.matrixAutoUpdate) {
        part.updateMatrix();
    }
    const matrix = parentMatrix.clone().multiply(part.matrix);
    const isSurface = part.isMesh && part.layers.isEnabled(SOLID) && part.geometry.attributes.position;
    const geometry = isSurface && (part.isSkinnedMesh ? posedGeometry(part) : part.geometry);
    const own = isSurface ? placementsOf(part, matrix).map((placed) => ({geometry, matrix: placed})) : [];
    return [...own, ...part.children.flatMap((child) => collect(child, matrix))];
}

function placementsOf(mesh, matrix) {
    const placed = (_, index) => new Matrix4().fromArray(mesh.instanceMatrix.array, 16 * index).premultiply(matrix);
    return mesh.isInstancedMesh ? Array.from({length: mesh.count}, placed) : [matrix];
}

/** A skinned mesh's own vertices are where they were before its bones moved them. */
function posedGeometry(mesh) {
    const points = Array.from({length: mesh.geometry.attributes.position.count}, (_, index) => mesh.getVertexPosition(index, new Vector3()));
    return new BufferGeometry().setFromPoints(points).setIndex(mesh.geometry.index);
}

/** What colliders are made from: a model's meshes, or the box of anything else, as `[{geometry, matrix}]` before the object's pose and scale. */
export function meshesOf(stage, id) {
    const bounds = stage.localBounds(id);
    const kind = stage.scene.get(id)?.kind;
    if (bounds.isEmpty() || kind === 'light') {
        return [];
    }
    if (kind === 'model') {
        stage.node(id).updateMatrixWorld(true);
        return collect(stage.viewOf(id).object3d, new Matrix4());
    }
    return [{geometry: new BoxGeometry(...bounds.getSize(new Vector3())), matrix: new Matrix4().setPosition(bounds.getCenter(new Vector3()))}];
}
