import {addRecord, removeRecord, setField} from '../scene/edits.js';

/** An object has one script. A merge can leave it a second, and then its `scriptId` decides. */
export function scriptOf(scene, objectId) {
    const owned = scene.ownedBy(objectId, 'scripts');
    return owned.find(({id}) => id === scene.get(objectId)?.scriptId) ?? owned[0];
}

/** `{object, script}` for each object that has one, in the objects' order. */
export function scriptedObjects(scene) {
    const owners = new Set(scene.all('scripts').map(({objectId}) => objectId));
    return scene
        .all('objects')
        .filter(({id}) => owners.has(id))
        .map((object) => ({object, script: scriptOf(scene, object.id)}));
}

/** Edits that make `source` an object's script, or take its script away when that is empty. */
export function writeScript(scene, objectId, source, newId) {
    const script = scriptOf(scene, objectId);
    if (source === '') {
        return [...scene.ownedBy(objectId, 'scripts').map(({id}) => removeRecord(id)), setField(objectId, 'scriptId', undefined)];
    }
    if (script) {
        return script.source === source ? [] : [setField(script.id, 'source', source), setField(script.id, 'lastError', undefined)];
    }
    const id = newId();
    return [addRecord('scripts', {id, objectId, source}), setField(objectId, 'scriptId', id)];
}

/** Sets or clears a script's `lastError`. It isn't the user's edit: it makes no undo step, and is stored only along with one. */
export const noteLastError = (scene, scriptId, words) => scene.apply([setField(scriptId, 'lastError', words)], {source: 'script', mend: true});
