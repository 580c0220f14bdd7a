import {ancestorsOf} from '../scene/objects.js';
import {DEFAULT_PHYSICS} from './schema.js';

const SHAPE_COLLIDERS = {cube: 'box', plane: 'box', cylinder: 'cylinder', ring: 'mesh'};
const KIND_COLLIDERS = new Map(Object.entries({model: 'mesh', sketch: 'mesh', light: 'sphere'}));

/** The object whose body type an object shares: the topmost with physics among itself and what it is attached to. A zone is always its own. */
export function bodyOwnerOf(scene, id) {
    const chain = [id, ...ancestorsOf(scene, id)].map(scene.get);
    return chain.find((object) => object.physics?.zone) ?? chain.filter((object) => object.physics).pop() ?? chain[0];
}

/** The collider that suits an object when its author hasn't chosen one. */
function automaticCollider({kind, shapeProps, scale}) {
    if (shapeProps?.taper || shapeProps?.sides) {
        return shapeProps.type === 'ring' ? 'mesh' : 'hull';
    }
    const isBall = shapeProps?.type === 'sphere' && Math.max(...scale) < 1.02 * Math.min(...scale);
    return kind === 'shape' ? (isBall ? 'sphere' : (SHAPE_COLLIDERS[shapeProps?.type] ?? 'hull')) : (KIND_COLLIDERS.get(kind) ?? 'box');
}

/** The physics that an object really has in Play: its owner's body type, and a collider that is no longer 'auto'. */
export function effectivePhysics(scene, id) {
    const object = scene.get(id);
    const owned = bodyOwnerOf(scene, id).physics ?? DEFAULT_PHYSICS;
    const body = owned.zone && owned.body === 'dynamic' ? 'kinematic' : owned.body;
    const isAiry = object.kind === 'light' || object.textProps?.faceViewer || owned.collider === 'none';
    const own = object.physics ?? {...owned, collider: isAiry ? 'none' : 'auto', invisible: false};
    const collider = own.collider === 'auto' ? automaticCollider(object) : own.collider;
    // A mesh is only a surface: it has no mass and no inside.
    const needsVolume = body === 'dynamic' || owned.zone;
    const {friction, bounciness} = body === 'dynamic' ? owned : own;
    return {...owned, body, friction, bounciness, invisible: own.invisible, collider: collider === 'mesh' && needsVolume ? 'hull' : collider};
}
