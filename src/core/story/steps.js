import {generateKeyBetween, generateNKeysBetween} from 'fractional-indexing';
import {addRecord, nextOrder, removeRecord, setField} from '../scene/index.js';
import {END, WAIT} from './schema.js';

export const stepName = (step, index) => step.title || `Step ${index + 1}`;

/** The steps as a picker lists them. */
export const stepOptions = (scene) =>
    scene.all('steps').map((step, index) => ({value: step.id, label: step.title ? `Step ${index + 1} (${step.title})` : stepName(step, index)}));

/** Edits that add a step at the end. */
export const addStep = (scene, fields) => [addRecord('steps', {order: nextOrder(scene, 'steps'), ...fields})];

/** Edits that delete a step. Steps that led to it go on in order instead. */
export function deleteStep(scene, id) {
    const leadingHere = scene.all('steps').filter((step) => step.next === id && step.id !== id);
    return [removeRecord(id), ...leadingHere.map((step) => setField(step.id, 'next', undefined))];
}

/** Edits that make a step the one at `index`. */
export function moveStep(scene, id, index) {
    const others = scene.all('steps').filter((step) => step.id !== id);
    try {
        return [setField(id, 'order', generateKeyBetween(others[index - 1]?.order ?? null, others[index]?.order ?? null))];
    } catch {
        // No key fits between two that devices chose alike, or that another client wrote in its own alphabet.
        const ids = others.map((step) => step.id);
        ids.splice(index, 0, id);
        return generateNKeysBetween(null, null, ids.length).map((order, at) => setField(ids[at], 'order', order));
    }
}

/** The step that Next leads to, if any. */
export function stepAfter(steps, step) {
    if (step.next === END || step.next === WAIT) {
        return undefined;
    }
    return steps.find(({id}) => id === step.next) ?? steps[steps.findIndex(({id}) => id === step.id) + 1];
}

/** Whether a step shows an object. One that it doesn't mention is as the author left it in the scene. */
export const stepShows = (step, storedObject) => step.shows[storedObject.id] ?? !storedObject.hidden;

/** Edits that show or hide objects at a step. */
export const showAtStep = (scene, stepId, objectIds, shown) =>
    objectIds.map((id) => setField(stepId, `shows.${id}`, shown && !scene.stored(id).hidden ? undefined : shown));

/** Edits that make the objects look as a step's `shows` has them, for a preview. */
export const previewStep = (scene, shows = {}) =>
    Object.entries(shows).flatMap(([id, shown]) => (scene.collectionOf(id) === 'objects' ? setField(id, 'hidden', !shown) : []));

/** The stored objects that any step shows or hides. The story leaves all others to rules and scripts. */
export function castOf(scene) {
    const mentioned = new Set(scene.all('steps').flatMap((step) => Object.keys(step.shows)));
    return [...mentioned].filter((id) => scene.collectionOf(id) === 'objects').map(scene.stored);
}

/** What read-aloud says at a step. The full stop makes a voice pause after the heading. */
export const spokenWords = ({title, caption}) => [caption && /[^.!?…:]$/.test(title) ? `${title}.` : title, caption].filter(Boolean).join(' ');

/** Long enough for the view to arrive and a slow reader to finish. */
export const readingSeconds = (step) => 3 + Math.ceil(spokenWords(step).length / 12);
