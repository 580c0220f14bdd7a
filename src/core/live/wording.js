import {countOf} from '../numbers.js';
import {nameOf} from '../scene/objects.js';

const MINUTE_MS = 60000;

export const HOST_AWAY = {message: 'The host is away', detail: 'Your changes are still saved in their scene.'};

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

export const takenBackWords = ({count}) => (count === 1 ? 'Your change was taken back' : `${count} of your changes were taken back`);

const NEWS = {
    join: ({displayName, role}) => ({message: role === 'host' ? 'The host is back' : `${displayName} joined`}),
    leave({userId}, state) {
        const person = userId !== state.userId && state.participants.find((each) => each.userId === userId);
        return person?.role === 'host' ? HOST_AWAY : person && {message: `${person.displayName} left`};
    },
    role: ({userId, role}, state) => userId === state.userId && {message: role === 'view' ? 'The host made you a viewer' : 'The host let you edit'},
    refused: ({id, error}) => !id && {message: error.message},
};

/** What to tell the user of an event, if anything, as `{message, detail}`. `state` is the session's from before it. */
export const newsOf = (event, state) => NEWS[event.type]?.(event, state);
