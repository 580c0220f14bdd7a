import {addRecord, removeRecord} from '../scene/index.js';

/**
 * Tells, each time that it is asked, what makes a copy look like the scene it is given: `edits`, and `previews` as
 * `[owner, edits]`. That may be another scene than last time, as when Play starts. The first answer holds every record.
 */
export function trackSceneChanges() {
    const copied = new Map();
    const touched = new Set();
    const previews = new Map();
    const owners = new Set();
    let followed = null;
    let stops = [];

    const stop = () => stops.forEach((stopOne) => stopOne());

    function follow(scene) {
        stop();
        followed = scene;
        [...copied.keys(), ...scene.entries().map(({record}) => record.id)].forEach((id) => touched.add(id));
        owners.forEach((owner) => previews.set(owner, []));
        stops = [
            scene.subscribe(({changes}) => changes.forEach(({id}) => touched.add(id))),
            scene.onPreview(({owner, edits}) => {
                owners.add(owner);
                previews.set(owner, edits);
            }),
        ];
    }

    function editsFor(id) {
        const record = followed.stored(id);
        if (record === copied.get(id)) {
            return [];
        }
        copied.set(id, record);
        return record ? addRecord(followed.collectionOf(id), record) : removeRecord(id);
    }

    return {
        stop,
        since(scene) {
            const switched = scene !== followed;
            if (switched) {
                follow(scene);
            }
            const changes = {switched, edits: [...touched].flatMap(editsFor), previews: [...previews]};
            touched.clear();
            previews.clear();
            return changes;
        },
    };
}
