import {storyTriggers} from '../../story/ruleParts.js';
import {RULE_RANGES} from '../schema.js';
import {namedAmong} from './targets.js';

const objects = {key: 'objectIds', kind: 'objects', label: 'Object'};

/** Matches an event about one object, or two. An empty list of others means any. */
function byObjects(play, {objectIds = [], otherIds = []}, event) {
    const objectId = namedAmong(play, objectIds, event.objectId);
    const otherId = otherIds.length > 0 ? namedAmong(play, otherIds, event.otherId) : event.otherId;
    return objectId && (otherIds.length === 0 || otherId) ? {objectId, otherId} : null;
}

/**
 * What can set a rule off, by the type of the event. `params` are what the author picks, and `phrase` words them.
 * `match(play, when, event)` returns the `{objectId, otherId}` that it is about, or null; without it each param must equal the event's field.
 */
export const TRIGGERS = new Map(
    Object.entries({
        start: {label: 'Play starts', params: [], phrase: () => 'Play starts'},
        tap: {label: 'Something is tapped', params: [objects], phrase: ({objectIds}) => `${objectIds} is tapped`, match: byObjects},
        hit: {
            label: 'Something hits',
            params: [objects, {key: 'otherIds', kind: 'objects', label: 'Hits', ifNone: 'anything', offersFloor: true}],
            phrase: ({objectIds, otherIds}) => `${objectIds} hits ${otherIds}`,
            match: (play, when, event) => byObjects(play, when, event) ?? byObjects(play, when, {objectId: event.otherId, otherId: event.objectId}),
        },
        enter: {
            label: 'Something enters a zone',
            params: [objects, {key: 'otherIds', kind: 'objects', label: 'Zone', needs: 'zone'}],
            phrase: ({objectIds, otherIds}) => `${objectIds} enters ${otherIds}`,
            match: byObjects,
        },
        fall: {label: 'Something falls over', params: [{...objects, needs: 'dynamic'}], phrase: ({objectIds}) => `${objectIds} falls over`, match: byObjects},
        thrown: {
            label: 'Something is thrown',
            params: [{...objects, needs: 'touch'}],
            phrase: ({objectIds}) => `${objectIds} is thrown`,
            match: byObjects,
        },
        lost: {
            label: 'Something falls out of the world',
            params: [{...objects, needs: 'dynamic'}],
            phrase: ({objectIds}) => `${objectIds} falls out of the world`,
            match: byObjects,
        },
        timer: {
            label: 'A timer runs out',
            params: [
                {key: 'seconds', kind: 'number', label: 'Time', range: RULE_RANGES.seconds, initial: 5},
                {key: 'repeat', kind: 'toggle', label: 'Repeat', initial: false},
            ],
            phrase: ({seconds, repeat}) => (repeat ? `every ${seconds} passes` : `${seconds} has passed`),
        },
        counter: {
            label: 'A counter reaches a value',
            params: [
                {key: 'counterId', kind: 'counter', label: 'Counter'},
                {key: 'value', kind: 'number', label: 'Reaches', range: RULE_RANGES.value, initial: 10},
            ],
            phrase: ({counterId, value}) => `${counterId} reaches ${value}`,
            // A jump past the value counts, from either side.
            match: (_play, {counterId, value}, {counterId: changed, from, to}) =>
                counterId === changed && from !== value && (from - value) * (to - value) <= 0 ? {} : null,
        },
        ...storyTriggers,
    }),
);
