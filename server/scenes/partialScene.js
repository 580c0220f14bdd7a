import {setImmediate as nextTurn} from 'node:timers/promises';
import {idField} from '../../src/core/fields.js';
import {beginEdits} from '../../src/core/scene/applyEdits.js';
import {targetOf} from '../../src/core/scene/edits.js';
import {createTable} from '../../src/core/scene/table.js';

const LINKS = ['parentId', 'objectId'];

const idsNamedBy = (edit) => [targetOf(edit), LINKS.includes(edit?.field) && edit.value, ...LINKS.map((link) => edit?.record?.[link])];

const distinctIds = (ids) => [...new Set(ids.filter((id) => typeof id === 'string'))];

const SLICE_MS = 10;

/** Applies edits to a throwaway table, and lets other requests through while it does. */
export async function applyInSlices(table, edits, options) {
    const change = beginEdits(table, options);
    let pauseAt = performance.now() + SLICE_MS;
    for (const edit of edits) {
        try {
            change.add(edit);
        } catch (error) {
            // A save may carry thousands of records, so its refusal names the one at fault.
            throw Object.assign(error, {body: {objectId: idField.safeParse(targetOf(edit)).data}});
        }
        if (performance.now() > pauseAt) {
            await nextTurn();
            pauseAt = performance.now() + SLICE_MS;
        }
    }
    return change.finish();
}

/**
 * Checks edits with the app's own code, on only the records that they can reach. The scene's row carries the totals
 * of the rest, so the cost follows the edits and not the scene.
 */
export async function tryEdits(records, scene, edits, {mend, transaction}) {
    const removed = edits.filter((edit) => edit?.type === 'remove').map(targetOf);
    const table = createTable();
    const entries = scene.version > 0 ? await records.around(scene.id, distinctIds(edits.flatMap(idsNamedBy)), distinctIds(removed), transaction) : [];
    entries.forEach((entry) => table.put(entry.record.id, entry));

    const loaded = table.totals();
    function totals() {
        const {objects, points, bytes} = table.totals();
        return {
            objects: scene.objectCount - loaded.objects + objects,
            points: scene.pointCount - loaded.points + points,
            bytes: scene.recordBytes - loaded.bytes + bytes,
        };
    }

    return {...(await applyInSlices({...table, totals}, edits, {mend})), totals: totals(), recordOf: (id) => table.entries.get(id)?.record};
}
