import {Box3, Vector3} from 'three';
import {shapeGeometry, shapeKey} from '../../geometry/shapes.js';
import {FITTED_SHAPES, ROUND_HULLS} from './fittedShapes.js';
import {createHullMaker} from './hullShape.js';
import {MeshShape} from './MeshShape.js';
import {SketchShape, boundsOfSketch, pointsOfSketch, stretchBounds} from './SketchShape.js';
import {coarsen, joinMeshes, samplePoints} from './surfaces.js';

/** A dynamic body with nothing to measure, such as a light, is a ball this wide. */
export const LEAST_BODY = new Vector3(0.1, 0.1, 0.1);

const UNSCALED = new Vector3(1, 1, 1);
const MOST_KEPT = 1000;

/**
 * What objects of any size that look alike have in common.
 * @typedef {{bounds: Box3, hullAt: Function, meshAt: Function}} Form the functions take a scale, and give a placed shape and a shape
 */

/** Finding a hull is costly, so it waits until one is wanted. */
function hullsAround(readPoints) {
    let hullAt;
    return (scale) => (hullAt ??= createHullMaker(readPoints()))(scale);
}

function boundsOfMeshes(meshes) {
    return meshes.reduce((bounds, {geometry, matrix}) => {
        if (!geometry.boundingBox) {
            geometry.computeBoundingBox();
        }
        return bounds.union(matrix ? geometry.boundingBox.clone().applyMatrix4(matrix) : geometry.boundingBox);
    }, new Box3());
}

const formOfMeshes = (readMeshes, bounds = boundsOfMeshes(readMeshes())) => ({
    bounds,
    hullAt: hullsAround(() => samplePoints(joinMeshes(readMeshes(), UNSCALED))),
    meshAt: (scale) => new MeshShape(stretchBounds(bounds, scale), () => coarsen(joinMeshes(readMeshes(), scale))),
});

function formOf(scene, {id, kind, shapeProps}, meshesOf) {
    if (kind === 'sketch') {
        const strokes = scene.ownedBy(id, 'strokes');
        return {bounds: boundsOfSketch(strokes), hullAt: hullsAround(() => pointsOfSketch(strokes)), meshAt: (scale) => new SketchShape(strokes, scale)};
    }
    const props = kind === 'shape' && shapeProps;
    const roundHull = props && !props.sides && ROUND_HULLS[props.type];
    if (roundHull) {
        const bounds = new Box3().setFromCenterAndSize(new Vector3(), UNSCALED);
        return {
            ...formOfMeshes(() => [{geometry: shapeGeometry(props)}], bounds),
            hullAt: (scale) => ({shape: roundHull(scale, props), position: new Vector3()}),
        };
    }
    const meshes = props ? [{geometry: shapeGeometry(props)}] : meshesOf(id);
    return formOfMeshes(() => meshes);
}

function makeShape({bounds, hullAt, meshAt}, collider, scale) {
    const size = bounds.getSize(new Vector3()).multiply(scale);
    if (bounds.isEmpty() || !Number.isFinite(size.length())) {
        return null;
    }
    if (collider === 'mesh') {
        return {shape: meshAt(scale), position: new Vector3()};
    }
    return collider === 'hull' ? hullAt(scale) : {shape: FITTED_SHAPES[collider](size), position: bounds.getCenter(new Vector3()).multiply(scale)};
}

/**
 * Returns `shapeOf(object, collider)`: a cannon-es `shape` and its `position` about the object's origin, or null when it has none.
 * Objects that look alike share one shape.
 */
export function createShapeMaker(scene, meshesOf) {
    const forms = new Map();
    const shapes = new Map();
    return (object, collider) => {
        if (collider === 'none') {
            return null;
        }
        const {id, kind, shapeProps, assetId, textProps, scale} = object;
        const formKey = (kind === 'shape' && shapeProps && shapeKey(shapeProps)) || (kind === 'model' && assetId) || `${id} ${textProps?.content}`;
        const key = `${formKey} ${collider} ${scale}`;
        if (!shapes.has(key)) {
            // A script may make a copy, or set a new size, in every frame.
            if (shapes.size >= MOST_KEPT) {
                shapes.clear();
                forms.clear();
            }
            forms.set(formKey, forms.get(formKey) ?? formOf(scene, object, meshesOf));
            shapes.set(key, makeShape(forms.get(formKey), collider, new Vector3(...scale)));
        }
        return shapes.get(key);
    };
}
