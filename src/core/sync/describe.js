import equal from 'fast-deep-equal';
import {countOf} from '../numbers.js';
import {nameOf} from '../scene/objects.js';
import {holderOf, isPlainObject} from '../scene/records.js';
import {SCENE} from '../scene/schema.js';

// Each is [pattern of a changed field, kind of change, its wording]. The first match counts.
const OBJECT_CHANGES = [
    [/^position/, 'moved', (name) => `Moved ${name}`],
    [/^rotation/, 'moved', (name) => `Turned ${name}`],
    [/^scale/, 'moved', (name) => `Resized ${name}`],
    [/^name$/, 'renamed', (name) => `Renamed to ${name}`],
    [/\.color$/, 'recoloured', (name) => `Recoloured ${name}`],
    [/^physics/, 'physics', (name) => `Physics on ${name}`],
    [/^(motion|tracks)/, 'motion', (name) => `Motion on ${name}`],
    [/^script/, 'script', (name) => `Script on ${name}`],
    [/^strokes$/, 'sketch', (name) => `Strokes in ${name}`],
    [/^tables$/, 'changed', (name) => `Data of ${name}`],
    [/^hidden$/, 'changed', (name, object) => `${object.hidden ? 'Hid' : 'Showed'} ${name}`],
    [/^parentId$/, 'changed', (name, object) => `${object.parentId ? 'Attached' : 'Detached'} ${name}`],
    [/^lightProps/, 'lighting', (name) => `Adjusted ${name}`],
    [/^/, 'changed', (name) => `Changed ${name}`],
];

const SCENE_CHANGES = [
    [/^title$/, 'renamed', (title) => `Renamed to “${title}”`],
    [/^backdrop$/, 'lighting', () => 'New backdrop'],
    [/^ambient$/, 'lighting', () => 'Ambient light'],
    [/^gravity$/, 'physics', () => 'Changed gravity'],
    [/^viewpoint/, 'changed', () => 'New opening view'],
    [/^/, 'changed', () => 'Scene settings'],
];

export const RECORD_NOUNS = new Map([
    ['steps', 'story step'],
    ['rules', 'rule'],
]);

function changedFields(before, after, prefix = '') {
    return Object.keys({...before, ...after}).flatMap((key) => {
        const [was, is] = [before?.[key], after?.[key]];
        const inner = isPlainObject(was) || isPlainObject(is) ? changedFields(was, is, `${prefix}${key}.`) : [];
        return inner.length > 0 || equal(was, is) ? inner : [prefix + key];
    });
}

function wordFor(table, field, name, record) {
    const [, kind, word] = table.find(([pattern]) => pattern.test(field));
    return {kind, text: word(name, record)};
}

const verbOf = ({before, after}) => (before && after ? 'Changed' : (after && 'Added') || 'Removed');

/**
 * Puts changes into words, as `[{kind, text}]` with additions and removals first.
 * @param {(id: string) => object | undefined} recordOf finds the object that a stroke, script or path belongs to
 */
export function describeChanges(changes, recordOf) {
    const cameOrWent = new Set(changes.filter(({before, after}) => !before || !after).map(({id}) => id));
    const lines = changes.flatMap((change) => {
        const {collection, before, after} = change;
        const verb = verbOf(change);
        if (collection === SCENE) {
            return before ? changedFields(before, after).map((field) => wordFor(SCENE_CHANGES, field, after.title)) : {kind: 'added', text: 'Made the scene'};
        }
        if (collection === 'objects') {
            return verb === 'Changed'
                ? changedFields(before, after).map((field) => wordFor(OBJECT_CHANGES, field, nameOf(after), after))
                : {kind: verb.toLowerCase(), text: `${verb} ${nameOf(after ?? before)}`};
        }
        const holder = holderOf(collection, after ?? before);
        if (holder) {
            return cameOrWent.has(holder) ? [] : wordFor(OBJECT_CHANGES, collection, nameOf(recordOf(holder) ?? {}));
        }
        return {kind: verb.toLowerCase(), text: `${verb} ${collection}`, verb, noun: RECORD_NOUNS.get(collection) ?? 'item'};
    });

    const distinct = new Map();
    lines.forEach((line) => distinct.set(line.text, {...line, count: (distinct.get(line.text)?.count ?? 0) + 1}));
    const worded = [...distinct.values()].map(({kind, text, verb, noun, count}) => ({kind, text: noun ? `${verb} ${countOf(count, noun)}` : text}));
    const rankOf = ({kind}) => ['added', 'removed', kind].indexOf(kind);
    return [0, 1, 2].flatMap((rank) => worded.filter((line) => rankOf(line) === rank));
}

const LINES_KEPT = 3;

/** The short form that History keeps for each version. */
export function outlineChanges(changes, recordOf) {
    const lines = describeChanges(changes, recordOf);
    return {lines: lines.slice(0, LINES_KEPT).map(({text}) => text), more: Math.max(0, lines.length - LINES_KEPT)};
}
