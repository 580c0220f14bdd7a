import {setField, setFields} from '../scene/edits.js';
import {bodyOwnerOf, effectivePhysics} from './bodyPlans.js';

const OF_THE_BODY = ['body', 'mass', 'gravity', 'touch', 'zone'];
const OF_THE_SURFACE = ['friction', 'bounciness'];

/** The edits that give objects the physics fields `fieldsFor(id)`. What belongs to a whole body goes to the object that owns it. */
export function physicsEdits(scene, ids, fieldsFor) {
    const byTarget = new Map();
    ids.forEach((id) => {
        const owner = bodyOwnerOf(scene, id);
        Object.entries(fieldsFor(id)).forEach(([key, value]) => {
            const isShared = OF_THE_BODY.includes(key) || (OF_THE_SURFACE.includes(key) && owner.physics?.body === 'dynamic');
            const target = isShared ? owner.id : id;
            byTarget.set(target, {...byTarget.get(target), [`physics.${key}`]: value});
        });
    });
    return Array.from(byTarget).flatMap(([id, fields]) => {
        // Other clients expect these five whenever there is physics at all.
        const {body, mass, friction, bounciness, gravity} = effectivePhysics(scene, id);
        return [...(scene.stored(id).physics ? [] : [setField(id, 'physics', {body, mass, friction, bounciness, gravity})]), ...setFields(id, fields)];
    });
}
