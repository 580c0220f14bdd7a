import {Box3, DoubleSide, Mesh, MeshBasicMaterial, PlaneGeometry, Vector3} from 'three';
import {planeSize} from 'core/media/sizes';

// A box with no depth would slip through rays and collisions.
const THICKNESS = 0.004;

const boxOf = (width, height, depth) => new Box3().setFromCenterAndSize(new Vector3(), new Vector3(width, height, depth));

export const planePlaceholderBox = () => boxOf(1, 0.7, 0.02);

/** An upright plane in a picture's proportions. It is unlit, so that the picture keeps its colours in any light. */
export function createPlane(picture, look) {
    const [width, height] = planeSize(picture);
    const object3d = new Mesh(new PlaneGeometry(), new MeshBasicMaterial({side: DoubleSide, forceSinglePass: true, toneMapped: false, ...look}));
    object3d.scale.set(width, height, 1);
    object3d.castShadow = true;
    return {object3d, box: boxOf(width, height, THICKNESS)};
}
