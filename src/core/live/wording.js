import {countOf} from '../numbers.js';
import {nameOf} from '../scene/objects.js';

const MINUTE_MS = 60000;

const ALONE = {drawing: 'Drawing', playing: 'Playing'};

/** "Moving Ball", "Editing 3 objects" or "Watching". */
export function activityOf(scene, {doing, objectIds = []} = {}) {
    const objects = objectIds.filter((id) => scene.collectionOf(id) === 'objects').map(scene.stored);
    if (Object.hasOwn(ALONE, doing)) {
        return ALONE[doing];
    }
    if (objects.length === 0) {
        return 'Watching';
    }
    return `${doing === 'moving' ? 'Moving' : 'Editing'} ${objects.length === 1 ? nameOf(objects[0]) : countOf(objects.length, 'object')}`;
}

export function expiryOf(expiresAt, now) {
    const minutes = Math.max(1, Math.round((expiresAt - now) / MINUTE_MS));
    return `Expires in ${minutes < 60 ? `${minutes} min` : `${Math.round(minutes / 60)} h`}`;
}

/** A session's `unsent()` as a sentence, or an empty text. */
export const unsentWords = ({lines, more}) => (lines.length === 0 ? '' : `Not sent: ${[...lines, ...(more ? [`${more} more`] : [])].join(', ')}.`);
