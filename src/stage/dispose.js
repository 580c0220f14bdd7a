/** Takes an object out of the picture and frees its geometries and materials. Textures stay with whoever made them. */
export function disposeTree(object3d) {
    object3d.removeFromParent();
    object3d.traverse((part) => {
        part.geometry?.dispose();
        [part.material].flat().forEach((material) => material?.dispose());
        if (part.isInstancedMesh || part.isLight) {
            part.dispose();
        }
    });
}
