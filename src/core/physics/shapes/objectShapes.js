import {Box3, Vector3} from 'three';
import {shapeGeometry, shapeKey} from '../../geometry/shapes.js';
import {sketchBounds, sketchGeometries} from '../../sketch/index.js';
import {hullAround} from './hullShape.js';
import {MeshShape} from './MeshShape.js';
import {SOLIDS, rimOf} from './solids.js';
import {coarsen, joinMeshes, samplePoints} from './surfaces.js';

/** A dynamic body with nothing to measure, such as a light, is a ball this wide. */
export const LEAST_BODY = new Vector3(0.1, 0.1, 0.1);

function boundsOfMeshes(meshes) {
    return meshes.reduce((bounds, {geometry, matrix}) => {
        if (!geometry.boundingBox) {
            geometry.computeBoundingBox();
        }
        return bounds.union(matrix ? geometry.boundingBox.clone().applyMatrix4(matrix) : geometry.boundingBox);
    }, new Box3());
}

/** An object's unscaled `bounds`, and a way to get its meshes, which for a sketch is costly. */
function formOf(scene, object, meshesOf) {
    if (object.kind === 'sketch') {
        const strokes = scene.ownedBy(object.id, 'strokes');
        return {bounds: sketchBounds(strokes), readMeshes: () => sketchGeometries(strokes).filter(({finish}) => finish !== 'halo')};
    }
    const meshes = object.kind === 'shape' && object.shapeProps ? [{geometry: shapeGeometry(object.shapeProps)}] : meshesOf(object.id);
    return {bounds: boundsOfMeshes(meshes), readMeshes: () => meshes};
}

function makeShape(scene, object, collider, meshesOf) {
    const {bounds, readMeshes} = formOf(scene, object, meshesOf);
    const scale = new Vector3(...object.scale);
    const size = bounds.getSize(new Vector3()).multiply(scale);
    const readSurface = () => joinMeshes(readMeshes(), scale);
    if (bounds.isEmpty() || !Number.isFinite(size.length())) {
        return null;
    }
    if (collider === 'mesh') {
        return {shape: new MeshShape(new Box3(bounds.min.multiply(scale), bounds.max.multiply(scale)), () => coarsen(readSurface())), position: new Vector3()};
    }
    if (collider === 'hull') {
        return hullAround(
            object.shapeProps?.type === 'cone' && !object.shapeProps.sides
                ? [new Vector3(0, size.y / 2, 0), ...rimOf(size, -size.y / 2)]
                : samplePoints(readSurface()),
        );
    }
    return {shape: SOLIDS[collider](size), position: bounds.getCenter(new Vector3()).multiply(scale)};
}

/**
 * Returns `shapeOf(object, collider)`: a cannon-es `shape` and its `position` about the object's origin, or null when it has none.
 * Objects that look alike share one shape.
 */
export function createShapeMaker(scene, meshesOf) {
    const made = new Map();
    return (object, collider) => {
        const form = (object.kind === 'shape' && object.shapeProps && shapeKey(object.shapeProps)) || (object.kind === 'model' && object.assetId) || object.id;
        const key = [form, collider, object.scale, object.textProps?.content].join(' ');
        if (!made.has(key)) {
            made.set(key, collider === 'none' ? null : makeShape(scene, object, collider, meshesOf));
        }
        return made.get(key);
    };
}
