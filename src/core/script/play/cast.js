import {nameOf, withAttached} from '../../scene/objects.js';
import {plainName} from '../api/arguments.js';

/**
 * The objects and steps of a play, as scripts name them. Each object has a handle, `{id, name, isCopy, isAttached}`, and a copy
 * goes by its original's name. A removed object's handle keeps its `last` record and pose, for scripts that still hold it.
 */
export function createCast(play) {
    const {scene} = play;
    const handles = new Map();
    const byName = new Map();
    const names = new Map(scene.all('objects').map((object) => [object.id, nameOf(object)]));
    const steps = scene.all('steps');
    const stepNumbers = new Map(steps.map(({id}, index) => [id, index + 1]));

    function add(id) {
        const object = scene.get(id);
        const name = names.get(play.originals.get(id)) ?? nameOf(object);
        const handle = {id, name, isCopy: play.originals.has(id), isAttached: Boolean(object.parentId), last: null};
        handles.set(id, handle);
        byName.set(plainName(name), (byName.get(plainName(name)) ?? new Set()).add(handle));
    }

    function retire(id) {
        const handle = handles.get(id);
        const {kind, scale, shapeProps, textProps, lightProps} = scene.get(id);
        handle.last = {object: {id, kind, scale, shapeProps, textProps, lightProps}, pose: play.poses.world(id)};
        handles.delete(id);
        byName.get(plainName(handle.name)).delete(handle);
    }

    names.forEach((_name, id) => add(id));

    return {
        steps,
        /** From 1, or 0 when there is no story. */
        stepNumber: (id) => stepNumbers.get(id) ?? 0,
        add,
        handleOf: (id) => handles.get(id),
        all: () => handles.values(),
        /** Takes a `plainName`. Originals come before copies. */
        named: (name) => (byName.get(name) ?? []).values(),
        remove({id, last}) {
            if (!last) {
                withAttached(scene, [id]).forEach(retire);
                play.act({type: 'remove', objectIds: [id]});
            }
        },
    };
}
