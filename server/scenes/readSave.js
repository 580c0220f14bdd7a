import {createHash} from 'node:crypto';
import {stringify} from 'safe-stable-stringify';
import {assetIdOf as uuidOfHash} from '../../src/core/media/assetId.js';
import {targetOf} from '../../src/core/scene/edits.js';
import {editsFromWire} from '../../src/core/sync/wire.js';

// In JSON, a whole text or field name that is a uuid.
const QUOTED_ID = /("assetId":)?"([0-9a-fA-F]{8}(?:-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12})"/g;

const idsIn = (text) => new Set(Array.from(text.matchAll(QUOTED_ID), ([, , id]) => id));

const hasCapitals = (id) => id !== id.toLowerCase();

const hashOf = (text) => createHash('sha256').update(text).digest('hex');

/** A stroke without an id gets one made from its content, so that sending it again doesn't draw it twice. */
export function withStrokeIds(body) {
    const twins = new Map();
    function idFor(stroke) {
        const content = hashOf(stringify(stroke));
        twins.set(content, (twins.get(content) ?? 0) + 1);
        return uuidOfHash(hashOf(content + twins.get(content)));
    }
    return body.strokes ? {...body, strokes: body.strokes.map((stroke) => (stroke.id ? stroke : {...stroke, id: idFor(stroke)}))} : body;
}

/**
 * A client that holds ids as uuids writes them in its own case, whichever it was given. Each is put back as the scene
 * spells it, or a changed object would become a second one.
 */
function respelled(text, knownIds) {
    const spellings = new Map(knownIds.map((id) => [id.toLowerCase(), id]));
    const respell = (_, assetField, id) => (assetField ? `${assetField}"${id.toLowerCase()}"` : `"${spellings.get(id.toLowerCase()) ?? id}"`);
    return JSON.parse(text.replace(QUOTED_ID, respell));
}

/** A live session's edits, with their ids spelled as a save's are. */
export async function respellEdits(records, sceneId, sent, transaction) {
    const edits = sent.map((edit) => (edit.field === 'assetId' && typeof edit.value === 'string' ? {...edit, value: edit.value.toLowerCase()} : edit));
    const text = JSON.stringify(edits);
    const ids = idsIn(text);
    const {present} = await records.spellings(sceneId, ids, transaction);
    const ownIds = edits.map(targetOf).filter((id) => ids.has(id));
    // A new record keeps the spelling with which it was first named.
    return [...ids, ...present].some(hasCapitals) ? respelled(text, [...ownIds.reverse(), ...present]) : edits;
}

/** The writer's `digest` and `edits` for the body of a save. The order of fields, which some clients shuffle, changes neither. */
export function readSave(records, sceneId, sent) {
    const body = withStrokeIds(sent);
    const text = stringify(body);
    return {
        digest: hashOf(text),
        async edits(transaction, scene) {
            const ids = idsIn(text);
            const {own, present} = await records.spellings(sceneId, scene.version > 0 ? ids : [], transaction);
            const ownIds = Object.values(body).flatMap((list) => (Array.isArray(list) ? list.map((record) => record?.id).filter((id) => ids.has(id)) : []));
            const save = [...ids, ...present].some(hasCapitals) ? respelled(text, [...ownIds, ...present]) : body;
            // A record that was made and deleted between two saves is gone already.
            const held = new Set(present);
            return editsFromWire({...save, removed: save.removed?.filter((id) => held.has(id) || !ids.has(id))}, own);
        },
    };
}
