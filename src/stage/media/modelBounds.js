import {Box3, Matrix4, Sphere, Vector3} from 'three';

// Past this many vertices in all, instances are measured by their boxes.
const EXACT_INSTANCE_VERTICES = 200000;

const isBent = (part) => part.isSkinnedMesh || part.morphTargetInfluences?.some(Boolean);

function boxUnder(part, matrix) {
    const {position} = part.geometry.attributes;
    const [box, point, bent] = [new Box3(), new Vector3(), isBent(part)];
    for (let index = 0; index < position.count; index++) {
        box.expandByPoint((bent ? part.getVertexPosition(index, point) : point.fromBufferAttribute(position, index)).applyMatrix4(matrix));
    }
    return box;
}

// Quarter turns and scaling take a box to a box, so the one that the file states is exact.
function keepsAxes({elements}) {
    return [0, 4, 8].every((column) => {
        const sizes = elements.slice(column, column + 3).map(Math.abs);
        return sizes[0] + sizes[1] + sizes[2] <= Math.max(...sizes) * 1.0001;
    });
}

function boxesOf(part) {
    const {attributes, boundingBox} = part.geometry;
    const matrices = part.isInstancedMesh
        ? Array.from({length: part.count}, (_, index) => new Matrix4().fromArray(part.instanceMatrix.array, index * 16).premultiply(part.matrixWorld))
        : [part.matrixWorld];
    const isStated = boundingBox && !part.isSkinnedMesh && !part.morphTargetInfluences;
    const isCrowd = matrices.length > 1 && matrices.length * attributes.position.count > EXACT_INSTANCE_VERTICES;
    return matrices.map((matrix) => (isStated && (isCrowd || keepsAxes(matrix)) ? boundingBox.clone().applyMatrix4(matrix) : boxUnder(part, matrix)));
}

/** The box of a loaded model at rest, with its skins, morphs and instances applied. */
export function measureAtRest(model) {
    const whole = new Box3();
    model.updateMatrixWorld(true);
    model.traverse((part) => {
        if (part.geometry?.attributes.position) {
            const boxes = boxesOf(part);
            boxes.forEach((box) => whole.union(box));
            if (part.isSkinnedMesh) {
                // Otherwise three skins every vertex again for each copy.
                part.boundingSphere = boxes[0].getBoundingSphere(new Sphere()).applyMatrix4(part.matrixWorld.clone().invert());
            }
        }
    });
    return whole;
}
