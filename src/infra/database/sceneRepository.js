import {createSignal} from 'core/signal';
import {conflictRows} from './conflictRows';
import {recordRows} from './recordRows';
import {sceneRows} from './sceneRows';

const tablesOn = (tx, touch) => ({...sceneRows(tx, touch), ...recordRows(tx), ...conflictRows(tx)});

/** @returns {import('core/ports/sceneStore').SceneStore} */
export function createSceneRepository(db) {
    const changed = createSignal();
    return {
        ...tablesOn(db, (id) => changed.emit([id])),
        async transaction(work) {
            const touched = new Set();
            const result = await db.transaction((tx) => work(tablesOn(tx, (id) => touched.add(id))));
            if (touched.size > 0) {
                changed.emit([...touched]);
            }
            return result;
        },
        subscribe: changed.on,
    };
}
