import {Box3, MathUtils, Matrix4, Sphere, Vector3} from 'three';

// Past this many vertices in all, instances are measured by their boxes.
const EXACT_INSTANCE_VERTICES = 200000;

/** An attribute's numbers, however its file packed them: those of a vertex start at `offset + stride * index`. */
function numbersOf(attribute) {
    const {array, normalized, offset = 0, data, itemSize} = attribute;
    return {array, offset, stride: data?.stride ?? itemSize, unit: normalized ? MathUtils.denormalize(1, array) : 1};
}

const boneMatricesOf = ({skeleton, bindMatrix, bindMatrixInverse}, matrix) =>
    skeleton.bones.map(
        (bone, index) =>
            matrix.clone().multiply(bindMatrixInverse).multiply(bone.matrixWorld).multiply(skeleton.boneInverses[index]).multiply(bindMatrix).elements,
    );

// A mesh without a skin is measured as if one bone held all of it.
const ONE_BONE = {skinIndex: {array: [0], itemSize: 0}, skinWeight: {array: [1], itemSize: 0}};

/** three would multiply four matrices for each vertex of a skin, which takes a phone seconds. */
function unmorphedBox(part, matrix) {
    const {attributes} = part.geometry;
    const {skinIndex, skinWeight} = part.isSkinnedMesh ? attributes : ONE_BONE;
    const [bones, bonesAVertex] = part.isSkinnedMesh ? [boneMatricesOf(part, matrix), 4] : [[matrix.elements], 1];
    const [places, joints, weights] = [attributes.position, skinIndex, skinWeight].map(numbersOf);
    const [box, point] = [new Box3(), new Vector3()];
    for (let index = 0, count = attributes.position.count, at = places.offset; index < count; index++, at += places.stride) {
        const x = places.array[at] * places.unit;
        const y = places.array[at + 1] * places.unit;
        const z = places.array[at + 2] * places.unit;
        point.x = point.y = point.z = 0;
        for (let slot = 0; slot < bonesAVertex; slot++) {
            const weight = weights.array[weights.offset + weights.stride * index + slot] * weights.unit;
            if (weight !== 0) {
                const bone = bones[joints.array[joints.offset + joints.stride * index + slot]];
                point.x += weight * (bone[0] * x + bone[4] * y + bone[8] * z + bone[12]);
                point.y += weight * (bone[1] * x + bone[5] * y + bone[9] * z + bone[13]);
                point.z += weight * (bone[2] * x + bone[6] * y + bone[10] * z + bone[14]);
            }
        }
        if (!box.containsPoint(point)) {
            box.expandByPoint(point);
        }
    }
    return box;
}

function morphedBox(part, matrix) {
    const [box, point] = [new Box3(), new Vector3()];
    for (let index = 0; index < part.geometry.attributes.position.count; index++) {
        box.expandByPoint(part.getVertexPosition(index, point).applyMatrix4(matrix));
    }
    return box;
}

const boxUnder = (part, matrix) => (part.morphTargetInfluences?.some(Boolean) ? morphedBox : unmorphedBox)(part, matrix);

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
