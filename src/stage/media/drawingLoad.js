const BYTES_A_PIXEL = 4;
const WITH_MIPMAPS = 4 / 3;

function trianglesOf(mesh) {
    const {index, attributes, drawRange} = mesh.geometry;
    const corners = Math.min(drawRange.count, (index ?? attributes.position)?.count ?? 0);
    return Math.floor(corners / 3) * (mesh.isInstancedMesh ? mesh.count : 1);
}

/** What a stage's shown objects ask of the GPU: `{triangles, textureBytes}`. */
export function drawingLoadOf(stage) {
    const textures = new Map();
    let triangles = 0;
    for (const {id} of stage.scene.all('objects').filter((object) => stage.isShown(object.id))) {
        stage.viewOf(id).object3d.traverseVisible((part) => {
            if (part.isMesh) {
                triangles += trianglesOf(part);
                Object.values(part.material).forEach((value) => value?.isTexture && textures.set(value.source, value));
            }
        });
    }
    const bytesOf = ({image, generateMipmaps}) => image.width * image.height * BYTES_A_PIXEL * (generateMipmaps ? WITH_MIPMAPS : 1);
    return {triangles, textureBytes: [...textures.values()].reduce((sum, texture) => sum + bytesOf(texture), 0)};
}
