import {Box3, Matrix4, Quaternion, Vector3} from 'three';
import {countOf} from '../../numbers.js';
import {DECODED_LIMITS, checkLimit} from '../limits.js';
import {expect} from './bytes.js';

const TRIANGLES = 4;
const LARGEST_BY_COMPONENT = {5120: 127, 5121: 255, 5122: 32767, 5123: 65535};

const checkParts = (count) => checkLimit('This model has', count, DECODED_LIMITS.nodes, (parts) => countOf(parts, 'part'));

function trianglesOf({accessors}, {mode = TRIANGLES, indices, attributes}) {
    const {count} = accessors[indices ?? attributes.POSITION];
    return mode < TRIANGLES ? 0 : Math.max(0, mode === TRIANGLES ? Math.floor(count / 3) : count - 2);
}

function boxOf({min = [0, 0, 0], max = [0, 0, 0], normalized, componentType}) {
    const corner = (values) => new Vector3().fromArray(values).divideScalar(normalized ? LARGEST_BY_COMPONENT[componentType] : 1);
    return new Box3(corner(min), corner(max));
}

function matrixOf({matrix, translation = [0, 0, 0], rotation = [0, 0, 0, 1], scale = [1, 1, 1]}) {
    return matrix ? new Matrix4().fromArray(matrix) : new Matrix4().compose(new Vector3(...translation), new Quaternion(...rotation), new Vector3(...scale));
}

/**
 * What a glTF's JSON alone says of its default scene, compressed or not: its `triangles`, every instance counted, and a
 * `roughSize` in metres that ignores skins and instances. It has no `roughSize` when there is nothing to draw.
 */
export function measureModel(gltf) {
    checkParts((gltf.nodes ?? []).reduce((sum, {mesh}) => sum + (gltf.meshes?.[mesh]?.primitives.length || 1), 0));
    const bounds = new Box3();
    const seen = new Set();
    const waiting = (gltf.scenes?.[gltf.scene ?? 0]?.nodes ?? []).map((index) => [index, new Matrix4()]);
    let triangles = 0;
    while (waiting.length > 0) {
        const [index, parent] = waiting.pop();
        expect(!seen.has(index), 'a tree of nodes');
        seen.add(index);
        const node = gltf.nodes[index];
        const world = matrixOf(node).premultiply(parent);
        const [instanced] = Object.values(node.extensions?.EXT_mesh_gpu_instancing?.attributes ?? {});
        const copies = gltf.accessors?.[instanced]?.count ?? 1;
        const primitives = node.mesh === undefined ? [] : gltf.meshes[node.mesh].primitives;
        for (const primitive of primitives.filter(({attributes}) => attributes.POSITION !== undefined)) {
            triangles += copies * trianglesOf(gltf, primitive);
            bounds.union(boxOf(gltf.accessors[primitive.attributes.POSITION]).applyMatrix4(world));
        }
        node.children?.forEach((child) => waiting.push([child, world]));
    }
    return {triangles, roughSize: bounds.isEmpty() ? undefined : bounds.getSize(new Vector3()).toArray()};
}
