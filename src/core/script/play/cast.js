import {poseOf} from '../../play/poses.js';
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
        const handle = {id, name, isCopy: play.originals.has(id), isAttached: Boolean(object.parentId), facing: null, last: null};
        handles.set(id, handle);
        byName.set(plainName(name), (byName.get(plainName(name)) ?? new Set()).add(handle));
    }

    // Only what a script can read is kept: a record may carry any amount besides.
    function retire({id, kind, scale, shapeProps, textProps, lightProps}, pose) {
        const handle = handles.get(id);
        const looks = {color: (shapeProps ?? textProps ?? lightProps)?.color, content: textProps?.content};
        handle.last = {object: {id, kind, scale, textProps: looks}, pose};
        handles.delete(id);
        byName.get(plainName(handle.name)).delete(handle);
    }

    names.forEach((_name, id) => add(id));

    return {
        steps,
        /** From 1, or 0 when there is no story. */
        stepNumber: (id) => stepNumbers.get(id) ?? 0,
        add,
        /** For an object that something other than a script removed. */
        forget: (record) => handles.has(record.id) && retire(record, poseOf(record)),
        handleOf: (id) => handles.get(id),
        all: () => handles.values(),
        /** Takes a `plainName`. Originals come before copies. */
        named: (name) => (byName.get(name) ?? []).values(),
        remove({id, last}) {
            if (!last) {
                withAttached(scene, [id]).forEach((member) => retire(scene.get(member), play.poses.world(member)));
                play.act({type: 'remove', objectIds: [id]});
            }
        },
    };
}
