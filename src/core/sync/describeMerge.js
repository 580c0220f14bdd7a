import {nameOf} from '../scene/objects.js';
import {holderOf} from '../scene/records.js';
import {SCENE} from '../scene/schema.js';
import {RECORD_NOUNS} from './describe.js';

const FIELD_WORDS = new Map(
    Object.entries({
        scale: 'size',
        color: 'colour',
        parentId: 'attachment',
        assetId: 'file',
        scriptId: 'script',
        trackId: 'path',
        hidden: 'visibility',
        source: 'code',
    }),
);

const OWNED_NOUNS = new Map(Object.entries({strokes: 'a stroke', scripts: 'the script', tracks: 'the path', tables: 'the data'}));

function fieldWord(field) {
    const name = field.split('.').pop();
    return FIELD_WORDS.get(name) ?? name.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
}

/** What a merge decides, in words: where mine wins, and what stays although one side deleted it. */
export function describeMerge({entries, clashes, rescued}) {
    function subject(id) {
        const {collection, record} = entries.get(id);
        if (collection === SCENE || collection === 'objects') {
            return collection === SCENE ? 'the scene' : nameOf(record);
        }
        return OWNED_NOUNS.has(collection)
            ? `${OWNED_NOUNS.get(collection)} of ${subject(holderOf(collection, record))}`
            : `one ${RECORD_NOUNS.get(collection) ?? 'item'}`;
    }
    const asLines = (texts) => [...new Set(texts)];
    return {
        clashes: asLines(
            clashes.filter(({id}) => entries.has(id)).map(({id, field}) => (field ? `The ${fieldWord(field)} of ${subject(id)}` : `All of ${subject(id)}`)),
        ),
        rescued: asLines(rescued.filter((id) => entries.has(id)).map(subject)),
    };
}
