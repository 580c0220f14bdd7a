import {createSignal} from 'core/signal';
import {conflictRows} from './conflictRows';
import {recordRows} from './recordRows';
import {sceneRows} from './sceneRows';

const tablesOn = (tx, touch) => ({...sceneRows(tx, touch), ...recordRows(tx), ...conflictRows(tx)});

/** @returns {import('core/ports/sceneStore').SceneStore} */
export function createSceneRepository(db) {
    const changed = createSignal();
    return {
        ...tablesOn(db, changed.emit),
        async transaction(work) {
            const touched = [];
            const result = await db.transaction((tx) => work(tablesOn(tx, (ids) => touched.push(ids))));
            if (touched.length > 0) {
                changed.emit(touched.flat());
            }
            return result;
        },
        subscribe: changed.on,
    };
}
