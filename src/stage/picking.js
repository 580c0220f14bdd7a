import {Box3, Matrix3, Matrix4, Mesh, Ray, Raycaster, Sphere, Vector3} from 'three';
import {MeshBVH, acceleratedRaycast} from 'three-mesh-bvh';
import {passesNear} from 'core/sketch/hulls';
import {DECOR} from './layers';
import {isShown, localBoundsOf, measureInWorld} from './sceneGraph';

// Building a tree costs several plain casts, so a mesh gets one only once it is cast at repeatedly.
const CASTS_BEFORE_TREE = 4;
const VERTICES_WORTH_A_TREE = 500;
const casts = new WeakMap();

function castAt(mesh, raycaster, hits) {
    const {geometry} = mesh;
    const plain = mesh.raycast === Mesh.prototype.raycast && !mesh.morphTargetInfluences;
    if (plain && !geometry.boundsTree && geometry.attributes.position?.count > VERTICES_WORTH_A_TREE) {
        casts.set(geometry, (casts.get(geometry) ?? 0) + 1);
        if (casts.get(geometry) > CASTS_BEFORE_TREE) {
            geometry.boundsTree = new MeshBVH(geometry, {indirect: true});
        }
    }
    return (plain ? acceleratedRaycast : mesh.raycast).call(mesh, raycaster, hits);
}

// As in three, a part whose own raycast returns false has answered for its children.
function castInto(part, raycaster, hits) {
    const touchable = part.layers.test(raycaster.layers) && !part.layers.isEnabled(DECOR) && !part.isLine && !part.isPoints && !part.isSprite;
    if (part.visible && !(touchable && castAt(part, raycaster, hits) === false)) {
        part.children.forEach((child) => castInto(child, raycaster, hits));
    }
}

function normalOf({object, face, instanceId}, ray) {
    if (!face) {
        return ray.direction.clone().negate();
    }
    const matrix = new Matrix4();
    if (instanceId !== undefined) {
        object.getMatrixAt(instanceId, matrix);
    }
    const normal = face.normal.clone().applyNormalMatrix(new Matrix3().getNormalMatrix(matrix.premultiply(object.matrixWorld)));
    return normal.dot(ray.direction) > 0 ? normal.negate() : normal;
}

const inverse = new Matrix4();
const localRay = new Ray();
const entry = new Vector3();

/** The items that a ray may meet when it is widened by `slack` metres for each metre. */
export function itemsNear(items, ray, slack = 0) {
    const box = new Box3();
    const sphere = new Sphere();
    const near = [];
    items.forEach((item) => {
        const {min, max} = measureInWorld(item, box);
        sphere.center.lerpVectors(min, max, 0.5);
        sphere.radius = min.distanceTo(max) / 2;
        if (passesNear(sphere, ray, slack)) {
            near.push(item);
        }
    });
    return near;
}

function distanceToBox(item, ray) {
    const box = localBoundsOf(item);
    localRay.copy(ray).applyMatrix4(inverse.copy(item.content.matrixWorld).invert());
    if (box.containsPoint(localRay.origin)) {
        return 0;
    }
    return !box.isEmpty() && localRay.intersectBox(box, entry) ? entry.applyMatrix4(item.content.matrixWorld).distanceTo(ray.origin) : Infinity;
}

/**
 * The nearest shown object along a ray. Boxes are tried first, nearest first, so few meshes are ever tested.
 * @returns {{id: string, point: Vector3, normal: Vector3, distance: number, intersection: object} | null}
 */
export function castRay(items, ray, {layers, accept = () => true}) {
    const candidates = [];
    items.forEach((item) => {
        const distance = distanceToBox(item, ray);
        if (distance < Infinity && isShown(item.node) && accept(item.object)) {
            candidates.push({item, distance});
        }
    });

    const raycaster = Object.assign(new Raycaster(ray.origin, ray.direction), {firstHitOnly: true, layers});
    let best = null;
    for (const {item, distance} of candidates.sort((a, b) => a.distance - b.distance)) {
        if (distance > raycaster.far) {
            break;
        }
        const hits = [];
        castInto(item.content, raycaster, hits);
        for (const intersection of hits) {
            if (intersection.distance < raycaster.far) {
                raycaster.far = intersection.distance;
                best = {id: item.id, point: intersection.point, distance: intersection.distance, intersection};
            }
        }
    }
    return best && {...best, normal: normalOf(best.intersection, ray)};
}
